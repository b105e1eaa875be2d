import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    /** With a `date`, that day comes first, unfolded. */
    Month: { month?: string; date?: string } | undefined;
    Timesheet: { memberId: string; month?: string; from?: string; to?: string; date?: string };
  }
}

export const timesheetsFeature: AppFeature = {
  screens: {
    Month: screenAt('month', 'shifts.work', () => import('./own-timesheet-screen'), {
      keeps: ['period'],
      tab: { icon: CalendarDays, label: { en: 'Month', tr: 'Ay' } },
    }),
    Timesheet: screenAt('timesheet/:memberId', 'reports.read', () => import('./timesheet-screen'), {
      keeps: ['period'],
      parentPath: 'reports',
    }),
  },
};

export { DayDetails } from './day-details';
export { useMissedMealText } from './missed-meal';
