import { BALANCE_CAUSES, BALANCE_UNITS } from '@attendance/domain/leave';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf, peoplePageQuery, revisedListOf } from '../../lists';
import { periodQuery } from '../../period';
import { reasonSchema } from '../../requests';
import { defineRoutes } from '../../route';
import { twoPlaces, yearlyDaysSchema } from '../terms/leave-types';
import { adjustmentAmountSchema } from './adjustments';

export const MAX_BALANCE = { days: 999, minutes: 600_000 };

const ofType = z.object({ typeId: field.id, unit: z.enum(BALANCE_UNITS) });
const balanceParams = idParams.extend({ typeId: field.id });
const reportQuery = z.object({ on: field.date.optional(), teamId: field.id.optional() });

const leaveBalance = ofType.extend({
  balance: z.number(),
  /** It can be set from this date on. */
  startsOn: field.date,
  /** It is yearly, and earns nothing until the person has a `hiredOn`. */
  needsHireDate: z.boolean(),
});

const remainder = z.object({ balance: z.number(), worth: field.money.nullable() });

const finalBalance = ofType.extend({
  /** With all of the last leave year's days. */
  wholeYear: remainder,
  /** With only those for the months that they served. */
  partOfYear: remainder,
  isPaid: z.boolean(),
});

export type LeaveBalance = z.output<typeof leaveBalance>;
export type FinalBalance = z.output<typeof finalBalance>;

export const balancesRoutes = defineRoutes({
  listLeaveBalances: {
    method: 'GET',
    path: '/leave-balances',
    summary: "One member's balances at the end of a date, today by default",
    access: 'timesheets.read',
    query: z.object({ memberId: field.id.optional(), on: field.date.optional() }),
    reply: revisedListOf(leaveBalance).extend({ employee: z.string() }),
  },
  getBalanceStatement: {
    method: 'GET',
    path: '/members/:id/leave-balances/:typeId',
    summary: 'What was earned, taken, lapsed and set in the period, oldest first',
    access: 'timesheets.read',
    light: true,
    params: balanceParams,
    query: periodQuery,
    reply: ofType.extend({
      opening: z.number(),
      entries: z.array(
        z.object({
          cause: z.enum(BALANCE_CAUSES),
          from: field.date,
          to: field.date,
          change: z.number(),
          balance: z.number(),
          reason: z.string().nullable(),
        }),
      ),
    }),
  },
  setLeaveBalance: {
    method: 'PUT',
    path: '/members/:id/leave-balances/:typeId',
    summary: 'Say what a balance was at the start of a date, in days or minutes',
    access: 'pay.manage',
    light: true,
    audit: 'balance.set',
    once: 'change',
    revises: "the member's balances",
    params: balanceParams,
    body: z.object({
      on: field.date,
      balance: twoPlaces(-MAX_BALANCE.minutes, MAX_BALANCE.minutes),
      reason: reasonSchema,
    }),
  },
  unsetLeaveBalance: {
    method: 'DELETE',
    path: '/members/:id/leave-balances/:typeId/:on',
    summary: 'Take back the setting of a balance on a date',
    access: 'pay.manage',
    light: true,
    audit: 'balance.removed',
    once: 'change',
    revises: "the member's balances",
    params: balanceParams.extend({ on: field.date }),
  },
  getYearlyDays: {
    method: 'GET',
    path: '/members/:id/yearly-days/:typeId',
    summary: "A member's days a year of a yearly type, and a part-timer's share of them",
    access: 'pay.manage',
    light: true,
    params: balanceParams,
    reply: z.object({
      /** As last set. Null where they get the type's. */
      ownDays: z.number().nullable(),
      typeDays: z.number(),
      daysAWeek: z.int(),
      fullWeek: z.int(),
      share: z.number(),
      /** The first days of this leave year and the next. Null with no `hiredOn`. */
      years: z.object({ current: field.date, next: field.date }).nullable(),
    }),
  },
  setYearlyDays: {
    method: 'PUT',
    path: '/members/:id/yearly-days/:typeId',
    summary:
      "Give a member their own days a year, or with null the type's, in every grant from a date on",
    access: 'pay.manage',
    light: true,
    audit: 'yearly_days.set',
    once: 'change',
    revises: "the member's balances",
    params: balanceParams,
    body: z.object({ days: yearlyDaysSchema.nullable(), from: field.date }),
  },
  listFinalBalances: {
    method: 'GET',
    path: '/members/:id/final-balances',
    summary: 'What a leaver has left on their last day, and its worth at their last wage',
    access: 'pay.manage',
    light: true,
    params: idParams,
    reply: listOf(finalBalance),
  },
  payOutBalance: {
    method: 'POST',
    path: '/members/:id/final-balances/:typeId/pay',
    summary:
      "Pay a leaver's balance as an adjustment on their last day, or the first unlocked one, and set it to 0",
    access: 'pay.manage',
    light: true,
    audit: 'adjustment.added',
    once: 'change',
    params: balanceParams,
    body: z.object({ amount: adjustmentAmountSchema, reason: reasonSchema }),
    refusals: ['not_leaving', 'already_paid_out'],
  },
  getBalanceReport: {
    method: 'GET',
    path: '/reports/leave-balances',
    summary: 'The balances of everyone who is employed on a date, by name',
    access: 'reports.read',
    slow: true,
    query: reportQuery.extend(peoplePageQuery),
    reply: z.object({
      on: field.date,
      types: z.array(ofType),
      rows: z.array(
        z.object({
          memberId: field.id,
          employee: z.string(),
          /** In the order of `types`. */
          balances: z.array(z.number()),
          needsHireDate: z.boolean(),
        }),
      ),
      /** How many people there are, if `limit` left anyone out. */
      matching: z.int().optional(),
    }),
  },
  getBalanceCsv: {
    method: 'GET',
    path: '/reports/leave-balances/csv',
    summary: 'The same as a file, with a row for each person and type',
    access: 'payroll.read',
    audit: 'balances_csv.downloaded',
    slow: true,
    query: reportQuery,
    download: 'text/csv; charset=utf-8',
  },
});
