import type { Reply, RouteName } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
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

/** True outside any screen too, as in a tab's badge. */
function useIsInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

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
  const isInView = useIsInView();
  const cached = useSignal(enabled ? api.cached(name, ...args) : NOTHING);
  const { error, mutate } = useSWR(
    enabled && isInView ? cacheKeyOf(name, input) : null,
    () => api.refresh(name, ...args).then(() => true),
    { refreshInterval: everyMs },
  );
  return { data: cached?.data, updatedAt: cached?.fetchedAt, error, reload: () => mutate() };
}

/** Fetches again all that is in view. Screens out of view catch up as they come back. */
export function useRefreshAll(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  // It rejects after an action that ended the session, when SWR's state has gone with the screens.
  return useCallback(() => mutate(() => true).catch(() => undefined), [mutate]);
}
