import {
  addDays,
  addMonths,
  monthOf,
  oldestFirst,
  type DateRange,
  type LocalDate,
  type Month,
} from '../calendar';

export const includesDate = ({ from, to }: DateRange, date: LocalDate): boolean =>
  from <= date && date <= to;

export function sharedRange(a: DateRange, b: DateRange): DateRange | null {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from <= to ? { from, to } : null;
}

/** The parts of a range that none of the others covers, earliest first. */
export function rangeWithout(range: DateRange, others: readonly DateRange[]): DateRange[] {
  const parts: DateRange[] = [];
  let { from } = range;
  for (const other of oldestFirst(others)) {
    if (!sharedRange({ from, to: range.to }, other)) continue;
    if (from < other.from) parts.push({ from, to: addDays(other.from, -1) });
    from = addDays(other.to, 1);
  }
  return from <= range.to ? [...parts, { from, to: range.to }] : parts;
}

/** The shortest that covers them all. */
export function rangeAround(first: DateRange, others: readonly DateRange[]): DateRange {
  let { from, to } = first;
  for (const other of others) {
    if (other.from < from) ({ from } = other);
    if (other.to > to) ({ to } = other);
  }
  return { from, to };
}

/** The runs of months that the ranges touch, earliest first. */
export function wholeMonthsOver(ranges: readonly DateRange[]): { from: Month; to: Month }[] {
  const runs: { from: Month; to: Month }[] = [];
  for (const range of oldestFirst(ranges)) {
    const [from, to, last] = [monthOf(range.from), monthOf(range.to), runs.at(-1)];
    if (!last || (from > last.to && from > addMonths(last.to, 1))) runs.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return runs;
}
