import type { UserConfig } from 'vite';

// React Native's libraries ship their browser versions as `.web.js`. Our own code has no such twins.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** What it takes to run the React Native screens in a browser. */
export const reactNativeInBrowser: UserConfig = {
  base: '/app/',
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
};
