import type { Shift } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import type { ShiftRow, Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import type { Services } from '../../../services';
import { assertSeen, writeOnce } from '../../identity/writes';
import { assertJob } from '../../terms/jobs';
import { readRotaJob } from '../punches';
import { presentShift, withTimecard, type Timecard } from '../shifts';
import { applyCorrection, restoreOn, shiftOn, type Correction } from './apply-correction';
import { closeAnsweredBy, settleRefusedPunch } from './close-answered';
import { assertWithinAYear, assertWithinFiveYears, earliestOf, givenTimes } from './given-times';
import { holdShift, readShift } from './hold';
import { tellOfOldShift } from './tell-of-old-shift';

export const addShift: UseCase<'addShift'> = (services, request) => {
  const { caller, body } = request;
  const member = { companyId: caller.companyId, memberId: body.memberId };
  const startAt = Date.parse(body.startAt);
  const endAt = body.endAt === null ? null : Date.parse(body.endAt);
  assertWithinFiveYears(startAt, services.clock());
  return changeShift(services, request, (tx, now) =>
    withTimecard(tx, member, { now, since: startAt }, async (card) => {
      const { jobId = await readRotaJob(tx, member, startAt) } = body;
      const shift = await correctAndTell(
        tx,
        card,
        { shiftId: null, startAt, endAt },
        caller.memberId,
        { ...body, jobId },
      );
      await tellOfOldShift(tx, card, shift);
      return shift;
    }),
  );
};

export const correctShift: UseCase<'correctShift'> = (services, request) =>
  changeShift(services, request, async (tx, now) => {
    const { caller, params, body } = request;
    const stored = await holdShift(tx, caller, params.id);
    assertSeen(stored, request);
    const times = givenTimes(body);
    if (times.startAt) assertWithinAYear(times.startAt, now, 'startAt', stored.startAt);
    const since = earliestOf(stored.startAt, times.startAt);
    const resumedAt = body.resumedAt ? Date.parse(body.resumedAt) : undefined;
    return withTimecard(tx, stored, { now, since }, (card) =>
      correctAndTell(tx, card, { shiftId: stored.id, ...times, resumedAt }, caller.memberId, body),
    );
  });

export const voidShift: UseCase<'voidShift'> = (services, request) =>
  changeShift(services, request, async (tx, now) => {
    const { caller, params, body } = request;
    const stored = await holdShift(tx, caller, params.id);
    assertSeen(stored, request);
    return withTimecard(tx, stored, { now, since: stored.startAt }, (card) => {
      const shift = card.change(
        shiftOn(card, stored.id),
        { voided: true, needsReview: false },
        { action: 'voided', actor: { kind: 'member', id: caller.memberId }, reason: body.reason },
      );
      tellEmployee(card, shift, caller.memberId);
      return shift;
    });
  });

export const restoreShift: UseCase<'restoreShift'> = (services, request) =>
  changeShift(services, request, async (tx, now) => {
    const { caller, params, body } = request;
    const stored = await holdShift(tx, caller, params.id);
    assertSeen(stored, request);
    if (!stored.voided) return stored;
    return withTimecard(tx, stored, { now, since: stored.startAt }, (card) => {
      const shift = restoreOn(card, stored, caller.memberId, body.reason);
      tellEmployee(card, shift, caller.memberId);
      return shift;
    });
  });

async function changeShift(
  services: Services,
  request: WriteRequest<MemberCaller>,
  change: (tx: Transaction, now: Instant) => Promise<ShiftRow>,
): Promise<Shift> {
  const id = await writeOnce(
    services,
    request,
    async (tx) => (await change(tx, services.clock())).id,
  );
  return presentShift(await readShift(services.db, request.caller.companyId, id));
}

async function correctAndTell(
  tx: Transaction,
  card: Timecard,
  correction: Correction,
  managerId: string,
  {
    reason,
    refusedPunchId,
    jobId,
  }: { reason: string; refusedPunchId?: string; jobId?: string | null },
): Promise<ShiftRow> {
  await assertJob(tx, card.company.id, jobId);
  const formerJobId = card.shifts.find(({ id }) => id === correction.shiftId)?.jobId;
  const { shift, resumed, hasNewTimes } = applyCorrection(
    card,
    { ...correction, jobId },
    managerId,
    reason,
  );
  if (hasNewTimes || shift.jobId !== formerJobId) tellEmployee(card, shift, managerId);
  if (hasNewTimes) {
    const proposal = refusedPunchId
      ? await settleRefusedPunch(tx, card, refusedPunchId)
      : undefined;
    await closeAnsweredBy(tx, shift, managerId, card.now, proposal);
    if (resumed) await closeAnsweredBy(tx, resumed, managerId, card.now);
  }
  return shift;
}

function tellEmployee(card: Timecard, shift: ShiftRow, managerId: string): void {
  if (shift.memberId !== managerId) card.alert('shift_changed', shift.startAt, shift);
}
