import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    ShowQr: undefined;
    QrSettings: undefined;
  }
}

export const qrFeature: AppFeature = {
  screens: {
    ShowQr: {
      path: 'qr',
      audiences: ['manager'],
      fullScreen: true,
      component: lazyScreen(() => import('./show-qr-screen')),
    },
    QrSettings: {
      path: 'setup/qr',
      audiences: ['manager'],
      component: lazyScreen(() => import('./qr-settings-screen')),
    },
  },
};

export { QrStage } from './qr-stage';
