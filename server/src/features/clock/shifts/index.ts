import type { Feature } from '../../../feature';
import { overdueShiftsJob } from './close-overdue-shifts';
import { listShifts } from './list-shifts';

export const shiftsFeature: Feature = { useCases: { listShifts }, jobs: [overdueShiftsJob] };

export { closeIfOverdue, closingOverdueShifts, openSinceOf } from './close-overdue-shifts';
export { lockedUntilFor } from './locked-until';
export { presentShift } from './present-shift';
export {
  isShiftDuring,
  readShiftSpans,
  readWholeShifts,
  shiftsDuring,
  type ShiftReader,
  type ShiftSlots,
} from './read-shifts';
export { recheckEmployment } from './recheck-employment';
export { saveTimecards } from './save-timecards';
export { CLOSED_BY_SERVER, Timecard, type Actor, type Cause } from './timecard';
export { transferShifts } from './transfer-shifts';
export { loadTimecards, withTimecard, withTimecards } from './with-timecards';
