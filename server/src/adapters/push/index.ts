import type { PushPlatform } from '@attendance/contract';
import type { Logger } from 'pino';
import type { PushSender } from '../../ports/push-sender';
import { readPushSettings } from './push-settings';
import { DIRECT, type Transport } from './transport';

/** Sends through whichever services are set up. The libraries of the others are never loaded. */
export async function createPushSender(
  environment: NodeJS.ProcessEnv,
  log: Logger,
  transport: Transport = DIRECT,
): Promise<PushSender> {
  const settings = readPushSettings(environment);
  const missing = Object.entries(settings).flatMap(([name, given]) => (given ? [] : name));
  if (missing.length > 0)
    log.warn(`Push is not configured for ${missing.join(', ')}: see docs/notifications.md`);

  const { FCM: fcm, APNs: apns, 'Web Push': web } = settings;
  const senders: Record<PushPlatform, PushSender | undefined> = {
    android: fcm && (await import('./fcm-sender')).createFcmSender(fcm, transport),
    ios: apns && (await import('./apns-sender')).createApnsSender(apns, transport),
    web: web && (await import('./web-push-sender')).createWebPushSender(web, transport),
  };
  return {
    webPushKey: web?.WEB_PUSH_PUBLIC_KEY,
    send: async (token, ...push) =>
      senders[token.platform]?.send(token, ...push) ?? { status: 'not_configured' },
  };
}
