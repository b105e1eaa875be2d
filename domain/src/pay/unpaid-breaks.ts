import { overlapOf, type Span } from '../calendar';
import type { PlacedBlock } from '../schedules';
import type { CountedShift } from './count-shifts';

/** The time on the clock that unpaid breaks take away. */
export function unpaidTimeOf(shifts: readonly CountedShift[]): Span[] {
  const shiftsOfBlock = new Map<PlacedBlock, Span[]>();
  for (const shift of shifts) {
    for (const block of shift.nearbyBlocks) {
      if (!block.unpaidBreak || overlapOf(block, shift) === 0) continue;
      shiftsOfBlock.set(block, [...(shiftsOfBlock.get(block) ?? []), shift]);
    }
  }
  const unpaid: Span[] = [];
  for (const [{ unpaidBreak }, ofBlock] of shiftsOfBlock) {
    if (unpaidBreak) unpaid.push(...takenBy(unpaidBreak, ofBlock));
  }
  return unpaid;
}

/**
 * Time off the clock between a block's shifts stands in for as much of its break, so that a lunch
 * taken late comes off once. What is left comes off the break's earliest minutes.
 */
function takenBy(unpaidBreak: Span, shifts: readonly Span[]): Span[] {
  let owed = 0;
  shifts.forEach((shift, index) => {
    const gap = { startAt: shifts[index - 1]?.endAt ?? shift.startAt, endAt: shift.startAt };
    const awayOutsideBreak = gap.endAt - gap.startAt - overlapOf(gap, unpaidBreak);
    owed += overlapOf(shift, unpaidBreak) - awayOutsideBreak;
  });

  const taken: Span[] = [];
  for (const shift of shifts) {
    const length = Math.min(owed, overlapOf(shift, unpaidBreak));
    if (length <= 0) continue;
    const startAt = Math.max(shift.startAt, unpaidBreak.startAt);
    taken.push({ startAt, endAt: startAt + length });
    owed -= length;
  }
  return taken;
}
