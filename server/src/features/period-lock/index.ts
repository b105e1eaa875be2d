import type { Feature } from '../../feature';

export const periodLockFeature: Feature = {};
