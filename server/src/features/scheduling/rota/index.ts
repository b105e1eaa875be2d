import type { Feature } from '../../../feature';
import { changeDay } from './change-days';
import { getMySchedule, getRota } from './get-rota';

export const rotaFeature: Feature = { useCases: { getRota, getMySchedule, changeDay } };
