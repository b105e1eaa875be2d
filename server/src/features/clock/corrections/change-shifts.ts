import type { Shift } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { inTransaction, type ShiftRow, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { presentShift, withTimecard, type Timecard } from '../shifts';
import { applyCorrection, shiftOn, type Correction } from './apply-correction';
import { closeAnsweredBy } from './close-answered';
import { earliestOf, givenTimes } from './given-times';
import { holdShift } from './hold';

export const addShift: UseCase<'addShift'> = ({ db, clock }, { caller, body }) => {
  const member = { companyId: caller.companyId, memberId: body.memberId };
  const startAt = Date.parse(body.startAt);
  const endAt = body.endAt === null ? null : Date.parse(body.endAt);
  const word = { managerId: caller.memberId, reason: body.reason, now: clock() };
  return inTransaction(db, (tx) =>
    correctAndTell(tx, member, startAt, { shiftId: null, startAt, endAt }, word),
  );
};

export const correctShift: UseCase<'correctShift'> = ({ db, clock }, { caller, params, body }) =>
  inTransaction(db, async (tx) => {
    const stored = await holdShift(tx, caller.companyId, params.id);
    const times = givenTimes(body);
    const since = earliestOf(stored.startAt, times.startAt);
    const word = { managerId: caller.memberId, reason: body.reason, now: clock() };
    return correctAndTell(tx, stored, since, { shiftId: stored.id, ...times }, word);
  });

export const voidShift: UseCase<'voidShift'> = ({ db, clock }, { caller, params, body }) =>
  inTransaction(db, async (tx) => {
    const stored = await holdShift(tx, caller.companyId, params.id);
    return withTimecard(tx, stored, { now: clock(), since: stored.startAt }, (card) => {
      const shift = card.change(
        shiftOn(card, stored.id),
        { voided: true, needsReview: false },
        { action: 'voided', actor: { kind: 'member', id: caller.memberId }, reason: body.reason },
      );
      tellEmployee(card, shift, caller.memberId);
      return presentShift(shift);
    });
  });

function correctAndTell(
  tx: Transaction,
  member: MemberKey,
  since: Instant,
  correction: Correction,
  { managerId, reason, now }: { managerId: string; reason: string; now: Instant },
): Promise<Shift> {
  return withTimecard(tx, member, { now, since }, async (card) => {
    const { shift, hasNewTimes } = applyCorrection(card, correction, managerId, reason);
    if (hasNewTimes) {
      tellEmployee(card, shift, managerId);
      await closeAnsweredBy(tx, shift, managerId, now);
    }
    return presentShift(shift);
  });
}

function tellEmployee(card: Timecard, shift: ShiftRow, managerId: string): void {
  if (shift.memberId !== managerId) card.alert('shift_changed', shift.startAt, shift);
}
