import type { OpenSpan } from '../calendar';
import type { EndMethod } from './shift';

/**
 * A change of job ends one shift and starts the next, though nobody has left or arrived. This makes
 * one of them again: the last, from the start of the first. Shifts are oldest first.
 */
export function joinJobSwitches<Shift extends OpenSpan & { endMethod: EndMethod | null }>(
  shifts: readonly Shift[],
): Shift[] {
  const joined: Shift[] = [];
  for (const shift of shifts) {
    const before = joined.at(-1);
    if (before?.endMethod === 'job_switch' && before.endAt === shift.startAt)
      joined[joined.length - 1] = { ...shift, startAt: before.startAt };
    else joined.push(shift);
  }
  return joined;
}
