import { randomBytes } from 'node:crypto';
import { ANSWERS, IS_IOS, nativeEvents } from './native-module';

const newToken = () => randomBytes(32).toString('hex');

/** The native half of expo-notifications, as its Swift and Kotlin behave. */
export class NotificationSystem {
  permission = IS_IOS ? 'not_asked' : 'denied';
  answer = 'granted';
  token = newToken();
  channels = new Set();
  shown = [];
  scheduled = new Map();
  private lastTap = null;

  renewToken() {
    this.token = newToken();
    this.announceToken();
  }

  tap(data) {
    this.lastTap = { notification: { request: { content: { data } } } };
    nativeEvents.emit('onDidReceiveNotificationResponse', this.lastTap);
  }

  private announceToken() {
    nativeEvents.emit('onDevicePushToken', { devicePushToken: this.token });
  }

  nativeModules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => ANSWERS[this.permission],
      requestPermissionsAsync: async () => ANSWERS[(this.permission = this.answer)],
    },
    ExpoPushTokenManager: {
      getDevicePushTokenAsync: async () => {
        setTimeout(() => this.announceToken());
        return this.token;
      },
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id) => this.channels.add(id),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (id, content, trigger) =>
        trigger?.type === 'date'
          ? this.scheduled.set(id, { ...content, at: trigger.timestamp })
          : this.shown.push({ ...content, channel: trigger?.channelId }),
      cancelScheduledNotificationAsync: async (id) => this.scheduled.delete(id),
    },
    ExpoNotificationPresenter: { dismissNotificationAsync: async () => {} },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => this.lastTap,
      clearLastNotificationResponse: () => (this.lastTap = null),
    },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
}
