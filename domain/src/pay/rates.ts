import {
  defaultStart,
  termOn,
  withTermKeepingStart,
  type Dated,
  type LocalDate,
  type TermDates,
} from '../calendar';
import type { Amount } from '../money';

/** A wage: an hourly rate, or a monthly salary with the hours that it is for. */
export interface Rate extends Dated {
  hourlyRate?: Amount | null;
  monthlySalary?: Amount | null;
  monthlyHours?: string | null;
  /** No rule takes a minute, and no meal is owed. */
  exempt?: boolean;
}

export type NewRate = Omit<Rate, 'from'> & TermDates;

/** @param rates Oldest first. */
export function rateOn(rates: readonly Rate[], date: LocalDate): Amount | null {
  return termOn(rates, date)?.hourlyRate ?? null;
}

/** As they are once the rate is saved. */
export function withRate(rates: readonly Rate[], newRate: NewRate, today: LocalDate): Rate[] {
  const { from = defaultStart(rates, today), replaces, ...wage } = newRate;
  return withTermKeepingStart(rates, { ...wage, from }, replaces);
}
