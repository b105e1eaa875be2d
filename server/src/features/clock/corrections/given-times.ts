import { DAY, type Instant, type Span } from '@attendance/domain/calendar';
import { isMistypedYear } from '@attendance/domain/corrections';
import { invalidInput } from '../../../refusal';

export function givenTimes(body: { startAt?: string; endAt?: string | null }): Partial<Span> {
  return {
    ...(body.startAt && { startAt: Date.parse(body.startAt) }),
    ...(body.endAt && { endAt: Date.parse(body.endAt) }),
  };
}

export function earliestOf(first: Instant, ...others: (Instant | null | undefined)[]): Instant {
  return Math.min(first, ...others.map((instant) => instant ?? first));
}

/** Anything older is a mistyped year or a wrong clock. */
export function assertWithinAYear(
  at: Instant,
  now: Instant,
  field: string,
  onRecord?: Instant,
): void {
  if (isMistypedYear(at, now, onRecord))
    throw invalidInput({ field, reason: 'over_a_year', message: 'That is a year ago or more' });
}

/** A program may load earlier years, which the app's own form does not allow. */
export function assertWithinFiveYears(at: Instant, now: Instant): void {
  if (now - at <= 5 * 366 * DAY) return;
  throw invalidInput({
    field: 'startAt',
    reason: 'over_a_year',
    message: 'That is over five years ago',
  });
}
