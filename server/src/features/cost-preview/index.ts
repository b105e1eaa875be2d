import type { Feature } from '../../feature';

export const costPreviewFeature: Feature = {};
