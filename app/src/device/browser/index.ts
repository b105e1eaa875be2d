import { version } from '../../../package.json';
import type { Device } from '../ports';
import { camera } from './camera';
import { files } from './files';
import { history } from './history';
import { keepAwake } from './keep-awake';
import { locale } from './locale';
import { createLocationService } from './location';
import { notifications } from './notifications';
import { foreground, online } from './signals';
import { createBrowserStore, drafts } from './storage';
import { ZoneMap } from './zone-map';

export function createBrowserDevice(): Device {
  return {
    apiUrl: window.location.origin,
    appVersion: version,
    links: { prefixes: [], basePath: '/app' },
    history,
    fetch: (url, request) => fetch(url, request),
    now: () => Date.now(),
    randomUuid: () => window.crypto.randomUUID(),
    locale,
    declareLanguage: (tag) => void (document.documentElement.lang = tag),
    storage: createBrowserStore('attendance'),
    secrets: createBrowserStore('attendance-secrets'),
    drafts,
    online,
    foreground,
    location: createLocationService(),
    camera,
    notifications,
    files,
    ZoneMap,
    buzz: (result) => navigator.vibrate?.(result === 'success' ? 60 : [80, 60, 80]),
    keepAwake,
    openSettings: null,
  };
}
