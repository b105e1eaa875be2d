import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    PhoneCheck: undefined;
  }
}

export const phoneCheckFeature: AppFeature = {
  screens: {
    PhoneCheck: screenAt('settings/check', 'member', () => import('./phone-check-screen')),
  },
};
