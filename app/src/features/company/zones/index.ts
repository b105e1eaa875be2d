import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Zones: undefined;
    /** With no id, a new one. */
    Zone: { zoneId?: string } | undefined;
  }
}

export const zonesFeature: AppFeature = {
  screens: {
    Zones: {
      path: 'setup/zones',
      audiences: ['manager'],
      component: lazyScreen(() => import('./zones-screen')),
    },
    Zone: {
      path: 'setup/zone/:zoneId?',
      audiences: ['manager'],
      component: lazyScreen(() => import('./zone-screen')),
    },
  },
};
