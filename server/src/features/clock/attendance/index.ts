import type { Feature } from '../../../feature';
import { getAttendance } from './get-attendance';
import { getWeeklyForecast } from './get-weekly-forecast';

export const attendanceFeature: Feature = { useCases: { getAttendance, getWeeklyForecast } };

export { readAttendance } from './get-attendance';
export { loadAttendanceRowMaker } from './locked-attendance';
export { readCurrentAttendance, type CurrentAttendance } from './read-current-attendance';
export { readNoShows, type NoShow } from './read-no-shows';
