import type { NotificationData, Notifications, DevicePermission, Unsubscribe } from '../ports';

const ACCESS: Record<NotificationPermission, DevicePermission> = {
  default: 'not_asked',
  denied: 'blocked',
  granted: 'granted',
};

/** False without HTTPS, and on an iPhone until the page is added to the Home Screen. */
const isSupported = (): boolean => 'PushManager' in window && 'serviceWorker' in navigator;

/** What `web/push-handlers.ts` tells the page from the service worker. */
function onWorkerNews(
  type: 'notification-opened' | 'subscription-changed',
  listener: (data: NotificationData) => void,
): Unsubscribe {
  const onMessage = ({ data: news }: MessageEvent): void => {
    if (news.type === type) listener(news.data);
  };
  navigator.serviceWorker?.addEventListener('message', onMessage);
  return () => navigator.serviceWorker?.removeEventListener('message', onMessage);
}

async function subscribe(applicationServerKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    // The server's key has changed, and the old subscription is in the way.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  }
}

export const notifications: Notifications = {
  access: async () => (isSupported() ? ACCESS[Notification.permission] : 'unavailable'),

  requestAccess: async () =>
    isSupported() ? ACCESS[await Notification.requestPermission()] : 'unavailable',

  address: async (webPushKey) =>
    webPushKey ? { platform: 'web', token: JSON.stringify(await subscribe(webPushKey)) } : null,

  onAddressChange: (listener) => onWorkerNews('subscription-changed', listener),

  // With no page open, the worker opens one at the screen's own address.
  onOpen: (listener) => onWorkerNews('notification-opened', listener),

  async show(title, body, data) {
    if (!isSupported() || Notification.permission !== 'granted') return;
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.showNotification(title, { body, data });
  },
};
