import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    StaffImport: undefined;
  }
}

export const staffImportFeature: AppFeature = {
  screens: {
    StaffImport: {
      path: 'team/import',
      audiences: ['manager'],
      component: lazyScreen(() => import('./import-screen')),
    },
  },
};
