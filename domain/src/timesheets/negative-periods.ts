import { payPeriodOn, type DatedPayCycle, type DateRange } from '../calendar';
import type { Amount } from '../money';
import { sumTotals, type PayDay } from '../pay';

/**
 * The pay periods in which one person's days add up to less than nothing, as when a deduction is more
 * than they earned. A period that the days cover in part is judged by that part.
 */
export function negativePeriodsOf(
  days: readonly PayDay<unknown>[],
  cycles: readonly DatedPayCycle[],
): (DateRange & { gross: Amount })[] {
  const periods: (DateRange & { gross: Amount })[] = [];
  let judgedThrough = '';
  for (const { date, lines } of days) {
    if (date <= judgedThrough || !lines.some(({ cents }) => cents !== null && cents < 0)) continue;
    const { from, to } = payPeriodOn(cycles, date);
    const during = days.filter((day) => day.date >= from && day.date <= to);
    const { gross } = sumTotals(during);
    if (gross?.startsWith('-'))
      periods.push({ from: during[0]?.date ?? from, to: during.at(-1)?.date ?? to, gross });
    judgedThrough = to;
  }
  return periods;
}
