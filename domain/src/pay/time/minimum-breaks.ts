import { MINUTE, minutesIn, without, type Span } from '../../calendar';
import type { MinimumBreak } from '../rules';
import { hasLength, type CountedShift } from './count-shifts';
import type { Duty } from './duties';

/** Once a duty has been worked for so long, its next minutes are unpaid until it has had its break. */
export function deductMinimumBreaks(duty: Duty, minimums: readonly MinimumBreak[]): void {
  if (minimums.length === 0) return;
  const shifts = duty.filter(hasLength);
  const length = ((shifts.at(-1)?.endAt ?? 0) - (shifts[0]?.startAt ?? 0)) / MINUTE;
  let worked = shifts.reduce((sum, shift) => sum + minutesIn(workedIn(shift)), 0);
  for (const { afterMinutes, minutes } of minimums) {
    const owed = Math.min(minutes - (length - worked), worked - afterMinutes);
    if (owed <= 0) continue;
    deduct(shifts, afterMinutes * MINUTE, owed * MINUTE);
    worked -= owed;
  }
}

/** What is left of a part of the shift once its unpaid breaks are cut out. */
export function workedIn(shift: CountedShift, part: Span = shift): Span[] {
  const { scheduledBreaks, minimumBreaks } = shift;
  const breaks = minimumBreaks.length > 0 ? scheduledBreaks.concat(minimumBreaks) : scheduledBreaks;
  return without(part, breaks);
}

function deduct(shifts: readonly CountedShift[], after: number, length: number): void {
  let worked = 0;
  for (const shift of shifts) {
    for (const piece of workedIn(shift)) {
      const dueAt = piece.startAt + after - worked;
      const startAt = Math.max(piece.startAt, dueAt);
      const endAt = Math.min(piece.endAt, dueAt + length);
      if (endAt > startAt) shift.minimumBreaks = [...shift.minimumBreaks, { startAt, endAt }];
      worked += piece.endAt - piece.startAt;
    }
  }
}
