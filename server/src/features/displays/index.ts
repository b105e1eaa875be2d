import type { Feature } from '../../feature';

export const displaysFeature: Feature = {};
