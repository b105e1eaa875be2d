import type { Feature } from '../../feature';

export const timesheetsFeature: Feature = {};
