import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Holidays: undefined;
  }
}

export const holidaysFeature: AppFeature = { screens: {} };
