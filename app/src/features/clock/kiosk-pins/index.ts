import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    KioskPins: undefined;
  }
}

export const kioskPinsFeature: AppFeature = {
  screens: {
    KioskPins: {
      path: 'setup/pins',
      audiences: ['manager'],
      component: lazyScreen(() => import('./pins-screen')),
    },
  },
};

export { KioskPinRow } from './kiosk-pin-row';
