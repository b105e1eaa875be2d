import type { Feature } from '../../../feature';
import { endShift } from './end-shift';
import { getToday } from './get-today';

export const todayFeature: Feature = { useCases: { getToday, endShift } };
