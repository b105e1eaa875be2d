import Users from 'lucide-react-native/icons/users';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Team: { team?: string } | undefined;
    SupervisedTeams: { memberId: string };
    AddMember: { team?: string } | undefined;
    MissingRates: undefined;
    Member: { memberId: string };
    EditMember: { memberId: string };
    LinkMember: { memberId: string };
    Employment: { memberId: string };
    RestoreMember: { memberId: string };
  }
}

export const membersFeature: AppFeature = {
  screens: {
    Team: screenAt('team', 'members.manage', () => import('./members-screen'), {
      keeps: ['team'],
      tab: { icon: Users, label: { en: 'Team', tr: 'Ekip' } },
    }),
    AddMember: screenAt('team/add', 'members.manage', () => import('./add-member-screen'), {
      keeps: ['team'],
    }),
    MissingRates: screenAt(
      'team/missing-rates',
      'members.manage',
      () => import('./missing-rates-screen'),
    ),
    Member: screenAt('team/:memberId', 'members.manage', () => import('./member-screen')),
    EditMember: screenAt(
      'team/:memberId/details',
      'members.manage',
      () => import('./edit-member-screen'),
    ),
    SupervisedTeams: screenAt(
      'team/:memberId/supervises',
      'members.manage',
      () => import('./supervised-teams-screen'),
    ),
    Employment: screenAt(
      'team/:memberId/employment',
      'members.manage',
      () => import('./employment/employment-screen'),
    ),
    RestoreMember: screenAt(
      'team/:memberId/restore',
      'members.manage',
      () => import('./employment/restore-member-screen'),
    ),
    LinkMember: screenAt(
      'team/:memberId/link',
      'members.manage',
      () => import('./link-member-screen'),
    ),
  },
};
