import type { FastifyInstance } from 'fastify';
import { invalidInput } from '../refusal';

export const MAX_JSON_BYTES = 512 * 1024;
const MAX_JSON_DEPTH = 16;

export function acceptBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name JSON on every call, with a body or without.
      if (!text) return done(null);
      return parseJson(request, text, (error, body) => {
        if (error || !nestsDeeperThan(MAX_JSON_DEPTH, body)) done(error, body);
        else
          done(invalidInput({ field: 'body', message: `Nest at most ${MAX_JSON_DEPTH} levels` }));
      });
    },
  );
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}
