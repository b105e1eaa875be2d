import { describeApi } from '@attendance/contract';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { features } from './features';
import { sendProblem } from './http/send-problem';
import { serveApi } from './http/serve-api';
import { repeatJobs } from './job-runner';
import { Refusal } from './refusal';
import type { Services } from './services';

export interface Server {
  http: FastifyInstance;
  /** Runs each background job once, in order. */
  runJobs(): Promise<void>;
  /** Keeps the background jobs running until `close`. */
  startJobs(): void;
  /** Waits for the requests and jobs that are under way. The database is its owner's to close. */
  close(): Promise<void>;
}

export function createServer(services: Services): Server {
  const http = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendProblem,
  });
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  serveApi(http, services, Object.assign({}, ...features.map((feature) => feature.useCases)));
  for (const path of ['/', '/app']) http.get(path, (_, reply) => reply.redirect('/app/'));
  let description: object | undefined;
  http.get('/openapi.json', () => (description ??= describeApi()));
  http.get('/health', async () => {
    await services.db.execute(sql`select 1`);
    return { status: 'ok' };
  });

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  let stopJobs: (() => Promise<void>) | undefined;
  return {
    http,
    async runJobs() {
      for (const job of jobs) await job.run(services);
    },
    startJobs() {
      stopJobs = repeatJobs(services, jobs);
    },
    async close() {
      await Promise.all([http.close(), stopJobs?.()]);
    },
  };
}
