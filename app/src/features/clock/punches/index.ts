import ScanLine from 'lucide-react-native/icons/scan-line';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Scan: { to?: 'start' | 'end' } | undefined;
  }
}

export const punchesFeature: AppFeature = {
  screens: {
    Scan: screenAt('scan', 'shifts.work', () => import('./scan-screen'), {
      tab: { icon: ScanLine, label: { en: 'Scan', tr: 'Okut' } },
    }),
  },
};
