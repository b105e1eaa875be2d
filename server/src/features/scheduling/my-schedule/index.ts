import type { Feature } from '../../../feature';
import { getMySchedule } from './get-my-schedule';

export const myScheduleFeature: Feature = { useCases: { getMySchedule } };
