import type { Feature } from '../../../feature';
import { createTeam, deleteTeam, renameTeam } from './change-teams';
import { listTeams } from './list-teams';

export const teamsFeature: Feature = {
  useCases: { listTeams, createTeam, renameTeam, deleteTeam },
};

export { assertTeams } from './list-teams';
export { narrowedToTeam, reachOf } from './reach';
export { setSupervisedTeams, supervisedTeams, supervisionOf } from './supervision';
export { teamsOfMembers } from './teams-of-members';
