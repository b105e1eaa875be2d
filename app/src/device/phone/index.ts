import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import type { Device, Unsubscribe } from '../ports';
import { background, batteryLimits } from './background';
import { readBuildSettings } from './build-settings';
import { camera } from './camera';
import { files } from './files';
import { locale } from './locale';
import { createLocationService } from './location';
import { createNotifications } from './notifications';
import { followForeground, followNetwork } from './signals';
import { createDurableStore, drafts, secrets } from './storage';
import { ZoneMap } from './zone-map';

const HAPTICS = {
  success: NotificationFeedbackType.Success,
  failure: NotificationFeedbackType.Error,
};

/** Android rejects both calls while the app has no activity, and so no screen to keep on. */
function keepAwake(): Unsubscribe {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}

export function createPhoneDevice(): Device {
  const foreground = followForeground();
  const storage = createDurableStore();
  return {
    ...readBuildSettings(),
    fetch: (url, request) => fetch(url, request),
    now: () => Date.now(),
    randomUuid: randomUUID,
    locale,
    storage,
    secrets,
    drafts,
    online: followNetwork(foreground),
    foreground,
    background,
    batteryLimits,
    location: createLocationService(foreground),
    camera,
    notifications: createNotifications(storage),
    files,
    Stack: createNativeStackNavigator(),
    ZoneMap,
    buzz: (result) => void notificationAsync(HAPTICS[result]),
    keepAwake,
    openSettings: () => Linking.openSettings(),
  };
}
