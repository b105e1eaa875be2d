import type { Instant } from '@attendance/domain/calendar';
import { DOUBTS_ABOUT_THE_END, MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import type { ShiftRow } from '#db';
import { invalidInput, Refusal } from '../../../refusal';
import type { Timecard } from '../shifts';
import { splitOff } from './split-shift';

/** A time or job that is left out stays as it is stored. */
export type Correction =
  | {
      shiftId: null;
      startAt: Instant;
      endAt: Instant | null;
      zoneId?: string | null;
      jobId?: string | null;
    }
  | {
      shiftId: string;
      startAt?: Instant | null;
      endAt?: Instant | null;
      jobId?: string | null;
      /** From here to the stored end becomes a shift of its own. */
      resumedAt?: Instant;
      /** The manager vouches only for what changes, so a doubtful end stays up for review. */
      onlyWhatChanges?: boolean;
    };

export function hasDoubtfulEnd({ flags }: Pick<ShiftRow, 'flags'>): boolean {
  return flags.some((flag) => DOUBTS_ABOUT_THE_END.includes(flag));
}

/** Adds or changes a shift on a manager's word, which also reviews it. */
export function applyCorrection(
  card: Timecard,
  correction: Correction,
  managerId: string,
  reason?: string,
): { shift: ShiftRow; resumed?: ShiftRow; hasNewTimes: boolean } {
  const cause = { actor: { kind: 'member' as const, id: managerId }, reason };
  if (correction.shiftId === null) {
    const { startAt, endAt, zoneId = null, jobId = null } = correction;
    assertPast(correction, card.now);
    if (startAt === endAt) {
      const message = 'The end is the same as the start';
      throw invalidInput({ field: 'endAt', reason: 'empty_shift', message });
    }
    if (endAt === null) assertMayBeOnShift(card);
    const endMethod = endAt === null ? null : 'manager';
    const shift = card.add(
      { zoneId, jobId, startAt, endAt, startMethod: 'manager', endMethod, flags: [] },
      { ...cause, action: 'added' },
    );
    return { shift, hasNewTimes: true };
  }

  const stored = shiftOn(card, correction.shiftId);
  const changes = changesTo(stored, correction);
  assertPast(changes, card.now);
  const hasNewTimes = 'startAt' in changes || 'endAt' in changes;
  const action = hasNewTimes || 'jobId' in changes ? 'corrected' : 'reviewed';
  const needsReview =
    Boolean(correction.onlyWhatChanges) &&
    stored.needsReview &&
    hasDoubtfulEnd({ ...stored, ...changes });
  const shift = card.change(stored, { ...changes, needsReview }, { ...cause, action });
  if (!correction.resumedAt) return { shift, hasNewTimes };
  const resumed = splitOff(card, stored, correction.resumedAt, { ...cause, action: 'added' });
  return { shift, resumed, hasNewTimes };
}

/** Voiding took it off the review list unjudged, so its flags put it back there. */
export function restoreOn(
  card: Timecard,
  voided: ShiftRow,
  managerId: string,
  reason: string,
): ShiftRow {
  const limit = voided.startAt + MAX_OPEN_SHIFT;
  const { endAt, endMethod, flags }: ShiftRow =
    voided.endAt === null && limit <= card.now
      ? { ...voided, endAt: limit, endMethod: 'timeout', flags: [...voided.flags, 'timed_out'] }
      : voided;
  if (endAt === null) assertMayBeOnShift(card);
  return card.change(
    voided,
    { voided: false, endAt, endMethod, flags, needsReview: flags.length > 0 },
    { action: 'restored', actor: { kind: 'member', id: managerId }, reason },
  );
}

function assertMayBeOnShift({ member }: Timecard): void {
  if (member.status === 'active') return;
  const message = 'Someone who has left cannot be on shift';
  throw invalidInput({ field: 'endAt', reason: 'leaver_on_shift', message });
}

/** For a shift that is known to be the member's and within the card's reach. */
export function shiftOn(card: Timecard, shiftId: string): ShiftRow {
  const shift = card.shifts.find(({ id }) => id === shiftId);
  if (!shift) throw new Refusal('shift_voided');
  return shift;
}

function changesTo(stored: ShiftRow, { startAt, endAt, jobId }: Correction): Partial<ShiftRow> {
  const flags = stored.flags.filter((flag) => !DOUBTS_ABOUT_THE_END.includes(flag));
  return {
    ...(jobId !== undefined && jobId !== stored.jobId && { jobId }),
    ...(startAt && startAt !== stored.startAt && { startAt, startMethod: 'manager' }),
    ...(endAt && endAt !== stored.endAt && { endAt, endMethod: 'manager', flags }),
  };
}

function assertPast(times: Pick<Correction, 'startAt' | 'endAt'>, now: Instant): void {
  for (const field of ['startAt', 'endAt'] as const) {
    if ((times[field] ?? now) > now)
      throw invalidInput({ field, reason: 'in_future', message: 'That time has not come yet' });
  }
}
