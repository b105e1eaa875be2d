import type { Feature } from '../../feature';

export const kioskFeature: Feature = {};
