import { screenAt, type AppFeature } from '#runtime';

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
    Holidays: screenAt('setup/holidays', 'pay.manage', () => import('./holidays-screen')),
    Holiday: screenAt('setup/holiday/:date?', 'pay.manage', () => import('./holiday-screen'), {
      parentPath: 'setup/holidays',
    }),
    PublicHolidays: screenAt(
      'setup/public-holidays',
      'pay.manage',
      () => import('./public-holidays-screen'),
      { parentPath: 'setup/holidays' },
    ),
  },
};
