import type { AppFeature } from '../../runtime';

export const inboxFeature: AppFeature = { screens: {} };
