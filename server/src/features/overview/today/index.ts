import type { Feature } from '../../../feature';
import { getToday } from './get-today';

export const todayFeature: Feature = { useCases: { getToday } };
