import Radio from 'lucide-react-native/icons/radio';
import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Live: undefined;
    WeeklyForecast: undefined;
  }
}

export const liveFeature: AppFeature = {
  screens: {
    Live: {
      path: 'live',
      audiences: ['manager'],
      component: lazyScreen(() => import('./live-screen')),
      tab: { icon: Radio, label: { en: 'Live', tr: 'Canlı' } },
    },
    WeeklyForecast: {
      path: 'live/overtime',
      audiences: ['manager'],
      component: lazyScreen(() => import('./weekly-forecast-screen')),
    },
  },
};
