import {
  exactPriceOf,
  factorOf,
  Fraction,
  toShownRate,
  type Factor,
  type TimeRate,
} from '../../money';
import type { PayDay } from '../pay-day';
import { payItemOf } from '../pay-item';
import { lineOnBasis, type LineTerm, type PayLine, type WeekAverage } from '../pay-line';
import type { PayRule } from '../rules';

const AVERAGE_RATE = payItemOf({ kind: 'average_rate' });
const ONCE = factorOf('1');

/** All of a week's minutes at one rate and factor. */
interface Addend {
  minutes: number;
  rate: TimeRate;
  factor: Factor;
}

export interface ExactAverage {
  centsPerMinute: Fraction;
  shown: WeekAverage;
}

/** The worked minutes' rates and premiums, over those minutes. Null if one of them has no rate. */
export function averageOf(week: readonly PayDay[]): ExactAverage | null {
  const terms: Addend[] = [];
  let workedMinutes = 0;
  for (const day of week) {
    workedMinutes += day.workedMinutes;
    for (const { item, rate, minutes, workedMinutes: worked } of day.lines) {
      if (worked === 0 && item.kind !== 'premium') continue;
      if (!rate) return null;
      if (worked > 0) addTerm(terms, worked, rate, ONCE);
      else addTerm(terms, minutes, rate, item.factor);
    }
  }

  let earned = Fraction.of(0);
  for (const { minutes, rate, factor } of terms)
    earned = earned.plus(exactPriceOf(minutes, rate, factor));
  const centsPerMinute = earned.times(1, Math.max(1, workedMinutes));
  const rate = toShownRate(centsPerMinute);
  const earnings = terms.map((term) => toLineTerm(term, term.factor.decimal));
  return { centsPerMinute, shown: { rate, workedMinutes, earnings } };
}

/** Moves what overtime earned above its own rate onto the average. Null if that moves nothing. */
export function averageRateLineOf(
  week: readonly PayDay[],
  average: ExactAverage | null,
): PayLine | null {
  const terms: Addend[] = [];
  let lastRule: PayRule | undefined;
  for (const day of week) {
    for (const { item, rate, workedMinutes } of day.lines) {
      if (!item.rule || workedMinutes === 0) continue;
      lastRule = item.rule;
      if (rate) addTerm(terms, workedMinutes, rate, item.factor);
    }
  }
  if (!average) return lineOnBasis(AVERAGE_RATE, null, { lastRule });

  let owed = Fraction.of(0);
  for (const { minutes, rate, factor } of terms) {
    const above = average.centsPerMinute.minus(Fraction.of(rate.numerator, rate.denominator));
    const { numerator, denominator } = factor;
    owed = owed.plus(above.times(minutes * (numerator - denominator), denominator));
  }
  if (owed.isZero) return null;
  const overtime = terms.map((term) => toLineTerm(term, lessOne(term.factor)));
  const basis = { average: average.shown, overtime, lastRule };
  return lineOnBasis(AVERAGE_RATE, Number(owed.rounded()), basis);
}

function addTerm(terms: Addend[], minutes: number, rate: TimeRate, factor: Factor): void {
  for (const term of terms) {
    if (term.factor.decimal !== factor.decimal) continue;
    if (term.rate.amount !== rate.amount || term.rate.hours !== rate.hours) continue;
    term.minutes += minutes;
    return;
  }
  terms.push({ minutes, rate, factor });
}

function toLineTerm({ minutes, rate }: Addend, factor: string): LineTerm {
  return { minutes, rate: rate.amount, rateHours: rate.hours, factor };
}

/** One division of small whole numbers gives the float that prints as their decimal. */
function lessOne({ numerator, denominator }: Factor): string {
  return String((numerator - denominator) / denominator);
}
