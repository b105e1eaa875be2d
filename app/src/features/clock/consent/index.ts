import { lazyScreen, SIGNED_IN, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Consent: undefined;
  }
}

export const consentFeature: AppFeature = {
  screens: {
    Consent: {
      path: 'location',
      audiences: SIGNED_IN,
      component: lazyScreen(() => import('./consent-screen')),
    },
  },
};

export { ConsentSwitch } from './consent-switch';
export { useConsent } from './use-consent';
export { useLocationHelp } from './use-location-help';
