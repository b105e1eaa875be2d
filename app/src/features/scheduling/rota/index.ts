import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    /** Any date of the week to show. */
    Rota: { date?: string } | undefined;
  }
}

export const rotaFeature: AppFeature = {
  screens: {
    Rota: screenAt('rota', 'rota.read', () => import('./rota-screen'), {
      keeps: ['week', 'team'],
      tab: { icon: CalendarDays, label: { en: 'Rota', tr: 'Çizelge' } },
    }),
  },
};
