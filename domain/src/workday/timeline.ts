import type { Instant, Span } from '../calendar';
import { justEnded, nearestBlock, workedSpan, type KnownShift, type Workday } from './workday';

export interface Stretch extends Span {
  /** `extra` is work outside the blocks, and `free` is the time off after one of them. */
  kind: 'worked' | 'extra' | 'planned' | 'free';
}

export interface ExpectedAndActual {
  expected: Span | null;
  startedAt: Instant | null;
  endedAt: Instant | null;
}

/** The day from its first moment of work or plan to its last, with no gaps. */
export function stretchesOf({ blocks, shifts }: Workday, now: Instant): Stretch[] {
  const worked = shifts.map((shift) => workedSpan(shift, now));
  const edges = [
    ...new Set([...blocks, ...worked].flatMap(({ startAt, endAt }) => [startAt, endAt])),
  ].sort((a, b) => a - b);

  return edges.flatMap((startAt, index): Stretch[] => {
    const endAt = edges[index + 1];
    if (endAt === undefined) return [];
    const covers = (span: Span): boolean => span.startAt <= startAt && endAt <= span.endAt;
    const isPlanned = blocks.some(covers);
    if (worked.some(covers)) return [{ startAt, endAt, kind: isPlanned ? 'worked' : 'extra' }];
    const isAfterBlock = blocks.some((block) => block.endAt <= startAt);
    return [{ startAt, endAt, kind: !isPlanned && isAfterBlock ? 'free' : 'planned' }];
  });
}

/** One for each block, or on a day with none, one for each shift. */
export function expectedAndActual({ blocks, shifts }: Workday, now: Instant): ExpectedAndActual[] {
  const isOnBreak = justEnded(shifts, now)?.endMethod === 'break';
  const rowOf = (expected: Span | null, own: KnownShift[]): ExpectedAndActual => ({
    expected,
    startedAt: own[0]?.startAt ?? null,
    endedAt: isOnBreak && own.at(-1) === shifts.at(-1) ? null : (own.at(-1)?.endAt ?? null),
  });
  if (blocks.length === 0) return shifts.map((shift) => rowOf(null, [shift]));
  return blocks.map((block) =>
    rowOf(
      block,
      shifts.filter((shift) => nearestBlock(blocks, workedSpan(shift, now)) === block),
    ),
  );
}
