import type { Reply, RouteName } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { NavigationContext } from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import useSWR, { useSWRConfig } from 'swr';
import { cacheKeyOf, createStore, sourceOf, type InputArgs } from '../client';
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
  /** False leaves it to the screen to read it again as it comes into view. */
  isReadOnEntry?: boolean;
}

const NOTHING = createStore(null);

/**
 * A route's cached reply, refreshed whenever its screen comes into view. SWR times, joins and
 * retries the fetches; the reply lives in the client's cache, where code outside React can read it too.
 */
export function useQuery<Name extends RouteName>(
  name: Name,
  ...[input, options]: [...InputArgs<Name>, options?: QueryOptions]
): Query<Reply<Name>> {
  const { everyMs, enabled = true, isReadOnEntry = true } = (options ?? {}) as QueryOptions;
  const args = [input] as InputArgs<Name>;
  const { api } = useClient();
  const isInView = useIsInView();
  const entry = enabled ? api.cached(name, ...args) : null;
  const cached = entry ?? NOTHING;
  const data = useSyncExternalStore(cached.subscribe, () => cached.get()?.data);

  const source = isInView ? (sourceOf(name, api.cached('getMe').get()?.data) as Name) : name;

  async function fetchIfNeeded(): Promise<true> {
    // Out of view, a screen fetches only what it would otherwise have to open without.
    if (!isInView && (await entry?.restored.then(entry.get))) return true;
    if (entry?.get()) await nextPaint();
    await api.refresh(source, ...args);
    return true;
  }

  // Out of view it may fetch nothing, and those in view must not be joined to that.
  const key =
    enabled && (isInView || data === undefined) ? [cacheKeyOf(source, input).path, isInView] : null;
  const { error, mutate } = useSWR(key, fetchIfNeeded, {
    refreshInterval: everyMs,
    revalidateIfStale: isReadOnEntry,
  });
  return { data, cached, error, reload: () => mutate() };
}

/** True outside a screen too, as in a tab's badge. It changes as a transition, so no tap waits for it. */
function useIsInView(): boolean {
  const navigation = useContext(NavigationContext);
  const [isInView, setIsInView] = useState(navigation?.isFocused() ?? true);
  useEffect(() => {
    const follow = (): void => startTransition(() => setIsInView(navigation?.isFocused() ?? true));
    const stops = [
      navigation?.addListener('focus', follow),
      navigation?.addListener('blur', follow),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation]);
  return isInView;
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
