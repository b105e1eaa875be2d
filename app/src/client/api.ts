import {
  routes,
  toHttpRequest,
  type AnyInput,
  type Input,
  type Reply,
  type RouteName,
} from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import { failedWith } from './api-error';
import type { Connection } from './connection';
import type { CacheEntry, ReplyCache } from './reply-cache';
import type { Session } from './session';

/** A route's input, which may be left out only where it has none. */
export type InputArgs<Name extends RouteName> = keyof Input<Name> extends never
  ? [input?: undefined]
  : [input: Input<Name>];

export interface Api {
  call<Name extends RouteName>(name: Name, ...input: InputArgs<Name>): Promise<Reply<Name>>;
  /** Calls a route and keeps its reply, which every screen that shows it then draws. */
  refresh<Name extends RouteName>(name: Name, ...input: InputArgs<Name>): Promise<Reply<Name>>;
  /** Like `refresh`, but one request serves all who ask for the same thing at the same moment. */
  refreshTogether<Name extends RouteName>(name: Name, ...input: InputArgs<Name>): Promise<unknown>;
  cached<Name extends RouteName>(name: Name, ...input: InputArgs<Name>): CacheEntry<Reply<Name>>;
  /** Changes a kept reply to what the server would now answer. */
  amend<Name extends 'getMe' | 'getToday'>(
    name: Name,
    change: (reply: Reply<Name>) => Reply<Name>,
  ): Promise<void>;
}

export function cacheKeyOf(name: RouteName, input: unknown): string {
  return toHttpRequest(routes[name], input as AnyInput).path;
}

const SAME_MOMENT = SECOND / 2;

export function createApi(
  connection: Connection,
  session: Session,
  cache: ReplyCache,
  now: () => Instant,
): Api {
  const joinable = new Map<string, { sentAt: Instant; reply: Promise<unknown> }>();
  session.subscribe(() => joinable.clear());

  async function call(name: RouteName, input?: unknown): Promise<unknown> {
    const token = session.get()?.token;
    try {
      return await connection.send(name, input, token);
    } catch (error) {
      if (token && failedWith(error, 'unauthenticated')) {
        await session.restore();
        if (session.get()?.token === token) await session.replace(null);
      }
      throw error;
    } finally {
      // A read that was sent before a write ended may not show it.
      if (routes[name].method !== 'GET') joinable.clear();
    }
  }

  function refresh(name: RouteName, input?: unknown): Promise<unknown> {
    return cache.refresh(cacheKeyOf(name, input), () => call(name, input));
  }

  function refreshTogether(name: RouteName, input?: unknown): Promise<unknown> {
    const key = cacheKeyOf(name, input);
    const underWay = joinable.get(key);
    if (underWay && Math.abs(now() - underWay.sentAt) < SAME_MOMENT) return underWay.reply;
    const reply = refresh(name, input).finally(() => joinable.delete(key));
    joinable.set(key, { sentAt: now(), reply });
    return reply;
  }

  return {
    call,
    refresh,
    refreshTogether,
    cached: (name: RouteName, input?: unknown) => cache.entry(cacheKeyOf(name, input)),
    amend: (name: RouteName, change: (reply: unknown) => unknown) =>
      cache.amend(cacheKeyOf(name, undefined), change),
  } as Api;
}
