import type { Feature } from '../../feature';

export const schedulesFeature: Feature = {};
