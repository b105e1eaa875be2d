import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Setup: undefined;
  }
}

export const setupFeature: AppFeature = {
  screens: {
    Setup: screenAt('setup', 'company.manage', () => import('./setup-screen'), {
      tab: { icon: SlidersHorizontal, label: { en: 'Setup', tr: 'Kurulum' } },
    }),
  },
};

export { SetupChecklist } from './setup-checklist';
