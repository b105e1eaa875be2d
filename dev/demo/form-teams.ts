import type { ApiCaller } from '../api-caller';
import { DEMO_STAFF, DEMO_SUPERVISOR, WORKSHOP, type DemoPerson } from './staff';

function teamOf({ patternDay, zone }: DemoPerson): string {
  if (patternDay !== undefined) return 'Gate';
  return zone === WORKSHOP ? 'Joinery' : 'Dispatch';
}

/** Three teams, one of which has a supervisor. The manager still hears of everyone. */
export async function formTeams(
  manager: ApiCaller,
  members: Map<DemoPerson, { id: string }>,
): Promise<void> {
  await manager.call('setAlertChoices', { body: { allTeams: true } });
  for (const name of new Set(DEMO_STAFF.map(teamOf))) {
    const { id: teamId } = await manager.call('createTeam', { body: { name } });
    for (const [person, { id }] of members) {
      if (teamOf(person) !== name) continue;
      const post = person === DEMO_SUPERVISOR && {
        role: 'supervisor' as const,
        supervises: [teamId],
      };
      await manager.call('updateMember', { params: { id }, body: { teamId, ...post } });
    }
  }
}
