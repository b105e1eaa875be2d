import { useEffect } from 'react';
import { useDevice, useGo } from '#runtime';
import { usePushes } from './use-pushes';

/** Keeps this device registered for pushes, and opens the screen of one that is tapped. */
export function PushCompanion(): null {
  const { notifications } = useDevice();
  const go = useGo();
  const { check } = usePushes();

  useEffect(() => notifications.onAddressChange(() => void check()), [notifications, check]);
  useEffect(() => notifications.onOpen(({ path }) => path && go.toPath(path)), [notifications, go]);
  return null;
}
