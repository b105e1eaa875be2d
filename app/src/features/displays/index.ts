import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Displays: undefined;
    PairDisplay: undefined;
    Door: undefined;
  }
}

export const displaysFeature: AppFeature = { screens: {} };
