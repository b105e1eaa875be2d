import { useMemo, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { isRefusal } from '../client';
import type { Signal, Unsubscribe } from '../device/ports';
import { useDevice } from '../runtime';

const whenTrue =
  (signal: Signal<boolean>) =>
  (callback: () => void): Unsubscribe =>
    signal.subscribe(() => signal.get() && callback());

/** Tells SWR when to fetch, in the device's terms rather than a browser window's. */
export function Fetching({ children }: { children: ReactNode }): ReactNode {
  const { online, foreground } = useDevice();

  const configuration = useMemo<SWRConfiguration>(
    () => ({
      provider: () => new Map(),
      isOnline: online.get,
      isVisible: foreground.get,
      initReconnect: whenTrue(online),
      initFocus: whenTrue(foreground),
      // A screen that comes back into view must show a change made a moment ago.
      dedupingInterval: 0,
      shouldRetryOnError: (error) => !isRefusal(error),
      // SWR doubles it eight times, to about a minute.
      errorRetryInterval: 250,
    }),
    [online, foreground],
  );

  return <SWRConfig value={configuration}>{children}</SWRConfig>;
}
