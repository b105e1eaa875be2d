import { MINUTES_PER_DAY } from '@attendance/domain/calendar';
import {
  hasThreshold,
  OVERNIGHT_MODES,
  PRESET_NAMES,
  ROUNDING_STEPS,
  RULE_KINDS,
  STANDARD_POLICY,
} from '@attendance/domain/pay';
import * as z from 'zod';
import { because, field } from '../../fields';
import { listOf, revisedListOf } from '../../lists';
import { defineRoutes } from '../../route';
import { minutesOfDaySchema, paySettings, weekdaysSchema } from './pay-settings';
import { termDates } from './term-dates';

export const MAX_PAY_RULES = 20;
const MAX_GRACE_MINUTES = 120;

export const multiplierSchema = z
  .string()
  .refine(
    (value) => /^([1-4](\.\d\d?0{0,2})?|5(\.0{1,4})?)$/.test(value),
    because('multiplier_range', 'A multiplier is from "1.00" to "5.00", with at most 2 places'),
  );

export const payRuleSchema = z.object({
  kind: z.enum(RULE_KINDS),
  mult: multiplierSchema,
  /** For `daily` and `weekly`, and for `seventh_day`, where it defaults to 0. */
  afterMinutes: z.int().min(0).optional(),
  /** It holds only on these. */
  weekdays: weekdaysSchema.optional(),
  /** It takes at most this many a day, and if it takes any it pays for this many. */
  dayMinutes: minutesOfDaySchema.optional(),
  /** For `weekly`: its week is paid up to a multiple of this. */
  roundUpMinutes: minutesOfDaySchema.optional(),
});

const newRule = payRuleSchema
  .refine(
    ({ kind, afterMinutes }) =>
      afterMinutes !== undefined || (kind !== 'daily' && kind !== 'weekly'),
    because('threshold_required', 'Say after how many minutes it applies', ['afterMinutes']),
  )
  .refine(
    ({ kind, afterMinutes }) => !afterMinutes || hasThreshold(kind),
    because('threshold_unused', 'This kind of rule has no threshold', ['afterMinutes']),
  )
  .refine(
    ({ kind, afterMinutes = 0 }) => afterMinutes <= (kind === 'weekly' ? 7 : 1) * MINUTES_PER_DAY,
    because('threshold_too_long', 'A day has 1440 minutes, and a week 10080', ['afterMinutes']),
  )
  .refine(
    ({ kind, roundUpMinutes }) => !roundUpMinutes || kind === 'weekly',
    because('round_up_unused', 'Only a weekly rule is rounded up', ['roundUpMinutes']),
  );

export const newPayPolicySchema = z.object({
  ...termDates,
  rules: z.array(newRule).max(MAX_PAY_RULES),
  weekStart: field.weekday.default(STANDARD_POLICY.weekStart),
  overnight: z.enum(OVERNIGHT_MODES).default(STANDARD_POLICY.overnight),
  graceMinutes: z.int().min(0).max(MAX_GRACE_MINUTES).default(STANDARD_POLICY.graceMinutes),
  roundToMinutes: z.literal(ROUNDING_STEPS).default(STANDARD_POLICY.roundToMinutes),
  ...paySettings,
});

export const payPolicySchema = newPayPolicySchema
  .omit({ replaces: true })
  .extend({ from: field.date });

export const payRulesRoutes = defineRoutes({
  listPayRules: {
    method: 'GET',
    path: '/pay-rules',
    summary: 'The pay rules and their dates, latest first; the earliest hold from the start',
    access: 'company.read',
    reply: revisedListOf(payPolicySchema),
  },
  listPayPresets: {
    method: 'GET',
    path: '/pay-rules/presets',
    summary: 'Starting points for the pay rules, none of which is a claim of legal compliance',
    access: 'company.read',
    reply: listOf(
      z.object({
        id: z.enum(PRESET_NAMES),
        /** A body for `PUT /pay-rules`. */
        payRules: payPolicySchema.omit({ from: true }),
        /** To propose for a salary. */
        monthlyHours: z.string().nullable(),
      }),
    ),
  },
  setPayRules: {
    method: 'PUT',
    path: '/pay-rules',
    summary: 'Set the pay rules from a date, today by default, replacing those of the same date',
    access: 'pay.manage',
    audit: 'pay_rules.set',
    once: 'change',
    revises: 'the pay rules',
    body: newPayPolicySchema,
    reply: payPolicySchema,
    refusals: ['period_locked'],
  },
  removePayRules: {
    method: 'DELETE',
    path: '/pay-rules/:from',
    summary: 'Remove a change of rules, so that the rules before it go on',
    access: 'pay.manage',
    audit: 'pay_rules.removed',
    once: 'change',
    revises: 'the pay rules',
    params: z.object({ from: field.date }),
    refusals: ['period_locked'],
  },
});
