import { MAX_TEAMS } from '@attendance/contract';
import { translated } from '../translated';

export const teamProblems = translated({
  en: {
    too_many_teams: `A company can have ${MAX_TEAMS} teams.`,
    team_required: 'Choose at least one team.',
    team_name_taken: 'Another team has this name.',
  },
  tr: {
    too_many_teams: `Bir şirkette en çok ${MAX_TEAMS} ekip olabilir.`,
    team_required: 'En az bir ekip seçin.',
    team_name_taken: 'Bu adda başka bir ekip var.',
  },
});
