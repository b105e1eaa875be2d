import type { Feature } from '../../../feature';
import { previewCost } from './preview-cost';

export const costPreviewFeature: Feature = { useCases: { previewCost } };
