import {
  DAY,
  MINUTE,
  minutesIn,
  toEpochDay,
  without,
  type Span,
  type WallClock,
} from '../../calendar';
import type { CalendarDay } from '../calendar-day';
import { freedFrom, readingsOf } from './day-plan';
import type { Timetable } from './timetable';

/**
 * The day's due minutes at whose time the person was off the clock. Due minutes are those of the
 * wall clock, so the spans here are what it shows, counted as though it were UTC.
 */
export function minutesAwayOn(
  timetable: Timetable,
  day: CalendarDay,
  onTheClock: readonly Span[],
): number {
  const nightEndsBy = day.endAt + 2 * DAY;
  const shown: Span[] = [];
  for (const span of onTheClock)
    if (span.endAt > day.startAt && span.startAt < nightEndsBy)
      shown.push(...shownDuring(timetable.calendar.wallClock, span));

  const midnight = toEpochDay(day.date) * DAY;
  function awayBetween(from: number, to: number): number {
    const startAt = midnight + from * MINUTE;
    const endAt = midnight + Math.min(to, freedFrom(day.holiday)) * MINUTE;
    return endAt > startAt ? minutesIn(without({ startAt, endAt }, shown)) : 0;
  }

  let minutes = 0;
  for (const { start, breakStart, breakEnd, end } of timetable.planOf(day).blocks.map(readingsOf))
    minutes += awayBetween(start, breakStart) + awayBetween(breakEnd, end);
  return minutes;
}

/** A skipped time goes with the moment of the jump. */
function shownDuring(wallClock: WallClock, { startAt, endAt }: Span): Span[] {
  const offsetAt = (instant: number): number => wallClock.offsetMinutesAt(instant) * MINUTE;
  const starts = [startAt, ...wallClock.changesDuring({ startAt, endAt })];
  return starts.map((from, index) => ({
    startAt: from + Math.min(offsetAt(from), offsetAt(from - 1)),
    endAt: (starts[index + 1] ?? endAt) + offsetAt(from),
  }));
}
