import type { Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import type { KnownShift } from '@attendance/domain/workday';
import type { Entry } from './queue/entries';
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
  return closeOverdue(waiting.reduce(withEntry, stored), now);
}

export function openShiftOf(shifts: readonly KnownShift[]): KnownShift | undefined {
  return shifts.findLast(({ endAt }) => endAt === null);
}

function withEntry(before: KnownShift[], entry: Entry): KnownShift[] {
  const { kind, happenedAt } = entry;
  if (kind === 'consent' || kind === 'correction' || kind === 'gap') return before;
  const shifts = closeOverdue(before, happenedAt);
  const open = openShiftOf(shifts);

  // A punch whose reply was lost still waits, though its effect may be among the shifts already.
  if (kind === 'start')
    return open
      ? shifts
      : [...shifts, { startAt: happenedAt, endAt: null, endMethod: null, zoneId: entry.zoneId }];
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
