import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    MySchedule: undefined;
  }
}

export const myScheduleFeature: AppFeature = {
  screens: {
    MySchedule: screenAt('my-schedule', 'shifts.work', () => import('./my-schedule-screen')),
  },
};
