import { ABSENCE_KINDS } from '@attendance/domain/schedules';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { peoplePageQuery } from '../../lists';
import { periodQuery } from '../../period';
import { defineRoutes } from '../../route';
import { rotaBlockSchema, dayInput, trimOverlaps } from '../../working-hours';
import { teamQuery } from '../company/teams';

const absenceKind = z.enum(ABSENCE_KINDS).nullable();

export const rotaDaySchema = z.object({
  blocks: z.array(rotaBlockSchema).readonly(),
  /** Null where they are due for some of the day. */
  absence: absenceKind,
  leave: z
    .object({ typeId: field.id, minutes: z.int().nullable(), isApproved: z.boolean() })
    .optional(),
  /** A one-day change has replaced the usual blocks. */
  changed: z.boolean(),
  notEmployed: z.literal(true).optional(),
});

const rotaMember = z.object({
  id: field.id,
  displayName: z.string(),
  /** Whether they are employed, and work shifts, on any day of the week. */
  worksShifts: z.boolean(),
  /** What they follow on the week's last day. */
  follows: z.enum(['company', 'own', 'pattern']),
  patternName: z.string().nullable(),
  /** For each date, a place in `distinctDays`. */
  days: z.array(z.int()),
  /** The same for the days that are drafted, if any is. */
  drafts: z.array(z.int().nullable()).optional(),
  teamId: field.id.nullable().default(null),
  /** A supervisor sees their own days, and cannot change them. */
  canChange: z.boolean().default(true),
  /** Of each day. */
  revisions: z.array(z.int()),
});

/** Where `limit` or `search` leaves someone out. It counts only those who are `isOnRota`. */
const rotaPage = z.object({
  matching: z.int(),
  /** Those who are left out, as drafted. */
  others: z.object({
    count: z.int(),
    /** How many of them have drafts that the caller may publish. */
    withDrafts: z.int(),
    days: z.array(
      z.object({
        /** Planned, less breaks. */
        minutes: z.int(),
        drafts: z.int(),
        /** How many work in the middle of each hour from midnight. A night runs past hour 24. */
        headCounts: z.array(z.int()),
      }),
    ),
  }),
});

export type OthersOnRota = z.output<typeof rotaPage>['others'];
export type RotaDay = z.output<typeof rotaDaySchema>;
export type RotaMember = z.output<typeof rotaMember>;

/** Someone who works no shifts is still shown while they have hours of their own, which bear on their pay. */
export function isOnRota(
  { worksShifts, follows, days, drafts }: RotaMember,
  distinctDays: readonly RotaDay[],
): boolean {
  return (
    worksShifts ||
    drafts !== undefined ||
    days.some((place) => {
      const day = distinctDays[place];
      return day?.changed || (follows !== 'company' && day?.blocks.length);
    })
  );
}

export const rotaTextOf = (name: string, patternName: string | null): string =>
  `${name} ${patternName ?? ''}`;

export const rotaRoutes = defineRoutes({
  getRota: {
    method: 'GET',
    path: '/rota',
    summary: "Every active member's hours on seven days",
    access: 'rota.read',
    query: teamQuery.extend({ from: field.date, ...peoplePageQuery }),
    reply: z.object({
      from: field.date,
      distinctDays: z.array(rotaDaySchema),
      members: z.array(rotaMember),
      /** Those that the members are in. */
      teams: z.array(z.object({ id: field.id, name: z.string() })),
      holidays: z.array(
        z.object({ date: field.date, name: z.string(), startsAt: field.time.nullable() }),
      ),
      lockedThrough: field.date.nullable(),
      /** The weekday on which the pay rules' week starts. */
      weekStart: field.weekday,
      page: rotaPage.optional(),
    }),
  },
  changeDay: {
    method: 'PUT',
    path: '/members/:id/days/:date',
    summary: "Change a member's hours on one day: no blocks is a day off, and null the usual hours",
    access: 'rota.change',
    light: true,
    audit: 'day.changed',
    once: 'change',
    revises: "the member's day",
    params: idParams.extend({ date: field.date }),
    body: z.object({ blocks: dayInput.nullable(), trimOverlaps }),
    refusals: ['period_locked'],
  },
  setAbsence: {
    method: 'PUT',
    path: '/members/:id/absence',
    summary: 'Mark leave or sickness on a range of days, or with null take the marks off',
    access: 'rota.change',
    light: true,
    audit: 'leave.changed',
    once: 'change',
    revises: "the member's first day in the range",
    params: idParams,
    body: periodQuery.safeExtend({
      kind: absenceKind,
      typeId: field.id.optional().describe('In place of the standard type of that kind'),
    }),
    refusals: ['period_locked'],
  },
});
