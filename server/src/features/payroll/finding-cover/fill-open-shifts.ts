import { MAX_FILLED_SHIFTS, type CoverEffect } from '@attendance/contract';
import {
  lockCompany,
  matching,
  members,
  readCompany,
  type CompanyRow,
  type OpenShiftRow,
  type Queryable,
} from '#db';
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

// Everyone's records are read once for several shifts. More at a time would keep punches waiting.
const MOST_SHIFTS_AT_ONCE = 14;
const CANDIDATES_AT_ONCE = 7500;

/** Like shifts have the same candidates. */
const kindOf = ({ date, teamId, block }: OpenShiftRow): string =>
  JSON.stringify([date, teamId, block]);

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
    const price = (
      shifts: OpenShiftRow[],
      memberIds?: readonly string[],
    ): Promise<CoverEffect[][]> =>
      priceCandidates(tx, company, shifts, memberIds, { now, asDraft: true });

    // A shift's candidates stay as they were priced, but for those who were given one since.
    const priced = new Map<string, { candidates: CoverEffect[]; takersSoFar: number }>();
    const takerIds: string[] = [];
    const headCount = await tx.$count(
      members,
      matching(members, { companyId: company.id, status: 'active' }),
    );
    const shiftsAtOnce = Math.min(MOST_SHIFTS_AT_ONCE, Math.ceil(CANDIDATES_AT_ONCE / headCount));
    const unpriced = [...new Map(unclaimed.map((shift) => [kindOf(shift), shift])).values()];
    for (const shift of unclaimed) {
      if (takerIds.length >= MAX_FILLED_SHIFTS) break;
      if (!priced.has(kindOf(shift))) {
        const next = unpriced.splice(0, shiftsAtOnce);
        const lists = await price(next, reach.memberIds);
        next.forEach((one, index) =>
          priced.set(kindOf(one), { candidates: lists[index] ?? [], takersSoFar: takerIds.length }),
        );
      }
      const { candidates: earlier = [], takersSoFar } = priced.get(kindOf(shift)) ?? {};
      const stale = takerIds.slice(takersSoFar);
      const [afresh = []] = stale.length > 0 ? await price([shift], stale) : [];
      const candidates = earlier
        .filter(({ memberId }) => !stale.includes(memberId))
        .concat(afresh)
        .sort(bestFirstFor(caller));
      priced.set(kindOf(shift), { candidates, takersSoFar: takerIds.length });

      const [best] = candidates;
      if (!best || best.warnings.length > 0) continue;
      const crew = await readCrewFor(tx, company, shift, [best.memberId]);
      await draftOpenShift(tx, company, crew, shift, best.memberId);
      takerIds.push(best.memberId);
    }
  });
  return { left: (await readOpen(db, await readCompany(db, caller.companyId))).length };
};
