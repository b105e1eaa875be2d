import type { Feature } from '../../feature';

export const accountFeature: Feature = {};
