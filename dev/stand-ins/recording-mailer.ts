import type { Mail, Mailer } from '@attendance/server';

export class RecordingMailer implements Mailer {
  readonly sent: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.sent.push(mail);
  }

  latestCodeFor(email: string): string {
    const code = this.sent.findLast(({ to }) => to === email)?.subject.match(/\d{6,}/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }
}
