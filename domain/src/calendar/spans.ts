import { MINUTE, type Instant } from './durations';

/** `startAt` is included and `endAt` is not. */
export interface Span {
  startAt: Instant;
  endAt: Instant;
}

/** A shift or an employment, which has no end while it lasts. */
export interface OpenSpan {
  startAt: Instant;
  endAt: Instant | null;
}

export function isDuring(span: Span, { startAt, endAt }: OpenSpan): boolean {
  return startAt < span.endAt && (endAt ?? Infinity) > span.startAt;
}

/** In milliseconds. */
export function overlapOf(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt));
}

export function minutesIn(spans: readonly Span[]): number {
  return spans.reduce((sum, { startAt, endAt }) => sum + endAt - startAt, 0) / MINUTE;
}

/** What is left of a span once the holes are cut from it, earliest first. */
export function without(span: Span, holes: readonly Span[]): Span[] {
  let pieces = [span];
  for (const hole of holes) {
    if (overlapOf(span, hole) === 0) continue;
    const left: Span[] = [];
    for (const { startAt, endAt } of pieces) {
      if (startAt < hole.startAt) left.push({ startAt, endAt: Math.min(endAt, hole.startAt) });
      if (endAt > hole.endAt) left.push({ startAt: Math.max(startAt, hole.endAt), endAt });
    }
    pieces = left;
  }
  return pieces;
}
