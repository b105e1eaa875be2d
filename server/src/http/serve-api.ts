import { routes, SERVER_TIME_HEADER, type Route } from '@attendance/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { FileReply, UseCases } from '../feature';
import type { Services } from '../services';
import { admitCaller } from './admit-caller';
import { parseInput } from './parse-input';

type AnyUseCase = (services: Services, request: object) => Promise<unknown>;

const MAX_JSON_BYTES = 512 * 1024;

/** The one pipeline of every route: admit the caller, validate, run the use case, filter the reply. */
export function serveApi(
  http: FastifyInstance,
  services: Services,
  useCases: Partial<UseCases>,
): void {
  acceptBodies(http);
  http.decorateRequest('caller', null);

  for (const [name, route] of Object.entries<Route>(routes)) {
    const answer = (useCases as Record<string, AnyUseCase>)[name];
    if (!answer) throw new Error(`No feature answers the route ${name}`);

    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.upload?.maxBytes ?? MAX_JSON_BYTES,
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: async (request, reply) => {
        reply.header(SERVER_TIME_HEADER, services.clock()).header('cache-control', 'no-store');
        request.setDecorator(
          'caller',
          await admitCaller(services, route.access, request.headers.authorization),
        );
      },
      handler: async (request, reply) => {
        const caller = request.getDecorator('caller');
        return sendResult(
          reply,
          route,
          await answer(services, { ...parseInput(route, request), caller }),
        );
      },
    });
  }
}

function acceptBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  // Many clients name JSON on every call, with a body or without.
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null)),
  );
  http.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
}

function sendResult(reply: FastifyReply, route: Route, result: unknown): FastifyReply {
  if (route.reply) return reply.send(route.reply.parse(result));
  if (!route.download) return reply.status(204).send();
  const { name, content } = result as FileReply;
  return reply
    .type(route.download)
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w.-]/g, '_')}"`)
    .send(content);
}
