import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { reactNativeInBrowser } from './vite.shared.mts';

export default defineConfig({
  ...reactNativeInBrowser,
  root: `${import.meta.dirname}/web`,
  build: {
    outDir: '../dist/browser',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  plugins: [
    VitePWA({
      strategies: 'injectManifest',
      srcDir: '.',
      filename: 'service-worker.ts',
      injectRegister: false,
      injectManifest: {
        rollupFormat: 'iife',
        globPatterns: ['**/*.{html,js,css,svg}', '**/inter-cut-*.woff2'],
        // A map is of no use offline.
        globIgnores: ['**/map-library-*', '**/maplibre-*'],
      },
      manifest: {
        name: 'Employee Shift Attendance',
        short_name: 'Shifts',
        description: 'Clock in by QR code or location, and see your overtime pay.',
        theme_color: '#0B6E5F',
        background_color: '#F4F6F5',
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
    compression({ algorithms: ['gzip', 'brotliCompress'] }),
  ],
});
