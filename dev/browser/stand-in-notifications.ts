import { createStore } from '../../app/src/client/store';
import type { Device, Notifications } from '../../app/src/device/ports';
import { signedInUserId } from './server-state';

/** Those that the app raised by itself, with no push. */
export const localNotifications = createStore<{ title: string; body: string }[]>([]);

export const standInNotifications = (device: Device): Notifications => ({
  access: async () => 'granted',
  requestAccess: async () => 'granted',
  // One for each person, so that the manager still gets pushes while you play the employee.
  address: async () => ({
    platform: 'android',
    token: `laptop-${await signedInUserId(device)}`,
  }),
  onAddressChange: () => () => undefined,
  onOpen: () => () => undefined,
  show: async (title, body) =>
    localNotifications.set([{ title, body }, ...localNotifications.get()]),
});
