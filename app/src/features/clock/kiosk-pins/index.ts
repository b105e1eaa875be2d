import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    KioskPins: undefined;
  }
}

export const kioskPinsFeature: AppFeature = {
  screens: {
    KioskPins: screenAt('setup/pins', 'members.manage', () => import('./pins-screen'), {
      parentPath: 'setup/displays',
    }),
  },
};

export { KioskPinRow } from './kiosk-pin-row';
