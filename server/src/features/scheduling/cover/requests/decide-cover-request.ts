import { may, type CoverKind, type CoverRequest } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import {
  coverRequests,
  lockCompany,
  matching,
  readCompany,
  type CompanyRow,
  type CoverRequestRow,
  type Transaction,
} from '#db';
import type { MemberCaller } from '../../../../callers';
import type { UseCase } from '../../../../feature';
import { found, Refusal } from '../../../../refusal';
import type { Services } from '../../../../services';
import { assertInReach } from '../../../company/memberships';
import { writeOnce } from '../../../identity/writes';
import { raiseAlerts } from '../../../messaging/alerts';
import { closeRequest, type RequestCall, type RequestSubject } from '../../../messaging/decisions';
import { publishMoves } from '../make-moves';
import { takeOpenShift } from '../open-shifts/give-open-shift';
import { coverAlert, partiesOf, saveCoverRequest } from './cover-rows';
import { showCoverRequest } from './list-cover-requests';
import { findStanding, type StandingRequest } from './standing-requests';

/** Refuses a caller who may not do this to that request. */
type Guard = (caller: MemberCaller, request: CoverRequestRow) => void;

const asAsker: Guard = (caller, { memberId }) => {
  if (memberId !== caller.memberId) throw new Refusal('forbidden');
};

const asColleague: Guard = (caller, { withMemberId }) => {
  if (withMemberId !== caller.memberId) throw new Refusal('forbidden');
};

const asDecider: Guard = (caller, request) => {
  if (partiesOf(request).includes(caller.memberId)) throw new Refusal('forbidden');
  assertInReach(caller, request.memberId);
};

async function hold(
  tx: Transaction,
  caller: MemberCaller,
  id: string,
  guard: Guard,
): Promise<CoverRequestRow> {
  const { companyId } = caller;
  await lockCompany(tx, companyId);
  const request = found(
    await tx.select().from(coverRequests).where(matching(coverRequests, { companyId, id })),
  );
  guard(caller, request);
  return request;
}

function guardedBy(guard: Guard): RequestSubject<CoverRequestRow> {
  return {
    hold: (tx, caller, id) => hold(tx, caller, id, guard),
    revisionOf: () => 0,
    save: saveCoverRequest,
    alertsOf(closed, _, now) {
      const { status, deciderId, memberId } = closed;
      const kind =
        status === 'approved' || status === 'declined' ? (`cover_${status}` as const) : 'cover_off';
      return partiesOf(closed)
        .filter((party) => party !== (deciderId ?? memberId))
        .map((party) => coverAlert(kind, party, closed, now));
    },
  };
}

async function assertStanding(
  tx: Transaction,
  request: CoverRequestRow,
  now: Instant,
): Promise<StandingRequest & { company: CompanyRow }> {
  const company = await readCompany(tx, request.companyId);
  const standing = (await findStanding(tx, company, [request], now)).get(request.id);
  if (!standing)
    throw new Refusal('request_closed', {
      detail: 'It is closed, or has lapsed since its shifts changed or began.',
    });
  return { ...standing, company };
}

export const acceptSwap: UseCase<'acceptSwap'> = async (services, call) => {
  const { caller, params } = call;
  await writeOnce(services, call, async (tx) => {
    const now = services.clock();
    const swap = await hold(tx, caller, params.id, asColleague);
    const { crew } = await assertStanding(tx, swap, now);
    if (swap.acceptedAt !== null) return;
    await saveCoverRequest(tx, { ...swap, acceptedAt: now });

    // An alert about a supervisor goes to someone else, and they could not decide this one.
    const overseerId = partiesOf(swap).find((id) => {
      const person = crew.people.get(id);
      return person && may(person, 'rota.change');
    });
    const alerts = [
      coverAlert('swap_accepted', swap.memberId, swap, now),
      coverAlert('cover_requested', overseerId ?? swap.memberId, swap, now),
    ];
    await raiseAlerts(tx, alerts, now);
  });
  return showCoverRequest(services, caller.companyId, params.id);
};

async function approve(
  kind: CoverKind,
  services: Services,
  call: RequestCall & { body: { note?: string } },
): Promise<CoverRequest> {
  const subject = guardedBy((caller, request) => {
    if (request.kind !== kind) throw new Refusal('not_found');
    asDecider(caller, request);
  });
  await closeRequest(services, call, subject, 'approved', async (tx, request, now) => {
    const { company, crew, moves, shift } = await assertStanding(tx, request, now);
    if (request.acceptedAt === null) throw new Refusal('not_accepted');
    const telling = { now, actorId: call.caller.memberId, untold: partiesOf(request) };
    if (shift) await takeOpenShift(tx, company, crew, shift, request.memberId, telling);
    else await publishMoves(tx, company, crew, moves, telling);
    return { note: call.body.note ?? null };
  });
  return showCoverRequest(services, call.caller.companyId, call.params.id);
}

export const approveSwap: UseCase<'approveSwap'> = (...call) => approve('swap', ...call);
export const approveClaim: UseCase<'approveClaim'> = (...call) => approve('claim', ...call);

export const declineCoverRequest: UseCase<'declineCoverRequest'> = async (services, call) => {
  const subject = guardedBy((caller, request) => {
    if (request.withMemberId !== caller.memberId) asDecider(caller, request);
  });
  await closeRequest(services, call, subject, 'declined', async () => ({
    note: call.body.note ?? null,
  }));
  return showCoverRequest(services, call.caller.companyId, call.params.id);
};

export const withdrawCoverRequest: UseCase<'withdrawCoverRequest'> = async (services, call) => {
  await closeRequest(services, call, guardedBy(asAsker), 'cancelled', async (_, { status }) => {
    // Once it is approved, others are counting on the new rota.
    if (status !== 'open') throw new Refusal('request_closed');
    return {};
  });
  return showCoverRequest(services, call.caller.companyId, call.params.id);
};
