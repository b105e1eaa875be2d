import { generateRequestDetails } from 'web-push';
import type { PushSender } from '../../ports/push-sender';
import { readSubscription } from '../../ports/push-services';
import { outcomeOf } from './outcomes';
import type { WebPushSettings } from './push-settings';
import { fetchThrough, type Transport } from './transport';

const SUBSCRIPTION_GONE = [404, 410];

export function createWebPushSender(settings: WebPushSettings, transport: Transport): PushSender {
  const pushFetch = fetchThrough(transport);
  const vapidDetails = {
    subject: settings.WEB_PUSH_CONTACT,
    publicKey: settings.WEB_PUSH_PUBLIC_KEY,
    privateKey: settings.WEB_PUSH_PRIVATE_KEY,
  };

  return {
    async send(token, title, body, data, lifetimeSeconds) {
      const subscription = readSubscription(token.value);
      if (!subscription) return { status: 'dead_token' };

      const { endpoint, ...request } = generateRequestDetails(
        subscription,
        JSON.stringify({ title, body, data }),
        { vapidDetails, TTL: lifetimeSeconds, urgency: 'high' },
      );
      const response = await pushFetch(endpoint, request);
      await response.body?.cancel();
      return SUBSCRIPTION_GONE.includes(response.status)
        ? { status: 'dead_token' }
        : outcomeOf(response);
    },
  };
}
