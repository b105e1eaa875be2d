import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { readSettings } from '../../process/settings';

/** A path, read at start, so that a wrong one stops the server then rather than losing pushes later. */
function file<Content>(parse: (text: string) => Content): z.ZodType<Content> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue('Not readable');
      return z.NEVER;
    }
  });
}

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

const fcmSettings = z.object({
  FCM_SERVICE_ACCOUNT_FILE: file((text) => serviceAccount.parse(JSON.parse(text))).describe(
    "the path of a Firebase service account's JSON key",
  ),
});

const apnsSettings = z.object({
  APNS_KEY_FILE: file(createPrivateKey).describe('the path of the .p8 key from Apple'),
  APNS_KEY_ID: z.string().length(10).describe("the key's 10-character id"),
  APNS_TEAM_ID: z.string().length(10).describe("the Apple team's 10-character id"),
  APNS_BUNDLE_ID: z.string().describe("the iOS app's bundle id"),
  APNS_ENVIRONMENT: z
    .enum(['production', 'sandbox'])
    .default('production')
    .describe('production or sandbox'),
});

const webPushSettings = z.object({
  WEB_PUSH_PUBLIC_KEY: z
    .base64url()
    .length(87)
    .describe('the public key from `npx web-push generate-vapid-keys`'),
  WEB_PUSH_PRIVATE_KEY: z
    .base64url()
    .length(43)
    .describe('the private key from `npx web-push generate-vapid-keys`'),
  WEB_PUSH_CONTACT: z
    .url({ protocol: /^(mailto|https)$/ })
    .describe('a mailto: or https: address at which push services can reach you'),
});

export type FcmSettings = z.output<typeof fcmSettings>;
export type ApnsSettings = z.output<typeof apnsSettings>;
export type WebPushSettings = z.output<typeof webPushSettings>;

/** Any one setting of a service switches it on, and the rest are then required. */
export function readPushSettings(environment: NodeJS.ProcessEnv): {
  FCM?: FcmSettings;
  APNs?: ApnsSettings;
  'Web Push'?: WebPushSettings;
} {
  const ifBegun = <Shape extends Record<string, z.ZodType>>(schema: z.ZodObject<Shape>) =>
    Object.keys(schema.shape).some((name) => environment[name])
      ? readSettings(schema, environment)
      : undefined;
  return {
    FCM: ifBegun(fcmSettings),
    APNs: ifBegun(apnsSettings),
    'Web Push': ifBegun(webPushSettings),
  };
}
