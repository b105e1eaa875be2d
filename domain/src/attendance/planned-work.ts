import {
  floorToMinute,
  isDuring,
  MINUTE,
  minutesIn,
  without,
  type Instant,
  type Span,
} from '../calendar';
import type { PayShift } from '../pay';
import type { PlacedBlock } from '../schedules';
import type { ExpectedDay } from './expected-days';

type ClosedShift = PayShift & Span;
type Piece = Span & { jobId: string | undefined };

const isClosed = (shift: PayShift): shift is ClosedShift => shift.endAt !== null;

/**
 * Someone's shifts if they work the rest of their due blocks as planned, and clock out for their
 * breaks. An open shift runs to the end of the block that it is in, or else ends now.
 *
 * @param shifts Earliest first, as the result is.
 */
export function workAsPlanned(
  shifts: readonly PayShift[],
  days: readonly ExpectedDay[],
  now: Instant,
): PayShift[] {
  const minute = floorToMinute(now);
  const work = shifts.map((shift) =>
    isClosed(shift) ? shift : { ...shift, endAt: Math.max(shift.startAt, minute) },
  );
  const running = work[shifts.findIndex(({ endAt }) => endAt === null)];
  const from = Math.max(minute, work.at(-1)?.endAt ?? minute);

  for (const { due, excusedMinutes } of days) {
    let pieces: Piece[] = [];
    for (const block of due) {
      if (block.endAt <= from) continue;
      const rest = { startAt: Math.max(block.startAt, from), endAt: block.endAt };
      for (const { startAt, endAt } of without(rest, breakStillOwed(block, work)))
        pieces.push({ startAt, endAt, jobId: block.jobId });
    }
    if (excusedMinutes) pieces = lessLeave(pieces, leaveStillOwed(excusedMinutes, due, work));
    for (const { startAt, endAt, jobId } of pieces) {
      if (running && startAt <= from) running.endAt = endAt;
      else work.push({ id: `planned-${work.length}`, startAt, endAt, needsReview: false, jobId });
    }
  }
  return work;
}

/** Time off the clock between a block's shifts has used up as much of its break. */
function breakStillOwed(block: PlacedBlock, work: readonly Span[]): Span[] {
  const { unpaidBreak } = block;
  if (!unpaidBreak) return [];
  if ((work.at(-1)?.endAt ?? 0) <= block.startAt) return [unpaidBreak];
  const own = work.filter((shift) => isDuring(block, shift));
  const [first, last] = [own[0], own.at(-1)];
  const taken = first && last ? last.endAt - first.startAt - minutesIn(own) * MINUTE : 0;
  const startAt = unpaidBreak.startAt + taken;
  return startAt < unpaidBreak.endAt ? [{ ...unpaidBreak, startAt }] : [];
}

/** Leave for part of a day names no times. What a late start has not used is taken at the end. */
function leaveStillOwed(
  minutes: number,
  due: readonly PlacedBlock[],
  work: readonly Span[],
): number {
  const arrival = work.find((shift) => due.some((block) => isDuring(block, shift)))?.startAt;
  const lateBy = arrival && due[0] ? Math.max(0, floorToMinute(arrival) - due[0].startAt) : 0;
  return Math.max(0, minutes - lateBy / MINUTE);
}

function lessLeave(pieces: Piece[], minutes: number): Piece[] {
  let left = (minutesIn(pieces) - minutes) * MINUTE;
  return pieces.flatMap((piece) => {
    const length = Math.min(left, piece.endAt - piece.startAt);
    left -= length;
    return length > 0 ? { ...piece, endAt: piece.startAt + length } : [];
  });
}
