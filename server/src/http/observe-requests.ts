import { SECOND } from '@attendance/domain/calendar';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Histogram, type Registry } from 'prom-client';

/** The status under which proxies, too, count a request whose client did not wait for all of its answer. */
export const CLIENT_LEFT = 499;

/** One log line and one timing for each request, by its route's pattern and never its address or content. */
export function observeRequests(http: FastifyInstance, metrics: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'How long requests took to answer',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });

  function observe(reply: FastifyReply, status: number, message: string): void {
    const { method, routeOptions, log } = reply.request;
    const labels = { method, route: routeOptions.url ?? 'none', status };
    durations.observe(labels, reply.elapsedTime / SECOND);
    log.info({ ...labels, ms: Math.round(reply.elapsedTime) }, message);
  }

  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    let isAnswered = false;
    reply.raw.on('finish', () => (isAnswered = true));
    reply.raw.on('close', () => isAnswered || observe(reply, CLIENT_LEFT, 'The client left'));
    done();
  });
  http.addHook('onResponse', (_, reply, done) => {
    observe(reply, reply.statusCode, 'Answered');
    done();
  });
}
