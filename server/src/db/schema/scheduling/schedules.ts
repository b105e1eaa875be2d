import type { NamedShift } from '@attendance/contract';
import type { Block, Cycle, ScheduleScope } from '@attendance/domain/schedules';
import { boolean, index, mysqlTable, smallint } from 'drizzle-orm/mysql-core';
import { id, json, keyedBy, keyword, localDate, revision, unicode } from '../columns';

/** The dated hours of a company, of its patterns and of its members. */
export const schedulePlans = mysqlTable(
  'schedule_plans',
  {
    companyId: id().notNull(),
    scope: keyword().$type<ScheduleScope>().notNull(),
    ownerId: id().notNull(),
    from: localDate().notNull(),
    /** The day before the owner's next row begins, so that reading today skips all history. */
    to: localDate().notNull(),
    cycle: json().$type<Cycle>(),
    patternId: id(),
    firstDay: localDate(),
  },
  (table) => [
    keyedBy(table.companyId, table.scope, table.ownerId, table.from),
    index('by_end').on(table.companyId, table.scope, table.to),
  ],
);

export type SchedulePlanRow = typeof schedulePlans.$inferSelect;

export const schedulePatterns = mysqlTable(
  'schedule_patterns',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    name: unicode({ length: 80 }).notNull(),
    archived: boolean().notNull().default(false),
    revision: revision(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

/** One-day changes. */
export const scheduleExceptions = mysqlTable(
  'schedule_exceptions',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    date: localDate().notNull(),
    blocks: json().$type<Block[]>().notNull(),
  },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.date),
    index('by_date').on(table.companyId, table.date),
  ],
);

/** One-day changes that are not published. Only the rota and its forecast read them. */
export const rotaDrafts = mysqlTable(
  'rota_drafts',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    date: localDate().notNull(),
    /** Null is back to the usual hours. */
    blocks: json().$type<Block[]>(),
  },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.date),
    index('by_date').on(table.companyId, table.date),
  ],
);

export const workLimits = mysqlTable('work_limits', {
  companyId: id().primaryKey(),
  minRestMinutes: smallint(),
  maxDayMinutes: smallint(),
  maxWeekMinutes: smallint(),
  maxDaysInRow: smallint(),
  revision: revision(),
});

export const namedShifts = mysqlTable('named_shifts', {
  companyId: id().primaryKey(),
  items: json().$type<NamedShift[]>().notNull(),
  revision: revision(),
});
