import Big from 'big.js';
import type { Amount } from './amounts';

/** A rate has at most four places and a multiplier two, so their product is whole in millionths. */
const MILLIONTHS_PER_CENT = 10_000n;
const DIVISOR = 60n * MILLIONTHS_PER_CENT;

/** A report prices one person's lines in a row, so one remembered product serves nearly all. */
let last = { hourlyRate: '', mult: '', millionths: 0n };

/**
 * Minutes × rate × multiplier ÷ 60, rounded half up to the cent. Dividing comes last: a third of an
 * hour has no exact decimal, and its error can cost a cent.
 */
export function priceOf(minutes: number, hourlyRate: Amount, mult: string): Amount {
  if (last.hourlyRate !== hourlyRate || last.mult !== mult) {
    const millionths = BigInt(new Big(hourlyRate).times(mult).times(1e6).toFixed());
    last = { hourlyRate, mult, millionths };
  }
  return fromCents((last.millionths * BigInt(minutes) + DIVISOR / 2n) / DIVISOR);
}

/** For sums of very many prices, where big.js would spend most of its time parsing. */
export function toCents(price: Amount): bigint {
  return BigInt(price.slice(0, -3) + price.slice(-2));
}

export function fromCents(cents: bigint): Amount {
  const digits = cents.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
