import type { Feature } from '../../../feature';
import { previewCost } from './preview-cost';
import { previewUnlock } from './preview-unlock';

export const costPreviewFeature: Feature = { useCases: { previewCost, previewUnlock } };
