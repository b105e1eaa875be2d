import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Holidays: { year?: string } | undefined;
    /** With no date, a new one. */
    Holiday: { date?: string } | undefined;
    PublicHolidays: { year?: string } | undefined;
  }
}

export const holidaysFeature: AppFeature = {
  screens: {
    Holidays: {
      path: 'setup/holidays',
      audiences: ['manager'],
      component: lazyScreen(() => import('./holidays-screen')),
    },
    Holiday: {
      path: 'setup/holiday/:date?',
      audiences: ['manager'],
      component: lazyScreen(() => import('./holiday-screen')),
    },
    PublicHolidays: {
      path: 'setup/public-holidays',
      audiences: ['manager'],
      component: lazyScreen(() => import('./public-holidays-screen')),
    },
  },
};
