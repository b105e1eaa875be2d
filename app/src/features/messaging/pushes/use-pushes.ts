import { Platform } from 'react-native';
import useSWR from 'swr';
import { useAction, useClient, useDevice, type Action } from '#runtime';
import { connectPushes, type PushState } from './connect-pushes';

interface Pushes {
  state: PushState | 'failed' | undefined;
  check: () => Promise<unknown>;
  turnOn: Action<[]>;
}

/** Whether pushes reach this device. SWR checks again on return to the app, and after a failure. */
export function usePushes(): Pushes {
  const device = useDevice();
  const { api } = useClient();
  const { data, error, mutate } = useSWR('push-state', () =>
    connectPushes(device, api, Platform.OS === 'web'),
  );
  const turnOn = useAction(() => device.notifications.requestAccess());
  return { state: error ? 'failed' : data, check: mutate, turnOn };
}
