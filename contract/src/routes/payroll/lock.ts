import * as z from 'zod';
import { field } from '../../fields';
import { pageOf, pageQuery } from '../../lists';
import { defineRoutes } from '../../route';

/** Each is the `reason` of an entry in the `errors` of a `needs_review` refusal. */
export type LockObstacle = 'open_shifts' | 'unreviewed_shifts' | 'open_requests' | 'missing_rates';

const lockChange = z.object({
  id: field.id,
  at: field.instant,
  /** The manager's name. */
  by: z.string(),
  action: z.enum(['locked', 'unlocked']),
  previousThrough: field.date.nullable(),
  through: field.date.nullable(),
});

export type LockChange = z.output<typeof lockChange>;

const lock = z.object({ through: field.date.nullable() });

export const lockRoutes = defineRoutes({
  setLock: {
    method: 'PUT',
    path: '/lock',
    summary: 'Lock every day up to a date and store its figures; an earlier date, or null, unlocks',
    access: 'payroll.lock',
    once: 'change',
    revises: 'the company',
    slow: true,
    body: lock,
    reply: lock,
    refusals: ['needs_review'],
  },
  listLockChanges: {
    method: 'GET',
    path: '/lock/history',
    summary: 'Who locked and unlocked which days, newest first',
    access: 'payroll.read',
    query: pageQuery,
    reply: pageOf(lockChange),
  },
});
