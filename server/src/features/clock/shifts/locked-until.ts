import { addDays, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, MemberRow } from '#db';

/** A shift of the member's that starts before this is on a locked day, or in its night. */
export function lockedUntilFor(
  { timeZone, lockedThrough }: CompanyRow,
  { lockedUntil }: Pick<MemberRow, 'lockedUntil'>,
): Instant {
  if (!lockedThrough) return 0;
  return Math.max(wallClockOf(timeZone).startOf(addDays(lockedThrough, 1)), lockedUntil ?? 0);
}
