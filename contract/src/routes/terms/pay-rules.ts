import { MINUTES_PER_DAY } from '@attendance/domain/calendar';
import {
  hasThreshold,
  OVERNIGHT_MODES,
  ROUNDING_STEPS,
  RULE_KINDS,
  STANDARD_POLICY,
} from '@attendance/domain/pay';
import * as z from 'zod';
import { because, field } from '../../fields';
import { revisedListOf } from '../../lists';
import { defineRoutes } from '../../route';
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
  );

export const newPayPolicySchema = z.object({
  ...termDates,
  rules: z.array(newRule).max(MAX_PAY_RULES),
  weekStart: field.weekday.default(STANDARD_POLICY.weekStart),
  overnight: z.enum(OVERNIGHT_MODES).default(STANDARD_POLICY.overnight),
  graceMinutes: z.int().min(0).max(MAX_GRACE_MINUTES).default(STANDARD_POLICY.graceMinutes),
  roundToMinutes: z.literal(ROUNDING_STEPS).default(STANDARD_POLICY.roundToMinutes),
});

const payPolicy = newPayPolicySchema.omit({ replaces: true }).extend({ from: field.date });

export const payRulesRoutes = defineRoutes({
  listPayRules: {
    method: 'GET',
    path: '/pay-rules',
    summary: 'The pay rules and their dates, latest first; the earliest hold from the start',
    access: 'member',
    reply: revisedListOf(payPolicy),
  },
  setPayRules: {
    method: 'PUT',
    path: '/pay-rules',
    summary: 'Set the pay rules from a date, today by default, replacing those of the same date',
    access: 'pay.manage',
    once: 'change',
    revises: 'the pay rules',
    body: newPayPolicySchema,
    reply: payPolicy,
    refusals: ['period_locked'],
  },
  removePayRules: {
    method: 'DELETE',
    path: '/pay-rules/:from',
    summary: 'Remove a change of rules, so that the rules before it go on',
    access: 'pay.manage',
    once: 'change',
    revises: 'the pay rules',
    params: z.object({ from: field.date }),
    refusals: ['period_locked'],
  },
});
