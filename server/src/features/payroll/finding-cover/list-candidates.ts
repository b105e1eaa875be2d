import { scopeOf, type CoverEffect } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import {
  coverRequests,
  matching,
  readCompany,
  type CompanyRow,
  type OpenShiftRow,
  type Queryable,
} from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import {
  findOpenShift,
  givesAsDraft,
  hasEnded,
  readCrew,
  mayChangeOpenShift,
  mayTake,
  moveTo,
  presentOpenShift,
} from '../../scheduling/cover';
import { priceAlternatives } from './price-moves';

export const listCandidates: UseCase<'listCandidates'> = async (
  { db, clock },
  { caller, params },
) => {
  const { companyId, reach } = caller;
  const now = clock();
  const company = await readCompany(db, companyId);
  const { shift, isOpen } = await findOpenShift(db, company, reach, params.id);
  const [claim = null] = await db
    .select()
    .from(coverRequests)
    .where(matching(coverRequests, { companyId, id: shift.claimId ?? '' }));
  const asDraft = givesAsDraft(shift);
  const [candidates = []] =
    isOpen && !hasEnded(company, shift, now)
      ? await priceCandidates(db, company, [shift], reach.memberIds, { now, asDraft })
      : [];
  return {
    items: candidates.sort(bestFirstFor(caller)),
    shift: presentOpenShift(shift, isOpen),
    givesAsDraft: asDraft,
    canChange: mayChangeOpenShift(caller, shift),
    claim,
  };
};

/**
 * For each shift, those who are free for it: on the rota with its drafts and, unless it is to be one,
 * without them too.
 *
 * @param shifts Earliest first.
 */
export async function priceCandidates(
  db: Queryable,
  company: CompanyRow,
  shifts: readonly OpenShiftRow[],
  memberIds: readonly string[] | undefined,
  { now, asDraft }: { now: Instant; asDraft: boolean },
): Promise<CoverEffect[][]> {
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first || !last) return [];
  const isForOneTeam = shifts.every(({ teamId }) => teamId === first.teamId);
  const scope = { memberIds, teamId: (isForOneTeam && first.teamId) || undefined };
  const crew = await readCrew(db, company, { from: first.date, to: last.date }, scope);
  const isFree = (id: string, shift: OpenShiftRow): boolean =>
    mayTake(crew, id, shift, { asDraft: true }) && (asDraft || mayTake(crew, id, shift));

  const alternatives = shifts.map((shift) =>
    [...crew.people.keys()].filter((id) => isFree(id, shift)).map((id) => moveTo(id, shift, crew)),
  );
  return priceAlternatives(db, company, crew, alternatives, { now, withDrafts: true });
}

/** An order by cost would tell whoever may not see pay who earns more. */
export function bestFirstFor({ role }: MemberCaller): (a: CoverEffect, b: CoverEffect) => number {
  const seesPay = scopeOf(role, 'pay.read') === 'company';
  const costOf = ({ cost }: CoverEffect): number =>
    seesPay ? Number(cost ?? Number.MAX_SAFE_INTEGER) : 0;
  return (a, b) =>
    Math.sign(a.warnings.length) - Math.sign(b.warnings.length) ||
    costOf(a) - costOf(b) ||
    a.weekMinutes - b.weekMinutes;
}
