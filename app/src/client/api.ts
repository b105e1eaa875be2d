import {
  routes,
  toHttpRequest,
  type AnyInput,
  type Input,
  type Reply,
  type Route,
  type RouteName,
  type Routes,
} from '@attendance/contract';
import { failedWith } from './api-error';
import { refreshToday } from './carried-replies';
import type { Connection } from './connection';
import type { CacheEntry, CacheKey, ReplyCache } from './reply-cache';
import type { Session } from './session';
import { createWriter } from './writer';

/** A route's input, which may be left out only where it needs none. */
export type InputArgs<Name extends RouteName> =
  Record<never, never> extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

export type WriteName = {
  [Name in RouteName]: Routes[Name] extends { once: string } ? Name : never;
}[RouteName];

/** A route that takes a revision must be given one, or be told that there is none. */
type Seen<Name extends RouteName> = 'revision' extends keyof Input<Name>
  ? { revision: number | undefined }
  : unknown;

export type Writer = <Name extends WriteName>(
  name: Name,
  input: Input<Name> & Seen<Name>,
) => Promise<Reply<Name>>;

export interface Api {
  /** For the writes of one form or button, so that trying one again is safe. */
  writer(): Writer;
  /** The queue sends requests too, under the ids of their punches. */
  call<Name extends Exclude<RouteName, WriteName> | 'createRequest'>(
    name: Name,
    ...input: InputArgs<Name>
  ): Promise<Reply<Name>>;
  /** Calls a route and keeps its reply, which every screen that shows it then draws. */
  refresh<Name extends RouteName>(name: Name, ...input: InputArgs<Name>): Promise<Reply<Name>>;

  cached<Name extends RouteName>(name: Name, ...input: InputArgs<Name>): CacheEntry<Reply<Name>>;
  /** Changes a kept reply to what the server would now answer. */
  amend<Name extends 'getMe' | 'getToday'>(
    name: Name,
    change: (reply: Reply<Name>) => Reply<Name>,
  ): Promise<void>;
  /** Calls are meant for the company on screen, unless they are made through this. */
  meantFor(companyId: string): Api;
}

export function cacheKeyOf(name: RouteName, input?: unknown): CacheKey {
  const route: Route = routes[name];
  return { path: toHttpRequest(route, input as AnyInput).path, schema: route.reply };
}

export function createApi(
  connection: Connection,
  session: Session,
  cache: ReplyCache,
  newId: () => string,
  companyId?: string,
): Api {
  async function call(name: RouteName, input?: unknown): Promise<unknown> {
    const token = session.get()?.token;
    const meant = companyId ?? api.cached('getMe').get()?.data.company?.id;
    try {
      return await connection.send(name, input, token, meant);
    } catch (error) {
      if (token && failedWith(error, 'unauthenticated')) {
        await session.restore();
        if (session.get()?.token === token) await session.dropRefused();
      }
      throw error;
    }
  }

  const api = {
    call,
    writer: () => createWriter(call, newId),
    refresh: (name: RouteName, input?: unknown) =>
      name === 'getToday'
        ? refreshToday(call, (part, fetch) => cache.refresh(cacheKeyOf(part), fetch))
        : cache.refresh(cacheKeyOf(name, input), () => call(name, input)),
    cached: (name: RouteName, input?: unknown) => cache.entry(cacheKeyOf(name, input)),
    amend: (name: RouteName, change: (reply: unknown) => unknown) =>
      cache.amend(cacheKeyOf(name), change),
    meantFor: (id: string) => createApi(connection, session, cache, newId, id),
  } as Api;
  return api;
}
