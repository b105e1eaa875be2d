import type { Feature } from '../../../feature';
import {
  createOpenShift,
  removeOpenShift,
  updateOpenShift,
} from './open-shifts/change-open-shifts';
import { dropUnneededShiftsJob } from './open-shifts/drop-unneeded-shifts';
import { giveOpenShift } from './open-shifts/give-open-shift';
import { listOpenShifts } from './open-shifts/list-open-shifts';
import { listUncoveredShifts, openUncoveredShifts } from './open-shifts/uncovered-shifts';
import { createSwap, listSwapOptions } from './requests/create-swap';
import {
  acceptSwap,
  approveClaim,
  approveSwap,
  declineCoverRequest,
  withdrawCoverRequest,
} from './requests/decide-cover-request';
import { lapseRequestsJob } from './requests/lapse-requests';

export const coverFeature: Feature = {
  useCases: {
    listOpenShifts,
    createOpenShift,
    updateOpenShift,
    removeOpenShift,
    giveOpenShift,
    listUncoveredShifts,
    openUncoveredShifts,
    listSwapOptions,
    createSwap,
    acceptSwap,
    approveSwap,
    approveClaim,
    declineCoverRequest,
    withdrawCoverRequest,
  },
  jobs: [lapseRequestsJob, dropUnneededShiftsJob],
};

export { readCrew, readTeamId, type Crew } from './read-crew';
export { mayChangeOpenShift } from './open-shifts/change-open-shifts';
export { draftOpenShift, readCrewFor, takeOpenShift } from './open-shifts/give-open-shift';
export { isPlannedBy } from './open-shifts/list-open-shifts';
export { mayTake, publishOpenShifts } from './open-shifts/offer-open-shifts';
export {
  findOpenShift,
  givesAsDraft,
  hasEnded,
  isOnDays,
  moveTo,
  presentOpenShift,
  readOpenShifts,
  saveOpenShift,
} from './open-shifts/open-shift-rows';
export { coverAlert, insertCoverRequest } from './requests/cover-rows';
export {
  findCoverToDecide,
  findOwnCoverRequests,
  showCoverRequest,
  type CoverToDecide,
} from './requests/list-cover-requests';
