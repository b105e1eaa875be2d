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
    pieces = pieces[0] === span ? cut(span, hole) : pieces.flatMap((piece) => cut(piece, hole));
  }
  return pieces;
}

function cut({ startAt, endAt }: Span, hole: Span): Span[] {
  const before = startAt < hole.startAt && { startAt, endAt: Math.min(endAt, hole.startAt) };
  const after = endAt > hole.endAt && { startAt: Math.max(startAt, hole.endAt), endAt };
  if (before) return after ? [before, after] : [before];
  return after ? [after] : [];
}
