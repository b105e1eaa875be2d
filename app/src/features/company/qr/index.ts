import { lazyScreen, screenAt, type AppFeature } from '#runtime';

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
      access: 'company.manage',
      fullScreen: true,
      component: lazyScreen(() => import('./show-qr-screen')),
    },
    QrSettings: screenAt('setup/qr', 'company.manage', () => import('./qr-settings-screen')),
  },
};

export { QrStage } from './qr-stage';
