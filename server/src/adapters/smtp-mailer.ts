import { SECOND } from '@attendance/domain/calendar';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../lib/is-loopback';
import type { Mailer } from '../ports/mailer';

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  user?: string;
  password?: string;
}

const IMPLICIT_TLS_PORT = 465;
/** Nodemailer's own limits are minutes long, and someone is waiting at the sign-in screen. */
const TIME_LIMIT = 6 * SECOND;
/** A server that has greeted is there, and may scan a message before it accepts it. */
const ANSWER_TIME_LIMIT = 20 * SECOND;

export function createSmtpMailer({ host, port, from, user, password }: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback(host),
    // A relay on this machine seldom has a certificate for its loopback name.
    ignoreTLS: isLoopback(host),
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: TIME_LIMIT,
    connectionTimeout: TIME_LIMIT,
    greetingTimeout: TIME_LIMIT,
    socketTimeout: ANSWER_TIME_LIMIT,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
