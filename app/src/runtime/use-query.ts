import type { Reply, RouteName } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import useSWR, { useSWRConfig } from 'swr';
import { cacheKeyOf, createStore, type InputArgs } from '../client';
import { useClient, useSignal } from './app-context';

export interface Query<Data> {
  /** The latest reply, which may be from an earlier run of the app. */
  data: Data | undefined;
  updatedAt: Instant | undefined;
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
  const cached = useSignal(enabled ? api.cached(name, ...args) : NOTHING);
  const { error, mutate } = useSWR(
    // With the screen in the key, one that is out of view cannot pause the same query on another.
    enabled ? [cacheKeyOf(name, input), screen?.key] : null,
    () => api.refresh(name, ...args).then(() => true),
    { refreshInterval: everyMs, isPaused: () => navigation?.isFocused() === false },
  );
  useEffect(() => {
    let hasLeft = navigation?.isFocused() === false;
    const stops = [
      navigation?.addListener('blur', () => (hasLeft = true)),
      navigation?.addListener('focus', () => hasLeft && void mutate()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, mutate]);
  return { data: cached?.data, updatedAt: cached?.fetchedAt, error, reload: () => mutate() };
}

/** Fetches again all that is in view. Screens out of view catch up as they come back. */
export function useRefreshAll(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  // It rejects after an action that ended the session, when SWR's state has gone with the screens.
  return useCallback(() => mutate(() => true).catch(() => undefined), [mutate]);
}
