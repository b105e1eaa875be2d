import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    StaffImport: undefined;
  }
}

export const staffImportFeature: AppFeature = {
  screens: {
    StaffImport: screenAt('team/import', 'members.manage', () => import('./import-screen')),
  },
};
