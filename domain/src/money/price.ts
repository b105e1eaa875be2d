import Big from 'big.js';
import { fromCents, type Amount } from './amounts';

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
  if (last.hourlyRate !== hourlyRate || last.mult !== mult)
    last = { hourlyRate, mult, millionths: scaled(hourlyRate, 4) * scaled(mult, 2) };
  return fromCents((last.millionths * BigInt(minutes) + DIVISOR / 2n) / DIVISOR);
}

const scaled = (decimal: string, places: number): bigint =>
  BigInt(new Big(decimal).toFixed(places).replace('.', ''));
