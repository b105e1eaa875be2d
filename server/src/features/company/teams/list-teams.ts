import type { Team } from '@attendance/contract';
import { count, eq, isNotNull } from 'drizzle-orm';
import { inList, matching, members, teams, teamSupervisors, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { sortByName } from '../memberships';

export const listTeams: UseCase<'listTeams'> = async ({ db }, { caller }) => ({
  items: await presentTeams(db, caller.reach),
});

export async function presentTeams(db: Queryable, { companyId, teamIds }: Reach): Promise<Team[]> {
  const rows = await db
    .select({ id: teams.id, revision: teams.revision, displayName: teams.name })
    .from(teams)
    .where(matching(teams, { companyId }, teamIds && inList(teams.id, teamIds)));
  if (rows.length === 0) return [];

  const [sizes, supervisors] = await Promise.all([
    db
      .select({ teamId: members.teamId, headcount: count() })
      .from(members)
      .where(matching(members, { companyId, isActive: 1 }, isNotNull(members.teamId)))
      .groupBy(members.teamId),
    db
      .select({ teamId: teamSupervisors.teamId, id: members.id, displayName: members.displayName })
      .from(teamSupervisors)
      .innerJoin(members, matching(members, { companyId, id: teamSupervisors.memberId }))
      .where(eq(teamSupervisors.companyId, companyId))
      .then(sortByName),
  ]);
  const headcounts = new Map(sizes.map(({ teamId, headcount }) => [teamId, headcount]));
  return (await sortByName(rows)).map(({ id, revision, displayName }) => ({
    id,
    revision,
    name: displayName,
    headcount: headcounts.get(id) ?? 0,
    supervisors: supervisors.filter(({ teamId }) => teamId === id),
  }));
}

/** With the company locked, they also stay until the commit. */
export async function assertTeams(
  db: Queryable,
  companyId: string,
  named: readonly (string | null | undefined)[],
): Promise<void> {
  const ids = [...new Set(named.flatMap((id) => id ?? []))];
  if (ids.length === 0) return;
  const known = await db.$count(teams, matching(teams, { companyId }, inList(teams.id, ids)));
  if (known < ids.length) throw new Refusal('not_found');
}
