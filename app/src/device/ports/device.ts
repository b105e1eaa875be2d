import type { ComponentType } from 'react';
import type { BackgroundSending, BatteryLimits } from './background';
import type { Camera } from './camera';
import type { Files } from './files';
import type { PageHistory } from './history';
import type { LocationService } from './location';
import type { ZoneMapProps } from './map';
import type { Notifications } from './notifications';
import type { Signal, Unsubscribe } from './signal';
import type { ScreenStack } from './stack';
import type { DraftStore, DurableStore, KeyValueStore } from './storage';
import type { Updates } from './updates';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. A clock chosen in the settings is in them, as `-u-hc-h23`. */
  languageTags: readonly string[];
  timeZone: string | null;
  currency: string | null;
}

/** All that the app needs from a phone or a browser. An entry point builds one for `createApp`. */
export interface Device {
  /** With no trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** What links to the app start with, and the path under which its screens live (`/app` or empty). */
  links: { prefixes: string[]; basePath: string };
  /** Only in a browser. */
  history?: PageHistory;
  fetch(url: string, request: RequestInit): Promise<Response>;
  now(): number;
  randomUuid(): string;
  locale(): DeviceLocale;
  /** For a browser, whose screen readers and translation go by the page's language. */
  declareLanguage?(tag: string): void;
  storage: DurableStore;
  secrets: KeyValueStore;
  drafts: DraftStore;
  online: Signal<boolean>;
  foreground: Signal<boolean>;
  /** Not in a browser that lacks Background Sync. */
  background?: BackgroundSending;
  /** Only in a browser. A phone's app is updated by its store. */
  updates?: Updates;
  /** Only on a phone. */
  batteryLimits?(): Promise<BatteryLimits>;
  location: LocationService;
  camera: Camera;
  notifications: Notifications;
  files: Files;
  Stack: ScreenStack;
  /** Fills its parent. */
  ZoneMap: ComponentType<ZoneMapProps>;
  buzz(result: 'success' | 'failure'): void;
  /** The listener hears whether a browser holds that back until the screen is tapped. */
  keepAwake(onNeedsTap?: (needsTap: boolean) => void): Unsubscribe;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: (() => Promise<void>) | null;
}

/** The part that sending takes, which a service worker has too. */
export type SendingDevice = Pick<
  Device,
  'apiUrl' | 'appVersion' | 'fetch' | 'now' | 'randomUuid' | 'storage' | 'secrets' | 'online'
>;
