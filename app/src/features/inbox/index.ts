import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Inbox: undefined;
  }
}

export const inboxFeature: AppFeature = { screens: {} };
