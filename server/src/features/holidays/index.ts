import type { Feature } from '../../feature';

export const holidaysFeature: Feature = {};
