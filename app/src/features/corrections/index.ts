import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Shift: { shiftId: string };
    MissingShift: { date: string; memberId?: string };
  }
}

export const correctionsFeature: AppFeature = { screens: {} };
