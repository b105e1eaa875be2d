import type { Reply } from '@attendance/contract';
import { DAY } from '@attendance/domain/calendar';
import { erasedWithCache, type Api } from '#client';
import type { Device, DevicePermission } from '../../../device/ports';

/** `not_set_up`: the server or this build of the app has no push service for this device. */
export type PushState = Exclude<DevicePermission, 'granted'> | 'on' | 'not_set_up';

const REGISTERED = erasedWithCache('push-registration');

/** The server may have lost the device, so it is told again this often. */
const REGISTRATION_LASTS = 7 * DAY;

/** Registers the device wherever that is allowed, and goes to the network only with something new to ask or tell. */
export async function connectPushes(
  device: Device,
  api: Api,
  isBrowser: boolean,
): Promise<PushState> {
  const { notifications, storage } = device;
  const access = await notifications.access();
  if (access === 'unavailable') return access;
  const key = isBrowser ? await webPushKey(api) : null;
  if (access !== 'granted') return isBrowser && !key ? 'not_set_up' : access;

  const address = await notifications.address(key);
  if (!address) return 'not_set_up';
  const registration = `${Math.floor(device.now() / REGISTRATION_LASTS)} ${address.token}`;
  if ((await storage.get(REGISTERED)) === registration) return 'on';
  await api.call('registerPushDevice', { body: address });
  await storage.set(REGISTERED, registration).catch(() => undefined);
  return 'on';
}

/** It registers the device afresh, which mends one that the server has lost. */
export async function sendTestPush(
  device: Device,
  api: Api,
  isBrowser: boolean,
): Promise<Reply<'sendTestPush'>> {
  await device.storage.remove(REGISTERED);
  await connectPushes(device, api, isBrowser);
  return api.call('sendTestPush');
}

/** Each reply of Today's keeps it fresh. */
async function webPushKey(api: Api): Promise<string | null> {
  const cached = api.cached('getWebPushKey');
  await cached.restored;
  return (cached.get()?.data ?? (await api.refresh('getWebPushKey'))).key;
}
