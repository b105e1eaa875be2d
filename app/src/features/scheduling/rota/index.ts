import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { screenAt, type AppFeature } from '#runtime';
import { OutboxCompanion } from './edits/use-outbox';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    /** Any date of the week. A desk can show only that day, and a phone one person. */
    Rota: { date?: string; team?: string; view?: 'day'; person?: string } | undefined;
  }
}

export const rotaFeature: AppFeature = {
  Companion: OutboxCompanion,
  screens: {
    Rota: screenAt('rota', 'rota.read', () => import('./rota-screen'), {
      keeps: ['week', 'team'],
      tab: { icon: CalendarDays, label: { en: 'Rota', tr: 'Çizelge' } },
    }),
  },
};
