import {
  APP_VERSION_HEADER,
  REPEAT_HEADER,
  ROLE_HEADER,
  routes,
  SERVER_TIME_HEADER,
  type Access,
  type Route,
} from '@attendance/contract';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasRole, type Callers, type MemberCaller } from '../callers';
import type { AnyUseCase, FileReply } from '../feature';
import { isOlderVersion } from '../lib/is-older-version';
import type { HttpSettings } from '../process/settings';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { acceptBodies, MAX_JSON_BYTES } from './accept-bodies';
import { admitCaller } from './admit-caller';
import { assertMeantCompany } from './assert-meant-company';
import { blankMoney } from './blank-money';
import { compiled } from './compiled';
import { confineCaller } from './confine-caller';
import { limitForEachCaller, limitForRoute } from './limit-rates';
import { parseInput } from './parse-input';

interface ApiOptions {
  services: Services;
  settings: HttpSettings;
  useCases: ReadonlyMap<string, AnyUseCase>;
}

/** The one pipeline of every route: admit the caller, validate, confine, run the use case, filter the reply. */
export async function serveApi(
  api: FastifyInstance,
  { services, settings, useCases }: ApiOptions,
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

  for (const [name, route] of Object.entries<Route>(routes)) {
    const answer = useCases.get(name);
    if (!answer) throw new Error(`No feature answers the route ${name}`);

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
          await countRequest(request, reply);
        }
      },
      handler: async (request, reply) => {
        const admitted = request.getDecorator<Callers[Access]>('caller');
        const input = parseInput(route, request);
        const member = hasRole(admitted)
          ? await confineCaller(services.db, admitted, route, input)
          : undefined;
        const result = await answer(services, { ...input, caller: member ?? admitted });
        if (input.write?.isRepeat) reply.header(REPEAT_HEADER, 'true');
        return sendResult(reply, route, result, member);
      },
    });
  }
}

/** A caller that names no version is a script, not the app. */
function isOutdated({ headers }: FastifyRequest, minVersion: string): boolean {
  const version = headers[APP_VERSION_HEADER];
  return typeof version === 'string' && isOlderVersion(version, minVersion);
}

function sendResult(
  reply: FastifyReply,
  route: Route,
  result: unknown,
  member?: MemberCaller,
): FastifyReply {
  if (route.reply) {
    const listed = compiled(route.reply).parse(result);
    return reply.send(member ? blankMoney(member, route.reply, listed) : listed);
  }
  if (!route.download) return reply.status(204).send();
  const { name, mediaType = route.download, content } = result as FileReply;
  return reply
    .type(mediaType)
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w.-]/g, '_')}"`)
    .send(content);
}
