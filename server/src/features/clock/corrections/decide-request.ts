import type { ShiftRequest } from '@attendance/contract';
import type { Instant, OpenSpan } from '@attendance/domain/calendar';
import type { SuggestedFix } from '@attendance/domain/corrections';
import { matching, shiftRequests, type RequestRow, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { assertSeen, record, writeOnce } from '../../identity/writes';
import { raiseAlerts } from '../../messaging/alerts';
import { revisionOfRequest, showRequest } from '../requests';
import { withTimecard } from '../shifts';
import { applyCorrection, type Correction } from './apply-correction';
import { closeAnsweredBy, proposalOf } from './close-answered';
import { evidenceAround, fixForRequest, obstacleToRequest } from './fix-for-request';
import { assertWithinAYear, earliestOf, givenTimes } from './given-times';
import { holdRequest, readShift } from './hold';

type Ending = Exclude<RequestRow['status'], 'open'>;
type RequestOutcome = Partial<Pick<RequestRow, 'note' | 'shiftId' | 'shiftRevision'>>;

export const approveRequest: UseCase<'approveRequest'> = (services, call) => {
  const { caller, body } = call;
  const { companyId, memberId: managerId } = caller;
  return closeRequest(services, call, 'approved', async (tx, request, now) => {
    const asked = request.shiftId ? await readShift(tx, companyId, request.shiftId) : null;
    const at = request.punchAt ?? request.at;
    const evidence = await evidenceAround(tx, request, at, now);
    const given = { ...givenTimes(body), ...(body.endAt === null && { endAt: null }) };
    if (given.startAt) assertWithinAYear(given.startAt, now, 'startAt', at);
    const obstacle = obstacleToRequest(request, asked, evidence);
    if (obstacle) {
      assertSeen(obstacle.shift, { revision: body.shiftRevision });
      throw new Refusal(obstacle.reason);
    }
    const fix = fixForRequest(request, asked, evidence);
    const correction = {
      ...correctionFor(request, fix, given),
      zoneId: request.zoneId,
      // An end that was asked for is vouched for, even where it agrees with the server's guess.
      onlyWhatChanges: fix?.basis !== 'asked' || request.endAt === null,
    };
    const since = earliestOf(request.at, asked?.startAt, fix?.startAt, correction.startAt);
    const { shift } = await withTimecard(tx, request, { now, since }, (card) => {
      const { revision = 0 } = card.shifts.find(({ id }) => id === correction.shiftId) ?? {};
      assertSeen({ revision }, { revision: body.shiftRevision });
      return applyCorrection(card, correction, managerId, body.note ?? request.reason ?? undefined);
    });
    await closeAnsweredBy(tx, shift, managerId, now, proposalOf(fix, at, evidence));
    return { note: body.note, shiftId: shift.id, shiftRevision: shift.revision };
  });
};

export const declineRequest: UseCase<'declineRequest'> = (services, call) =>
  closeRequest(services, call, 'declined', async () => ({ note: call.body.note }));

export const withdrawRequest: UseCase<'withdrawRequest'> = (services, call) =>
  closeRequest(services, call, 'withdrawn', async () => ({}));

/** For whoever closed it, closing it again in the same way changes nothing. */
async function closeRequest(
  services: Services,
  call: WriteRequest<MemberCaller> & { params: { id: string } },
  status: Ending,
  carryOut: (tx: Transaction, request: RequestRow, now: Instant) => Promise<RequestOutcome>,
): Promise<ShiftRequest> {
  const { companyId, memberId: callerId } = call.caller;
  const { id } = call.params;
  await writeOnce(services, call, async (tx) => {
    const request = await holdRequest(tx, call.caller, id);
    const { memberId, at } = request;

    assertSeen({ revision: revisionOfRequest(request) }, call);
    if (request.status === status && (request.deciderId ?? memberId) === callerId) return;
    if (request.status !== 'open') throw new Refusal('request_closed');

    const now = services.clock();
    const outcome = await carryOut(tx, request, now);
    const deciderId = status === 'withdrawn' ? null : callerId;
    await tx
      .update(shiftRequests)
      .set({ ...outcome, status, decidedAt: now, deciderId })
      .where(matching(shiftRequests, { companyId, id }));
    const { startAt, endAt, punchAt } = request;
    record(tx, 'request', {
      companyId,
      memberId,
      id,
      startAt,
      endAt,
      punchAt,
      reason: outcome.note,
    });
    if (status !== 'withdrawn' && memberId !== callerId) {
      const about = { shiftId: outcome.shiftId ?? request.shiftId, at, details: { requestId: id } };
      await raiseAlerts(tx, [{ companyId, memberId, kind: `request_${status}`, ...about }], now);
    }
  });
  return showRequest(services.db, { companyId, id });
}

function correctionFor(
  request: RequestRow,
  fix: SuggestedFix | null,
  given: Partial<OpenSpan>,
): Correction {
  if (fix) return { ...fix, ...given };
  const { startAt, endAt } = given;
  // It is about one shift, wherever that has been moved since: it never adds a second.
  const namesShift = request.kind === 'correction' || request.kind === 'gap';
  if (namesShift && request.shiftId && (startAt ?? endAt))
    return { shiftId: request.shiftId, ...given };
  if (!startAt || !endAt) throw new Refusal('times_needed');
  return { shiftId: null, startAt, endAt };
}
