import type { Instant } from '../calendar';
import { MAX_OPEN_SHIFT, wasNeverEnded, SAME_ARRIVAL } from '../shifts';
import {
  blockStartedAt,
  EARLIEST_ARRIVAL,
  fixOf,
  SAME_ATTEMPT,
  type Evidence,
  type SuggestedFix,
  type RecordedShift,
  type LoosePunch,
} from './fix';
import { fixForBreak } from './fix-for-break';

/** What the timesheet would most likely say had the punch counted. Null where nothing tells. */
export function fixForPunch(punch: LoosePunch, evidence: Evidence): SuggestedFix | null {
  const fixAlone = punch.edge === 'start' ? fixForStart : fixForEnd;
  return fixForBreak(punch, evidence) ?? fixAlone(punch.at, evidence);
}

function fixForStart(at: Instant, { shifts, blocks, punches, now }: Evidence): SuggestedFix | null {
  const next = shifts.find(({ endAt }) => (endAt ?? Infinity) > at);
  // Well inside a shift it tells of time away, though not since when.
  if (next && next.startAt <= at)
    return at - next.startAt <= SAME_ARRIVAL ? fixOf(next, 'recorded') : null;

  const latestEnd = Math.min(at + MAX_OPEN_SHIFT, next?.startAt ?? Infinity);
  const end = punches.find((punch) => punch.edge === 'end' && punch.at > at);
  if (end && end.at <= latestEnd) return newShift(at, end.at, 'punched');

  const block = blockStartedAt(at, blocks);
  if (next && next.startAt < (block?.endAt ?? at + EARLIEST_ARRIVAL))
    return fixOf(next, 'punched', { startAt: at });
  // With no end in sight they may still be at work, however long ago their block ended.
  if (now < latestEnd) return newShift(at, null, 'punched');
  return block && block.endAt <= now ? newShift(at, block.endAt, 'scheduled') : null;
}

function fixForEnd(at: Instant, { shifts, blocks, punches }: Evidence): SuggestedFix | null {
  const last = shifts.findLast(({ startAt }) => startAt < at);
  const lastEnd = last ? (last.endAt ?? Infinity) : -Infinity;
  if (last && at <= lastEnd + SAME_ATTEMPT) {
    if (!wasEndedByPerson(last)) return fixOf(last, 'punched', { endAt: at });
    return at >= lastEnd - SAME_ATTEMPT ? fixOf(last, 'recorded') : null;
  }

  const couldStart = (startAt: Instant): boolean =>
    startAt >= Math.max(lastEnd, at - MAX_OPEN_SHIFT) && startAt < at;
  const endBefore = punches.findLast(
    (punch) => punch.edge === 'end' && punch.at < at - SAME_ATTEMPT,
  );
  const start = punches.find(
    (punch) => punch.edge === 'start' && couldStart(punch.at) && punch.at >= (endBefore?.at ?? 0),
  );
  if (start) return newShift(start.at, at, 'punched');
  const mayRunOn = last?.endMethod === 'auto_exit' || last?.endMethod === 'next_start';
  if (mayRunOn && at - last.startAt <= MAX_OPEN_SHIFT) return fixOf(last, 'punched', { endAt: at });

  const block = blocks.findLast(({ startAt }) => couldStart(startAt));
  return block ? newShift(block.startAt, at, 'scheduled') : null;
}

export function wasEndedByPerson({ endMethod }: RecordedShift): boolean {
  return endMethod !== null && !wasNeverEnded({ endMethod }) && endMethod !== 'auto_exit';
}

function newShift(
  startAt: Instant,
  endAt: Instant | null,
  basis: SuggestedFix['basis'],
): SuggestedFix {
  return { shiftId: null, startAt, endAt, basis };
}
