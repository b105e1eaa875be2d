import type { Instant } from '../calendar';
import { MAX_OPEN_SHIFT } from '../shifts';
import {
  EARLIEST_ARRIVAL,
  type Evidence,
  type LoosePunch,
  type RecordedShift,
  type SuggestedFix,
} from './fix';
import { fixForBreak } from './fix-for-break';
import { wasEndedByPerson } from './fix-for-punch';

export const FIX_OBSTACLES = ['overlap', 'shift_voided', 'earlier_end_first'] as const;

/** Why a request or a punch cannot be granted as it stands, and the shift that is the cause. */
export interface FixObstacle {
  reason: (typeof FIX_OBSTACLES)[number];
  shift: RecordedShift;
}

export function obstacleToFix(fix: SuggestedFix, { shifts }: Evidence): FixObstacle | null {
  const shift = shifts.find(
    ({ id, startAt, endAt }) =>
      id !== fix.shiftId && startAt < (fix.endAt ?? Infinity) && fix.startAt < (endAt ?? Infinity),
  );
  return shift ? { reason: 'overlap', shift } : null;
}

/** A shift that still lacks its true end would swallow the punches of the next one. */
export function obstacleToPunch(punch: LoosePunch, evidence: Evidence): FixObstacle | null {
  const { shifts, punches } = evidence;
  const shift = shifts.find(
    ({ startAt, endAt }) => startAt <= punch.at && punch.at < (endAt ?? Infinity),
  );
  if (!shift || wasEndedByPerson(shift) || fixForBreak(punch, evidence)) return null;

  // A change of job is an end and a start at one moment, and the end comes first.
  const earlier = punches.filter(
    ({ edge, at }) => shift.startAt < at && (at < punch.at || (at === punch.at && edge === 'end')),
  );
  const leftAt = earlier.find(({ edge }) => edge === 'end')?.at ?? Infinity;
  const cameBack = [...earlier, punch].some(({ edge, at }) => edge === 'start' && at >= leftAt);
  const isNewArrival =
    punch.edge === 'start' &&
    shift.endMethod !== 'auto_exit' &&
    punch.at - shift.startAt > EARLIEST_ARRIVAL;
  return cameBack || isNewArrival ? { reason: 'earlier_end_first', shift } : null;
}

/** The shift that a punch with no likely fix could belong to. */
export function shiftBeside(
  { edge, at }: LoosePunch,
  { shifts }: Evidence,
): RecordedShift | undefined {
  const isInReach = (other: Instant): boolean => Math.abs(other - at) <= MAX_OPEN_SHIFT;
  return edge === 'end'
    ? shifts.findLast(({ startAt }) => startAt < at && isInReach(startAt))
    : shifts.find(({ startAt, endAt }) => (endAt ?? Infinity) > at && isInReach(endAt ?? startAt));
}
