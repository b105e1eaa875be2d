import { useEffect } from 'react';
import { useClient, useDevice, useGo, useSignal } from '#runtime';
import { usePushes } from './use-pushes';

/** Keeps this device registered for pushes, and opens the screen of one that is tapped. */
export function PushCompanion(): null {
  const { notifications } = useDevice();
  const go = useGo();
  const { check } = usePushes();
  const key = useSignal(useClient().api.cached('getWebPushKey'))?.data.key;

  useEffect(() => void (key && check()), [key, check]);
  useEffect(() => notifications.onAddressChange(() => void check()), [notifications, check]);
  useEffect(() => notifications.onOpen(({ path }) => path && go.toPath(path)), [notifications, go]);
  return null;
}
