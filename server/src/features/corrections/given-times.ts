import type { Instant, Span } from '@attendance/domain/calendar';

export function givenTimes(body: { startAt?: string; endAt?: string }): Partial<Span> {
  return {
    ...(body.startAt && { startAt: Date.parse(body.startAt) }),
    ...(body.endAt && { endAt: Date.parse(body.endAt) }),
  };
}

export function earliestOf(first: Instant, ...others: (Instant | null | undefined)[]): Instant {
  return Math.min(first, ...others.map((instant) => instant ?? first));
}
