import type { LocalDate } from '../calendar';

export interface YearlyAccrual {
  kind: 'yearly';
  /** `anniversary`, or `MM-DD`. */
  on: string;
  /** Fewest years first. */
  steps: { afterYears: number; days: number }[];
  /** What is left above this lapses just before each grant. */
  carryOverDays?: number;
}

/** `hours` of leave for every `per` hours worked. */
export interface HourlyAccrual {
  kind: 'hourly';
  hours: number;
  per: number;
  capHours?: number;
}

export type AccrualRule = YearlyAccrual | HourlyAccrual | { kind: 'time_account' };
export type Accrual = AccrualRule & { from: LocalDate };

export const BALANCE_UNITS = ['days', 'minutes'] as const;
export type BalanceUnit = (typeof BALANCE_UNITS)[number];

export const unitOf = ({ kind }: AccrualRule): BalanceUnit =>
  kind === 'yearly' ? 'days' : 'minutes';

/** A balance is counted in whole parts of its unit, small enough that no fraction is ever lost. */
export type Parts = number;

function partsPerUnit(accrual: AccrualRule): number {
  if (accrual.kind === 'hourly') return Math.round(accrual.per * 100);
  return accrual.kind === 'yearly' ? 100 : 1;
}

export function toParts(accrual: AccrualRule, quantity: number): Parts {
  return Math.round(quantity * partsPerUnit(accrual));
}

/** Minutes are rounded down. */
export function fromParts(accrual: AccrualRule, parts: Parts): number {
  const quantity = parts / partsPerUnit(accrual);
  return accrual.kind === 'yearly' ? quantity : Math.floor(quantity);
}
