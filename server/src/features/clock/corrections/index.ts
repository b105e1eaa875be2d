import type { Feature } from '../../../feature';
import { addShift, correctShift, restoreShift, voidShift } from './change-shifts';
import { createRequest } from './create-request';
import { approveRequest, declineRequest, withdrawRequest } from './decide-request';
import { getShift } from './get-shift';
import { listVoidedShifts } from './list-voided-shifts';

export const correctionsFeature: Feature = {
  useCases: {
    getShift,
    addShift,
    correctShift,
    voidShift,
    restoreShift,
    listVoidedShifts,
    createRequest,
    withdrawRequest,
    approveRequest,
    declineRequest,
  },
};

export { applyCorrection, hasDoubtfulEnd } from './apply-correction';
export { fixForRequest, obstacleToRequest } from './fix-for-request';
export { gatherEvidence, type MemberEvent } from './gather-evidence';
