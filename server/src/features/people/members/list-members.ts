import {
  may,
  MEMBER_FILTERS,
  searchedTextOf,
  type Member,
  type MemberFilter,
  type MemberOutline,
  type MembersSummary,
} from '@attendance/contract';
import type { WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { byName } from '@attendance/domain/typed';
import { inList, members, readCompany } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { firstByName, lastDayOf, readMatching } from '../../company/memberships';
import { supervisedTeams } from '../../company/teams';
import { readTermRevisions } from '../../terms/dated-terms';
import { ratesOn } from '../../terms/rates';
import { accountOf, payrollStandingOf, readMembers, type MemberDetails } from './read-members';
import { readOutlines } from './read-outlines';

/** Their rows are read in a few milliseconds, which a punch may have to wait. */
const MEMBERS_AT_ONCE = 500;

export const listMembers: UseCase<'listMembers'> = async (services, { caller, query }) => {
  const { companyId, reach } = caller;
  const { limit, cursor, search, show } = query;
  const seesWages = may(caller, 'pay.manage');
  if (show === 'without_rate' && !seesWages) throw new Refusal('forbidden');

  const everyone = await readOutlines(services.db, reach);
  const shown = show ? everyone.filter(MEMBER_FILTERS[show]) : everyone;
  const matching = await readMatching(shown, search, searchedTextOf);
  const after = cursor ? found(everyone.filter(({ id }) => id === cursor)) : undefined;
  const first = await firstByName(matching, (limit ?? Infinity) + 1, after);
  const ids = first.slice(0, limit).map(({ id }) => id);

  const items: Member[] = [];
  for (let start = 0; start < ids.length; start += MEMBERS_AT_ONCE) {
    const some = ids.slice(start, start + MEMBERS_AT_ONCE);
    const presented = await presentMembers(services, companyId, some);
    const memberOf = new Map(presented.map((member) => [member.id, member]));
    items.push(...some.flatMap((id) => memberOf.get(id) ?? []));
  }
  if (!limit) return { items };

  const nextCursor = (first.length > limit && ids.at(-1)) || null;
  return { items, nextCursor, matching: matching.length, summary: summarise(everyone, seesWages) };
};

function summarise(everyone: MemberOutline[], seesWages: boolean): MembersSummary {
  const count = (filter: MemberFilter): number => everyone.filter(MEMBER_FILTERS[filter]).length;
  const claims = everyone.filter(({ account }) => account === 'claimed').sort(byName());
  return {
    active: count('active'),
    removed: count('removed'),
    withoutRate: seesWages ? count('without_rate') : null,
    claims: claims.length,
    firstClaim: claims[0] ?? null,
  };
}

export const getMember: UseCase<'getMember'> = (services, { caller: { companyId }, params }) =>
  presentMember(services, { companyId, memberId: params.id });

export async function presentMember(services: Services, member: MemberKey): Promise<Member> {
  return found(await presentMembers(services, member.companyId, [member.memberId]));
}

async function presentMembers(
  { db, clock }: Services,
  companyId: string,
  ids: string[],
): Promise<Member[]> {
  const wallClock = wallClockOf((await readCompany(db, companyId)).timeZone);
  const revisionOf = await readTermRevisions(db, companyId, ['rates'], ids);
  const [rows, rates, teamsOf] = await Promise.all([
    readMembers(db, companyId, inList(members.id, ids)),
    ratesOn(db, companyId, wallClock.dateAt(clock()), ids),
    supervisedTeams(db, [companyId]),
  ]);
  const presented: Member[] = [];
  for await (const row of rows)
    presented.push({
      id: row.id,
      revision: row.revision,
      ratesRevision: revisionOf('rates', row.id),
      displayName: row.displayName,
      role: row.role,
      teamId: row.teamId,
      supervises: teamsOf.get(row.id) ?? [],
      status: row.status,
      payrollId: row.payrollId,
      ...employmentOf(row, wallClock),
      email: row.accountEmail ?? row.email,
      hourlyRate: rates.get(row.id)?.hourlyRate ?? null,
      monthlySalary: rates.get(row.id)?.monthlySalary ?? null,
      account: accountOf(row),
      accountName: row.accountName,
    });
  return presented;
}

type EmploymentField =
  'hiredOn' | 'leftOn' | 'earlierSpells' | `${'worksShifts' | 'onPayroll'}${'' | 'From'}`;

function employmentOf(row: MemberDetails, wallClock: WallClock): Pick<Member, EmploymentField> {
  return {
    hiredOn: row.hiredOn,
    leftOn: lastDayOf(row, wallClock),
    earlierSpells: row.earlierSpells ?? [],
    worksShifts: row.worksShifts,
    worksShiftsFrom: row.worksShiftsFrom,
    ...payrollStandingOf(row),
  };
}
