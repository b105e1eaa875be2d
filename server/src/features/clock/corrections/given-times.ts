import { DAY, type Instant, type Span } from '@attendance/domain/calendar';
import { invalidInput } from '../../../refusal';

export function givenTimes(body: { startAt?: string; endAt?: string }): Partial<Span> {
  return {
    ...(body.startAt && { startAt: Date.parse(body.startAt) }),
    ...(body.endAt && { endAt: Date.parse(body.endAt) }),
  };
}

export function earliestOf(first: Instant, ...others: (Instant | null | undefined)[]): Instant {
  return Math.min(first, ...others.map((instant) => instant ?? first));
}

/** Anything older is a mistyped year or a wrong clock. */
export function assertWithinAYear(at: Instant, now: Instant, field: string): void {
  if (now - at > 366 * DAY)
    throw invalidInput({ field, reason: 'over_a_year', message: 'That is over a year ago' });
}
