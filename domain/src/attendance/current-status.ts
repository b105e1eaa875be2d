import { floorToMinute, isDuring, MINUTE, type Instant, type OpenSpan } from '../calendar';
import type { EndMethod } from '../shifts';
import { LONGEST_BREAK } from '../workday';
import type { ExpectedDay } from './expected-days';
import { minutesEarly, minutesLate } from './punctuality';

export const OFF_SHIFT_STATES = [
  'on_break',
  'not_arrived',
  'clocked_out',
  'leave',
  'sick',
] as const;

interface OffShift {
  state: (typeof OFF_SHIFT_STATES)[number];
  /** When they left or were due. Null for leave and sickness. */
  since: Instant | null;
}

interface EndedSpan extends OpenSpan {
  endMethod: EndMethod | null;
}

/**
 * How late someone on shift came to the block that they are working.
 *
 * @param days Yesterday and today.
 * @param shifts Oldest first, so the open one is last.
 */
export function minutesLateOnShift(
  days: readonly ExpectedDay[],
  shifts: readonly OpenSpan[],
  now: Instant,
): number {
  const sinceStart = { startAt: shifts.at(-1)?.startAt ?? now, endAt: now };
  let minutes = 0;
  for (const { due, graceMinutes } of days) {
    const block = due.findLast((candidate) => isDuring(candidate, sinceStart));
    if (block) minutes = minutesLate(block, shifts, graceMinutes);
  }
  return minutes;
}

/** Why someone has no open shift, or null where nobody expects them to have one. */
export function whyOffShift(
  days: readonly ExpectedDay[],
  shifts: readonly EndedSpan[],
  now: Instant,
): OffShift | null {
  const latest = shifts.at(-1);
  const leftAt = latest?.endAt ?? -Infinity;
  if (latest?.endMethod === 'break' && now - leftAt < LONGEST_BREAK)
    return { state: 'on_break', since: leftAt };

  // Until last night's block ends, it is still yesterday for whoever works it.
  const day = days.find(({ blocks }) => blocks.some(({ endAt }) => endAt > now)) ?? days.at(-1);
  if (!day) return null;
  if (day.absence) return { state: day.absence, since: null };

  const graceOver = floorToMinute(now) - day.graceMinutes * MINUTE;
  const block = day.due.findLast(({ startAt }) => startAt < graceOver);
  if (!block) return null;
  if (leftAt <= block.startAt) return { state: 'not_arrived', since: block.startAt };
  const isMissed = now < block.endAt && minutesEarly(block, shifts, day.graceMinutes) > 0;
  return isMissed ? { state: 'clocked_out', since: leftAt } : null;
}
