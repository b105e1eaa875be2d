import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Displays: undefined;
    Display: { displayId: string };
  }
}

export const displaysFeature: AppFeature = {
  screens: {
    Displays: screenAt('setup/displays', 'company.manage', () => import('./displays-screen')),
    Display: screenAt(
      'setup/displays/:displayId',
      'company.manage',
      () => import('./display-screen'),
    ),
  },
};
