import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Review: undefined;
  }
}

export const reviewFeature: AppFeature = { screens: {} };
