import { fromCents } from '@attendance/domain/money';
import {
  amountOf,
  LINE_KINDS,
  roundingOf,
  UNPRICED_REASONS,
  type PayLine,
} from '@attendance/domain/pay';
import * as z from 'zod';
import { field, MONEY_MARK } from '../../fields';
import { payRuleSchema } from '../terms/pay-rules';

/** It comes to minutes × rate ÷ rateHours × factor ÷ 60. */
const term = z.object({
  minutes: z.int(),
  rate: field.rate.nullable(),
  /** Where the rate is a salary, the hours that it is for. Null is 1. */
  rateHours: z.string().nullable(),
  factor: z.string(),
});

export const payItemSchema = z.object({
  kind: z.enum(LINE_KINDS),
  /** What payroll knows it by. */
  code: z.string(),
  /** A premium's, or a leave type's. */
  name: z.string().nullable(),
  rule: payRuleSchema.nullable(),
  /** Its amount is part of `pay`. */
  isOvertime: z.boolean(),
});

const job = z.object({ jobId: field.id.nullable(), jobName: z.string().nullable() });

const sum = z.object({
  /** The minutes paid for that were really worked, and are on no other line. */
  workedMinutes: z.int(),
  amount: field.money.nullable(),
});

/** Its amount is its own term, unless it has `average`, `salary` or `adjustmentId`. */
export const payLineSchema = payItemSchema.extend({
  ...job.shape,
  ...term.shape,
  ...sum.shape,
  /** Why the amount is null. If this is null too, a rate is missing. */
  unpriced: z.enum(UNPRICED_REASONS).nullable(),
  /** What rounding day by day adds to the line's arithmetic, to make its amount. */
  rounding: field.money.nullable(),
  /** Under a weekly rule: what counted toward it before this day, and by the day's end. */
  week: z.object({ earlierMinutes: z.int(), minutes: z.int() }).optional(),
  /** The line's rate: the sum of `earnings` ÷ `workedMinutes` × 60, given here to six places. */
  average: z
    .object({ rate: field.rate.nullable(), workedMinutes: z.int(), earnings: z.array(term) })
    .optional(),
  /** For `average_rate`: each of these earns minutes × (the average − its rate) × factor ÷ 60. */
  overtime: z.array(term).optional(),
  /** For `missed_meal`: the days of the duties. */
  dates: z.array(field.date).optional(),
  /** It comes to monthlySalary × days ÷ ofDays. */
  salary: z
    .object({ monthlySalary: field.money.nullable(), days: z.int(), ofDays: z.int() })
    .optional(),
  adjustmentId: field.id.optional(),
  /** An adjustment's, which is kept from the same callers as its amount. */
  reason: z
    .string()
    .meta({ [MONEY_MARK]: true })
    .nullish(),
});

/** The like lines of the days from `from` to `to`, as one. */
export const periodLineSchema = payLineSchema.extend({ from: field.date, to: field.date });

const byCode = z.array(payItemSchema.extend({ minutes: z.int(), ...sum.shape }));
const part = sum.extend({ byCode });

/** Each list adds up to `gross`, and each part's `byCode` to its amount. */
export const grossParts = {
  byCode,
  /** What belongs to no job, such as a salary, has a null `jobId`. */
  byJob: z.array(part.extend(job.shape)),
  /** By the team that each person is in now. */
  byTeam: z.array(part.extend({ teamId: field.id.nullable(), teamName: z.string().nullable() })),
};

export type GrossPart = z.output<typeof part>;

export type TimesheetLine = z.output<typeof payLineSchema>;

/** @param reasons Those of adjustments, by id. No line holds one, so that it can be erased. */
export function presentLine(
  line: PayLine,
  reasons?: ReadonlyMap<string | undefined, string | null>,
): TimesheetLine {
  const { item, job, rate, cents, basis } = line;
  return {
    ...line,
    ...item,
    ...basis,
    jobId: job?.id ?? null,
    jobName: job?.name ?? null,
    rate: rate?.amount ?? null,
    rateHours: rate?.hours ?? null,
    factor: item.factor.decimal,
    amount: amountOf(line),
    rounding: cents === null ? null : fromCents(roundingOf(line)),
    reason: reasons?.get(basis?.adjustmentId),
  };
}
