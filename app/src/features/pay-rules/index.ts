import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    PayRules: undefined;
  }
}

export const payRulesFeature: AppFeature = { screens: {} };
