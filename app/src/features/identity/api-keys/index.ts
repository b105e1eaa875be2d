import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    ApiKeys: undefined;
    NewApiKey: undefined;
  }
}

export const apiKeysFeature: AppFeature = {
  screens: {
    ApiKeys: screenAt('settings/api-keys', 'keys.manage', () => import('./keys-screen')),
    NewApiKey: screenAt('settings/api-keys/new', 'keys.manage', () => import('./new-key-screen')),
  },
};

export { ApiKeysRow } from './keys-row';
