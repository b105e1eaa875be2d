import { Temporal } from 'temporal-polyfill';
import { addDays, EARLIEST_DATE, LATEST_DATE, WallClock, type UtcOffset } from '../calendar';

const NANOSECONDS_PER_MINUTE = 60e9;
const firstInstant = Temporal.Instant.from(`${addDays(EARLIEST_DATE, -31)}T00:00Z`);

const wallClocks = new Map<string, WallClock>();

/** An IANA zone's name in its proper letter case, or null where there is no such zone. */
export function timeZoneNamed(name: string): string | null {
  // Temporal also takes offsets and whole timestamps as zones, and neither follows summer time.
  if (!/^[a-z]/i.test(name)) return null;
  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    return null;
  }
}

/** For the server alone: Hermes has rejected valid zone names, so the app is sent the offsets. */
export function wallClockOf(timeZone: string): WallClock {
  let wallClock = wallClocks.get(timeZone);
  if (!wallClock) {
    wallClock = new WallClock(offsetsOf(timeZone));
    wallClocks.set(timeZone, wallClock);
  }
  return wallClock;
}

function offsetsOf(timeZone: string): UtcOffset[] {
  const offsets: UtcOffset[] = [];
  let change: Temporal.ZonedDateTime | null = firstInstant.toZonedDateTimeISO(timeZone);
  while (change && change.epochMilliseconds <= Date.parse(LATEST_DATE)) {
    const minutes = change.offsetNanoseconds / NANOSECONDS_PER_MINUTE;
    offsets.push({ since: change.epochMilliseconds, minutes });
    change = change.getTimeZoneTransition('next');
  }
  return offsets;
}
