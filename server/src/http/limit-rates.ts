import type { Route } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import type { RateLimitOptions } from '@fastify/rate-limit';
import { Refusal } from '../refusal';

/** Longer than any real token, so that made-up ones cannot fill the memory. */
const KEY_LENGTH = 80;

const errorResponseBuilder: RateLimitOptions['errorResponseBuilder'] = (_, { ttl }) =>
  new Refusal('rate_limited', { retryAfterMs: ttl });

/** A backstop against a runaway script. It counts by token, since a whole workplace shares one address. */
export function limitForEachCaller(requestsPerMinute: number): RateLimitOptions {
  return {
    max: requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ headers, ip }) => headers.authorization?.slice(0, KEY_LENGTH) ?? ip,
    errorResponseBuilder,
  };
}

/** Strangers have only an address, and thousands of colleagues may sign up from one at once. */
export function limitForRoute({ access }: Route): RateLimitOptions | undefined {
  if (access !== 'anyone') return undefined;
  return {
    max: 10_000,
    timeWindow: 10 * MINUTE,
    keyGenerator: ({ ip }) => ip,
    errorResponseBuilder,
  };
}
