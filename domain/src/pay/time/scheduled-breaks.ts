import { overlapOf, type Span } from '../../calendar';
import { appended } from './appended';
import type { CountedShift } from './count-shifts';
import type { Timetable } from './timetable';

/** @param shifts Those with some length, earliest first. */
export function deductScheduledBreaks(timetable: Timetable, shifts: readonly CountedShift[]): void {
  let lastBlockStart = -Infinity;
  shifts.forEach(({ startAt, endAt }, first) => {
    for (const block of timetable.blocksDuring(startAt, endAt)) {
      if (!block.unpaidBreak || !block.day.policy.deductScheduledBreaks) continue;
      if (block.startAt <= lastBlockStart) continue;
      lastBlockStart = block.startAt;
      let next = first + 1;
      while ((shifts[next]?.startAt ?? Infinity) < block.endAt) next++;
      deduct(block.unpaidBreak, shifts.slice(first, next));
    }
  });
}

/**
 * Time off the clock between a block's shifts stands in for as much of its break, so that a lunch
 * taken late comes off once. What is left comes off the break's earliest minutes.
 */
function deduct(unpaidBreak: Span, shifts: readonly CountedShift[]): void {
  let owed = 0;
  let previous: Span | undefined;
  for (const shift of shifts) {
    owed += overlapOf(shift, unpaidBreak);
    if (previous) {
      const gap = { startAt: previous.endAt, endAt: shift.startAt };
      owed -= gap.endAt - gap.startAt - overlapOf(gap, unpaidBreak);
    }
    previous = shift;
  }

  for (const shift of shifts) {
    const length = Math.min(owed, overlapOf(shift, unpaidBreak));
    if (length <= 0) continue;
    const startAt = Math.max(shift.startAt, unpaidBreak.startAt);
    shift.scheduledBreaks = appended(shift.scheduledBreaks, { startAt, endAt: startAt + length });
    owed -= length;
  }
}
