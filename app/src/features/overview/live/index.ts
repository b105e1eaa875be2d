import Radio from 'lucide-react-native/icons/radio';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Live: undefined;
    WeeklyForecast: undefined;
    RollCall: undefined;
  }
}

export const liveFeature: AppFeature = {
  screens: {
    Live: screenAt('live', 'live.read', () => import('./live-screen'), {
      keeps: ['team'],
      tab: { icon: Radio, label: { en: 'Live', tr: 'Canlı' } },
    }),
    RollCall: screenAt('live/roll-call', 'live.read', () => import('./roll-call/roll-call-screen')),
    WeeklyForecast: screenAt(
      'live/overtime',
      'live.read',
      () => import('./weekly-forecast-screen'),
      { keeps: ['team'] },
    ),
  },
};
