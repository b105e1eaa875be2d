import { mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import { id, keyedBy, localDate } from '../columns';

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
    absences: tinyint().notNull(),
    leaveDays: tinyint().notNull(),
    sickDays: tinyint().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.date, table.memberId)],
);
