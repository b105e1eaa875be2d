import ChartColumn from 'lucide-react-native/icons/chart-column';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Reports: { month?: string; from?: string; to?: string } | undefined;
  }
}

export const reportsFeature: AppFeature = {
  screens: {
    Reports: screenAt('reports', 'reports.read', () => import('./reports-screen'), {
      keeps: ['period', 'team'],
      tab: { icon: ChartColumn, label: { en: 'Reports', tr: 'Raporlar' } },
    }),
  },
};
