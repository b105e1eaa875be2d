import type { Route } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import type { RateLimitOptions, RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { DisplayCaller, UserCaller } from '../callers';
import { Refusal } from '../refusal';

const errorResponseBuilder: RateLimitOptions['errorResponseBuilder'] = (_, { ttl }) =>
  new Refusal('rate_limited', { retryAfterMs: ttl });

/**
 * A whole workplace shares one address, so whoever was admitted has a count of their own. The rest
 * share their address's, or each made-up token would bring a fresh limit.
 */
function countedAs(request: FastifyRequest): string {
  const caller = request.getDecorator<UserCaller | DisplayCaller | null>('caller');
  if (!caller) return request.ip;
  return 'displayId' in caller ? caller.displayId : caller.sessionHash;
}

/** A backstop against a runaway script. The pipeline applies it once it has checked the token. */
export function limitForEachCaller(requestsPerMinute: number): RateLimitPluginOptions {
  return {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: countedAs,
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
