import type { Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import type { KnownShift } from '@attendance/domain/workday';
import { isPunch, type QueuedPunch } from './queue/entries';
import type { Work } from './work';

const END_METHODS = { end: 'qr', break: 'break', exit: 'auto_exit' } as const;

/** The person's recent shifts, oldest first, as they will be once all that waits is accepted. */
export function knownShifts({ today, waiting }: Work, now: Instant): KnownShift[] {
  const stored = (today?.shifts ?? []).map(({ startAt, endAt, endMethod, zoneId }) => ({
    startAt: Date.parse(startAt),
    endAt: endAt === null ? null : Date.parse(endAt),
    endMethod,
    zoneId,
  }));
  return closeOverdue(waiting.filter(isPunch).reduce(withPunch, stored), now);
}

export function openShiftOf(shifts: readonly KnownShift[]): KnownShift | undefined {
  return shifts.findLast(({ endAt }) => endAt === null);
}

function withPunch(before: KnownShift[], punch: QueuedPunch): KnownShift[] {
  const { kind, happenedAt } = punch;
  const shifts = closeOverdue(before, happenedAt);
  const open = openShiftOf(shifts);

  // A punch whose reply was lost still waits, though its effect may be among the shifts already.
  if (kind === 'start')
    return open
      ? shifts
      : [...shifts, { startAt: happenedAt, endAt: null, endMethod: null, zoneId: punch.zoneId }];
  return shifts.map((shift) =>
    shift === open
      ? { ...shift, endAt: Math.max(happenedAt, shift.startAt), endMethod: END_METHODS[kind] }
      : shift,
  );
}

function closeOverdue(shifts: KnownShift[], now: Instant): KnownShift[] {
  return shifts.map((shift) => {
    const limit = shift.startAt + MAX_OPEN_SHIFT;
    return shift.endAt === null && limit <= now
      ? { ...shift, endAt: limit, endMethod: 'timeout' }
      : shift;
  });
}
