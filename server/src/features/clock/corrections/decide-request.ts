import type { ShiftRequest } from '@attendance/contract';
import type { Instant, Span } from '@attendance/domain/calendar';
import type { SuggestedFix } from '@attendance/domain/corrections';
import { inTransaction, matching, shiftRequests, type RequestRow, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { raiseAlerts } from '../../messaging/alerts';
import { showRequest } from '../requests';
import { withTimecard } from '../shifts';
import { applyCorrection, type Correction } from './apply-correction';
import { closeAnsweredBy } from './close-answered';
import { evidenceAround, fixForRequest } from './fix-for-request';
import { earliestOf, givenTimes } from './given-times';
import { holdRequest, readShift } from './hold';

type Ending = Exclude<RequestRow['status'], 'open'>;
type RequestOutcome = Partial<Pick<RequestRow, 'note' | 'shiftId' | 'shiftRevision'>>;

export const approveRequest: UseCase<'approveRequest'> = async (
  services,
  { caller, params, body },
) => {
  const { companyId, memberId: managerId } = caller;
  return closeRequest(services, caller, params.id, 'approved', async (tx, request, now) => {
    const asked = request.shiftId ? await readShift(tx, companyId, request.shiftId) : null;
    const evidence = await evidenceAround(tx, request, request.punchAt ?? request.at, now);
    const fix = fixForRequest(request, asked, evidence);
    const correction = {
      ...correctionFor(fix, givenTimes(body)),
      zoneId: request.zoneId,
      onlyWhatChanges: true,
    };
    const since = earliestOf(request.at, asked?.startAt, fix?.startAt, correction.startAt);
    const { shift } = await withTimecard(tx, request, { now, since }, (card) =>
      applyCorrection(card, correction, managerId, body.note ?? request.reason ?? undefined),
    );
    await closeAnsweredBy(tx, shift, managerId, now);
    return { note: body.note, shiftId: shift.id, shiftRevision: shift.revision };
  });
};

export const declineRequest: UseCase<'declineRequest'> = (services, { caller, params, body }) =>
  closeRequest(services, caller, params.id, 'declined', async () => ({ note: body.note }));

export const withdrawRequest: UseCase<'withdrawRequest'> = (services, { caller, params }) =>
  closeRequest(services, caller, params.id, 'withdrawn', async () => ({}));

/** Closing a request again in the same way changes nothing, so a second tap is harmless. */
function closeRequest(
  { db, clock }: Services,
  { companyId, memberId: callerId }: MemberCaller,
  id: string,
  status: Ending,
  carryOut: (tx: Transaction, request: RequestRow, now: Instant) => Promise<RequestOutcome>,
): Promise<ShiftRequest> {
  return inTransaction(db, async (tx) => {
    const request = await holdRequest(tx, companyId, id);
    const { memberId, at } = request;
    if (status === 'withdrawn' && memberId !== callerId) throw new Refusal('forbidden');
    if (request.status === status) return showRequest(tx, request);
    if (request.status !== 'open') throw new Refusal('request_closed');

    const now = clock();
    const outcome = await carryOut(tx, request, now);
    const deciderId = status === 'withdrawn' ? null : callerId;
    await tx
      .update(shiftRequests)
      .set({ ...outcome, status, decidedAt: now, deciderId })
      .where(matching(shiftRequests, { companyId, id }));
    if (status !== 'withdrawn' && memberId !== callerId) {
      const about = { shiftId: outcome.shiftId ?? request.shiftId, at, details: { requestId: id } };
      await raiseAlerts(tx, [{ companyId, memberId, kind: `request_${status}`, ...about }], now);
    }
    return showRequest(tx, request);
  });
}

function correctionFor(fix: SuggestedFix | null, given: Partial<Span>): Correction {
  if (fix) return { ...fix, ...given };
  const { startAt, endAt } = given;
  if (!startAt || !endAt) throw new Refusal('times_needed');
  return { shiftId: null, startAt, endAt };
}
