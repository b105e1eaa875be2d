import type { Feature } from '../../feature';
import { addShift, correctShift, voidShift } from './change-shifts';
import { createRequest } from './create-request';
import { approveRequest, declineRequest, withdrawRequest } from './decide-request';
import { getShift } from './get-shift';
import { listRequests } from './list-requests';
import { listVoidedShifts } from './list-voided-shifts';

export const correctionsFeature: Feature = {
  useCases: {
    getShift,
    addShift,
    correctShift,
    voidShift,
    listVoidedShifts,
    createRequest,
    listRequests,
    withdrawRequest,
    approveRequest,
    declineRequest,
  },
};

export { fixForRequest } from './fix-for-request';
export { gatherEvidence, type Occasion } from './gather-evidence';
export { presentRequest } from './list-requests';
export { hasDoubtfulEnd, mend } from './mend';
export { countOpenRequestsBefore, isOpenRefusal, isOpenRequest, loosePunch } from './open-matters';
export { fileKioskRequest } from './request-punch';
