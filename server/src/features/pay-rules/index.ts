import type { Feature } from '../../feature';

export const payRulesFeature: Feature = {};
