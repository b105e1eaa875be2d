import { screenAt, type AppFeature } from '#runtime';

export { sectionsByTeam } from './sections';
export { selectedMembers } from './selection';
export { useTeamFilter, useTeams } from './use-team-filter';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Teams: undefined;
    /** With no id, a new one. */
    EditTeam: { teamId?: string } | undefined;
  }
}

export const teamsFeature: AppFeature = {
  screens: {
    Teams: screenAt('setup/teams', 'members.manage', () => import('./teams-screen')),
    EditTeam: screenAt(
      'setup/team/:teamId?',
      'members.manage',
      () => import('./edit-team-screen'),
      { parentPath: 'setup/teams' },
    ),
  },
};
