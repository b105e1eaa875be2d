import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Live: undefined;
  }
}

export const liveFeature: AppFeature = { screens: {} };
