import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { termDates } from './term-dates';

export const hourlyRateSchema = z
  .string()
  .refine(
    (value) => /^\d{1,10}(\.\d{1,4})?$/.test(value),
    because('rate_format', 'Write a rate such as "12.50": not negative, with at most 4 places'),
  );

export const newRateSchema = z.object({
  hourlyRate: hourlyRateSchema,
  ...termDates,
});

const rateSchema = z.object({
  from: field.date,
  hourlyRate: field.rate,
  /** It is the earliest, so it also holds on the days before its `from`. */
  coversEarlier: z.boolean(),
});

export type RateRow = z.output<typeof rateSchema>;

export const ratesRoutes = defineRoutes({
  listRates: {
    method: 'GET',
    path: '/members/:id/rates',
    summary: "A member's hourly rates, latest first; another member's need a manager",
    access: 'pay.read',
    params: idParams,
    reply: listOf(rateSchema).extend({
      employee: z.string(),
      revision: field.revision,
      /** Until they have, a rate from the start can be corrected whatever is locked. */
      hasLockedDays: z.boolean(),
    }),
  },
  setRate: {
    method: 'PUT',
    path: '/members/:id/rate',
    summary:
      'Set an hourly rate from a date, replacing one of that date; by default today, or the start for a first rate',
    access: 'pay.manage',
    once: 'change',
    revises: "the member's rates",
    params: idParams,
    body: newRateSchema,
    reply: rateSchema.omit({ coversEarlier: true }),
    refusals: ['period_locked'],
  },
  removeRate: {
    method: 'DELETE',
    path: '/members/:id/rates/:from',
    summary: 'Remove a rate that was entered by mistake',
    access: 'pay.manage',
    once: 'change',
    revises: "the member's rates",
    params: idParams.extend({ from: field.date }),
    refusals: ['period_locked'],
  },
});
