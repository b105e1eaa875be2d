import type { Member } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import { inList, members, readCompany } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import type { Services } from '../../../services';
import { sortByName } from '../../company/memberships';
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
  const { timeZone } = await readCompany(db, companyId);
  const revisionOf = await readTermRevisions(db, companyId, ['rates'], ids);
  const [rows, rates, teamsOf] = await Promise.all([
    readMembers(db, companyId, ids && inList(members.id, ids)),
    ratesOn(db, companyId, wallClockOf(timeZone).dateAt(clock()), ids),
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
      hiredOn: row.hiredOn,
      leftOn: row.leftOn,
      email: row.accountEmail ?? row.email,
      hourlyRate: rates.get(row.id)?.hourlyRate ?? null,
      monthlySalary: rates.get(row.id)?.monthlySalary ?? null,
      account: accountOf(row),
      accountName: row.accountName,
    });
  return presented;
}

function accountOf({ isErased, accountEmail, claimedAt }: MemberDetails): Member['account'] {
  if (isErased) return 'deleted';
  if (accountEmail) return 'joined';
  return claimedAt === null ? 'none' : 'claimed';
}
