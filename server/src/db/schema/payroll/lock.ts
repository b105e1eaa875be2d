import type { LocalDate } from '@attendance/domain/calendar';
import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, instant, json, keyedBy, keyword, localDate, unicode } from '../columns';
import { packedDays } from './packed-days';
import type { StoredDay, StoredSums } from './stored-day';

/**
 * One person's figures for the part of a month that one lock added. Unlocking leaves the rows for
 * the next lock to replace, so that a report under way never finds them gone.
 */
export const lockedFigures = mysqlTable(
  'locked_figures',
  {
    companyId: id().notNull(),
    from: localDate().notNull(),
    memberId: id().notNull(),
    /** Days after it, or after the company's `lockedThrough`, no longer count. */
    to: localDate().notNull(),
    displayName: unicode({ length: 80 }).notNull(),
    payrollId: unicode({ length: 64 }),
    days: packedDays().notNull(),
    /** What a report takes from `days`. Without it, the report adds them up. */
    sums: json().$type<StoredSums>(),
    /** All that later days take from `days`, under most rules. Without it, they read `days`. */
    restDays: json().$type<LocalDate[]>(),
  },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.from),
    index('by_date').on(table.companyId, table.from, table.to, table.displayName, table.payrollId),
  ],
);

export const lockChanges = mysqlTable(
  'lock_changes',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    at: instant().notNull(),
    managerId: id().notNull(),
    previousThrough: localDate(),
    through: localDate(),
    /** Of the names in the files of the days that it locked. The first locks had the English one. */
    alphabet: keyword().notNull().default('en'),
    /** As they were then, for the same files. */
    companyName: unicode({ length: 80 }),
    zoneNames: json().$type<Record<string, string>>(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

/** What unlocked days were last locked as, until they are locked again. */
export const unlockedFigures = mysqlTable(
  'unlocked_figures',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    /** Days outside these two no longer count. */
    from: localDate().notNull(),
    to: localDate().notNull(),
    days: packedDays().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.to)],
);

/** One person's days that a lock stored otherwise than the lock before it had. */
export const lockDifferences = mysqlTable(
  'lock_differences',
  {
    companyId: id().notNull(),
    lockId: id().notNull(),
    memberId: id().notNull(),
    days: json().$type<Record<'before' | 'after', StoredDay>[]>().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.lockId, table.memberId)],
);
