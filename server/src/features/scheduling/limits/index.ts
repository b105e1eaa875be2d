import type { Feature } from '../../../feature';
import { getWorkLimits, setWorkLimits } from './work-limits';

export const limitsFeature: Feature = { useCases: { getWorkLimits, setWorkLimits } };

export { readWorkLimits } from './work-limits';
