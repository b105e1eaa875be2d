import type { ShiftRequest } from '@attendance/contract';
import type { Instant, OpenSpan } from '@attendance/domain/calendar';
import type { SuggestedFix } from '@attendance/domain/corrections';
import { matching, shiftRequests, type RequestRow, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { assertSeen, record } from '../../identity/writes';
import { closeRequest, type RequestCall, type RequestSubject } from '../../messaging/decisions';
import { revisionOfRequest, showRequest } from '../requests';
import { withTimecard } from '../shifts';
import { applyCorrection, type Correction } from './apply-correction';
import { closeAnsweredBy, proposalOf } from './close-answered';
import { evidenceAround, fixForRequest, obstacleToRequest } from './fix-for-request';
import { assertWithinAYear, earliestOf, givenTimes } from './given-times';
import { holdRequest, readShift } from './hold';

const corrections: RequestSubject<RequestRow> = {
  hold: holdRequest,
  revisionOf: revisionOfRequest,
  async save(tx, { companyId, id, ...closed }) {
    await tx.update(shiftRequests).set(closed).where(matching(shiftRequests, { companyId, id }));
    const { memberId, startAt, endAt, punchAt, note } = closed;
    record(tx, 'request', { companyId, memberId, id, startAt, endAt, punchAt, reason: note });
  },
  alertsOf({ companyId, memberId, id, status, shiftId, at }, isOwn) {
    const kind = status === 'approved' ? 'request_approved' : 'request_declined';
    return isOwn ? [] : [{ companyId, memberId, kind, shiftId, at, details: { requestId: id } }];
  },
  admitsRepeats: true,
};

export const approveRequest: UseCase<'approveRequest'> = (services, call) => {
  const { caller, body } = call;
  const { companyId, memberId: managerId } = caller;
  return closeCorrection(services, call, 'approved', async (tx, request, now) => {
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
    const times = correctionFor(request, fix, given);
    const correction = {
      ...times,
      zoneId: request.zoneId,
      jobId: times.shiftId ? undefined : await jobAskedFor(tx, request, fix),
      // An end that was asked for is vouched for, even where it agrees with the server's guess.
      onlyWhatChanges: fix?.basis !== 'asked' || request.endAt === null,
    };
    const since = earliestOf(request.at, asked?.startAt, fix?.startAt, correction.startAt);
    const { shift, resumed } = await withTimecard(tx, request, { now, since }, (card) => {
      const { revision = 0 } = card.shifts.find(({ id }) => id === correction.shiftId) ?? {};
      assertSeen({ revision }, { revision: body.shiftRevision });
      return applyCorrection(card, correction, managerId, body.note ?? request.reason ?? undefined);
    });
    await closeAnsweredBy(tx, shift, managerId, now, proposalOf(fix, at, evidence));
    if (resumed) await closeAnsweredBy(tx, resumed, managerId, now);
    const granted = (request.punchEdge === 'start' && resumed) || shift;
    return { note: body.note, shiftId: granted.id, shiftRevision: granted.revision };
  });
};

export const declineRequest: UseCase<'declineRequest'> = (services, call) =>
  closeCorrection(services, call, 'declined', async () => ({ note: call.body.note }));

export const withdrawRequest: UseCase<'withdrawRequest'> = (services, call) =>
  closeCorrection(services, call, 'withdrawn', async () => ({}));

async function closeCorrection(
  services: Services,
  call: RequestCall,
  ending: 'approved' | 'declined' | 'withdrawn',
  carryOut: (tx: Transaction, request: RequestRow, now: Instant) => Promise<Partial<RequestRow>>,
): Promise<ShiftRequest> {
  await closeRequest(services, call, corrections, ending, carryOut);
  return showRequest(services.db, { companyId: call.caller.companyId, id: call.params.id });
}

/** Approving an end may grant the start that waits with it, which is the one that names the job. */
async function jobAskedFor(
  tx: Transaction,
  request: RequestRow,
  fix: SuggestedFix | null,
): Promise<string | null> {
  if (request.punchEdge !== 'end' || !fix) return request.jobId;
  const { companyId, memberId } = request;
  const [start] = await tx
    .select({ jobId: shiftRequests.jobId })
    .from(shiftRequests)
    .where(
      matching(shiftRequests, {
        companyId,
        memberId,
        status: 'open',
        punchEdge: 'start',
        punchAt: fix.startAt,
      }),
    );
  return start?.jobId ?? null;
}

function correctionFor(
  request: RequestRow,
  fix: SuggestedFix | null,
  given: Partial<OpenSpan>,
): Correction {
  if (fix) {
    const { resumedAt, ...times } = { ...fix, ...given };
    // An end after the break leaves the break in.
    return resumedAt && times.shiftId && times.endAt && times.endAt <= resumedAt
      ? { ...times, shiftId: times.shiftId, resumedAt }
      : times;
  }
  const { startAt, endAt } = given;
  // It is about one shift, wherever that has been moved since: it never adds a second.
  const namesShift = request.kind === 'correction' || request.kind === 'gap';
  if (namesShift && request.shiftId && (startAt ?? endAt))
    return { shiftId: request.shiftId, ...given };
  if (!startAt || !endAt) throw new Refusal('times_needed');
  return { shiftId: null, startAt, endAt };
}
