import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    StaffImport: undefined;
  }
}

export const staffImportFeature: AppFeature = {
  screens: {
    StaffImport: screenAt('team/import', ['manager'], () => import('./import-screen')),
  },
};
