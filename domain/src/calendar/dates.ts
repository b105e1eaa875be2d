import { DAY, toIso } from './durations';

/** `YYYY-MM-DD`. Such strings sort and compare in calendar order. */
export type LocalDate = string;

/** Both days are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const EARLIEST_DATE: LocalDate = '2000-01-01';
export const LATEST_DATE: LocalDate = '2099-12-31';

export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return toIso(epochDay * DAY).slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function weekOf(date: LocalDate, weekStart: number): DateRange {
  const from = addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}
