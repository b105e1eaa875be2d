import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { ascii, digest, id, instant, json, keyedBy, localDate, unicode } from '../columns';

export const unavailability = mysqlTable(
  'unavailability',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    memberId: id().notNull(),
    from: localDate().notNull(),
    /** The latest date of all where it has no end, so that reading a week skips all history. */
    to: localDate().notNull(),
    weekdays: json().$type<number[]>(),
    start: ascii({ length: 5 }),
    end: ascii({ length: 5 }),
    note: unicode({ length: 80 }),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    index('by_member').on(table.companyId, table.memberId, table.to),
    index('by_end').on(table.companyId, table.to),
  ],
);

export type UnavailabilityRow = typeof unavailability.$inferSelect;

export const calendarAddresses = mysqlTable(
  'calendar_addresses',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    /** It works only while the member's row is this account's. */
    userId: id().notNull(),
    tokenHash: digest().notNull().unique('by_token'),
    createdAt: instant().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.memberId)],
);
