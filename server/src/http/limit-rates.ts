import { BlockList, isIPv6 } from 'node:net';
import type { Route } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import type { RateLimitOptions, RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { DisplayCaller, UserCaller } from '../callers';
import { Refusal } from '../refusal';
import { compiled } from './compiled';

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

const NEARBY = new BlockList();
for (const range of [
  '127.0.0.0/8',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '100.64.0.0/10',
  '::1/128',
  'fc00::/7',
]) {
  const [network = '', prefix] = range.split('/');
  NEARBY.addSubnet(network, Number(prefix), familyOf(network));
}

function familyOf(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

/**
 * Malformed requests are counted apart, so that they shut out nobody who asks properly. A private
 * address is as a rule a proxy's, with everyone behind it, so there each mailbox, code or
 * calendar has its own count.
 */
function strangerCountedAs({ body: schema }: Route, { ip, body, params }: FastifyRequest): string {
  const input = schema && compiled(schema).safeParse(body);
  if (input?.error) return `${ip} malformed`;
  const { email, code }: { email?: string; code?: string } = input?.data ?? {};
  const { token } = params as { token?: string };
  return NEARBY.check(ip, familyOf(ip)) ? `${ip} ${email ?? code ?? token}` : ip;
}

/** Strangers have only an address, and thousands of colleagues may sign up from one at once. */
export function limitForRoute(route: Route): RateLimitOptions | undefined {
  if (route.access !== 'anyone') return undefined;
  return {
    max: 10_000,
    timeWindow: 10 * MINUTE,
    hook: 'preHandler',
    keyGenerator: (request) => strangerCountedAs(route, request),
    errorResponseBuilder,
  };
}
