import Users from 'lucide-react-native/icons/users';
import { lazyScreen, type AppFeature } from '../../../runtime';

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
    Team: {
      path: 'team',
      audiences: ['manager'],
      component: lazyScreen(() => import('./members-screen')),
      tab: { icon: Users, label: { en: 'Team', tr: 'Ekip' } },
    },
    AddMember: {
      path: 'team/add',
      audiences: ['manager'],
      component: lazyScreen(() => import('./add-member-screen')),
    },
    MissingRates: {
      path: 'team/missing-rates',
      audiences: ['manager'],
      component: lazyScreen(() => import('./missing-rates-screen')),
    },
    Member: {
      path: 'team/:memberId',
      audiences: ['manager'],
      component: lazyScreen(() => import('./member-screen')),
    },
    EditMember: {
      path: 'team/:memberId/details',
      audiences: ['manager'],
      component: lazyScreen(() => import('./edit-member-screen')),
    },
    LinkMember: {
      path: 'team/:memberId/link',
      audiences: ['manager'],
      component: lazyScreen(() => import('./link-member-screen')),
    },
  },
};
