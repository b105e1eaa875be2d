import { addDays, monthOf, rangeOfMonth, type DateRange } from '@attendance/domain/calendar';

/** The range, cut wherever a month ends. */
export function monthPartsOf({ from, to }: DateRange): DateRange[] {
  if (from > to) return [];
  const monthEnd = rangeOfMonth(monthOf(from)).to;
  if (to <= monthEnd) return [{ from, to }];
  return [{ from, to: monthEnd }, ...monthPartsOf({ from: addDays(monthEnd, 1), to })];
}
