import { daysBetween } from '@attendance/domain/calendar';
import * as z from 'zod';
import { because, field } from '../../fields';
import { pageOf, pageQuery } from '../../lists';
import { MAX_PERIOD_DAYS } from '../../period';
import { defineRoutes } from '../../route';
import { teamQuery } from '../company/teams';

/** Each is the `reason` of an entry in the `errors` of a `needs_review` refusal. */
export type LockObstacle =
  | 'open_shifts'
  | 'unreviewed_shifts'
  | 'open_requests'
  | 'refused_punches'
  | 'missing_rates'
  | 'unapproved';

const lockChange = z.object({
  id: field.id,
  at: field.instant,
  /** The manager's name. */
  by: z.string(),
  action: z.enum(['locked', 'unlocked']),
  previousThrough: field.date.nullable(),
  through: field.date.nullable(),
  /** How many people it stored otherwise than an earlier lock had. */
  differences: z.int(),
});

export type LockChange = z.output<typeof lockChange>;

export const MAX_NAMED_WITHOUT_RATE = 20;

const peopleWithoutRate = z.object({
  count: z.int(),
  /** The first few, by name. */
  people: z.array(z.object({ memberId: field.id, employee: z.string(), minutes: z.int() })),
});

const unsettled = z.object({
  shiftsToReview: z.int(),
  openRequests: z.int(),
  refusedPunches: z.int(),
  /** Missed days that a salary pays for, and that nobody has decided. */
  noShows: z.int(),
  hoursWithoutRate: peopleWithoutRate,
  overtimeWithoutRate: peopleWithoutRate,
  /** A lock waits for `hoursWithoutRate`, and not only for `overtimeWithoutRate`. */
  needsEveryRate: z.boolean(),
  /** Pay periods, or their parts that are asked about, in which someone's gross is below zero. */
  negativeGross: z.object({
    count: z.int(),
    /** The first few, by name. */
    items: z.array(
      z.object({
        memberId: field.id,
        employee: z.string(),
        from: field.date,
        to: field.date,
        gross: field.money,
      }),
    ),
  }),
  /** Counts of people, in a company that has approvals or confirmations. */
  signOffs: z
    .object({
      unapproved: z.int(),
      /** Those of them whose hours changed after they were approved. */
      changed: z.int(),
      unconfirmed: z.int(),
      /** The first pay period with hours to approve. */
      firstUnapproved: z.object({ from: field.date, to: field.date }).nullable(),
    })
    .optional(),
});

export type PeopleWithoutRate = z.output<typeof peopleWithoutRate>;
export type Unsettled = z.output<typeof unsettled>;

const lock = z.object({ through: field.date.nullable() });

export const lockRoutes = defineRoutes({
  setLock: {
    method: 'PUT',
    path: '/lock',
    summary: 'Lock every day up to a date and store its figures; an earlier date, or null, unlocks',
    access: 'payroll.lock',
    audit: 'lock.changed',
    once: 'change',
    revises: 'the company',
    slow: true,
    body: lock,
    reply: lock,
    refusals: ['needs_review'],
  },
  getUnsettled: {
    method: 'GET',
    path: '/reports/unsettled',
    summary:
      'What may make the figures of some days wrong; without `from`, of all that are unlocked',
    access: 'payroll.read',
    slow: true,
    query: teamQuery
      .extend({ from: field.date.optional(), to: field.date, memberId: field.id.optional() })
      .refine(
        ({ from, to }) => !from || daysBetween(from, to) < MAX_PERIOD_DAYS,
        because('period_too_long', `A period has at most ${MAX_PERIOD_DAYS} days`, ['to']),
      ),
    reply: unsettled,
  },
  listLockChanges: {
    method: 'GET',
    path: '/lock/history',
    summary: 'Who locked and unlocked which days, newest first',
    access: 'payroll.read',
    light: true,
    query: pageQuery,
    reply: pageOf(lockChange),
  },
});
