import { domainToASCII } from 'node:url';
import { SECOND } from '@attendance/domain/calendar';
import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { isLoopback } from '../lib/is-loopback';
import type { Mailer } from '../ports/mailer';

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  user?: string;
  password?: string;
  /** What this server calls itself in its greeting. */
  name?: string;
  connections?: number;
}

const IMPLICIT_TLS_PORT = 465;
/** Nodemailer's own limits are minutes long, and someone is waiting at the sign-in screen. */
const TIME_LIMIT = 6 * SECOND;
/** A server that has greeted is there, and may scan a message before it accepts it. */
const ANSWER_TIME_LIMIT = 20 * SECOND;
/** With the wait for a connection. Proxies give up on a reply after a minute. */
const WHOLE_TIME_LIMIT = 50 * SECOND;
/** As many as Microsoft 365 allows a mailbox. */
const CONNECTIONS = 3;

/** Relays refuse a greeting with a machine's own name, such as a container's, and know the sender's domain. */
function domainOf(from: string): string {
  const [sender] = addressparser(from, { flatten: true });
  return domainToASCII(sender?.address.split('@').at(-1) ?? '');
}

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const { host, port, from, user, password } = settings;
  const transport = createTransport({
    pool: true,
    maxConnections: settings.connections ?? CONNECTIONS,
    name: settings.name ?? domainOf(from),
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
      const signal = AbortSignal.timeout(WHOLE_TIME_LIMIT);
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, signal });
    },
  };
}
