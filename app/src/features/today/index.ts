import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Today: undefined;
  }
}

export const todayFeature: AppFeature = { screens: {} };
