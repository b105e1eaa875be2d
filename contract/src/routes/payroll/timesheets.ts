import { sumAmounts } from '@attendance/domain/money';
import { BREAK_CAUSES } from '@attendance/domain/pay';
import { ABSENCE_KINDS } from '@attendance/domain/schedules';
import * as z from 'zod';
import { field } from '../../fields';
import { peoplePageQuery } from '../../lists';
import { defineRoutes } from '../../route';
import { teamPeriodQuery } from '../company/teams';
import { breachesSchema } from '../scheduling/rota-settings';
import { holidaySchema } from '../terms/holidays';
import { payRuleSchema } from '../terms/pay-rules';
import { attendanceRow } from '../clock/attendance';
import { memberPeriodQuery, shiftSchema } from '../clock/shifts';
import { grossParts, payLineSchema, periodLineSchema } from './pay-lines';

export const totalsSchema = z.object({
  workedMinutes: z.int(),
  overtimeMinutes: z.int(),
  /** The whole pay for the overtime minutes. Null where any of them has no rate. */
  pay: field.money.nullable(),
  /** The sum of all lines, before tax. Null where any of them has no rate. */
  gross: field.money.nullable(),
  /** A shift that runs over several days is counted on the first of them in the period. */
  shiftsToReview: z.int(),
});

/** `minutes` is what it did to the worked time: negative where it took some away. */
const adjustment = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('break'),
    minutes: z.int(),
    /** Left out for a block's break. */
    cause: z.enum(BREAK_CAUSES).optional(),
  }),
  z.object({
    kind: z.enum(['grace', 'rounding']),
    minutes: z.int(),
    edge: z.enum(['start', 'end']),
    punched: field.time,
    counted: field.time,
  }),
]);

/** The first meal that a day's duty needed and did not begin in time. Minutes are those of the duty. */
export const missedMealSchema = z.object({
  meal: z.int(),
  byMinutes: z.int(),
  takenAfterMinutes: z.int().nullable(),
  dutyMinutes: z.int(),
});

const timesheetDay = totalsSchema.extend({
  date: field.date,
  /** Those of the rota that start on it. */
  blocks: z.array(z.object({ start: field.time, end: field.time })).default([]),
  scheduledMinutes: z.int(),
  /** Those of the blocks that start on it, less their breaks and what a holiday frees. */
  dueMinutes: z.int(),
  ordinaryMinutes: z.int(),
  hourlyRate: field.rate.nullable(),
  /** The overtime among `payLines`, in brief. */
  lines: z.array(
    payLineSchema.pick({ minutes: true, amount: true, week: true }).extend({ rule: payRuleSchema }),
  ),
  payLines: z.array(payLineSchema),
  adjustments: z.array(adjustment),
  holiday: holidaySchema.nullable(),
  absence: z.enum(ABSENCE_KINDS).nullable(),
  leave: z
    .object({
      code: z.string(),
      /** Left out for a standard type that was not renamed. */
      name: z.string().optional(),
      minutes: z.int(),
      days: z.number(),
      isWholeDay: z.boolean(),
    })
    .nullable(),
  isRestDay: z.boolean(),
  missedMeal: missedMealSchema.nullable(),
  breaches: breachesSchema,
  mealWaiver: z.object({ reason: z.string().nullable() }).nullable(),
  locked: z.boolean(),
  /** They were an employee, or worked, at some time that day. */
  employed: z.boolean(),
  /** A shift that is split at midnight is listed on each of its days. */
  shifts: z.array(shiftSchema.extend({ zoneName: z.string().nullable() })),
});

const periodFigures = totalsSchema.extend({
  from: field.date,
  to: field.date,
  currency: z.string(),
  /** False while missing hours make all of someone's work overtime. */
  hasSchedule: z.boolean(),
  lockedThrough: field.date.nullable(),
});

const person = { memberId: field.id, employee: z.string(), payrollId: z.string().nullable() };

const timesheet = periodFigures.extend({
  ...person,
  payLines: z.array(periodLineSchema),
  days: z.array(timesheetDay),
});
const reportRow = totalsSchema.extend(person);
/** The sum of those who have a rate, if any has, and how many have none. */
const pricedSum = z.object({ amount: field.money.nullable(), missing: z.int() });

/** With `search`, or where `limit` leaves someone out. */
const reportPage = z.object({
  matching: z.int(),
  /** Of all who match. Left out for a reader who sees no pay. */
  priced: z.object({ pay: pricedSum, gross: pricedSum }).optional(),
  /** Of the rows, as `GET /attendance` gives it. */
  attendance: z.array(attendanceRow),
});

const report = periodFigures.extend({
  ...grossParts,
  rows: z.array(reportRow),
  page: reportPage.optional(),
  days: z.array(totalsSchema.extend({ date: field.date })),
});

export type TimesheetDay = z.output<typeof timesheetDay>;
export type Timesheet = z.output<typeof timesheet>;
export type ReportRow = z.output<typeof reportRow>;
export type Report = z.output<typeof report>;

export function pricedSumOf(
  rows: readonly ReportRow[],
  figure: 'pay' | 'gross',
): z.output<typeof pricedSum> {
  const priced = rows.flatMap((row) => row[figure] ?? []);
  return {
    amount: priced.length > 0 ? sumAmounts(priced) : null,
    missing: rows.length - priced.length,
  };
}

/** What a report or the timesheets are searched by. */
export const payrollTextOf = (name: string, payrollId: string | null): string =>
  `${name} ${payrollId ?? ''}`;

export const payrollPageQuery = {
  ...peoplePageQuery,
  search: peoplePageQuery.search.describe('In names and payroll ids. It narrows the totals too'),
};

export const timesheetsRoutes = defineRoutes({
  getTimesheet: {
    method: 'GET',
    path: '/timesheet',
    summary: "One member's totals, and every day of the period with its shifts and arithmetic",
    access: 'timesheets.read',
    light: true,
    query: memberPeriodQuery,
    reply: timesheet,
  },
  getReport: {
    method: 'GET',
    path: '/reports',
    summary: 'Totals for the company, for each person by name, and for each day',
    access: 'reports.read',
    slow: true,
    query: teamPeriodQuery.safeExtend(payrollPageQuery),
    reply: report,
  },
});
