import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Rates: { memberId: string };
  }
}

export const ratesFeature: AppFeature = { screens: {} };
