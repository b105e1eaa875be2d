import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { SignJWT } from 'jose';
import type { PushSender } from '../../ports/push-sender';
import { outcomeOf, readAnswer } from './outcomes';
import type { ApnsSettings } from './push-settings';
import { http2PostThrough, type Transport } from './transport';

const HOSTS = { production: 'api.push.apple.com', sandbox: 'api.sandbox.push.apple.com' };

/** Apple refuses a provider token that is over an hour old, or is renewed within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME = 40 * MINUTE;
const WAIT_AFTER_SERVER_ERROR = 15 * MINUTE;

export function createApnsSender(settings: ApnsSettings, transport: Transport): PushSender {
  const post = http2PostThrough(transport);
  const sign = (): { jwt: Promise<string>; renewAt: number } => ({
    jwt: new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APNS_KEY_ID })
      .setIssuer(settings.APNS_TEAM_ID)
      .setIssuedAt()
      .sign(settings.APNS_KEY_FILE),
    renewAt: Date.now() + PROVIDER_TOKEN_LIFETIME,
  });
  let current: ReturnType<typeof sign> | undefined;

  return {
    async send(token, title, body, data, lifetimeSeconds) {
      if (!current || Date.now() >= current.renewAt) current = sign();
      const providerToken = current;
      const response = await post(
        `https://${HOSTS[settings.APNS_ENVIRONMENT]}/3/device/${token.value}`,
        {
          authorization: `bearer ${await providerToken.jwt}`,
          'apns-topic': settings.APNS_BUNDLE_ID,
          'apns-push-type': 'alert',
          'apns-expiration': String(Math.floor(Date.now() / SECOND) + lifetimeSeconds),
        },
        // On iOS, expo-notifications hands the app only what is under the key `body`.
        JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data }),
      );
      const { reason } = await readAnswer<{ reason: string }>(response);

      // BadDeviceToken is not a dead token: it is also the answer to a wrong APNS_ENVIRONMENT.
      if (response.status === 410) return { status: 'dead_token' };
      if (reason === 'ExpiredProviderToken') {
        providerToken.renewAt = 0;
        return { status: 'retry', reason };
      }
      const outcome = outcomeOf(response, reason);
      const isServerError = outcome.status === 'retry' && response.status >= 500;
      return isServerError ? { ...outcome, afterMs: WAIT_AFTER_SERVER_ERROR } : outcome;
    },
  };
}
