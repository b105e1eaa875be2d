import type { Api } from '#client';
import type { Notifications, DevicePermission } from '../../../device/ports';

/** `not_set_up`: the server or this build of the app has no push service for this device. */
export type PushState = Exclude<DevicePermission, 'granted'> | 'on' | 'not_set_up';

/**
 * For one sign-in. The function that it returns registers the device wherever that is allowed, and
 * goes to the network only when it has something new to ask or tell.
 */
export function pushConnector(
  notifications: Notifications,
  api: Api,
  isBrowser: boolean,
): () => Promise<PushState> {
  let webPush = isBrowser ? undefined : { key: null as string | null };
  let registeredToken: string | undefined;

  return async () => {
    const access = await notifications.access();
    if (access === 'unavailable') return access;
    webPush ??= await api.call('getWebPushKey');
    if (access !== 'granted') return isBrowser && !webPush.key ? 'not_set_up' : access;

    const address = await notifications.address(webPush.key);
    if (!address) return 'not_set_up';
    if (address.token !== registeredToken) await api.call('registerPushDevice', { body: address });
    registeredToken = address.token;
    return 'on';
  };
}
