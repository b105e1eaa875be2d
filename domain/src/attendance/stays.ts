import type { OpenSpan } from '../calendar';
import { joinJobSwitches, type EndMethod } from '../shifts';
import { LONGEST_BREAK } from '../workday';

export interface EndedSpan extends OpenSpan {
  endMethod: EndMethod | null;
}

/** From each arrival to its departure: someone on a break has not left. Shifts are oldest first. */
export function staysOf(shifts: readonly EndedSpan[]): EndedSpan[] {
  const stays: EndedSpan[] = [];
  for (const shift of joinJobSwitches(shifts)) {
    const before = stays.at(-1);
    if (before?.endMethod === 'break' && shift.startAt - (before.endAt ?? 0) < LONGEST_BREAK)
      stays[stays.length - 1] = { ...shift, startAt: before.startAt };
    else stays.push(shift);
  }
  return stays;
}
