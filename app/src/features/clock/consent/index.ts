import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Consent: undefined;
  }
}

export const consentFeature: AppFeature = {
  screens: {
    Consent: screenAt('location', 'user', () => import('./consent-screen')),
  },
};

export { ConsentSwitch } from './consent-switch';
export { useConsent } from './use-consent';
export { useLocationHelp } from './use-location-help';
