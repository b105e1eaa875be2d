import type { Feature } from '../../feature';

export const presenceFeature: Feature = {};
