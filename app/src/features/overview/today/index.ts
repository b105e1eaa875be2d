import Clock from 'lucide-react-native/icons/clock';
import { type AppFeature } from '#runtime';
import TodayScreen from './today-screen';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Today: undefined;
  }
}

export const todayFeature: AppFeature = {
  screens: {
    Today: {
      path: 'today',
      access: 'shifts.work',
      // Not loaded late, since it is what someone at the door is waiting for.
      component: TodayScreen,
      tab: { icon: Clock, label: { en: 'Today', tr: 'Bugün' } },
    },
  },
};

export { usePunch } from './use-punch';
export { useWork, type WorkInView } from './use-work';
export { LeftBehindCards } from './left-behind-cards';
export { useEarlyReturnWarning } from './use-early-return-warning';
