import * as z from 'zod';
import { because, field, idParams } from '../fields';
import { defineRoutes } from '../route';
import { weekInput } from '../working-hours';

const MAX_MEMBERS_AT_ONCE = 10_000;

const memberIds = z.array(field.id).min(1).max(MAX_MEMBERS_AT_ONCE);
const patternPlace = z.object({ id: field.id, firstDay: field.date });
/** Today in the company's zone, if left out. */
const from = field.date.optional();

/** Hours not saved yet: a week for the company, or for the members named a week, a pattern or neither. */
export const proposedScheduleSchema = z
  .object({
    from,
    memberIds: memberIds.optional(),
    days: weekInput.nullish(),
    pattern: patternPlace.optional(),
  })
  .refine(
    (change) =>
      change.memberIds ? !(change.days && change.pattern) : change.days && !change.pattern,
    because('days_required', 'Give days, or for members a pattern instead', ['days']),
  );

export const schedulesRoutes = defineRoutes({
  setSchedule: {
    method: 'PUT',
    path: '/schedule',
    summary: "Set the company's weekly hours from a date; the first also cover all earlier days",
    access: 'manager',
    body: z.object({ from, days: weekInput }),
    refusals: ['period_locked'],
  },
  setMemberSchedule: {
    method: 'PUT',
    path: '/members/:id/schedule',
    summary: "Give a member their own weekly hours from a date, or with null the company's again",
    access: 'manager',
    params: idParams,
    body: z.object({ from, days: weekInput.nullable() }),
    refusals: ['period_locked'],
  },
});
