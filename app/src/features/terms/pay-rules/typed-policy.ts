import {
  because,
  minutesOfDaySchema,
  newPayPolicySchema,
  payRuleSchema,
  paySettings,
} from '@attendance/contract';
import type { PayRule, Premium } from '@attendance/domain/pay';
import Big from 'big.js';
import * as z from 'zod';
import { typed, type Form } from '#runtime';

const { weekStart, overnight, graceMinutes, roundToMinutes, rules } = newPayPolicySchema.shape;

const clockHours = z
  .string()
  .regex(/^\s*\d{1,3}:[0-5]\d\s*$/)
  .transform((text) => text.split(':').reduce((total, part) => total * 60 + Number(part), 0));
const decimalHours = typed.decimal.transform((hours) => new Big(hours).times(60).toNumber());

/** Hours, as "37.5" or "37:30", read as minutes. */
export const typedHours = z
  .string()
  .transform((text) => clockHours.or(decimalHours).safeParse(text).data ?? -1)
  .refine(
    (minutes) => Number.isInteger(minutes) && minutes >= 0,
    because('not_whole_minutes', 'Not hours and whole minutes'),
  );
const hoursOfDay = typedHours.refine(
  (minutes) => minutesOfDaySchema.safeParse(minutes).success,
  because('hours_of_day', 'Not a part of a day'),
);
const wholeMinutes = typed.number.refine(
  Number.isInteger,
  because('whole_minutes', 'Not whole minutes'),
);

/** For a field that may be left empty. */
function orNone<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

/** With none chosen, every day. */
const someWeekdays = z
  .array(z.number())
  .transform((days) => (days.length % 7 > 0 ? days : undefined));

const typedRule = z
  .object({
    kind: payRuleSchema.shape.kind,
    mult: typed.decimal,
    afterMinutes: typedHours.optional(),
    weekdays: someWeekdays,
    dayMinutes: orNone(hoursOfDay),
    roundUpMinutes: orNone(wholeMinutes),
  })
  .transform((rule): PayRule => rule)
  .pipe(rules.element);

/** Whichever of `percent` and `perHour` is not asked for is null. */
const typedPremium = z
  .object({
    name: z.string(),
    percent: typed.decimal.nullable(),
    perHour: typed.decimal.nullable(),
    start: orNone(typed.time),
    end: orNone(typed.time),
    weekdays: someWeekdays,
    holiday: z.boolean(),
    group: orNone(z.string()),
  })
  .transform(({ percent, perHour, holiday, ...premium }): Premium => ({
    ...premium,
    percent: percent ?? undefined,
    perHour: perHour ?? undefined,
    holiday: holiday || undefined,
  }));

export const typedPolicy = z.object({
  from: typed.date,
  rules: z.array(typedRule),
  weekStart: weekStart.unwrap(),
  overnight: overnight.unwrap(),
  graceMinutes: wholeMinutes.pipe(graceMinutes.unwrap()),
  roundToMinutes: roundToMinutes.unwrap(),
  averageRate: z.boolean(),
  premiums: z.array(typedPremium).pipe(paySettings.premiums.unwrap()),
  paidBreakMinutes: orNone(wholeMinutes).pipe(paySettings.paidBreakMinutes),
  deductScheduledBreaks: z.boolean(),
  minimumBreaks: z.array(
    z.object({ afterMinutes: hoursOfDay, minutes: wholeMinutes.pipe(minutesOfDaySchema) }),
  ),
  meals: z
    .array(z.object({ overMinutes: hoursOfDay, byMinutes: hoursOfDay }))
    .pipe(paySettings.meals.unwrap()),
  paidHolidays: z.boolean(),
  restDayMinutes: z
    .string()
    .transform((text) => text.replace(/^\s*0\s*$/, ''))
    .pipe(orNone(hoursOfDay))
    .pipe(paySettings.restDayMinutes),
  partMonth: paySettings.partMonth.unwrap(),
});

export type TypedPolicy = z.input<typeof typedPolicy>;
export type TypedRule = z.input<typeof typedRule>;
export type TypedPremium = z.input<typeof typedPremium>;
export type PolicyForm = Form<TypedPolicy, z.output<typeof typedPolicy>>;
