import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Welcome: undefined;
    CreateCompany: undefined;
    Join: undefined;
  }
}

export const onboardingFeature: AppFeature = {
  screens: {
    Welcome: screenAt('welcome', 'newcomer', () => import('./welcome-screen')),
    CreateCompany: screenAt('create-company', 'newcomer', () => import('./create-company-screen')),
    Join: screenAt('join', 'newcomer', () => import('./join-screen')),
  },
};
