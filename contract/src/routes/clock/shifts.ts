import { END_METHODS, SHIFT_FLAGS, START_METHODS } from '@attendance/domain/shifts';
import { LOOSE_END_KINDS } from '@attendance/domain/workday';
import * as z from 'zod';
import { field } from '../../fields';
import { listOf } from '../../lists';
import { periodQuery } from '../../period';
import { defineRoutes } from '../../route';

export const shiftSchema = z.object({
  id: field.id,
  revision: field.revision,
  memberId: field.id,
  zoneId: field.id.nullable(),
  jobId: field.id.nullable().default(null),
  startAt: field.instant,
  endAt: field.instant.nullable(),
  startMethod: z.enum(START_METHODS),
  endMethod: z.enum(END_METHODS).nullable(),
  state: z.enum(['open', 'closed', 'voided']),
  flags: z.array(z.enum(SHIFT_FLAGS)),
  /** It has a flag that no manager has looked at yet. */
  needsReview: z.boolean(),
});

export type Shift = z.output<typeof shiftSchema>;

/** A shift whose true end only its owner knows. */
export const looseEndSchema = z.object({
  kind: z.enum(LOOSE_END_KINDS),
  startAt: field.instant,
  endAt: field.instant,
  /** The scheduled end. */
  dueAt: field.instant.nullable(),
  /** The start of the next shift. */
  backAt: field.instant.nullable(),
});

export type ListedLooseEnd = z.output<typeof looseEndSchema>;

/** One member's period: the caller's own, unless a manager names someone else. */
export const memberPeriodQuery = periodQuery.safeExtend({ memberId: field.id.optional() });

export const shiftsRoutes = defineRoutes({
  listShifts: {
    method: 'GET',
    path: '/shifts',
    summary: "One member's shifts that overlap a period, oldest first, without voided ones",
    access: 'timesheets.read',
    light: true,
    query: memberPeriodQuery,
    reply: listOf(shiftSchema),
  },
});
