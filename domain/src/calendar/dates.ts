import { DAY } from './durations';

/** `YYYY-MM-DD`. Such strings sort and compare in calendar order. */
export type LocalDate = string;

/** Both days are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const EARLIEST_DATE: LocalDate = '2000-01-01';
export const LATEST_DATE: LocalDate = '2099-12-31';

// Every figure steps through dates, and writing one with `Date` takes thirty times as long as finding it.
const datesByDay = new Map<number, LocalDate>();
const daysByDate = new Map<LocalDate, number>();

export function toEpochDay(date: LocalDate): number {
  return daysByDate.get(date) ?? Date.parse(date) / DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const known = datesByDay.get(epochDay);
  if (known) return known;
  const date = new Date(epochDay * DAY).toISOString().slice(0, 10);
  if (Number.isInteger(epochDay) && date >= EARLIEST_DATE && date <= LATEST_DATE) {
    datesByDay.set(epochDay, date);
    daysByDate.set(date, epochDay);
  }
  return date;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let day = toEpochDay(from), last = toEpochDay(to); day <= last; day++)
    dates.push(fromEpochDay(day));
  return dates;
}

export function datedIn<Item extends { date: LocalDate }>(
  { from, to }: DateRange,
  items: readonly Item[],
): Item[] {
  return items.filter(({ date }) => from <= date && date <= to);
}

/** The weekday of the epoch. */
const THURSDAY = 4;

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return (((toEpochDay(date) + THURSDAY) % 7) + 7) % 7;
}

export function weekOf(date: LocalDate, weekStart: number): DateRange {
  const from = addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}
