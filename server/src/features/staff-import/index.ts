import type { Feature } from '../../feature';

export const staffImportFeature: Feature = {};
