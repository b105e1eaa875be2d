import { lazyScreen, SIGNED_IN, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    PairDisplay: { code?: string } | undefined;
    Door: undefined;
  }
}

/** What the tablet at the door shows. A manager looks after it in `displays`. */
export const doorFeature: AppFeature = {
  screens: {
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
