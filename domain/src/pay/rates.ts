import { inForceOn, type Dated, type LocalDate } from '../calendar';
import type { Amount } from '../money';

export interface Rate extends Dated {
  hourlyRate: Amount;
}

/** @param rates In the order they were entered, since the first also covers all earlier days. */
export function rateOn(rates: readonly Rate[], date: LocalDate): Amount | null {
  return (inForceOn(rates, date) ?? rates[0])?.hourlyRate ?? null;
}

/** As they would be once the rate was saved. One that replaces another takes its place. */
export function withRate(rates: readonly Rate[], rate: Rate): Rate[] {
  return rates.some(({ from }) => from === rate.from)
    ? rates.map((other) => (other.from === rate.from ? rate : other))
    : [...rates, rate];
}
