import type { Feature } from '../../feature';
import { overdueShiftsJob } from './close-overdue-shifts';
import { listShifts } from './list-shifts';

export const shiftsFeature: Feature = { useCases: { listShifts }, jobs: [overdueShiftsJob] };

export { closeOverdueShifts } from './close-overdue-shifts';
export { overlapping, shiftsDuring } from './list-shifts';
export { presentShift } from './present-shift';
export type { Actor, Cause, Timecard } from './timecard';
export { transferShifts } from './transfer-shifts';
export { withTimecard, withTimecards } from './with-timecards';
