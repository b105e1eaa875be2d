import { mysqlTable } from 'drizzle-orm/mysql-core';
import { id, keyedBy, localDate } from '../columns';

/** Missed days for which it was decided that the salary is paid as usual. */
export const excusedNoShows = mysqlTable(
  'excused_no_shows',
  { companyId: id().notNull(), date: localDate().notNull(), memberId: id().notNull() },
  (table) => [keyedBy(table.companyId, table.date, table.memberId)],
);
