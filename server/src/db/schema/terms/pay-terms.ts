import type { MealRule, MinimumBreak, PayPolicy, Premium, RuleKind } from '@attendance/domain/pay';
import { boolean, decimal, mysqlTable, smallint, tinyint } from 'drizzle-orm/mysql-core';
import { ascii, id, json, keyedBy, keyword, localDate, unicode } from '../columns';

export const rates = mysqlTable(
  'rates',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    from: localDate().notNull(),
    /** A row has either this, or a salary and its hours. */
    hourlyRate: decimal({ precision: 14, scale: 4 }),
    monthlySalary: decimal({ precision: 12, scale: 2 }),
    monthlyHours: decimal({ precision: 7, scale: 4 }),
    exempt: boolean().notNull().default(false),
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
    paidBreakMinutes: smallint().notNull().default(0),
    deductScheduledBreaks: boolean().notNull().default(true),
    averageRate: boolean().notNull().default(false),
    paidHolidays: boolean().notNull().default(false),
    restDayMinutes: smallint().notNull().default(0),
    partMonth: keyword().$type<PayPolicy['partMonth']>().notNull().default('calendar'),
    // Null is an empty list, since MySQL allows text no default.
    minimumBreaks: json().$type<MinimumBreak[]>(),
    meals: json().$type<MealRule[]>(),
    premiums: json().$type<Premium[]>(),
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
    weekdays: json().$type<number[]>(),
    dayMinutes: smallint(),
    roundUpMinutes: smallint(),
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
