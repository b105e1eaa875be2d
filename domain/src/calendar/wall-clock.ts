import { addDays, fromEpochDay, toEpochDay, type DateRange, type LocalDate } from './dates';
import { DAY, MINUTE, type Instant } from './durations';
import type { Span } from './spans';
import { fromMinuteOfDay, toMinuteOfDay, type LocalTime } from './times';

/** From `since` until the next entry, local time is `minutes` ahead of UTC. */
export interface UtcOffset {
  since: Instant;
  minutes: number;
}

/**
 * The clock on a company's wall. It works from a plain list of offsets rather than a zone's name,
 * so a phone needs no zone database to agree with the server, and a report needs no date library
 * call for each shift.
 */
export class WallClock {
  /** Nearly every instant asked about has the offset of the one before. */
  private latest = { since: 0, until: 0, minutes: 0 };

  /** @param offsets Oldest first. The first also covers all earlier time. */
  constructor(readonly offsets: readonly UtcOffset[]) {}

  offsetMinutesAt(instant: Instant): number {
    const latest = this.latest;
    if (instant >= latest.since && instant < latest.until) return latest.minutes;
    let low = 0;
    let high = this.offsets.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((this.offsets[middle]?.since ?? Infinity) <= instant) low = middle;
      else high = middle - 1;
    }
    const { since, minutes } = this.offsets[low] ?? { since: 0, minutes: 0 };
    this.latest = { since, until: this.offsets[low + 1]?.since ?? Infinity, minutes };
    return minutes;
  }

  dateAt(instant: Instant): LocalDate {
    return fromEpochDay(Math.floor(this.readingAt(instant) / DAY));
  }

  timeAt(instant: Instant): LocalTime {
    return fromMinuteOfDay(Math.floor((this.readingAt(instant) % DAY) / MINUTE));
  }

  /** Each instant at which the clock shows this: none in a skipped hour, two in a repeated one. */
  instantsOf(date: LocalDate, time: LocalTime): Instant[] {
    const reading = readingOf(date, time);
    const before = this.offsetMinutesAt(reading - DAY);
    const after = this.offsetMinutesAt(reading + DAY);
    if (before === after) return [reading - before * MINUTE];
    return [before, after]
      .map((minutes) => reading - minutes * MINUTE)
      .filter((instant) => this.readingAt(instant) === reading);
  }

  /** The first instant at which the clock shows this time or has jumped past it. */
  instantOf(date: LocalDate, time: LocalTime): Instant {
    const reading = readingOf(date, time);
    const before = this.offsetMinutesAt(reading - DAY);
    if (before === this.offsetMinutesAt(reading + DAY)) return reading - before * MINUTE;
    const first = this.instantsOf(date, time)[0];
    if (first !== undefined) return first;
    const jump = this.offsets.find(({ since, minutes }) => since + minutes * MINUTE > reading);
    return jump?.since ?? reading;
  }

  startOf(date: LocalDate): Instant {
    return this.instantOf(date, '00:00');
  }

  spanOf({ from, to }: DateRange): Span {
    return { startAt: this.startOf(from), endAt: this.startOf(addDays(to, 1)) };
  }

  /** From the date of its start to that of its end. */
  datesOf({ startAt, endAt }: Span): DateRange {
    return { from: this.dateAt(startAt), to: this.dateAt(endAt) };
  }

  /** The instants inside the span at which the clocks change. */
  changesDuring({ startAt, endAt }: Span): Instant[] {
    const { since: from, until } = this.latest;
    if (startAt >= from && endAt <= until) return [];
    const inside = this.offsets.filter(({ since }) => since > startAt && since < endAt);
    return inside.map(({ since }) => since);
  }

  private readingAt(instant: Instant): number {
    return instant + this.offsetMinutesAt(instant) * MINUTE;
  }
}

/** What the clock shows, counted as though it were UTC. */
function readingOf(date: LocalDate, time: LocalTime): number {
  return toEpochDay(date) * DAY + toMinuteOfDay(time) * MINUTE;
}
