import { MINUTE, type Instant } from '../calendar';
import type { RecordedShift } from '../corrections';
import { DOUBTS_ABOUT_THE_END, isOverlong, joinJobSwitches, type ShiftFlag } from '../shifts';
import type { Punch, PunchDecision, PunchFacts } from './punch';

/**
 * A change of job moves no start or end, and could have been made at any time, so it needs no proof
 * of place and is not flagged for waiting. It may find its shift ended since, on another device.
 */
export function decideSwitch<Shift extends RecordedShift>(
  { happenedAt, leewayMs }: Punch,
  facts: PunchFacts<Shift>,
): PunchDecision<Shift> {
  const shift = facts.shifts.find(
    ({ startAt, endAt }) => startAt <= happenedAt + leewayMs && happenedAt < (endAt ?? Infinity),
  );
  if (!shift) return { refusal: 'not_on_shift' };
  if (shift.startAt < facts.lockedUntil) return { refusal: 'period_locked' };
  if (happenedAt - shift.startAt < MINUTE) return { switched: shift, split: null };

  const isAboutTheEnd = (flag: ShiftFlag): boolean => DOUBTS_ABOUT_THE_END.includes(flag);
  const flagsBefore = shift.flags.filter((flag) => !isAboutTheEnd(flag));
  // Otherwise a shift that was never ended could be closed from home, and paid unseen.
  if (isOverlong({ startAt: arrivalFor(shift, facts), endAt: happenedAt }, facts.blocks))
    flagsBefore.push('overlong');
  return {
    switched: shift,
    split: { at: happenedAt, flagsBefore, flagsAfter: shift.flags.filter(isAboutTheEnd) },
  };
}

/** When the person started the work that a shift is part of, at whatever job. */
export function arrivalFor(
  shift: RecordedShift,
  { shifts, switchedShifts }: PunchFacts<RecordedShift>,
): Instant {
  const older = switchedShifts.filter(({ id }) => !shifts.some((other) => other.id === id));
  const upToIt = [...older, ...shifts]
    .filter(({ startAt }) => startAt <= shift.startAt)
    .sort((a, b) => a.startAt - b.startAt);
  return (joinJobSwitches(upToIt).at(-1) ?? shift).startAt;
}
