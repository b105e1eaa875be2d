import type { Device } from '../ports';
import { background } from './background';
import { camera } from './camera';
import { files } from './files';
import { foreground } from './foreground';
import { history } from './history';
import { keepAwake } from './keep-awake';
import { locale } from './locale';
import { createLocationService } from './location';
import { notifications } from './notifications';
import { createSendingDevice } from './sending-device';
import { Stack } from './stack';
import { createUpdates } from './updates';
import { ZoneMap } from './zone-map';

export function createBrowserDevice(): Device {
  const sending = createSendingDevice();
  let persisting: Promise<boolean> | undefined;
  return {
    ...sending,
    links: { prefixes: [], basePath: '/app' },
    history,
    locale,
    declareLanguage: (tag) => void (document.documentElement.lang = tag),
    storage: {
      ...sending.storage,
      askToPersist: () => void (persisting ??= navigator.storage.persist()),
    },
    drafts: {
      read: () => sessionStorage.getItem('drafts'),
      write: (text) => sessionStorage.setItem('drafts', text),
    },
    foreground,
    background,
    updates: createUpdates(),
    location: createLocationService(navigator.geolocation),
    camera,
    notifications,
    files,
    Stack,
    ZoneMap,
    buzz: (result) => navigator.vibrate?.(result === 'success' ? 60 : [80, 60, 80]),
    keepAwake,
    openSettings: null,
  };
}
