import type { AssumedDays } from '@attendance/domain/leave';
import { boolean, index, mysqlTable, smallint } from 'drizzle-orm/mysql-core';
import { id, json, keyedBy, localDate, revision } from '../columns';
import { requestColumns } from '../messaging/request-columns';

/** Rows change only while the company's row is locked. A member's open and approved ones share no date. */
export const leaveRecords = mysqlTable(
  'leave_records',
  {
    ...requestColumns(),
    typeId: id().notNull(),
    from: localDate().notNull(),
    to: localDate().notNull(),
    minutes: smallint(),
    assumed: json().$type<AssumedDays>(),
    /** It began as a request, rather than being entered by someone who may decide. */
    wasAsked: boolean().notNull().default(false),
    revision: revision(),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    index('by_member').on(table.companyId, table.memberId, table.to),
    index('by_end').on(table.companyId, table.status, table.to, table.from),
    index('by_asker').on(table.companyId, table.memberId, table.wasAsked, table.id),
  ],
);

export type LeaveRow = typeof leaveRecords.$inferSelect;
