import * as z from 'zod';
import { defineRoutes } from '../../route';

/** The Android channel that the app creates and the server sends to. */
export const PUSH_CHANNEL_ID = 'alerts';

const MAX_PUSH_TOKEN_LENGTH = 4096;

const pushDeviceSchema = z.object({
  platform: z.enum(['android', 'ios', 'web']),
  /** An FCM or APNs token, or a browser's push subscription as JSON. */
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[ -~]+$/, 'Not a push token'),
});

export type PushPlatform = z.output<typeof pushDeviceSchema>['platform'];

export const webPushSchema = z.object({ key: z.string().nullable() });

export const pushesRoutes = defineRoutes({
  getWebPushKey: {
    method: 'GET',
    path: '/push/web-key',
    summary: 'The public key that a browser subscribes with; null where Web Push is not set up',
    access: 'user',
    reply: webPushSchema,
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/push/device',
    summary: "Send the caller's pushes to this device for as long as this sign-in lasts",
    access: 'user',
    audit: { none: "It concerns only the caller's account" },
    body: pushDeviceSchema,
  },
  sendTestPush: {
    method: 'POST',
    path: '/push/test',
    summary:
      'Send a push to the device of this sign-in at once, and tell what its service answered',
    access: 'user',
    audit: { none: "It concerns only the caller's account" },
    slow: true,
    // It waits on a push service, and must not hold a place at the gate meanwhile.
    light: true,
    reply: z.object({
      outcome: z.enum(['sent', 'no_device', 'not_configured', 'dead_token', 'retry', 'failed']),
      /** The service's status or the error's name, for whoever runs the server. */
      reason: z.string().nullable(),
    }),
  },
});
