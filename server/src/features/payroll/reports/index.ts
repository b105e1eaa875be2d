import type { Feature } from '../../../feature';
import { getReport } from './get-report';

export const reportsFeature: Feature = { useCases: { getReport } };

export { GrossParts } from './gross-parts';
