import type { DevicePermission } from './permission';
import type { Unsubscribe } from './signal';

interface PushAddress {
  platform: 'android' | 'ios' | 'web';
  /** An FCM or APNs token, or a browser's push subscription as JSON. */
  token: string;
}

/** `path` is the link path of the screen that a tap opens, such as `/inbox`. */
export type NotificationData = Record<string, string>;

export interface ScheduledNotification {
  /** By the device's own clock. */
  at: number;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  access(): Promise<DevicePermission>;
  requestAccess(): Promise<DevicePermission>;
  /** Null where this device cannot receive pushes. A browser needs the server's public key. */
  address(webPushKey: string | null): Promise<PushAddress | null>;
  onAddressChange(listener: () => void): Unsubscribe;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
  /** Needs no network, and does nothing without permission. */
  show(title: string, body: string, data: NotificationData): Promise<void>;
  /** Only on a phone. Replaces the one of that name, also if it has been shown. Null only removes it. */
  schedule?(name: string, notification: ScheduledNotification | null): Promise<void>;
}
