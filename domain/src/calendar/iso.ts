import { EARLIEST_DATE, fromEpochDay, LATEST_DATE } from './dates';
import { DAY, MINUTE, SECOND, type Instant } from './durations';
import { fromMinuteOfDay } from './times';

const [EARLIEST, LATEST] = [Date.parse(EARLIEST_DATE), Date.parse(LATEST_DATE)];

/** A reply has dozens, and `Date` is slow to write each. */
export function toIso(instant: Instant): string {
  if (!Number.isInteger(instant) || instant < EARLIEST || instant > LATEST)
    return new Date(instant).toISOString();
  const [epochDay, minute] = [Math.floor(instant / DAY), Math.floor(instant / MINUTE)];
  const rest = instant - minute * MINUTE;
  const seconds = rest === 0 ? '00.000' : (rest / SECOND).toFixed(3).padStart(6, '0');
  // Joined, since `JSON.stringify` takes a slower way through a reply that has one concatenated string.
  return [fromEpochDay(epochDay), 'T', fromMinuteOfDay(minute), ':', seconds, 'Z'].join('');
}

export function isoOrNull(instant: Instant | null): string | null {
  return instant === null ? null : toIso(instant);
}
