import type { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { spool, type Spool } from '../files/spool';
import { invalidInput, Refusal } from '../refusal';

export const MAX_JSON_BYTES = 512 * 1024;
const MAX_JSON_DEPTH = 16;

export function acceptBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  // An upload may wait long for its turn, so it waits on the disk.
  api.decorateRequest('upload', null);
  api.addContentTypeParser(
    'application/octet-stream',
    async (request: FastifyRequest, bytes: Readable) => {
      request.setDecorator('upload', await spool(atMost(request.routeOptions.bodyLimit, bytes)));
    },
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

export const uploadOf = (request: FastifyRequest): Spool | null => request.getDecorator('upload');

async function* atMost(maxBytes: number, bytes: Readable): AsyncGenerator<Buffer> {
  let size = 0;
  // Destroying the request would cut off the refusal too.
  for await (const chunk of bytes.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) break;
    yield chunk;
  }
  bytes.resume();
  if (size > maxBytes) throw new Refusal('too_large');
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}
