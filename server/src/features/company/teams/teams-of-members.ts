import { isNotNull } from 'drizzle-orm';
import { matching, members, prepared, teams, type Queryable, type Slots } from '#db';

const readTeams = prepared((db, { companyId }: Slots<'companyId'>) =>
  db.select({ id: teams.id, name: teams.name }).from(teams).where(matching(teams, { companyId })),
);

const readPlaces = prepared((db, { companyId }: Slots<'companyId'>) =>
  db
    .select({ memberId: members.id, teamId: members.teamId })
    .from(members)
    .where(matching(members, { companyId }, isNotNull(members.teamId))),
);

/** By member, for those who are in one. */
export async function teamsOfMembers(
  db: Queryable,
  companyId: string,
): Promise<Map<string, { id: string; name: string } | null>> {
  const byId = new Map((await readTeams(db, { companyId })).map((team) => [team.id, team]));
  const places = byId.size > 0 ? await readPlaces(db, { companyId }) : [];
  return new Map(places.map(({ memberId, teamId }) => [memberId, byId.get(teamId ?? '') ?? null]));
}
