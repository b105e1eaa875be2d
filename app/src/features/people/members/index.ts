import Users from 'lucide-react-native/icons/users';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Team: undefined;
    AddMember: undefined;
    MissingRates: undefined;
    Member: { memberId: string };
    EditMember: { memberId: string };
    LinkMember: { memberId: string };
  }
}

export const membersFeature: AppFeature = {
  screens: {
    Team: screenAt('team', ['manager'], () => import('./members-screen'), {
      tab: { icon: Users, label: { en: 'Team', tr: 'Ekip' } },
    }),
    AddMember: screenAt('team/add', ['manager'], () => import('./add-member-screen')),
    MissingRates: screenAt(
      'team/missing-rates',
      ['manager'],
      () => import('./missing-rates-screen'),
    ),
    Member: screenAt('team/:memberId', ['manager'], () => import('./member-screen')),
    EditMember: screenAt(
      'team/:memberId/details',
      ['manager'],
      () => import('./edit-member-screen'),
    ),
    LinkMember: screenAt('team/:memberId/link', ['manager'], () => import('./link-member-screen')),
  },
};
