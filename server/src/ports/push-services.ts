import * as z from 'zod';
import type { PushToken } from './push-sender';

export const PUSH_SERVICES = [
  'fcm',
  'apns',
  'web_google',
  'web_mozilla',
  'web_apple',
  'web_microsoft',
] as const;

export type PushService = (typeof PUSH_SERVICES)[number];

/** A browser names the address that we post to, so only these makers' own are believed. */
const WEB_PUSH_ADDRESSES: [PushService, RegExp][] = [
  ['web_google', /^https:\/\/(fcm\.googleapis|jmt17\.google)\.com\//],
  ['web_mozilla', /^https:\/\/updates\.push\.services\.mozilla\.com\//],
  ['web_apple', /^https:\/\/([a-z\d-]+\.)+push\.apple\.com\//],
  ['web_microsoft', /^https:\/\/([a-z\d-]+\.)+notify\.windows\.com\//],
];

const subscriptionSchema = z.object({
  endpoint: z.url(),
  // A P-256 point of 65 bytes and a secret of 16, in base64url.
  keys: z.object({
    p256dh: z.string().regex(/^[\w-]{87}=?$/),
    auth: z.string().regex(/^[\w-]{22}(==)?$/),
  }),
});

type Subscription = z.output<typeof subscriptionSchema> & { service: PushService };

/** A browser's subscription, if it is well formed and its address is a known push service's. */
export function readSubscription(json: string): Subscription | undefined {
  try {
    const subscription = subscriptionSchema.parse(JSON.parse(json));
    const known = WEB_PUSH_ADDRESSES.find(([, address]) => address.test(subscription.endpoint));
    return known && { ...subscription, service: known[0] };
  } catch {
    return undefined;
  }
}

/** The service that delivers to a token, or undefined if none would. */
export function pushServiceOf({ platform, value }: PushToken): PushService | undefined {
  if (platform === 'web') return readSubscription(value)?.service;
  // An APNs token becomes part of a request's path.
  if (!/^[\w:-]+$/.test(value)) return undefined;
  return platform === 'ios' ? 'apns' : 'fcm';
}
