import { MINUTES_PER_DAY } from '@attendance/domain/calendar';
import { PART_MONTH_MODES, premiumCodeOf, STANDARD_POLICY } from '@attendance/domain/pay';
import * as z from 'zod';
import { because, field } from '../../fields';
import { hourlyRateSchema } from './rates';

export const MAX_PREMIUMS = 20;
export const MAX_BREAK_RULES = 5;
const MAX_PAID_BREAK_MINUTES = 120;

export const minutesOfDaySchema = z.int().min(1).max(MINUTES_PER_DAY);

export const weekdaysSchema = z
  .array(field.weekday)
  .min(1)
  .max(7)
  .overwrite((weekdays) => [...new Set(weekdays)].sort((a, b) => a - b));

export const percentSchema = z
  .string()
  .refine(
    (value) => /^\d{1,3}(\.\d\d?)?$/.test(value) && Number(value) > 0 && Number(value) <= 500,
    because('percent_range', 'A percentage is above "0" and up to "500", with at most 2 places'),
  );

/** A minute must meet every condition that is given. Its window includes `start` and not `end`. */
export const premiumSchema = z
  .object({
    name: field.line(40),
    percent: percentSchema.optional(),
    perHour: hourlyRateSchema.optional(),
    start: field.time.optional(),
    end: field.time.optional(),
    weekdays: weekdaysSchema.optional(),
    /** When true, only on holidays. */
    holiday: z.boolean().optional(),
    group: field.line(40).optional(),
  })
  .refine(
    ({ percent, perHour }) => !percent !== !perHour,
    because('percent_or_amount', 'Give either percent or perHour', ['percent']),
  )
  .refine(
    ({ start = '00:00', end }) => start !== end,
    because('equal_times', 'The start and the end are the same time', ['end']),
  );

const rises = (values: number[]): boolean =>
  values.every((value, index) => value > (values[index - 1] ?? 0));
const outOfOrder = because(
  'meals_out_of_order',
  'List these from the shortest duty to the longest',
);

/** Each is off unless it is given. */
export const paySettings = {
  paidBreakMinutes: z
    .int()
    .min(0)
    .max(MAX_PAID_BREAK_MINUTES)
    .default(STANDARD_POLICY.paidBreakMinutes),
  deductScheduledBreaks: z.boolean().default(STANDARD_POLICY.deductScheduledBreaks),
  minimumBreaks: z
    .array(z.object({ afterMinutes: minutesOfDaySchema, minutes: minutesOfDaySchema }))
    .max(MAX_BREAK_RULES)
    .overwrite((breaks) => [...breaks].sort((a, b) => a.afterMinutes - b.afterMinutes))
    .default([]),
  meals: z
    .array(z.object({ overMinutes: minutesOfDaySchema, byMinutes: minutesOfDaySchema }))
    .max(MAX_BREAK_RULES)
    .refine((meals) => rises(meals.map(({ overMinutes }) => overMinutes)), outOfOrder)
    .default([]),
  premiums: z
    .array(premiumSchema)
    .max(MAX_PREMIUMS)
    .refine(
      (all) => new Set(all.map(({ name }) => premiumCodeOf(name))).size === all.length,
      because('premium_name_taken', 'Give each premium a name of its own'),
    )
    .default([]),
  averageRate: z.boolean().default(STANDARD_POLICY.averageRate),
  paidHolidays: z.boolean().default(STANDARD_POLICY.paidHolidays),
  restDayMinutes: z.int().min(0).max(MINUTES_PER_DAY).default(STANDARD_POLICY.restDayMinutes),
  partMonth: z.enum(PART_MONTH_MODES).default(STANDARD_POLICY.partMonth),
};
