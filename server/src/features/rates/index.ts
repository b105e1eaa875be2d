import type { Feature } from '../../feature';

export const ratesFeature: Feature = {};
