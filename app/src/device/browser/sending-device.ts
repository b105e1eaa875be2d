import { version } from '../../../package.json';
import type { SendingDevice } from '../ports';
import { signalOf } from './signal-of';
import { createBrowserStore } from './storage';

/** It uses nothing that a service worker lacks. */
export function createSendingDevice(): SendingDevice {
  return {
    apiUrl: self.location.origin,
    appVersion: version,
    fetch: (url, request) => fetch(url, request),
    now: () => Date.now(),
    randomUuid: () => self.crypto.randomUUID(),
    storage: createBrowserStore('attendance'),
    secrets: createBrowserStore('attendance-secrets'),
    online: signalOf(self, ['online', 'offline'], () => navigator.onLine),
  };
}
