import type { Accrual, LeaveType } from '@attendance/domain/leave';
import { boolean, decimal, mysqlTable } from 'drizzle-orm/mysql-core';
import { ascii, id, json, keyedBy, keyword, localDate, revision, unicode } from '../columns';

/** A standard type has a row only once it is changed. */
export const leaveTypes = mysqlTable(
  'leave_types',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    name: unicode({ length: 80 }).notNull(),
    code: ascii({ length: 64 }).notNull(),
    kind: keyword().$type<LeaveType['kind']>().notNull(),
    pay: keyword().$type<LeaveType['pay']>().notNull(),
    counts: keyword().$type<LeaveType['counts']>().notNull(),
    accrual: json().$type<Accrual>(),
    sgkCode: ascii({ length: 2 }),
    archived: boolean().notNull().default(false),
    revision: revision(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

export type LeaveTypeRow = typeof leaveTypes.$inferSelect;

export const ownYearlyDays = mysqlTable(
  'own_yearly_days',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    typeId: id().notNull(),
    from: localDate().notNull(),
    days: decimal({ precision: 5, scale: 2, mode: 'number' }),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.typeId, table.from)],
);
