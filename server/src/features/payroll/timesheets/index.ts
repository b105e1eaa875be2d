import type { Feature } from '../../../feature';
import { getTimesheet } from './get-timesheet';

export const timesheetsFeature: Feature = { useCases: { getTimesheet } };
