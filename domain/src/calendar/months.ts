import { addDays, fromEpochDay, type DateRange, type LocalDate } from './dates';
import { DAY } from './durations';

/** `YYYY-MM`. */
export type Month = string;

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return monthOf(fromEpochDay(firstDayOf(month, months)));
}

export function rangeOfMonth(month: Month): DateRange {
  return { from: `${month}-01`, to: fromEpochDay(firstDayOf(month, 1) - 1) };
}

function firstDayOf(month: Month, monthsLater: number): number {
  return Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + monthsLater) / DAY;
}

/** The range, cut wherever a month ends. */
export function monthPartsOf({ from, to }: DateRange): DateRange[] {
  if (from > to) return [];
  const monthEnd = rangeOfMonth(monthOf(from)).to;
  if (to <= monthEnd) return [{ from, to }];
  return [{ from, to: monthEnd }, ...monthPartsOf({ from: addDays(monthEnd, 1), to })];
}
