import type { Feature } from '../../feature';

export const teamFeature: Feature = {};
