import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Month: { month?: string; date?: string } | undefined;
    Timesheet: { memberId: string; month?: string; from?: string; to?: string; date?: string };
  }
}

export const monthFeature: AppFeature = { screens: {} };
