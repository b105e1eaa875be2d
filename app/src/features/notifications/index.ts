import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const notificationsFeature: AppFeature = { screens: {} };
