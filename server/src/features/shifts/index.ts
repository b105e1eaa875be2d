import type { Feature } from '../../feature';
import { overdueShiftsJob } from './close-overdue-shifts';
import { listShifts } from './list-shifts';

export const shiftsFeature: Feature = { useCases: { listShifts }, jobs: [overdueShiftsJob] };

export { closeOverdueShifts, readCompanyUpToDate } from './close-overdue-shifts';
export { isLockedAt } from './is-locked-at';
export { presentShift } from './present-shift';
export * from './read-shifts';
export type { Actor, Timecard } from './timecard';
export { transferShifts } from './transfer-shifts';
export { withTimecard, withTimecards } from './with-timecards';
