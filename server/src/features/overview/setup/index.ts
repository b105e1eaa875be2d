import type { Feature } from '../../../feature';
import { getSetup } from './get-setup';

export const setupFeature: Feature = { useCases: { getSetup } };
