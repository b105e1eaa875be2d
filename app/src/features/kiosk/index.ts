import type { AppFeature } from '../../runtime';

export const kioskFeature: AppFeature = { screens: {} };
