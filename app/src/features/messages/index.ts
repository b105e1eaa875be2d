import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Messages: undefined;
  }
}

export const messagesFeature: AppFeature = { screens: {} };
