import {
  GENERAL_PROBLEMS,
  PROBLEM_MEDIA_TYPE,
  REFUSAL_STATUS,
  type Problem,
} from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway } from '../db';
import { invalidInput, Refusal } from '../refusal';

const statuses: Record<string, number | undefined> = GENERAL_PROBLEMS;

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = toRefusal(error);
  const { retryAfterMs, ...explanation } = details;
  const status = statuses[code] ?? REFUSAL_STATUS;
  if (status >= 500) request.log.error({ error }, 'A request failed');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND));

  const problem: Problem = { status, code, title: code.replaceAll('_', ' '), ...explanation };
  reply.status(status).type(PROBLEM_MEDIA_TYPE).send(problem);
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error)) return new Refusal('unavailable', { retryAfterMs: 2 * SECOND });

  // Fastify's own messages may quote the request, so they are not passed on.
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode < 500)
    return invalidInput({ field: 'body', message: 'Send well-formed JSON as application/json' });
  return new Refusal('internal');
}
