import type { PushOutcome, PushSender, PushToken } from '@attendance/server';

export interface RecordedPush {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export class RecordingPushSender implements PushSender {
  readonly sent: RecordedPush[] = [];

  async send(
    token: PushToken,
    title: string,
    body: string,
    data: Record<string, string>,
  ): Promise<PushOutcome> {
    this.sent.push({ to: token.value, title, body, data });
    return { status: 'sent' };
  }
}
