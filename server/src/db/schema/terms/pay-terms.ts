import type { PayPolicy, RuleKind } from '@attendance/domain/pay';
import { decimal, mysqlTable, smallint, tinyint } from 'drizzle-orm/mysql-core';
import { ascii, id, keyedBy, keyword, localDate, unicode } from '../columns';

export const rates = mysqlTable(
  'rates',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    from: localDate().notNull(),
    hourlyRate: decimal({ precision: 14, scale: 4 }).notNull(),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.from)],
);

export const payPolicies = mysqlTable(
  'pay_policies',
  {
    companyId: id().notNull(),
    from: localDate().notNull(),
    weekStart: tinyint().notNull(),
    overnight: keyword().$type<PayPolicy['overnight']>().notNull(),
    graceMinutes: smallint().notNull(),
    roundToMinutes: tinyint().$type<PayPolicy['roundToMinutes']>().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.from)],
);

export const payRules = mysqlTable(
  'pay_rules',
  {
    companyId: id().notNull(),
    /** Names its policy. */
    from: localDate().notNull(),
    position: tinyint().notNull(),
    kind: keyword().$type<RuleKind>().notNull(),
    mult: decimal({ precision: 3, scale: 2 }).notNull(),
    afterMinutes: smallint(),
  },
  (table) => [keyedBy(table.companyId, table.from, table.position)],
);

export const holidays = mysqlTable(
  'holidays',
  {
    companyId: id().notNull(),
    date: localDate().notNull(),
    name: unicode({ length: 120 }).notNull(),
    startsAt: ascii({ length: 5 }),
  },
  (table) => [keyedBy(table.companyId, table.date)],
);
