import type { Instant } from '@attendance/domain/calendar';
import { boolean, mysqlTable, text, tinyint } from 'drizzle-orm/mysql-core';
import { digest, id, instant, json, keyedBy, revision, unicode } from '../columns';

export const displays = mysqlTable(
  'displays',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    name: unicode({ length: 80 }).notNull(),
    zoneId: id().notNull(),
    kiosk: boolean().notNull(),
    revision: revision(),
    pairingCodeHash: digest().unique('by_pairing_code'),
    pairingExpiresAt: instant(),
    /** Null until a device is paired. */
    tokenHash: digest().unique('by_token'),
    pairedAt: instant(),
    lastSeenAt: instant(),
    /** The end of the last minute for which it is known to hold the ordinary code. */
    inContactUntil: instant().notNull(),
    /** The whole minutes before that in which it did not, as far back as a punch can be late. */
    outages: json().$type<{ from: Instant; until: Instant }[]>().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

export type DisplayRow = typeof displays.$inferSelect;

export const kioskPins = mysqlTable(
  'kiosk_pins',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    salt: digest().notNull(),
    pinHash: digest().notNull(),
    setAt: instant().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.memberId)],
);

/** One row: each `APP_SECRET` that a PIN may be hashed with, encrypted under the current one. */
export const pinSecrets = mysqlTable('pin_secrets', {
  id: tinyint().primaryKey(),
  sealed: text().notNull(),
});
