import type { Feature } from '../../feature';
import { getAttendance } from './get-attendance';
import { getWeeklyForecast } from './get-weekly-forecast';

export const attendanceFeature: Feature = { useCases: { getAttendance, getWeeklyForecast } };

export { loadExpectations } from './load-expectations';
export { storeAttendance } from './locked-attendance';
export { readPeople } from './read-people';
