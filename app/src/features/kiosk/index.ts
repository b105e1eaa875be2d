import { lazyScreen, type AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    KioskPins: undefined;
  }
}

export const kioskFeature: AppFeature = {
  screens: {
    KioskPins: {
      path: 'setup/pins',
      audiences: ['manager'],
      component: lazyScreen(() => import('./pins-screen')),
    },
  },
};

export { KioskPanel } from './kiosk-panel';
export { KioskPinRow } from './kiosk-pin-row';
export { useKiosk } from './use-kiosk';
