import {
  may,
  MEMBER_FILTERS,
  searchedTextOf,
  type Member,
  type MemberFilter,
  type MembersSummary,
} from '@attendance/contract';
import { THE_START, type WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { byName } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { inList, members, prepared, readCompany, type Slots } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { lastDayOf, readMatching, sortByName } from '../../company/memberships';
import { supervisedTeams } from '../../company/teams';
import { readTermRevisions } from '../../terms/dated-terms';
import { ratesOn } from '../../terms/rates';
import { readMembers, type MemberDetails } from './read-members';

/** Their rows are read in a few milliseconds, which a punch may have to wait. */
const MEMBERS_AT_ONCE = 500;

const readIds = prepared((db, { companyId }: Slots<'companyId'>) =>
  db.select({ id: members.id }).from(members).where(eq(members.companyId, companyId)),
);

export const listMembers: UseCase<'listMembers'> = async (services, { caller, query }) => {
  const { companyId, reach } = caller;
  const { limit, cursor, search, show } = query;
  const seesWages = may(caller, 'pay.manage');
  if (show === 'without_rate' && !seesWages) throw new Refusal('forbidden');

  const ids = reach.memberIds ?? (await readIds(services.db, { companyId })).map(({ id }) => id);
  const unsorted: Member[] = [];
  for (let start = 0; start < ids.length; start += MEMBERS_AT_ONCE)
    unsorted.push(
      ...(await presentMembers(services, companyId, ids.slice(start, start + MEMBERS_AT_ONCE))),
    );

  const shown = show ? unsorted.filter(MEMBER_FILTERS[show]) : unsorted;
  const matching = await sortByName([...(await readMatching(shown, search, searchedTextOf))]);
  const last = cursor && found(unsorted.filter(({ id }) => id === cursor));
  const order = byName();
  const rest = last
    ? matching.filter((member) => member !== last && order(member, last) > 0)
    : matching;
  if (!limit) return { items: rest };

  const items = rest.slice(0, limit);
  const nextCursor = (rest.length > limit && items.at(-1)?.id) || null;
  return { items, nextCursor, matching: matching.length, summary: summarise(unsorted, seesWages) };
};

function summarise(everyone: Member[], seesWages: boolean): MembersSummary {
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
  const { onPayroll = true, from = THE_START } = row.payrollChanges?.at(-1) ?? {};
  return {
    hiredOn: row.hiredOn,
    leftOn: lastDayOf(row, wallClock),
    earlierSpells: row.earlierSpells ?? [],
    worksShifts: row.worksShifts,
    worksShiftsFrom: row.worksShiftsFrom,
    onPayroll,
    onPayrollFrom: from === THE_START ? null : from,
  };
}

function accountOf({ isErased, accountEmail, claimedAt }: MemberDetails): Member['account'] {
  if (isErased) return 'deleted';
  if (accountEmail) return 'joined';
  return claimedAt === null ? 'none' : 'claimed';
}
