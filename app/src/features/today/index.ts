import Clock from 'lucide-react-native/icons/clock';
import { lazyScreen, MEMBERS, type AppFeature } from '../../runtime';
import { WatchCompanion } from './watch-companion';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Today: undefined;
  }
}

export const todayFeature: AppFeature = {
  screens: {
    Today: {
      path: 'today',
      audiences: MEMBERS,
      component: lazyScreen(() => import('./today-screen')),
      tab: { icon: Clock, label: { en: 'Today', tr: 'Bugün' } },
    },
  },
  Companion: WatchCompanion,
};

export { useAnnounce } from './use-announce';
export { useWork, type WorkInView } from './use-work';
