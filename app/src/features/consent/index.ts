import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Consent: undefined;
  }
}

export const consentFeature: AppFeature = { screens: {} };
