import {
  GENERAL_PROBLEMS,
  PROBLEM_MEDIA_TYPE,
  REFUSAL_STATUS,
  type Problem,
} from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway } from '../db';
import { invalidInput, Refusal } from '../refusal';
import { sendAnswer, type Answer } from './answer';

const statuses: Record<string, number | undefined> = GENERAL_PROBLEMS;

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  sendAnswer(reply, problemAnswerOf(error, request.log));
}

export function problemAnswerOf(error: unknown, log?: FastifyBaseLogger): Answer {
  const { code, details } = toRefusal(error);
  const { retryAfterMs, ...explanation } = details;
  const status = statuses[code] ?? REFUSAL_STATUS;
  if (status >= 500) log?.error({ error }, 'A request failed');
  const headers: Answer['headers'] = { 'content-type': `${PROBLEM_MEDIA_TYPE}; charset=utf-8` };
  if (retryAfterMs) headers['retry-after'] = String(Math.ceil(retryAfterMs / SECOND));

  const problem: Problem = { status, code, title: code.replaceAll('_', ' '), ...explanation };
  return { status, headers, body: JSON.stringify(problem) };
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error)) return new Refusal('unavailable', { retryAfterMs: 2 * SECOND });

  // Fastify's own messages may quote the request, so they are not passed on.
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode < 500)
    return invalidInput({
      field: 'body',
      message: 'Send well-formed JSON as application/json, and a file as application/octet-stream',
    });
  return new Refusal('internal');
}
