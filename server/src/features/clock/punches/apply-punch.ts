import {
  LATE_PUNCH_AGE,
  SHIFT_FLAGS,
  type EndMethod,
  type ShiftFlag,
  type StartMethod,
} from '@attendance/domain/shifts';
import type { ShiftRow } from '../../../db';
import { Refusal } from '../../../refusal';
import type { Circumstances, Punch } from './punch';

/** True raises a flag, false clears it, and one left out stays as it was. */
type FlagChanges = Partial<Record<ShiftFlag, boolean>>;

const isLate = (punch: Punch): boolean => punch.arrivedAt - punch.happenedAt > LATE_PUNCH_AGE;

function flagsAfter(punch: Punch, before: readonly ShiftFlag[], changes: FlagChanges): ShiftFlag[] {
  return SHIFT_FLAGS.filter(
    (flag) => (flag === 'sent_late' && isLate(punch)) || (changes[flag] ?? before.includes(flag)),
  );
}

export function assertOffShift({ card }: Circumstances): void {
  if (card.openShift) throw new Refusal('already_on_shift');
}

export function openShift(
  { punch, card }: Circumstances,
  startMethod: StartMethod,
  zoneId: string | null,
  flags: FlagChanges = {},
): ShiftRow {
  const lastEnd = Math.max(punch.happenedAt, ...card.shifts.map((shift) => shift.endAt ?? 0));
  const startAt = lastEnd - punch.happenedAt <= punch.leewayMs ? lastEnd : punch.happenedAt;
  return card.add(
    { startAt, startMethod, zoneId, flags: flagsAfter(punch, [], flags) },
    { action: 'started', actor: punch.actor },
  );
}

/**
 * The shift that was running when the punch happened. It may have been closed since: the 16-hour
 * close gives way to any punch, and an automatic exit to one that a person made.
 */
export function shiftToClose({ punch, card }: Circumstances): ShiftRow {
  const givesWay = ({ endMethod }: ShiftRow): boolean =>
    endMethod === null ||
    endMethod === 'timeout' ||
    (endMethod === 'auto_exit' && punch.kind !== 'exit');
  const [earliest] = card.shifts
    .filter(
      (shift) =>
        (shift.endAt ?? Infinity) > punch.happenedAt ||
        (shift.endAt === punch.happenedAt && shift.endMethod === 'timeout'),
    )
    .sort((a, b) => a.startAt - b.startAt);
  if (earliest && earliest.startAt <= punch.happenedAt + punch.leewayMs && givesWay(earliest))
    return earliest;
  throw new Refusal('not_on_shift');
}

export function closeShift(
  { punch, card }: Circumstances,
  shift: ShiftRow,
  endMethod: EndMethod,
  flags: FlagChanges = {},
): ShiftRow {
  const changes = {
    endAt: Math.max(punch.happenedAt, shift.startAt),
    endMethod,
    // Even if a manager has already accepted the same flag on its start.
    ...(isLate(punch) && { needsReview: true }),
    flags: flagsAfter(punch, shift.flags, { timed_out: false, exit_unconfirmed: false, ...flags }),
  };
  return card.change(shift, changes, { action: 'ended', actor: punch.actor });
}
