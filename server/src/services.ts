import type { Instant } from '@attendance/domain/calendar';
import type { Logger } from 'pino';
import type { Database } from './db';
import { onceEach } from './lib/once-each';
import type { Mailer } from './ports/mailer';
import type { PushSender } from './ports/push-sender';

export interface Services {
  db: Database;
  mailer: Mailer;
  push: PushSender;
  /** The only source of time. It may step either way. */
  clock: () => Instant;
  log: Logger;
  /** Keys the hashes of addresses, sign-in codes and PINs. */
  secret: string;
  /** What `secret` was before. PINs that nobody has typed since are still hashed with these. */
  earlierSecrets?: string[];
  /** Some PINs are hashed with none of these, so one that does not match is not known to be wrong. */
  isPinSecretMissing?: boolean;
  /** The MapLibre style that the zone editor draws. */
  mapStyleUrl: string;
  /** The one address that signs in with a fixed code, for an app store's review. */
  reviewer?: { email: string; code: string };
  /** Only someone whom a company has invited may sign up, and only `founders` may create one. */
  isInviteOnly?: boolean;
  founders?: string[];
  /** How many codes may go unused in a day, over all addresses that have no account. */
  newcomerCodesADay?: number;
  /** The server's own, where these are a copy with a rationed database for one piece of work. */
  shared?: Services;
}

/** Makes a value, such as a cache, that all of a server's requests share. */
export function oncePerServer<Value>(
  make: (services: Services) => Value,
): (services: Services) => Value {
  const valueOf = onceEach(make);
  return (services) => valueOf(services.shared ?? services);
}
