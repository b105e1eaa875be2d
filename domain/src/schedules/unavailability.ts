import { addDays, weekdayOf, type LocalDate, type LocalTime } from '../calendar';
import type { Block } from './block';
import { blocksOverlap } from './moves';

/** When someone has said that they cannot work. */
export interface Unavailability {
  from: LocalDate;
  /** Null where it has no last day. */
  to: LocalDate | null;
  /** Null for every day of the range. */
  weekdays: readonly number[] | null;
  /** Both null for the whole day. An end before the start falls on the next day. */
  start: LocalTime | null;
  end: LocalTime | null;
}

export function appliesOn({ from, to, weekdays }: Unavailability, date: LocalDate): boolean {
  return from <= date && date <= (to ?? date) && (weekdays?.includes(weekdayOf(date)) ?? true);
}

/** A night meets the next day's entries too, and a morning those of the night before. */
export function isUnavailableFor(
  entries: readonly Unavailability[],
  date: LocalDate,
  block: Block,
): boolean {
  return entries.some((entry) => {
    const hours = { start: entry.start ?? '00:00', end: entry.end ?? '00:00' };
    return [-1, 0, 1].some(
      (daysLater) =>
        blocksOverlap(block, hours, daysLater) && appliesOn(entry, addDays(date, daysLater)),
    );
  });
}
