import { daysBetween, MINUTES_PER_DAY } from '@attendance/domain/calendar';
import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { MAX_PERIOD_DAYS, periodQuery } from '../../period';
import { reasonSchema, requestFields } from '../../requests';
import { defineRoutes } from '../../route';

export const leaveMinutesSchema = z.int().min(1).max(MINUTES_PER_DAY);

export const assumedDaysSchema = z.object({
  dates: z.array(field.date).max(MAX_PERIOD_DAYS),
  minutes: leaveMinutesSchema,
});

/** Add fields with `safeExtend`. */
export const newLeaveSchema = z
  .object({
    typeId: field.id,
    from: field.date,
    to: field.date,
    minutes: leaveMinutesSchema.optional().describe('For each day. Without it, whole days'),
    note: reasonSchema.optional(),
  })
  .refine(
    ({ from, to }) => from <= to,
    because('end_before_start', 'The last day is before the first', ['to']),
  )
  .refine(
    ({ from, to }) => !(daysBetween(from, to) >= MAX_PERIOD_DAYS),
    because('period_too_long', `A period has at most ${MAX_PERIOD_DAYS} days`, ['to']),
  );

export const leaveSchema = requestFields.extend({
  employee: z.string(),
  typeId: field.id,
  from: field.date,
  to: field.date,
  minutes: z.int().nullable(),
  assumed: assumedDaysSchema.nullable(),
  /** Of whoever asked for it or entered it. */
  note: z.string().nullable(),
  /** Of whoever decided or cancelled it. */
  decisionNote: z.string().nullable(),
});

export type Leave = z.output<typeof leaveSchema>;

/** Whether it holds its days. */
export const isInForce = ({ status }: Leave): boolean => status === 'open' || status === 'approved';

export const decisionSchema = z.object({ note: reasonSchema.optional() });

export const leaveRoutes = defineRoutes({
  listLeave: {
    method: 'GET',
    path: '/leave',
    summary:
      'Leave of any status with a day in the period, earliest first, as far as the caller may see',
    access: 'timesheets.read',
    query: periodQuery.safeExtend({ memberId: field.id.optional(), teamId: field.id.optional() }),
    reply: listOf(leaveSchema),
  },
  declineLeave: {
    method: 'POST',
    path: '/leave/:id/decline',
    summary: 'Decline a request for leave',
    access: 'rota.change',
    light: true,
    audit: 'leave.declined',
    once: 'change',
    revises: 'the leave',
    params: idParams,
    body: decisionSchema,
    reply: leaveSchema,
    refusals: ['request_closed'],
  },
  cancelLeave: {
    method: 'POST',
    path: '/leave/:id/cancel',
    summary:
      'Withdraw a request, or cancel approved leave; once it has begun, only whoever may decide it can',
    access: 'leave.enter',
    light: true,
    audit: 'leave.cancelled',
    once: 'change',
    revises: 'the leave',
    params: idParams,
    body: decisionSchema,
    reply: leaveSchema,
    refusals: ['request_closed', 'period_locked'],
  },
});
