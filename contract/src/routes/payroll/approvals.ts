import { daysBetween } from '@attendance/domain/calendar';
import { DAY_CHECKS, SIGN_OFF_STATES } from '@attendance/domain/timesheets';
import * as z from 'zod';
import { because, field } from '../../fields';
import { listOf } from '../../lists';
import { periodQuery } from '../../period';
import { defineRoutes } from '../../route';
import { teamQuery } from '../company/teams';
import { payrollPageQuery, totalsSchema } from './timesheets';

export const MAX_PAY_PERIOD_DAYS = 31;
export const MAX_APPROVED_AT_ONCE = 1000;

/** No longer than a pay period can be. */
export const shortPeriod = periodQuery.refine(
  ({ from, to }) => !from || !to || daysBetween(from, to) < MAX_PAY_PERIOD_DAYS,
  because('period_over_a_month', `Choose at most ${MAX_PAY_PERIOD_DAYS} days`, ['to']),
);

const state = z.enum(SIGN_OFF_STATES);
const digest = z.int().describe('Stands for the hours as they were read');

/** What a day has besides its minutes. */
const dayNote = z.object({
  date: field.date,
  checks: z.array(z.enum(DAY_CHECKS)),
  /** One of its checks has yet to be decided. */
  needsLook: z.boolean(),
  isOnShift: z.boolean(),
  leave: z.object({ code: z.string(), name: z.string().nullable(), minutes: z.int() }).nullable(),
});

const gridRow = totalsSchema.extend({
  memberId: field.id,
  employee: z.string(),
  payrollId: z.string().nullable(),
  teamId: field.id.nullable(),
  /** The minutes of each day, in order. */
  worked: z.array(z.int()),
  overtime: z.array(z.int()),
  notes: z.array(dayNote),
  approval: state,
  confirmation: state,
  digest,
});

const gridSums = totalsSchema.extend({
  /** The minutes of each day, in order. */
  worked: z.array(z.int()),
  daysToCheck: z.int(),
  /** People whose days are over and not locked. */
  due: z.int(),
  approved: z.int(),
  /** Those whom the caller could approve now. */
  ready: z.int(),
});

const signed = z.object({
  state,
  /** The latest to cover the day, even if the day has changed since. */
  last: z.object({ by: z.string(), at: field.instant, workedMinutes: z.int() }).nullable(),
});

const signOffs = z.object({
  approval: state,
  confirmation: state,
  digest,
  days: z.array(z.object({ date: field.date, digest, approval: signed, confirmation: signed })),
});

export type DayNote = z.output<typeof dayNote>;
export type TimesheetRow = z.output<typeof gridRow>;
export type TimesheetSums = z.output<typeof gridSums>;
export type SignOffs = z.output<typeof signOffs>;

export const approvalsRoutes = defineRoutes({
  listTimesheets: {
    method: 'GET',
    path: '/timesheets',
    summary: "Everyone's days, by name, with what needs a look and what is approved",
    access: 'reports.read',
    slow: true,
    query: shortPeriod.safeExtend({
      ...teamQuery.shape,
      ...payrollPageQuery,
      limit: payrollPageQuery.limit.describe(
        'At most this many people: those with a day to check, then the first by name',
      ),
    }),
    reply: z.object({
      from: field.date,
      to: field.date,
      items: z.array(gridRow),
      /** Where `limit` leaves someone out: of all who match. */
      page: z.object({ matching: z.int(), sums: gridSums }).optional(),
    }),
  },
  listReadyTimesheets: {
    method: 'GET',
    path: '/timesheets/ready',
    summary: 'Everyone whose days wait only for approval, as `POST /timesheets/approve` takes them',
    access: 'shifts.review',
    slow: true,
    query: shortPeriod.safeExtend({ ...teamQuery.shape, search: payrollPageQuery.search }),
    reply: listOf(gridRow.pick({ memberId: true, digest: true })),
  },
  getSignOffs: {
    method: 'GET',
    path: '/timesheet/sign-offs',
    summary: "Who approved and confirmed each of one member's days, and whether that still holds",
    access: 'timesheets.read',
    light: true,
    query: shortPeriod.safeExtend({ memberId: field.id.optional() }),
    reply: signOffs,
  },
  approveTimesheets: {
    method: 'POST',
    path: '/timesheets/approve',
    summary:
      "Approve people's days that are over, leaving anyone with a day in Review or a new digest",
    access: 'shifts.review',
    audit: 'timesheet.approved',
    once: 'change',
    slow: true,
    body: shortPeriod.safeExtend({
      people: z
        .array(z.object({ memberId: field.id, digest: digest.optional() }))
        .min(1)
        .max(MAX_APPROVED_AT_ONCE),
    }),
    reply: z.object({
      left: z.array(z.object({ memberId: field.id, because: z.enum(['in_review', 'changed']) })),
    }),
    refusals: ['period_locked'],
  },
  withdrawApproval: {
    method: 'POST',
    path: '/timesheets/withdraw-approval',
    summary: "Take the approval off one member's days",
    access: 'shifts.review',
    audit: 'approval.revoked',
    once: 'change',
    body: shortPeriod.safeExtend({ memberId: field.id }),
    refusals: ['period_locked'],
  },
  confirmTimesheet: {
    method: 'POST',
    path: '/timesheet/confirm',
    summary: "Confirm the caller's own days that are over",
    access: 'shifts.work',
    audit: 'timesheet.confirmed',
    once: 'change',
    body: shortPeriod.safeExtend({ digest: digest.optional() }),
    refusals: ['period_locked', 'hours_changed'],
  },
});
