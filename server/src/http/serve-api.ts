import {
  APP_VERSION_HEADER,
  ROLE_HEADER,
  routes,
  SERVER_TIME_HEADER,
  TASKS_PATH,
  type Route,
  type RouteName,
} from '@attendance/contract';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Registry } from 'prom-client';
import { hasRole } from '../callers';
import type { AnyUseCase } from '../feature';
import { isOlderVersion } from '../lib/is-older-version';
import type { HttpSettings } from '../process/settings';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { acceptBodies, MAX_JSON_BYTES } from './accept-bodies';
import { admitCaller } from './admit-caller';
import { sendAnswer } from './answer';
import { Answerer } from './answer-later';
import { assertMeantCompany } from './assert-meant-company';
import { createWorkStarter } from './gated-work';
import { getTask } from './get-task';
import { limitForEachCaller, limitForRoute } from './limit-rates';
import { runUseCase } from './run-use-case';

interface ApiOptions {
  services: Services;
  settings: HttpSettings;
  useCases: ReadonlyMap<string, AnyUseCase>;
  metrics: Registry;
}

/** The one pipeline of every route: admit the caller, validate, wait at the gate, confine, run the use case, filter the reply. */
export async function serveApi(
  api: FastifyInstance,
  { services, settings, useCases, metrics }: ApiOptions,
): Promise<void> {
  acceptBodies(api);
  api.decorateRequest('caller', null);
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      [SERVER_TIME_HEADER]: services.clock(),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done(
      isOutdated(request, settings.MIN_APP_VERSION) ? new Refusal('update_required') : undefined,
    );
  });
  await api.register(rateLimit, limitForEachCaller(settings.REQUESTS_PER_MINUTE));
  const countRequest = api.rateLimit().bind(api);
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 16 * 1024,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  const answerer = new Answerer(services);
  const pipeline = { services, answerer, startWork: createWorkStarter(services, metrics) };
  api.addHook('onClose', () => answerer.drain());

  for (const [name, route] of Object.entries<Route>(routes)) {
    const useCase = useCases.get(name);
    if (!useCase) throw new Error(`No feature answers the route ${name}`);

    api.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.upload?.maxBytes ?? MAX_JSON_BYTES,
      config: { rateLimit: limitForRoute(route) },
      // Before the body is read, so that a stranger's upload costs nothing.
      preParsing: async (request, reply) => {
        try {
          const caller = await admitCaller(services, route.access, request.headers.authorization);
          request.setDecorator('caller', caller);
          if (hasRole(caller)) reply.header(ROLE_HEADER, caller.role);
          assertMeantCompany(request, caller);
        } finally {
          if (route.access !== 'anyone') await countRequest(request, reply);
        }
      },
      handler: async (_, reply) =>
        sendAnswer(reply, await runUseCase(pipeline, name as RouteName, useCase, reply)),
    });
  }
  api.get(`${TASKS_PATH}/:id`, async (request, reply) => {
    try {
      return sendAnswer(reply, await getTask(services, request));
    } catch (error) {
      await countRequest(request, reply);
      throw error;
    }
  });
}

/** A caller that names no version is a script, not the app. */
function isOutdated({ headers }: FastifyRequest, minVersion: string): boolean {
  const version = headers[APP_VERSION_HEADER];
  return typeof version === 'string' && isOlderVersion(version, minVersion);
}
