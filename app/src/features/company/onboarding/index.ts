import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Welcome: undefined;
    CreateCompany: undefined;
    Join: undefined;
  }
}

export const onboardingFeature: AppFeature = {
  screens: {
    Welcome: {
      path: 'welcome',
      audiences: ['newcomer'],
      component: lazyScreen(() => import('./welcome-screen')),
    },
    CreateCompany: {
      path: 'create-company',
      audiences: ['newcomer'],
      component: lazyScreen(() => import('./create-company-screen')),
    },
    Join: {
      path: 'join',
      audiences: ['newcomer'],
      component: lazyScreen(() => import('./join-screen')),
    },
  },
};
