import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Scan: undefined;
  }
}

export const scanFeature: AppFeature = { screens: {} };
