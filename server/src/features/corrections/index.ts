import type { Feature } from '../../feature';

export const correctionsFeature: Feature = {};
