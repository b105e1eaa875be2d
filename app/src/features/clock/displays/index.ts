import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Displays: undefined;
    Display: { displayId: string };
  }
}

export const displaysFeature: AppFeature = {
  screens: {
    Displays: {
      path: 'setup/displays',
      audiences: ['manager'],
      component: lazyScreen(() => import('./displays-screen')),
    },
    Display: {
      path: 'setup/displays/:displayId',
      audiences: ['manager'],
      component: lazyScreen(() => import('./display-screen')),
    },
  },
};
