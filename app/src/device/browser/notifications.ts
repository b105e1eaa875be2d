import type { Notifications } from '../ports';

export const notifications: Notifications = {
  access: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
  address: async () => null,
  onAddressChange: () => () => undefined,
  onOpen: () => () => undefined,
  show: async () => undefined,
};
