import type { Feature } from '../../../feature';
import { approveTimesheets } from './approve-timesheets';
import { askForConfirmation } from './ask-for-confirmation';
import { confirmTimesheet } from './confirm-timesheet';
import { getSignOffs } from './get-sign-offs';
import { listReadyTimesheets, listTimesheets } from './list-timesheets';
import { withdrawApproval } from './withdraw-approval';

export const approvalsFeature: Feature = {
  useCases: {
    listTimesheets,
    listReadyTimesheets,
    getSignOffs,
    approveTimesheets,
    withdrawApproval,
    confirmTimesheet,
  },
  jobs: [askForConfirmation],
};

export { loadDayChecker, type CheckedDay } from './check-days';
export { tellOfPeriod } from './tell-of-period';
export { findUnapproved } from './find-unapproved';
