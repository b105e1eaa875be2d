import type { Scope } from '@attendance/contract';
import {
  inList,
  matching,
  members,
  prepared,
  teams,
  teamSupervisors,
  type Queryable,
  type Slots,
} from '#db';
import type { Reach } from '../../../callers';
import { found, Refusal } from '../../../refusal';

const readSupervised = prepared((db, supervisor: Slots<'companyId' | 'memberId'>) =>
  db
    .select({ id: teamSupervisors.teamId })
    .from(teamSupervisors)
    .where(matching(teamSupervisors, supervisor)),
);

const readTeamMembers = prepared((db, { companyId, teamIds }: Slots<'companyId' | 'teamIds'>) =>
  db
    .select({ id: members.id })
    .from(members)
    .where(matching(members, { companyId }, inList(members.teamId, teamIds))),
);

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Read afresh for each call, so that a move to another team bites at once. */
export async function reachOf(
  db: Queryable,
  { companyId, memberId }: { companyId: string; memberId?: string },
  scope: Scope,
): Promise<Reach> {
  if (scope === 'company') return { companyId };
  if (scope === 'own' || !memberId)
    return { companyId, teamIds: [], memberIds: memberId ? [memberId] : [] };

  const teamIds = idsOf(await readSupervised(db, { companyId, memberId }));
  const memberIds = idsOf(await readTeamMembers(db, { companyId, teamIds }));
  return {
    companyId,
    teamIds,
    memberIds: scope === 'teams' ? memberIds.filter((id) => id !== memberId) : memberIds,
  };
}

export async function narrowedToTeam(db: Queryable, reach: Reach, teamId: string): Promise<Reach> {
  const { companyId } = reach;
  if (reach.teamIds && !reach.teamIds.includes(teamId)) throw new Refusal('not_found');
  const { name } = found(
    await db
      .select()
      .from(teams)
      .where(matching(teams, { companyId, id: teamId })),
  );

  const teamIds = [teamId];
  const reached = reach.memberIds && new Set(reach.memberIds);
  const inTeam = idsOf(await readTeamMembers(db, { companyId, teamIds }));
  return {
    companyId,
    teamIds,
    teamName: name,
    memberIds: inTeam.filter((id) => reached?.has(id) ?? true),
  };
}
