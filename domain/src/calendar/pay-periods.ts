import { inForceOn, THE_START, type Dated } from './dated';
import { addDays, daysBetween, type DateRange, type LocalDate } from './dates';
import { addMonths, monthOf, rangeOfMonth, type Month } from './months';

export const PAY_FREQUENCIES = ['monthly', 'twice_monthly', 'fortnightly', 'weekly'] as const;

export type PayFrequency = (typeof PAY_FREQUENCIES)[number];

export interface PayCycle {
  frequency: PayFrequency;
  /** The first day of any one period. */
  startsOn: LocalDate;
}

export type DatedPayCycle = PayCycle & Dated;

const CALENDAR_MONTHS: DatedPayCycle = {
  from: THE_START,
  frequency: 'monthly',
  startsOn: THE_START,
};

const HALF_MONTH_DAYS = 15;

export function payCycleOn(cycles: readonly DatedPayCycle[], date: LocalDate): DatedPayCycle {
  return inForceOn(cycles, date) ?? CALENDAR_MONTHS;
}

/** A change of cycle cuts the periods on either side of it short, so each day is in exactly one. */
export function payPeriodOn(cycles: readonly DatedPayCycle[], date: LocalDate): DateRange {
  let { from, to } = wholePeriodOn(payCycleOn(cycles, date), date);
  for (const change of cycles) {
    if (from < change.from && change.from <= date) from = change.from;
    if (date < change.from && change.from <= to) to = addDays(change.from, -1);
  }
  return { from, to };
}

export function isPayPeriod(cycles: readonly DatedPayCycle[], { from, to }: DateRange): boolean {
  const period = payPeriodOn(cycles, from);
  return period.from === from && period.to === to;
}

/** The neighbour of a pay period or of a calendar month is another. Any other range keeps its length. */
export function stepPeriod(
  cycles: readonly DatedPayCycle[],
  range: DateRange,
  step: -1 | 1,
): DateRange {
  const neighbour = addDays(step < 0 ? range.from : range.to, step);
  for (const kind of [cycles, []])
    if (isPayPeriod(kind, range)) return payPeriodOn(kind, neighbour);
  const days = step * (daysBetween(range.from, range.to) + 1);
  return { from: addDays(range.from, days), to: addDays(range.to, days) };
}

/** A new cycle holds from the first unlocked day, so that no period takes in days that were paid. */
export function withPayCycle(
  cycles: readonly DatedPayCycle[],
  { frequency, startsOn }: PayCycle,
  lockedThrough: LocalDate | null,
): DatedPayCycle[] {
  const from = lockedThrough ? addDays(lockedThrough, 1) : THE_START;
  const cycle = { from, frequency, startsOn };
  if (isSameCycle(cycles.at(-1) ?? CALENDAR_MONTHS, cycle)) return [...cycles];
  const earlier = cycles.filter((change) => change.from < from);
  return isSameCycle(payCycleOn(earlier, from), cycle) ? earlier : [...earlier, cycle];
}

function isSameCycle(a: PayCycle, b: PayCycle): boolean {
  const beginsOneOf = (cycle: PayCycle, { startsOn }: PayCycle): boolean =>
    wholePeriodOn(cycle, startsOn).from === startsOn;
  return a.frequency === b.frequency && beginsOneOf(a, b) && beginsOneOf(b, a);
}

function wholePeriodOn({ frequency, startsOn }: PayCycle, date: LocalDate): DateRange {
  if (frequency === 'weekly' || frequency === 'fortnightly') {
    const length = frequency === 'weekly' ? 7 : 14;
    const from = addDays(startsOn, Math.floor(daysBetween(startsOn, date) / length) * length);
    return { from, to: addDays(from, length - 1) };
  }
  const day = Number(startsOn.slice(8));
  const otherHalf = day > HALF_MONTH_DAYS ? day - HALF_MONTH_DAYS : day + HALF_MONTH_DAYS;
  const days = frequency === 'monthly' ? [day] : [day, otherHalf];
  const starts = [-1, 0, 1]
    .flatMap((months) => days.map((each) => dayIn(addMonths(monthOf(date), months), each)))
    .sort();
  const next = starts.findIndex((start) => start > date);
  return { from: starts[next - 1] ?? date, to: addDays(starts[next] ?? date, -1) };
}

/** A month too short for the day has its last in its place. */
function dayIn(month: Month, day: number): LocalDate {
  const { from, to } = rangeOfMonth(month);
  const date = addDays(from, day - 1);
  return date < to ? date : to;
}
