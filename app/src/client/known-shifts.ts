import type { Today } from '@attendance/contract';
import type { Instant, Span } from '@attendance/domain/calendar';
import { guessedEnd, MAX_OPEN_SHIFT, SAME_ARRIVAL } from '@attendance/domain/shifts';
import { mayHaveWorkedOn, type KnownShift, type PlannedDay } from '@attendance/domain/workday';
import { isPunch, type QueuedPunch } from './queue/entries';
import type { Work } from './work';

const END_METHODS = { end: 'qr', break: 'break', exit: 'auto_exit' } as const;

/** The day is over, though a manager has yet to count the time since the break or check-out. */
const SCANNED_OUT = { endMethod: 'qr', isSettled: true } as const;

/** The person's recent shifts, oldest first, as they will be once all that waits is accepted. */
export function knownShifts({ today, waiting }: Work, now: Instant): KnownShift[] {
  const stored = (today?.shifts ?? []).map(
    ({ id, startAt, endAt, endMethod, zoneId, jobId }): KnownShift => ({
      startAt: Date.parse(startAt),
      endAt: endAt === null ? null : Date.parse(endAt),
      endMethod,
      zoneId,
      jobId,
      isSettled: today?.settledShiftIds.includes(id),
      ...(today?.endRequests.some(
        ({ shiftId, punch }) => shiftId === id && punch?.edge === 'end',
      ) &&
        endAt &&
        SCANNED_OUT),
    }),
  );
  const shifts = waiting
    .filter(isPunch)
    .reduce((before, punch) => withPunch(before, punch, today), stored);
  return closeOverdue(shifts, now).map((shift) =>
    isAnswerWaiting(waiting, shift) ? { ...shift, isSettled: true } : shift,
  );
}

export function isAnswerWaiting(
  waiting: Work['waiting'],
  { startAt, endAt }: Pick<KnownShift, 'startAt' | 'endAt'>,
): boolean {
  return waiting.some(
    (entry) =>
      entry.kind === 'actual_end' && startAt <= entry.during && entry.during <= (endAt ?? 0),
  );
}

export function plannedDaysOf(today: Today | null): PlannedDay[] {
  return (today?.days ?? []).map((day) => ({
    ...day,
    blocks: day.blocks.map(({ startAt, endAt }) => ({
      startAt: Date.parse(startAt),
      endAt: Date.parse(endAt),
    })),
  }));
}

export const knownBlocks = (today: Today | null): Span[] =>
  plannedDaysOf(today).flatMap(({ blocks }) => blocks);

export function openShiftOf(shifts: readonly KnownShift[]): KnownShift | undefined {
  return shifts.findLast(({ endAt }) => endAt === null);
}

function withPunch(before: KnownShift[], punch: QueuedPunch, today: Today | null): KnownShift[] {
  const { kind, happenedAt } = punch;
  const shifts = closeOverdue(before, happenedAt);
  const open = openShiftOf(shifts);

  if (kind === 'start') {
    const started = {
      startAt: happenedAt,
      endAt: null,
      endMethod: null,
      zoneId: punch.zoneId,
      jobId: punch.jobId,
    };
    if (!open) return [...shifts, started];
    // A punch whose reply was lost still waits, though its effect may be among the shifts already.
    if (!punch.answered || happenedAt - open.startAt < SAME_ARRIVAL) return shifts;
    const endAt = guessedEnd({ startAt: open.startAt, endAt: happenedAt }, knownBlocks(today));
    return [
      ...shifts.filter((shift) => shift !== open),
      { ...open, endAt, endMethod: 'next_start' },
      started,
    ];
  }
  if (kind === 'switch') {
    if (!open || (open.jobId ?? null) === punch.jobId) return shifts;
    const at = Math.max(happenedAt, open.startAt);
    return [
      ...shifts.filter((shift) => shift !== open),
      { ...open, endAt: at, endMethod: 'job_switch' },
      { ...open, startAt: at, jobId: punch.jobId },
    ];
  }

  const latest = shifts.at(-1);
  if (kind === 'end' && punch.answered && latest && mayHaveWorkedOn(latest, happenedAt))
    return [...shifts.slice(0, -1), { ...latest, ...SCANNED_OUT }];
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
