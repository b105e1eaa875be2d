import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    /** Any date of the week to show. */
    Rota: { date?: string } | undefined;
    MySchedule: undefined;
  }
}

export const rotaFeature: AppFeature = {
  screens: {
    Rota: screenAt('rota', 'rota.read', () => import('./rota-screen')),
    MySchedule: screenAt('my-schedule', 'shifts.work', () => import('./my-schedule-screen')),
  },
};
