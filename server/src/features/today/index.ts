import type { Feature } from '../../feature';

export const todayFeature: Feature = {};
