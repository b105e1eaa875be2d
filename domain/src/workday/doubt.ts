import type { Instant, Span, WallClock } from '../calendar';
import { joinJobSwitches, MAX_OPEN_SHIFT, mayBeLeftOpen } from '../shifts';
import { justEnded, type KnownShift } from './workday';

/** Why the next punch could be an arrival or a departure, and the time of what was last known. */
export interface DirectionDoubt {
  kind: 'left_open' | 'on_break' | 'ended_for_you';
  since: Instant;
}

/** Whether a break or an automatic check-out stopped a shift that could otherwise still be running. */
export function mayHaveWorkedOn(
  { startAt, endMethod }: Pick<KnownShift, 'startAt' | 'endMethod'>,
  until: Instant,
): boolean {
  return (endMethod === 'auto_exit' || endMethod === 'break') && until - startAt <= MAX_OPEN_SHIFT;
}

export function directionDoubt(
  shifts: readonly KnownShift[],
  blocks: readonly Span[],
  wallClock: WallClock,
  now: Instant,
): DirectionDoubt | null {
  const latest = joinJobSwitches(shifts).at(-1);
  if (!latest) return null;
  const { startAt, endAt, endMethod, isSettled } = latest;
  if (endAt === null)
    return mayBeLeftOpen({ startAt, endAt: now }, blocks, wallClock)
      ? { kind: 'left_open', since: startAt }
      : null;
  if (isSettled) return null;
  if (mayHaveWorkedOn(latest, now))
    return { kind: endMethod === 'break' ? 'on_break' : 'ended_for_you', since: endAt };
  return (endMethod === 'timeout' || endMethod === 'manager') && justEnded(shifts, now)
    ? { kind: 'ended_for_you', since: endAt }
    : null;
}
