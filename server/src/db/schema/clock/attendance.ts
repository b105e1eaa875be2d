import { decimal, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import { id, keyedBy, kind, localDate } from '../columns';

const halves = kind(() => decimal({ precision: 2, scale: 1, mode: 'number' }));

/**
 * The counts of each locked day that has any. Unlocking leaves the rows for the next lock to
 * replace, and those after the company's `lockedThrough` no longer count.
 */
export const lockedAttendance = mysqlTable(
  'locked_attendance',
  {
    companyId: id().notNull(),
    date: localDate().notNull(),
    memberId: id().notNull(),
    lateArrivals: tinyint().notNull(),
    earlyLeaves: tinyint().notNull(),
    absences: halves().notNull(),
    leaveDays: halves().notNull(),
    sickDays: halves().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.date, table.memberId)],
);
