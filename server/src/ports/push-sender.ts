export type PushPlatform = 'android' | 'ios' | 'web';

export interface PushToken {
  platform: PushPlatform;
  /** An FCM or APNs token, or a browser's push subscription as JSON. */
  value: string;
}

export type PushOutcome =
  | { status: 'sent' }
  | { status: 'dead_token' }
  | { status: 'retry'; reason: string; afterMs?: number }
  | { status: 'failed'; reason: string };

export interface PushSender {
  send(
    token: PushToken,
    title: string,
    body: string,
    data: Record<string, string>,
  ): Promise<PushOutcome>;
}
