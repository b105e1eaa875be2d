import type { LocalDate } from '../calendar';
import { fromCents, priceOf, type Amount, type Cents, type TimeRate } from '../money';
import { LINE_KINDS, type PayItem } from './pay-item';
import type { PayRule } from './rules';

export interface PayJob {
  id: string;
  name: string;
}

/**
 * Why a line has no amount, though no rate is missing: a salary pays for it, payroll prices it, it
 * is unpaid leave, or the person has no wage and is not on the payroll.
 */
export const UNPRICED_REASONS = ['in_salary', 'by_payroll', 'unpaid', 'off_payroll'] as const;

export type UnpricedReason = (typeof UNPRICED_REASONS)[number];

/** Minutes × rate ÷ rateHours × factor ÷ 60, as part of a sum that is rounded once. */
export interface LineTerm {
  minutes: number;
  rate: Amount;
  rateHours: string | null;
  factor: string;
}

export interface WeekAverage {
  /** For an hour, to six places. The amounts use it unrounded. */
  rate: string;
  workedMinutes: number;
  /** What the week earned before any multiplier. */
  earnings: LineTerm[];
}

/** So many `days` of a month that counts as `ofDays`. */
export interface SalaryShare {
  monthlySalary: Amount;
  days: number;
  ofDays: number;
}

/** What explains a line, beyond its minutes, rate and factor. */
export interface LineBasis {
  /** Under a weekly rule: what counted toward it before this day, and by the day's end. */
  week?: { earlierMinutes: number; minutes: number };
  average?: WeekAverage;
  /** Each earns minutes × (the average − its rate) × factor ÷ 60. */
  overtime?: LineTerm[];
  /** The rule that took the last of that overtime. */
  lastRule?: PayRule;
  /** The days of the duties that missed a meal. */
  dates?: LocalDate[];
  salary?: SalaryShare;
  adjustmentId?: string;
}

/** One person's pay for one day, item and job. */
export interface PayLine {
  item: PayItem;
  job: PayJob | null;
  /** Those paid for. */
  minutes: number;
  /** Those of them that were really worked and are on no other line. */
  workedMinutes: number;
  rate: TimeRate | null;
  /** Null where it is `unpriced`, or else where a rate is missing. */
  cents: Cents | null;
  unpriced: UnpricedReason | null;
  basis: LineBasis | null;
}

/** With no amount yet. */
export function newLine(
  item: PayItem,
  minutes = 0,
  rate: TimeRate | null = null,
  job: PayJob | null = null,
): PayLine {
  return { item, job, minutes, workedMinutes: 0, rate, cents: null, unpriced: null, basis: null };
}

/** Gives it minutes × rate × factor ÷ 60, or the reason that it has no amount. */
export function priceLine(line: PayLine, unpriced: UnpricedReason | null = null): PayLine {
  line.unpriced = unpriced;
  if (line.rate && !unpriced) line.cents = priceOf(line.minutes, line.rate, line.item.factor);
  return line;
}

/** One whose amount comes from its basis. */
export function lineOnBasis(item: PayItem, cents: Cents | null, basis: LineBasis): PayLine {
  const line = newLine(item);
  line.cents = cents;
  line.basis = basis;
  return line;
}

export function byKind(a: PayLine, b: PayLine): number {
  return LINE_KINDS.indexOf(a.item.kind) - LINE_KINDS.indexOf(b.item.kind);
}

export function amountOf({ cents }: PayLine): Amount | null {
  return cents === null ? null : fromCents(cents);
}
