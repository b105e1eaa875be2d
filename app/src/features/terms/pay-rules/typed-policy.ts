import {
  because,
  multiplierSchema,
  newPayPolicySchema,
  payRuleSchema,
  paySettings,
} from '@attendance/contract';
import { hasThreshold, type DatedPolicy, type PayRule } from '@attendance/domain/pay';
import Big from 'big.js';
import * as z from 'zod';
import type { Format } from '#i18n';
import { typed, type Form } from '#runtime';

const { weekStart, overnight, graceMinutes, roundToMinutes, rules } = newPayPolicySchema.shape;

const clockHours = z
  .string()
  .regex(/^\s*\d{1,3}:[0-5]\d\s*$/)
  .transform((text) => text.split(':').reduce((total, part) => total * 60 + Number(part), 0));
const decimalHours = typed.decimal.transform((hours) => new Big(hours).times(60).toNumber());

/** Hours, as "37.5" or "37:30", read as minutes. */
const typedHours = z
  .string()
  .transform((text) => clockHours.or(decimalHours).safeParse(text).data ?? -1)
  .refine(
    (minutes) => Number.isInteger(minutes) && minutes >= 0,
    because('not_whole_minutes', 'Not hours and whole minutes'),
  );

const typedRule = z
  .object({
    ...payRuleSchema.shape,
    mult: typed.decimal.pipe(multiplierSchema),
    afterMinutes: typedHours.optional(),
  })
  .pipe(rules.element);

export const typedPolicy = z.object({
  from: typed.date,
  rules: z.array(typedRule),
  weekStart: weekStart.unwrap(),
  overnight: overnight.unwrap(),
  graceMinutes: typed.number.pipe(graceMinutes.unwrap()),
  roundToMinutes: roundToMinutes.unwrap(),
  ...paySettings,
});

export type TypedRule = z.input<typeof typedRule>;
export type PolicyForm = Form<z.input<typeof typedPolicy>, z.output<typeof typedPolicy>>;

export function toTypedRule(format: Format, rule: PayRule): TypedRule {
  const { kind, mult, afterMinutes = 0, ...conditions } = rule;
  const [hours, minutes] = [Math.floor(afterMinutes / 60), afterMinutes % 60];
  const after = minutes > 0 ? `${hours}:${String(minutes).padStart(2, '0')}` : String(hours);
  return {
    ...conditions,
    kind,
    mult: format.decimalToEdit(mult),
    ...(hasThreshold(kind) && { afterMinutes: after }),
  };
}

export function toTypedPolicy(format: Format, policy: DatedPolicy): PolicyForm['values'] {
  return {
    ...policy,
    rules: policy.rules.map((rule) => toTypedRule(format, rule)),
    graceMinutes: String(policy.graceMinutes),
  };
}

/** As much of a rule as can be read while it is being typed. */
export function readRule({ afterMinutes = '0', ...rule }: TypedRule): PayRule {
  return { ...rule, afterMinutes: typedHours.safeParse(afterMinutes).data ?? 0 };
}
