import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsFeature: AppFeature = { screens: {} };
