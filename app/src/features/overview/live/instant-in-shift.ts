import {
  floorToMinute,
  type Instant,
  type LocalTime,
  type WallClock,
} from '@attendance/domain/calendar';

/** The moment in the shift when the clock showed this time. Any other time is today's, for the server to refuse. */
export function instantInShift(
  wallClock: WallClock,
  time: LocalTime,
  startAt: Instant,
  now: Instant,
): Instant {
  const today = wallClock.dateAt(now);
  const inShift = [wallClock.dateAt(startAt), today]
    .flatMap((date) => wallClock.instantsOf(date, time))
    .findLast((instant) => instant >= floorToMinute(startAt) && instant <= now);
  // In the minute that the shift began, that minute's first second is before its start.
  return inShift === undefined ? wallClock.instantOf(today, time) : Math.max(inShift, startAt + 1);
}
