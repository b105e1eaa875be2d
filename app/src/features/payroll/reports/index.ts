import ChartColumn from 'lucide-react-native/icons/chart-column';
import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Reports: { month?: string; from?: string; to?: string } | undefined;
  }
}

export const reportsFeature: AppFeature = {
  screens: {
    Reports: {
      path: 'reports',
      audiences: ['manager'],
      component: lazyScreen(() => import('./reports-screen')),
      tab: { icon: ChartColumn, label: { en: 'Reports', tr: 'Raporlar' } },
    },
  },
};
