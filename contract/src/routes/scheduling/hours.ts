import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { revisedListOf } from '../../lists';
import { defineRoutes } from '../../route';
import {
  memberIdsInput,
  trimOverlaps,
  trimOverlapsInQuery,
  weekdayBlockSchema,
  weekInput,
} from '../../working-hours';
import { termDates } from '../terms/term-dates';

const patternPlace = z.object({ id: field.id, firstDay: field.date });

/** Hours not saved yet: a week for the company, or for the members named a week, a pattern or neither. */
export const proposedScheduleSchema = z
  .object({
    ...termDates,
    memberIds: memberIdsInput.optional(),
    days: weekInput.nullish(),
    pattern: patternPlace.optional(),
  })
  .refine(
    (change) =>
      change.memberIds ? !(change.days && change.pattern) : change.days && !change.pattern,
    because('days_required', 'Give days, or for members a pattern instead', ['days']),
  );

/** With neither `days` nor `pattern`, a member works the company's hours. */
const datedSchedule = z.object({
  from: field.date,
  /** Null for the latest. */
  to: field.date.nullable(),
  coversEarlier: z.boolean(),
  days: z.array(weekdayBlockSchema).nullable(),
  pattern: patternPlace.extend({ name: z.string() }).nullable(),
});

export type DatedSchedule = z.output<typeof datedSchedule>;

export const hoursRoutes = defineRoutes({
  listSchedules: {
    method: 'GET',
    path: '/schedule',
    summary: "The company's weekly hours, or one member's own, with their dates, latest first",
    access: 'hours.manage',
    query: z.object({ memberId: field.id.optional() }),
    reply: revisedListOf(datedSchedule),
  },
  setSchedule: {
    method: 'PUT',
    path: '/schedule',
    summary: "Set the company's weekly hours from a date; the first also cover all earlier days",
    access: 'hours.manage',
    audit: 'hours.set',
    once: 'change',
    revises: "the company's hours",
    body: z.object({ ...termDates, days: weekInput, trimOverlaps }),
    refusals: ['period_locked'],
  },
  setMemberSchedule: {
    method: 'PUT',
    path: '/members/:id/schedule',
    summary: "Give a member their own weekly hours from a date, or with null the company's again",
    access: 'hours.manage',
    light: true,
    audit: 'hours.set',
    once: 'change',
    revises: "the member's hours",
    params: idParams,
    body: z.object({ ...termDates, days: weekInput.nullable(), trimOverlaps }),
    refusals: ['period_locked'],
  },
  setMembersSchedule: {
    method: 'PUT',
    path: '/members/schedule',
    summary:
      "Give several members the same weekly hours from a date, or with null the company's: all or none",
    access: 'hours.manage',
    audit: 'hours.set',
    once: 'change',
    revises: "the first member's hours",
    body: z.object({
      memberIds: memberIdsInput,
      from: termDates.from,
      days: weekInput.nullable(),
      trimOverlaps,
    }),
    refusals: ['period_locked'],
  },
  removeSchedule: {
    method: 'DELETE',
    path: '/schedule/:from',
    summary:
      "Take back the company's or a member's change of that date, so the hours before it run on",
    access: 'hours.manage',
    audit: 'hours.removed',
    once: 'change',
    revises: 'those hours',
    params: z.object({ from: field.date }),
    query: z.object({ memberId: field.id.optional(), trimOverlaps: trimOverlapsInQuery }),
    refusals: ['period_locked'],
  },
});
