import { MAX_FILLED_SHIFTS, type CoverEffect } from '@attendance/contract';
import { lockCompany, readCompany, type CompanyRow, type OpenShiftRow, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { narrowedToTeam } from '../../company/teams';
import { writeOnce } from '../../identity/writes';
import {
  draftOpenShift,
  hasEnded,
  isOnDays,
  isPlannedBy,
  readCrewFor,
  readOpenShifts,
} from '../../scheduling/cover';
import { bestFirstFor, priceCandidates } from './list-candidates';

export const fillOpenShifts: UseCase<'fillOpenShifts'> = async (services, request) => {
  const { db } = services;
  const { caller, body } = request;
  const reach = body.teamId ? await narrowedToTeam(db, caller.reach, body.teamId) : caller.reach;
  const now = services.clock();
  const readOpen = async (from: Queryable, company: CompanyRow): Promise<OpenShiftRow[]> =>
    (await readOpenShifts(from, company, isOnDays(body))).filter(
      (shift) => isPlannedBy(caller, reach, shift) && !hasEnded(company, shift, now),
    );

  await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, caller.companyId);
    const unclaimed = (await readOpen(tx, company)).filter(({ claimId }) => !claimId);
    const price = (shift: OpenShiftRow, memberIds?: string[]): Promise<CoverEffect[]> =>
      priceCandidates(tx, company, shift, memberIds, { now, asDraft: true });

    // Like shifts have the same candidates, less what has changed for those who were given one since.
    const priced = new Map<string, { candidates: CoverEffect[]; takersSoFar: number }>();
    const takerIds: string[] = [];
    for (const shift of unclaimed) {
      if (takerIds.length >= MAX_FILLED_SHIFTS) break;
      const key = JSON.stringify([shift.date, shift.teamId, shift.block]);
      const earlier = priced.get(key);
      const stale = earlier && takerIds.slice(earlier.takersSoFar);
      const candidates = [
        ...(earlier?.candidates.filter(({ memberId }) => !stale?.includes(memberId)) ?? []),
        ...(await price(shift, stale ?? reach.memberIds)),
      ].sort(bestFirstFor(caller));
      priced.set(key, { candidates, takersSoFar: takerIds.length });

      const [best] = candidates;
      if (!best || best.warnings.length > 0) continue;
      const crew = await readCrewFor(tx, company, shift, [best.memberId]);
      await draftOpenShift(tx, company, crew, shift, best.memberId);
      takerIds.push(best.memberId);
    }
  });
  return { left: (await readOpen(db, await readCompany(db, caller.companyId))).length };
};
