import { addDays, type DateRange, type LocalDate } from './dates';
import { toIso } from './durations';

/** `YYYY-MM`. */
export type Month = string;

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  return monthOf(toIso(first.setUTCMonth(first.getUTCMonth() + months)));
}

export function rangeOfMonth(month: Month): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The range, cut wherever a month ends. */
export function monthPartsOf({ from, to }: DateRange): DateRange[] {
  if (from > to) return [];
  const monthEnd = rangeOfMonth(monthOf(from)).to;
  if (to <= monthEnd) return [{ from, to }];
  return [{ from, to: monthEnd }, ...monthPartsOf({ from: addDays(monthEnd, 1), to })];
}
