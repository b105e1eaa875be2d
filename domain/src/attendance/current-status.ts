import { floorToMinute, isDuring, MINUTE, type Instant, type Span } from '../calendar';
import { LONGEST_BREAK } from '../workday';
import type { ExpectedDay } from './expected-days';
import { latestStartOf, minutesEarly, minutesLate } from './punctuality';
import { staysOf, type EndedSpan } from './stays';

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

/**
 * How late someone on shift came to the block that they are working.
 *
 * @param days Yesterday and today.
 * @param shifts Oldest first, so the open one is last.
 */
export function minutesLateOnShift(
  days: readonly ExpectedDay[],
  shifts: readonly EndedSpan[],
  now: Instant,
): number {
  const sinceStart = { startAt: shifts.at(-1)?.startAt ?? now, endAt: now };
  let minutes = 0;
  for (const { due, graceMinutes, excusedMinutes } of days) {
    const block = due.findLast((candidate) => isDuring(candidate, sinceStart));
    if (block) minutes = minutesLate(block, staysOf(shifts), graceMinutes + excusedMinutes);
  }
  return minutes;
}

/** Why someone has no open shift, or null where nobody expects them to have one. */
export function whyOffShift(
  days: readonly ExpectedDay[],
  shifts: readonly EndedSpan[],
  now: Instant,
): OffShift | null {
  const leftAt = shifts.at(-1)?.endAt ?? -Infinity;
  if (isOnBreak(shifts, now)) return { state: 'on_break', since: leftAt };

  // Until last night's block ends, it is still yesterday for whoever works it.
  const day = days.find(({ blocks }) => blocks.some(({ endAt }) => endAt > now)) ?? days.at(-1);
  if (!day) return null;
  if (day.absence) return { state: day.absence, since: null };

  const graceOver = floorToMinute(now) - day.graceMinutes * MINUTE;
  const block = day.due.findLast((due) => latestStartOf(due, day.excusedMinutes) < graceOver);
  if (!block) return null;
  if (!hasArrivedFor(block, shifts, now)) return { state: 'not_arrived', since: block.startAt };
  const isMissed =
    now < block.endAt && minutesEarly(block, shifts, day.graceMinutes + day.excusedMinutes) > 0;
  return isMissed ? { state: 'clocked_out', since: leftAt } : null;
}

/** The start of today's next block, for someone who has not come for it yet. */
export function nextDueAt(
  days: readonly ExpectedDay[],
  shifts: readonly EndedSpan[],
  now: Instant,
): Instant | null {
  const isToCome = (block: Span): boolean =>
    now < block.endAt && !hasArrivedFor(block, shifts, now);
  return days.at(-1)?.due.find(isToCome)?.startAt ?? null;
}

export function hasArrivedFor(block: Span, shifts: readonly EndedSpan[], now: Instant): boolean {
  return isOnBreak(shifts, now) || shifts.some(({ endAt }) => (endAt ?? Infinity) > block.startAt);
}

export function isOnBreak(shifts: readonly EndedSpan[], now: Instant): boolean {
  const latest = shifts.at(-1);
  return latest?.endMethod === 'break' && now - (latest.endAt ?? 0) < LONGEST_BREAK;
}
