import {
  defaultStart,
  termOn,
  withTermKeepingStart,
  type Dated,
  type LocalDate,
  type TermDates,
} from '../calendar';
import type { Amount } from '../money';

export interface Rate extends Dated {
  hourlyRate: Amount;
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
