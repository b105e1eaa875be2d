import type { Door, ReserveCodes } from '@attendance/contract';
import { floorToMinute, MINUTE, type Instant } from '@attendance/domain/calendar';

const minutesSince = (start: string, now: Instant): number =>
  (floorToMinute(now) - floorToMinute(Date.parse(start))) / MINUTE;

/** The ordinary code while the display holds it, then its reserve, and never one of another minute. */
export function codeAt(
  door: Door,
  reserve: ReserveCodes | undefined,
  now: Instant,
): string | undefined {
  if (door.company.qrMode === 'static') return door.payloads[0];
  const token = reserve?.tokens[minutesSince(reserve.from, now)];
  return (
    door.payloads[minutesSince(door.issuedAt, now)] ?? (reserve && token && reserve.prefix + token)
  );
}

export function endOfReserve({ from, tokens }: ReserveCodes): Instant {
  return Date.parse(from) + tokens.length * MINUTE;
}
