import { Platform } from 'react-native';
import useSWR, { useSWRConfig, type Cache } from 'swr';
import { useAction, useClient, useDevice, type Action } from '#runtime';
import { pushConnector, type PushState } from './connect-pushes';

interface Pushes {
  state: PushState | 'failed' | undefined;
  check: () => Promise<unknown>;
  turnOn: Action<[]>;
}

/** Each sign-in has an SWR cache of its own, and so a connector of its own. */
const connectors = new WeakMap<Cache, () => Promise<PushState>>();

/** Whether pushes reach this device. SWR checks again on return to the app, and after a failure. */
export function usePushes(): Pushes {
  const { notifications } = useDevice();
  const { api } = useClient();
  const { cache } = useSWRConfig();

  const { data, error, mutate } = useSWR('push-state', () => {
    const connect =
      connectors.get(cache) ?? pushConnector(notifications, api, Platform.OS === 'web');
    connectors.set(cache, connect);
    return connect();
  });
  const turnOn = useAction(() => notifications.requestAccess());
  return { state: error ? 'failed' : data, check: mutate, turnOn };
}
