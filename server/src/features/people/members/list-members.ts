import type { Member } from '@attendance/contract';
import { THE_START, type WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { inList, members, readCompany } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import type { Services } from '../../../services';
import { lastDayOf, sortByName } from '../../company/memberships';
import { supervisedTeams } from '../../company/teams';
import { readTermRevisions } from '../../terms/dated-terms';
import { ratesOn } from '../../terms/rates';
import { readMembers, type MemberDetails } from './read-members';

export const listMembers: UseCase<'listMembers'> = async (services, { caller }) => ({
  items: await sortByName(await presentMembers(services, caller.companyId, caller.reach.memberIds)),
});

export const getMember: UseCase<'getMember'> = (services, { caller: { companyId }, params }) =>
  presentMember(services, { companyId, memberId: params.id });

export async function presentMember(services: Services, member: MemberKey): Promise<Member> {
  return found(await presentMembers(services, member.companyId, [member.memberId]));
}

async function presentMembers(
  { db, clock }: Services,
  companyId: string,
  ids?: string[],
): Promise<Member[]> {
  const wallClock = wallClockOf((await readCompany(db, companyId)).timeZone);
  const revisionOf = await readTermRevisions(db, companyId, ['rates'], ids);
  const [rows, rates, teamsOf] = await Promise.all([
    readMembers(db, companyId, ids && inList(members.id, ids)),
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
