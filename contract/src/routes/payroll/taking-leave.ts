import { daysBetween } from '@attendance/domain/calendar';
import { BALANCE_UNITS } from '@attendance/domain/leave';
import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { defineRoutes } from '../../route';
import { blockSchema } from '../../working-hours';
import {
  assumedDaysSchema,
  decisionSchema,
  leaveSchema,
  newLeaveSchema,
} from '../scheduling/leave';

/** People × days. */
export const MAX_LEAVE_AT_ONCE = 200_000;
export const MAX_NAMED_ON_LEAVE = 5;

const leaveForOne = newLeaveSchema.safeExtend({
  memberId: field.id.optional(),
  assumed: assumedDaysSchema
    .optional()
    .describe('Dates with no rota yet that would be worked, and for how long'),
});

const leaveForMany = newLeaveSchema
  .safeExtend({
    memberIds: z.array(field.id).min(1).max(10_000),
  })
  .refine(
    ({ memberIds, from, to }) =>
      !(memberIds.length * (daysBetween(from, to) + 1) > MAX_LEAVE_AT_ONCE),
    because('too_much_leave', `People × days may be ${MAX_LEAVE_AT_ONCE} at most`, ['memberIds']),
  );

const leaveCount = z.object({
  days: z.number(),
  minutes: z.int(),
  dates: z.array(
    z.object({
      date: field.date,
      days: z.number(),
      minutes: z.int(),
      dueMinutes: z.int(),
      blocks: z.array(blockSchema).readonly(),
      isHoliday: z.boolean(),
    }),
  ),
  /** With all their other open and approved leave. Null for a type that has none. */
  balance: z
    .object({
      unit: z.enum(BALANCE_UNITS),
      /** At the end of its last day. */
      after: z.number(),
      /** The least from then on, once later leave is taken too. */
      left: z.number(),
      /** How much of it the balance does not cover. */
      excess: z.number(),
      needsHireDate: z.boolean(),
    })
    .nullable(),
});

/** `names` are the first few. */
const somePeople = z.object({ count: z.int(), names: z.array(z.string()) });

export type LeaveCount = z.output<typeof leaveCount>;
export type SomePeople = z.output<typeof somePeople>;

export const takingLeaveRoutes = defineRoutes({
  previewLeave: {
    method: 'POST',
    path: '/leave/preview',
    summary: 'What leave would count and leave over; nothing is saved',
    access: 'leave.enter',
    light: true,
    audit: { none: 'It changes nothing' },
    body: leaveForOne,
    reply: leaveCount.extend({
      /** Dates with no rota yet, which count as nothing unless they are `assumed`. */
      unwritten: z.object({ dates: z.array(field.date), proposal: assumedDaysSchema }).nullable(),
    }),
    refusals: ['leave_overlap', 'period_locked'],
  },
  createLeave: {
    method: 'POST',
    path: '/leave',
    summary: 'Ask for leave or, where the caller may decide it, enter it as approved',
    access: 'leave.enter',
    light: true,
    audit: 'leave.added',
    once: 'create',
    body: leaveForOne,
    reply: leaveSchema,
    refusals: ['leave_overlap', 'period_locked', 'over_balance', 'too_many_requests'],
  },
  previewLeaveForMany: {
    method: 'POST',
    path: '/leave/batch/preview',
    summary: 'Whom leave for many would overdraw, or find off already; nothing is saved',
    access: 'rota.change',
    audit: { none: 'It changes nothing' },
    slow: true,
    body: leaveForMany,
    reply: z.object({ overdrawn: somePeople, alreadyOff: somePeople, withoutRota: somePeople }),
    refusals: ['period_locked'],
  },
  createLeaveForMany: {
    method: 'POST',
    path: '/leave/batch',
    summary:
      "Enter leave for many, on the dates on which each has none; with no rota, a person's usual days count",
    access: 'rota.change',
    audit: 'leave.added',
    once: 'change',
    slow: true,
    body: leaveForMany,
    refusals: ['period_locked'],
  },
  getLeave: {
    method: 'GET',
    path: '/leave/:id',
    summary: 'One record of leave, with what it counts and who else in the team is off',
    access: 'timesheets.read',
    params: idParams,
    reply: leaveSchema.extend({
      /** Null unless it is open or approved. */
      count: leaveCount.nullable(),
      /** Null unless the caller may decide it. */
      othersOff: somePeople.nullable(),
      othersAsking: somePeople.nullable(),
    }),
  },
  approveLeave: {
    method: 'POST',
    path: '/leave/:id/approve',
    summary: 'Approve a request for leave, even one that overdraws its balance',
    access: 'rota.change',
    light: true,
    audit: 'leave.approved',
    once: 'change',
    revises: 'the leave',
    params: idParams,
    body: decisionSchema.extend({
      excessTypeId: field.id
        .optional()
        .describe('The type of the last days, which the balance does not cover'),
    }),
    reply: leaveSchema,
    refusals: ['request_closed', 'period_locked'],
  },
});
