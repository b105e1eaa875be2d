import { monthOf, type DateRange, type LocalDate } from '../calendar';
import { priceOf, toCents, type Cents } from '../money';
import type { PayDay } from './pay-day';
import { byKind, type PayLine } from './pay-line';

/** Like lines of several days as one, as a payslip shows them. */
export type PeriodLine = PayLine & DateRange;

/** A line with a basis of its own, such as a week's average or an adjustment, stays apart. */
export function periodLinesOf(days: readonly PayDay<unknown>[]): PeriodLine[] {
  const joined = new Map<unknown, PeriodLine>();
  for (const { date, lines } of days) {
    for (const line of lines) {
      const key = keyOf(line, date);
      const sum = joined.get(key);
      if (sum) joined.set(key, { ...sum, ...sumOf(sum, line), to: date });
      else
        joined.set(key, {
          ...line,
          basis: line.basis?.week ? null : line.basis,
          from: date,
          to: date,
        });
    }
  }
  return [...joined.values()].sort(byKind);
}

function keyOf(line: PayLine, date: LocalDate): unknown {
  const { item, job, rate, unpriced, basis } = line;
  if (basis?.salary) return [monthOf(date), basis.salary.monthlySalary, basis.salary.ofDays].join();
  if (basis && !basis.week) return line;
  return JSON.stringify([item.code, item.factor, job?.id, rate, unpriced]);
}

function sumOf(sum: PayLine, line: PayLine): Partial<PayLine> {
  const [share, more] = [sum.basis?.salary, line.basis?.salary];
  return {
    minutes: sum.minutes + line.minutes,
    workedMinutes: sum.workedMinutes + line.workedMinutes,
    cents: sum.cents === null || line.cents === null ? null : sum.cents + line.cents,
    basis: share && more ? { salary: { ...share, days: share.days + more.days } } : null,
  };
}

/** What rounding day by day adds to the amount that a line's own arithmetic gives. */
export function roundingOf({ item, minutes, rate, cents, basis }: PayLine): Cents {
  if (cents === null) return 0;
  if (!basis?.salary) return rate ? cents - priceOf(minutes, rate, item.factor) : 0;
  const { monthlySalary, days, ofDays } = basis.salary;
  const perDay = { numerator: Number(toCents(monthlySalary)), denominator: ofDays };
  return cents - priceOf(days, perDay, item.factor);
}
