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
    Zones: screenAt('setup/zones', 'company.manage', () => import('./zones-screen')),
    Zone: screenAt('setup/zone/:zoneId?', 'company.manage', () => import('./zone-screen'), {
      parentPath: 'setup/zones',
    }),
  },
};
