import type { PushPlatform } from '@attendance/contract';

export interface PushToken {
  platform: PushPlatform;
  /** An FCM or APNs token, or a browser's push subscription as JSON. */
  value: string;
}

/** A `reason` goes to the log, so it is a status or an error's name and never quotes the push. */
export type PushOutcome =
  | { status: 'sent' }
  | { status: 'dead_token' }
  | { status: 'not_configured' }
  | { status: 'retry'; reason: string; afterMs?: number }
  | { status: 'failed'; reason: string };

export interface PushSender {
  /** What browsers subscribe with, where Web Push is set up. */
  readonly webPushKey?: string;
  /** Makes one attempt, and rejects if the service cannot be reached or is silent for too long. */
  send(
    token: PushToken,
    title: string,
    body: string,
    data: Record<string, string>,
    /** How long the service may keep it for a device that is out of reach. */
    lifetimeSeconds: number,
  ): Promise<PushOutcome>;
}
