import { SECOND } from '@attendance/domain/calendar';
import type { FastifyInstance } from 'fastify';
import { Histogram, type Registry } from 'prom-client';

/** One log line and one timing for each request, by its route's pattern and never its address or content. */
export function observeRequests(http: FastifyInstance, metrics: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'How long requests took to answer',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });

  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  http.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'none',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / SECOND);
    request.log.info({ ...labels, ms: Math.round(reply.elapsedTime) }, 'Answered');
    done();
  });
}
