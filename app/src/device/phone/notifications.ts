import { PUSH_CHANNEL_ID } from '@attendance/contract';
import Constants from 'expo-constants';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import type { KeyValueStore, NotificationData, Notifications, DevicePermission } from '../ports';
import { locale } from './locale';
import { permissionOf } from './permission';

const HAS_ASKED_KEY = 'asked-for-notifications';
const platform = Platform.OS === 'ios' ? 'ios' : 'android';

/** Android 13 prompts only an app that has a channel. */
async function createChannel(): Promise<void> {
  if (platform !== 'android') return;
  await System.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    // It is shown in the system's settings, so it follows the phone's language and not the app's.
    name: locale().languageTags[0]?.startsWith('tr')
      ? 'Vardiyalar ve mesajlar'
      : 'Shifts and messages',
    importance: System.AndroidImportance.HIGH,
  });
}

export function createNotifications(storage: KeyValueStore): Notifications {
  let knownToken: unknown;

  async function access(): Promise<DevicePermission> {
    const permission = permissionOf(await System.getPermissionsAsync());
    // From Android 13 the library says "denied" before the first prompt as well.
    return permission === 'denied' && !(await storage.get(HAS_ASKED_KEY))
      ? 'not_asked'
      : permission;
  }

  System.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    access,

    async requestAccess() {
      await createChannel();
      await storage.set(HAS_ASKED_KEY, 'true');
      return permissionOf(await System.requestPermissionsAsync());
    },

    async address() {
      if (platform === 'android' && !Constants.expoConfig?.extra?.hasFirebase) return null;
      await createChannel();
      const { data: token } = await System.getDevicePushTokenAsync();
      knownToken = token;
      return { platform, token };
    },

    onAddressChange(listener) {
      // Asking for the token fires this event too, so a listener that asks would never rest.
      const subscription = System.addPushTokenListener(({ data: token }) => {
        if (token === knownToken) return;
        knownToken = token;
        listener();
      });
      return () => subscription.remove();
    },

    onOpen(listener) {
      function open({ notification }: System.NotificationResponse): void {
        // Or the next person to sign in would be taken there as well.
        System.clearLastNotificationResponse();
        listener((notification.request.content.data ?? {}) as NotificationData);
      }
      const subscription = System.addNotificationResponseReceivedListener(open);
      const launchedBy = System.getLastNotificationResponse();
      if (launchedBy) open(launchedBy);
      return () => subscription.remove();
    },

    async show(title, body, data) {
      if ((await access()) !== 'granted') return;
      await createChannel();
      await System.scheduleNotificationAsync({
        content: { title, body, data, sound: true },
        trigger: platform === 'android' ? { channelId: PUSH_CHANNEL_ID } : null,
      });
    },

    async schedule(identifier, notification) {
      await System.cancelScheduledNotificationAsync(identifier);
      await System.dismissNotificationAsync(identifier);
      if (!notification || (await access()) !== 'granted') return;
      const { at, ...content } = notification;
      await createChannel();
      await System.scheduleNotificationAsync({
        identifier,
        content: { ...content, sound: true },
        trigger: {
          type: System.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: PUSH_CHANNEL_ID,
        },
      });
    },
  };
}
