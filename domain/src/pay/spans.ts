import { MINUTE, type Span } from '../calendar';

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
