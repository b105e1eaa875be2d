import { OFF_SHIFT_STATES } from '@attendance/domain/attendance';
import { SHIFT_FLAGS, START_METHODS } from '@attendance/domain/shifts';
import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { teamQuery } from '../company/teams';

const person = z.object({
  id: field.id,
  displayName: z.string(),
  /** Of the shift that they are on, or on a break from. */
  jobId: field.id.optional(),
  /** Only with `timelines`: the day that they are living, which on a night shift began yesterday. */
  timeline: z
    .object({
      blocks: z.array(z.object({ startAt: field.instant, endAt: field.instant })),
      shifts: z.array(z.object({ startAt: field.instant, endAt: field.instant.nullable() })),
    })
    .optional(),
});

const personOnShift = person.extend({
  since: field.instant,
  shiftId: field.id,
  shiftRevision: field.revision,
  method: z.enum(START_METHODS),
  /** Ending the shift reviews it, so show these first. Left out where there are none. */
  flagsToReview: z.array(z.enum(SHIFT_FLAGS)).optional(),
  minutesLate: z.int(),
  /** The last minute in which a meal that they are owed may begin. */
  mealDueAt: field.instant.optional(),
  ping: z.object({ insideZone: z.boolean(), at: field.instant }).nullable(),
});

const personOffShift = person.extend({
  state: z.enum(OFF_SHIFT_STATES),
  /** When they left or were due. Null for leave and sickness. */
  since: field.instant.nullable(),
  /** For someone who has not arrived, the revision of the day that they were due on. */
  dayRevision: z.int().optional(),
  /** For someone on a break, the zone that they were working in. */
  zoneId: field.id.optional(),
});

const personDueLater = person.extend({ dueAt: field.instant });

export type PersonOnShift = z.output<typeof personOnShift>;
export type PersonDueLater = z.output<typeof personDueLater>;
export type PersonOffShift = z.output<typeof personOffShift>;

export const liveRoutes = defineRoutes({
  getPresence: {
    method: 'GET',
    path: '/presence',
    summary: 'Who is on shift in each zone, and who is on a break, has not arrived or is away',
    access: 'live.read',
    query: teamQuery.extend({
      timelines: z
        .union([z.boolean(), z.stringbool()])
        .optional()
        .describe("Adds each person's blocks and shifts, and `dueLater`"),
    }),
    reply: z.object({
      /** Every zone in use, any other with someone in it, and with a null id "No zone". */
      zones: z.array(
        z.object({ id: field.id.nullable(), name: z.string(), members: z.array(personOnShift) }),
      ),
      offShift: z.array(personOffShift),
      /** Those whose next block starts later today. */
      dueLater: z.array(personDueLater).optional(),
      /** False while missing hours make all of someone's work overtime. */
      hasSchedule: z.boolean(),
    }),
  },
});
