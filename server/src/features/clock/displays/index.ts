import type { Feature } from '../../../feature';
import { addDisplay, revokeDisplay, updateDisplay } from './change-displays';
import { checkInDisplay } from './check-in-display';
import { listDisplays } from './list-displays';
import { issuePairingCode, pairDisplay } from './pair-display';
import { getReserveCodes } from './reserve-codes';

export const displaysFeature: Feature = {
  useCases: {
    listDisplays,
    addDisplay,
    updateDisplay,
    revokeDisplay,
    issuePairingCode,
    pairDisplay,
    checkInDisplay,
    getReserveCodes,
  },
};

export { findDisplay, readDisplay } from './display-row';
export { isGoodReserveCode, readDisplaysOfCodes } from './reserve-codes';
