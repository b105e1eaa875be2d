import { OFF_SHIFT_STATES } from '@attendance/domain/attendance';
import { SHIFT_FLAGS, START_METHODS } from '@attendance/domain/shifts';
import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { teamQuery } from '../company/teams';

const person = z.object({ id: field.id, displayName: z.string() });

const personOnShift = person.extend({
  since: field.instant,
  shiftId: field.id,
  shiftRevision: field.revision,
  method: z.enum(START_METHODS),
  /** Ending the shift reviews it, so show these first. Left out where there are none. */
  flagsToReview: z.array(z.enum(SHIFT_FLAGS)).optional(),
  minutesLate: z.int(),
  ping: z.object({ insideZone: z.boolean(), at: field.instant }).nullable(),
});

const personOffShift = person.extend({
  state: z.enum(OFF_SHIFT_STATES),
  /** When they left or were due. Null for leave and sickness. */
  since: field.instant.nullable(),
  /** For someone who has not arrived, the revision of the day that they were due on. */
  dayRevision: z.int().optional(),
});

export type PersonOnShift = z.output<typeof personOnShift>;
export type PersonOffShift = z.output<typeof personOffShift>;

export const liveRoutes = defineRoutes({
  getPresence: {
    method: 'GET',
    path: '/presence',
    summary: 'Who is on shift in each zone, and who is on a break, has not arrived or is away',
    access: 'live.read',
    query: teamQuery,
    reply: z.object({
      /** Every zone in use, any other with someone in it, and with a null id "No zone". */
      zones: z.array(
        z.object({ id: field.id.nullable(), name: z.string(), members: z.array(personOnShift) }),
      ),
      offShift: z.array(personOffShift),
      /** False while missing hours make all of someone's work overtime. */
      hasSchedule: z.boolean(),
    }),
  },
});
