import { screenAt, type AppFeature } from '#runtime';
import { PushCompanion } from './push-companion';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Notifications: undefined;
  }
}

export const pushesFeature: AppFeature = {
  screens: {
    Notifications: screenAt('notifications', 'member', () => import('./notifications-screen'), {
      parentPath: 'settings',
    }),
  },
  Companion: PushCompanion,
};

export { NotificationsOffer } from './notifications-offer';
export { usePushHelp } from './use-push-help';
export { sendTestPush } from './connect-pushes';
