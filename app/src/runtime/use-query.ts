import type { Reply, RouteName } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import useSWR, { useSWRConfig } from 'swr';
import { cacheKeyOf, createStore, type InputArgs } from '../client';
import type { Signal } from '../device/ports';
import { useClient, useSignal } from './app-context';
import { nextPaint } from './next-paint';

export interface Query<Data> {
  /** The latest reply, which may be from an earlier run of the app. */
  data: Data | undefined;
  /** For `useUpdatedAt`. */
  cached: Signal<{ fetchedAt: Instant } | null>;
  /** Why the latest attempt failed. There may still be older data. */
  error: unknown;
  reload: () => Promise<unknown>;
}

interface QueryOptions {
  everyMs?: number;
  /** False holds the query back, as while its input is not known. */
  enabled?: boolean;
}

const NOTHING = createStore(null);

/**
 * A route's cached reply, refreshed whenever its screen comes into view. SWR decides when to
 * fetch; the reply lives in the client's cache, where code outside React can read it too.
 */
export function useQuery<Name extends RouteName>(
  name: Name,
  ...[input, options]: [...InputArgs<Name>, options?: QueryOptions]
): Query<Reply<Name>> {
  const { everyMs, enabled = true } = (options ?? {}) as QueryOptions;
  const args = [input] as InputArgs<Name>;
  const { api } = useClient();
  // Both are missing outside a screen, as in a tab's badge, which is always in view.
  const navigation = useContext(NavigationContext);
  const screen = useContext(NavigationRouteContext);
  const entry = enabled ? api.cached(name, ...args) : null;
  const cached = entry ?? NOTHING;
  const data = useSyncExternalStore(cached.subscribe, () => cached.get()?.data);

  async function fetchIfNeeded(): Promise<true> {
    const isInView = navigation?.isFocused() ?? true;
    // Out of view, a screen fetches only what it would otherwise have to open without.
    if (!isInView && (await entry?.restored.then(entry.get))) return true;
    if (entry?.get()) await nextPaint();
    await api.refreshTogether(name, ...args);
    return true;
  }

  const { error, mutate } = useSWR(
    // With the screen in the key, one that is out of view cannot hold back another's same query.
    enabled ? [cacheKeyOf(name, input), screen?.key] : null,
    fetchIfNeeded,
    { refreshInterval: everyMs },
  );
  useEffect(() => {
    let hasLeft = navigation?.isFocused() === false;
    const stops = [
      navigation?.addListener('blur', () => (hasLeft = true)),
      navigation?.addListener('focus', () => hasLeft && void mutate()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, mutate]);
  return { data, cached, error, reload: () => mutate() };
}

/** Apart from the query, so that a refresh that brings nothing new draws only what shows its time. */
export function useUpdatedAt({ cached }: Query<unknown>): Instant | undefined {
  return useSignal(cached)?.fetchedAt;
}

/** Fetches again all that is in view. Screens out of view catch up as they come back. */
export function useRefreshAll(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  // It rejects after an action that ended the session, when SWR's state has gone with the screens.
  return useCallback(() => mutate(() => true).catch(() => undefined), [mutate]);
}
