import { hasIdInBody, WRITE_ID_HEADER, writeFields, type Route } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { WriteRequest } from '../feature';
import { hashToken } from '../lib/secrets';
import { invalidInput } from '../refusal';
import { uploadOf } from './accept-bodies';
import { compiled } from './compiled';

const MAX_ERRORS_NAMED = 20;

export function parseInput(
  route: Route,
  request: FastifyRequest,
): Record<'params' | 'query' | 'body', unknown> & Omit<WriteRequest, 'caller'> {
  return {
    ...parseWrite(route, request),
    params: parsePart('params', route.params, request.params),
    query: parsePart('query', route.query, request.query),
    body: parseBody(route, request),
  };
}

function parseWrite(
  route: Route,
  { params, query, body, headers }: FastifyRequest,
): Omit<WriteRequest, 'caller'> {
  if (!route.once) return {};
  const sent: Record<string, unknown> = { ...((route.body ? body : query) as object) };
  const { id, revision } = parsePart('body', writeFields, {
    id: (hasIdInBody(route) ? sent.id : undefined) ?? headers[WRITE_ID_HEADER],
    revision: (route.revises && sent.revision) ?? undefined,
  }) as z.output<typeof writeFields>;
  const key =
    id && hashToken([route.method, route.path, ...Object.values(params as object), id].join(' '));
  return { revision, write: key ? { key, isRepeat: false } : undefined };
}

function parsePart(part: string, schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema && compiled(schema).safeParse(value);
  if (!result?.error) return result?.data;
  throw invalidInput(
    ...result.error.issues.slice(0, MAX_ERRORS_NAMED).map((issue) => ({
      field: issue.path.join('.') || part,
      message: issue.message,
      reason: issue.code === 'custom' ? issue.params?.reason : issue.code,
    })),
  );
}

/** An upload's bytes are read only when its turn comes. */
function parseBody(route: Route, request: FastifyRequest): unknown {
  const isUpload = uploadOf(request) !== null;
  if (route.upload && !isUpload)
    throw invalidInput({
      field: 'body',
      message: "Send the file's bytes as application/octet-stream",
    });
  return parsePart('body', route.body, isUpload ? null : (request.body ?? {}));
}
