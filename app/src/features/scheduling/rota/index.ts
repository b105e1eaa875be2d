import { lazyScreen, MEMBERS, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    /** Any date of the week to show. */
    Rota: { date?: string } | undefined;
    MySchedule: undefined;
  }
}

export const rotaFeature: AppFeature = {
  screens: {
    Rota: {
      path: 'rota',
      audiences: ['manager'],
      component: lazyScreen(() => import('./rota-screen')),
    },
    MySchedule: {
      path: 'my-schedule',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./my-schedule-screen')),
    },
  },
};
