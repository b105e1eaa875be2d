import type { AppFeature } from '../../runtime';

declare module '../../runtime/screens' {
  interface ScreenParams {
    ShowQr: undefined;
    QrSettings: undefined;
  }
}

export const showQrFeature: AppFeature = { screens: {} };
