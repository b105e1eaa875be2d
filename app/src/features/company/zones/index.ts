import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Zones: undefined;
    /** With no id, a new one. */
    Zone: { zoneId?: string } | undefined;
  }
}

export const zonesFeature: AppFeature = {
  screens: {
    Zones: screenAt('setup/zones', ['manager'], () => import('./zones-screen')),
    Zone: screenAt('setup/zone/:zoneId?', ['manager'], () => import('./zone-screen')),
  },
};
