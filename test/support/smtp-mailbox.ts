import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { RecordingMailer } from '../../dev/stand-ins/recording-mailer';

/** A real SMTP server on loopback, which puts what it receives into `mailbox`. */
export async function startSmtpMailbox(options = {}) {
  const mailbox = new RecordingMailer();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(
        Buffer.concat(await stream.toArray()),
      );
      await mailbox.send({ to: envelope.rcptTo[0].address, subject, text });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mailbox,
    settings: {
      host: '127.0.0.1',
      port: (listener.address() as AddressInfo).port,
      from: 'codes@example.com',
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
