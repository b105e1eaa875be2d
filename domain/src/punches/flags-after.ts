import { LATE_PUNCH_AGE, SHIFT_FLAGS, type ShiftFlag } from '../shifts';
import type { Punch, ScanVerdict } from './punch';

/** True raises a flag, false clears it, and one left out stays as it was. */
type FlagChanges = Partial<Record<ShiftFlag, boolean>>;

export const waitOf = ({ arrivedAt, happenedAt }: Punch): number => arrivedAt - happenedAt;

export function flagsAfter(
  punch: Punch,
  scan: ScanVerdict | null,
  before: readonly ShiftFlag[],
  changes: FlagChanges,
): ShiftFlag[] {
  if (waitOf(punch) > LATE_PUNCH_AGE) changes.sent_late = true;
  if (scan === 'reserve_code') changes.offline_code = true;
  return SHIFT_FLAGS.filter((flag) => changes[flag] ?? before.includes(flag));
}
