import Table2 from 'lucide-react-native/icons/table-2';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Timesheets: { month?: string; from?: string; to?: string } | undefined;
  }
}

export const approvalsFeature: AppFeature = {
  screens: {
    Timesheets: screenAt('timesheets', 'reports.read', () => import('./timesheets-screen'), {
      keeps: ['period', 'team'],
      parentPath: 'reports',
      tab: { icon: Table2, label: { en: 'Timesheets', tr: 'Puantaj' } },
    }),
  },
};
