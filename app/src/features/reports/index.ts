import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Reports: { month?: string; from?: string; to?: string } | undefined;
  }
}

export const reportsFeature: AppFeature = { screens: {} };
