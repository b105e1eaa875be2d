import { OFF_SHIFT_STATES } from '@attendance/domain/attendance';
import { SHIFT_FLAGS, START_METHODS } from '@attendance/domain/shifts';
import * as z from 'zod';
import { field } from '../../fields';
import { peoplePageQuery } from '../../lists';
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

export type LivePerson = PersonOnShift | PersonOffShift | PersonDueLater;

const LIVE_FILTER_NAMES = [
  'in',
  'on_break',
  'late',
  'not_arrived',
  'due_later',
  'away',
  'off',
] as const;
export type LiveFilter = (typeof LIVE_FILTER_NAMES)[number];

const hasState =
  (...states: PersonOffShift['state'][]) =>
  (one: LivePerson): boolean =>
    'state' in one && states.includes(one.state);

export const LIVE_FILTERS: Record<LiveFilter, (one: LivePerson) => boolean> = {
  in: (one) => 'shiftId' in one,
  on_break: hasState('on_break'),
  late: (one) => 'shiftId' in one && one.minutesLate > 0,
  not_arrived: hasState('not_arrived'),
  due_later: (one) => 'dueAt' in one,
  away: hasState('leave', 'sick'),
  off: (one) => 'state' in one && one.state !== 'not_arrived',
};

export function headCountsOf(people: readonly LivePerson[]): Record<LiveFilter, number> {
  const counts = LIVE_FILTER_NAMES.map((name) => [name, people.filter(LIVE_FILTERS[name]).length]);
  return Object.fromEntries(counts);
}

const livePage = z.object({
  /** Of everyone, whatever is searched for or shown. */
  counts: z.record(z.enum(LIVE_FILTER_NAMES), z.int()),
  matching: z.int(),
  /** How many match in each zone, by its id or `no_zone`, in each state, and in `due_later`. */
  groups: z.record(z.string(), z.int()),
  /** Those of `on_break` again, by the zone that they were working in. */
  resting: z.record(z.string(), z.int()),
});

export const liveRoutes = defineRoutes({
  getPresence: {
    method: 'GET',
    path: '/presence',
    summary: 'Who is on shift in each zone, and who is on a break, has not arrived or is away',
    access: 'live.read',
    query: teamQuery.extend({
      ...peoplePageQuery,
      show: z.enum(LIVE_FILTER_NAMES).optional(),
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
      /** Only where `limit`, `search` or `show` has left someone out. */
      page: livePage.optional(),
    }),
  },
});
