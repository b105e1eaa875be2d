import { may } from '@attendance/contract';
import { withoutNotes } from '@attendance/domain/schedules';
import { coverRequests, lockCompany, matching } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { assertSeen, writeOnce } from '../../identity/writes';
import { raiseAlerts } from '../../messaging/alerts';
import {
  coverAlert,
  findOpenShift,
  hasEnded,
  insertCoverRequest,
  readCrewFor,
  mayTake,
  moveTo,
  readTeamId,
  saveOpenShift,
  showCoverRequest,
  takeOpenShift,
} from '../../scheduling/cover';
import { priceMoves } from './price-moves';

/** Claims take turns on the company's lock, and the first takes the shift or holds it. */
export const claimOpenShift: UseCase<'claimOpenShift'> = async (services, request) => {
  const { caller, params } = request;
  const { companyId, memberId } = caller;
  const id = await writeOnce(services, request, async (tx) => {
    const now = services.clock();
    const company = await lockCompany(tx, companyId);
    const teamId = await readTeamId(tx, caller);
    const teamIds = teamId ? [teamId] : [];
    const { shift, isOpen } = await findOpenShift(tx, company, { teamIds }, params.id);
    if (shift.status === 'draft') throw new Refusal('not_found');
    const isHeldByCaller =
      shift.claimId &&
      (await tx.$count(
        coverRequests,
        matching(coverRequests, { companyId, memberId, id: shift.claimId }),
      )) > 0;
    if (!isOpen || (shift.claimId && !isHeldByCaller)) throw new Refusal('already_taken');
    assertSeen(shift, request);
    if (shift.claimId) return shift.claimId;
    if (hasEnded(company, shift, now)) throw new Refusal('shift_over');
    const crew = await readCrewFor(tx, company, shift, [memberId]);
    if (!mayTake(crew, memberId, shift)) throw new Refusal('not_free');

    const taking = { crew, moves: [moveTo(memberId, shift, crew)] };
    // A supervisor could otherwise open a shift that needs no approval, and so set their own hours.
    const plansOnlyForOthers = may(caller, 'rota.change') && !may(caller, 'rota.change', memberId);
    const waits =
      shift.needsApproval ||
      plansOnlyForOthers ||
      (await priceMoves(tx, company, taking, { now, withDrafts: false })).some(
        ({ warnings }) => warnings.length > 0,
      );
    const claim = await insertCoverRequest(
      tx,
      caller,
      {
        kind: 'claim',
        date: shift.date,
        blocks: [...withoutNotes([shift.block])],
        openShiftId: shift.id,
        acceptedAt: now,
        ...(!waits && { status: 'approved', decidedAt: now }),
      },
      now,
    );
    if (waits) await saveOpenShift(tx, shift, { claimId: claim.id, takerId: null });
    else await takeOpenShift(tx, company, crew, shift, memberId, { now, actorId: memberId });
    const kind = waits ? 'cover_requested' : 'open_shift_taken';
    await raiseAlerts(tx, [coverAlert(kind, memberId, claim, now)], now);
    return claim.id;
  });
  return showCoverRequest(services, companyId, id);
};
