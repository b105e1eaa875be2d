import type { Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, MemberRow } from '../../../db';

/** Whether a shift of the member's that starts then is on a locked day, or in its night. */
export function isLockedAt(
  { timeZone, lockedThrough }: CompanyRow,
  { lockedUntil }: Pick<MemberRow, 'lockedUntil'>,
  at: Instant,
): boolean {
  if (!lockedThrough) return false;
  return wallClockOf(timeZone).dateAt(at) <= lockedThrough || at < (lockedUntil ?? 0);
}
