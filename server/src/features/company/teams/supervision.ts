import { and, eq, ne } from 'drizzle-orm';
import {
  inList,
  insertAll,
  matching,
  members,
  prepared,
  teamSupervisors,
  type Queryable,
  type Slots,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import { watch } from '../../identity/writes';
import { assertTeams } from './list-teams';

interface Supervision {
  teamId: string;
  supervisorIds: string[];
}

const readSupervisors = prepared(
  (db, { companyIds, memberIds }: Slots<'companyIds' | 'memberIds'>) =>
    db
      .select({
        memberId: members.id,
        teamId: teamSupervisors.teamId,
        supervisorId: teamSupervisors.memberId,
      })
      .from(members)
      .innerJoin(
        teamSupervisors,
        and(
          eq(teamSupervisors.companyId, members.companyId),
          eq(teamSupervisors.teamId, members.teamId),
          ne(teamSupervisors.memberId, members.id),
        ),
      )
      .where(and(inList(members.companyId, companyIds), inList(members.id, memberIds))),
);

/** By member, for those who have a supervisor. Nobody is their own. */
export async function supervisionOf(
  db: Queryable,
  people: readonly MemberKey[],
): Promise<Map<string, Supervision>> {
  const byMember = new Map<string, Supervision>();
  if (people.length === 0) return byMember;

  const rows = await readSupervisors(db, {
    companyIds: people.map(({ companyId }) => companyId),
    memberIds: people.map(({ memberId }) => memberId),
  });
  for (const { memberId, teamId, supervisorId } of rows) {
    const others = byMember.get(memberId)?.supervisorIds ?? [];
    byMember.set(memberId, { teamId, supervisorIds: [...others, supervisorId] });
  }
  return byMember;
}

/** By supervisor, the ids of their teams. */
export async function supervisedTeams(
  db: Queryable,
  companyIds: readonly string[],
): Promise<Map<string, string[]>> {
  const teamsOf = new Map<string, string[]>();
  const rows = await db
    .select()
    .from(teamSupervisors)
    .where(inList(teamSupervisors.companyId, companyIds))
    .orderBy(teamSupervisors.teamId);
  for (const { memberId, teamId } of rows)
    teamsOf.set(memberId, [...(teamsOf.get(memberId) ?? []), teamId]);
  return teamsOf;
}

/** Call it with the company locked. */
export async function setSupervisedTeams(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  teamIds: readonly string[],
): Promise<void> {
  await assertTeams(tx, companyId, teamIds);
  const theirs = matching(teamSupervisors, { companyId, memberId });
  await watch(tx, 'supervision', teamSupervisors, theirs);
  await tx.delete(teamSupervisors).where(theirs);
  await insertAll(
    tx,
    teamSupervisors,
    [...new Set(teamIds)].map((teamId) => ({ companyId, memberId, teamId })),
  );
}
