import { lazyScreen, SIGNED_IN, type AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Displays: undefined;
    Display: { displayId: string };
    PairDisplay: { code?: string } | undefined;
    Door: undefined;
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
    PairDisplay: {
      path: 'pair',
      audiences: ['visitor', ...SIGNED_IN],
      component: lazyScreen(() => import('./pair-display-screen')),
    },
    Door: {
      path: 'door',
      audiences: ['display'],
      component: lazyScreen(() => import('./door-screen')),
    },
  },
};
