import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { reactNativeInBrowser } from '../../../app/vite.shared.mts';

export default defineConfig({
  ...reactNativeInBrowser,
  logLevel: 'error',
  build: { assetsInlineLimit: 0, reportCompressedSize: false },
  plugins: [
    VitePWA({
      strategies: 'injectManifest',
      srcDir: '../../../app/web',
      filename: 'service-worker.ts',
      injectRegister: false,
      injectManifest: { rollupFormat: 'iife', globIgnores: ['**/map-library-*', '**/maplibre-*'] },
      manifest: false,
    }),
  ],
});
