import { createStore } from '../../app/src/client/store';
import type { Notifications } from '../../app/src/device/ports';

/** Those that the app raised by itself, with no push. */
export const localNotifications = createStore<{ title: string; body: string }[]>([]);

export const standInNotifications: Notifications = {
  access: async () => 'granted',
  requestAccess: async () => 'granted',
  // One for each page load, so that the manager still gets pushes while you play the employee.
  address: async () => ({
    platform: 'android',
    token: `laptop-${Math.round(performance.timeOrigin)}`,
  }),
  onAddressChange: () => () => undefined,
  onOpen: () => () => undefined,
  show: async (title, body) =>
    localNotifications.set([{ title, body }, ...localNotifications.get()]),
};
