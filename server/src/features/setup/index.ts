import type { Feature } from '../../feature';

export const setupFeature: Feature = {};
