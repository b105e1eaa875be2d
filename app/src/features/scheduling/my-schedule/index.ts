import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    MySchedule: undefined;
    Unavailability: undefined;
    NewUnavailability: undefined;
    CalendarAddress: undefined;
  }
}

export const myScheduleFeature: AppFeature = {
  screens: {
    MySchedule: screenAt('my-schedule', 'shifts.work', () => import('./my-schedule-screen')),
    Unavailability: screenAt(
      'my-schedule/unavailable',
      'shifts.work',
      () => import('./unavailability/unavailability-screen'),
    ),
    NewUnavailability: screenAt(
      'my-schedule/unavailable/new',
      'shifts.work',
      () => import('./unavailability/new-unavailability-screen'),
    ),
    CalendarAddress: screenAt(
      'my-schedule/calendar',
      'shifts.work',
      () => import('./calendar/calendar-screen'),
    ),
  },
};
