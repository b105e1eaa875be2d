import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { reasonSchema } from '../../requests';
import { defineRoutes } from '../../route';

import { memberPeriodQuery } from '../clock/shifts';

/** For one person and day. */
export const MAX_ADJUSTMENTS = 20;

export const adjustmentAmountSchema = z
  .string()
  .refine(
    (value) => /^-?\d{1,10}(\.\d\d?)?$/.test(value) && Number(value) !== 0,
    because(
      'amount_format',
      'Write an amount such as "250" or "-40.10": not 0, with at most 2 places',
    ),
  );

const memberDay = z.object({ memberId: field.id, date: field.date });

const adjustmentSchema = memberDay.extend({
  id: field.id,
  amount: field.money,
  /** Null once the member's account is deleted. */
  reason: z.string().nullable(),
  createdAt: field.instant,
  locked: z.boolean(),
});

export type Adjustment = z.output<typeof adjustmentSchema>;

export const adjustmentsRoutes = defineRoutes({
  listAdjustments: {
    method: 'GET',
    path: '/adjustments',
    summary: "A period's adjustments by date: one member's, or all that the caller may see",
    access: 'pay.read',
    query: memberPeriodQuery,
    reply: listOf(adjustmentSchema),
  },
  addAdjustment: {
    method: 'POST',
    path: '/adjustments',
    summary: 'Add a bonus, a correction or a deduction, with a reason that the member sees',
    access: 'pay.manage',
    light: true,
    audit: 'adjustment.added',
    once: 'create',
    body: memberDay.extend({ amount: adjustmentAmountSchema, reason: reasonSchema }),
    reply: adjustmentSchema,
    refusals: ['period_locked', 'too_many_adjustments'],
  },
  removeAdjustment: {
    method: 'DELETE',
    path: '/adjustments/:id',
    summary: 'Remove an adjustment',
    access: 'pay.manage',
    light: true,
    audit: 'adjustment.removed',
    once: 'change',
    params: idParams,
    refusals: ['period_locked'],
  },
  waiveMeal: {
    method: 'POST',
    path: '/meal-waivers',
    summary: "Pay nothing for a day's missed meal, until the day that pays for it is locked",
    access: 'pay.manage',
    light: true,
    audit: 'meal_waiver.added',
    once: 'change',
    body: memberDay.extend({ reason: reasonSchema }),
    refusals: ['period_locked', 'no_missed_meal'],
  },
  removeMealWaiver: {
    method: 'DELETE',
    path: '/members/:id/meal-waivers/:date',
    summary: 'Pay for a missed meal after all',
    access: 'pay.manage',
    light: true,
    audit: 'meal_waiver.removed',
    once: 'change',
    params: idParams.extend({ date: field.date }),
    refusals: ['period_locked'],
  },
});
