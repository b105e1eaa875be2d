import { randomUUID } from 'node:crypto';
import { describeApi } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { Registry } from 'prom-client';
import { assertWritable } from './db';
import type { Job } from './feature';
import { jobs, useCases } from './features';
import { drainer } from './http/drainer';
import { observeRequests } from './http/observe-requests';
import { sendProblem } from './http/send-problem';
import { serveApi } from './http/serve-api';
import { repeatJobs } from './process/job-runner';
import { httpSettings, type HttpSettings } from './process/settings';
import { Refusal } from './refusal';
import type { Services } from './services';

export interface Server {
  http: FastifyInstance;
  metrics: Registry;
  /** Runs each background job until it has no more to do, in order. */
  runJobs(): Promise<void>;
  /** Keeps the background jobs running until `close`, with any that are the process's own. */
  startJobs(...own: Job[]): void;
  /** Waits for the requests and jobs that are under way. The database is its owner's to close. */
  close(): Promise<void>;
}

export function createServer(
  services: Services,
  settings: HttpSettings = httpSettings.parse({}),
): Server {
  const http = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendProblem,
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    requestTimeout: 2 * MINUTE,
    // While it drains, a request on an open connection is answered rather than turned away.
    return503OnClosing: false,
  });
  const metrics = new Registry();
  observeRequests(http, metrics);
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  http.register(serveApi, { services, settings, useCases, metrics });
  for (const path of ['/', '/app']) http.get(path, (_, reply) => reply.redirect('/app/'));
  let description: object | undefined;
  http.get('/openapi.json', () => (description ??= describeApi()));
  http.get('/health', async () => {
    await assertWritable(services.db);
    return { status: 'ok' };
  });

  const drain = drainer(http);
  let stopJobs: (() => Promise<void>) | undefined;
  return {
    http,
    metrics,
    async runJobs() {
      for (const job of jobs) while ((await job.run(services)) === 'more');
    },
    startJobs(...own) {
      stopJobs = repeatJobs(services, [...jobs, ...own]);
    },
    async close() {
      await Promise.all([drain(), stopJobs?.()]);
    },
  };
}
