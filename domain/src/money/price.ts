import type { Amount, Cents } from './amounts';
import { Fraction } from './fraction';

/** Two whole numbers in their lowest terms. */
export interface Ratio {
  numerator: number;
  denominator: number;
}

/** What time is worth: `amount` an hour, or `amount` for so many `hours`. The ratio is cents a minute. */
export interface TimeRate extends Ratio {
  amount: Amount;
  hours: string | null;
}

/** What a rate is multiplied by. */
export interface Factor extends Ratio {
  decimal: string;
}

/** No rate, factor or number of hours has more than four places. */
const SCALE = 10_000;

export function timeRateOf(amount: Amount, hours: string | null = null): TimeRate {
  // 100 cents for 60 minutes is 5 for 3.
  const cents = scaled(amount) * 5;
  const minutes = (hours === null ? SCALE : scaled(hours)) * 3;
  const common = commonDivisor(cents, minutes);
  return { numerator: cents / common, denominator: minutes / common, amount, hours };
}

export function factorOf(decimal: string): Factor {
  const parts = scaled(decimal);
  const common = commonDivisor(Math.abs(parts), SCALE);
  return { numerator: parts / common, denominator: SCALE / common, decimal };
}

/** Below this, doubling, adding and dividing whole numbers is still exact. */
const EXACT_BELOW = 2 ** 50;

/**
 * Minutes × rate × factor ÷ 60, rounded half away from zero to the cent. Dividing comes last: a
 * third of an hour has no exact decimal, and its error can cost a cent.
 */
export function priceOf(minutes: number, rate: Ratio, factor: Ratio): Cents {
  const dividend = minutes * rate.numerator * factor.numerator;
  const divisor = rate.denominator * factor.denominator;
  const size = Math.abs(dividend);
  if (size >= EXACT_BELOW) return Number(exactPriceOf(minutes, rate, factor).rounded());
  const cents = Math.floor((2 * size + divisor) / (2 * divisor));
  return dividend < 0 ? 0 - cents : cents;
}

/** The same in cents, not rounded. */
export function exactPriceOf(minutes: number, rate: Ratio, factor: Ratio): Fraction {
  const perMinute = Fraction.of(rate.numerator, rate.denominator);
  return perMinute.times(minutes * factor.numerator, factor.denominator);
}

/** For an hour, to six places. Amounts are always worked out from the exact rate. */
export function toShownRate(centsPerMinute: Fraction): string {
  const millionths = String(centsPerMinute.times(60 * 10_000).rounded()).padStart(7, '0');
  return `${millionths.slice(0, -6)}.${millionths.slice(-6)}`.replace(/0{1,4}$/, '');
}

/** As it was entered, or for a salary as `toShownRate` gives it. */
export function hourlyRateOf({ amount, hours, numerator, denominator }: TimeRate): string {
  return hours === null ? amount : toShownRate(Fraction.of(numerator, denominator));
}

/** Ten digits and four places are within the fifteen that a float holds. */
function scaled(decimal: string): number {
  return Math.round(Number(decimal) * SCALE);
}

function commonDivisor(a: number, b: number): number {
  return b === 0 ? a : commonDivisor(b, a % b);
}
