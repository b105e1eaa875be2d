import type { Feature } from '../../../feature';
import { getClosing } from './closing/get-closing';
import { getUnsettled } from './get-unsettled';
import { listLockChanges } from './list-lock-changes';
import { listLockDifferences, previewRelock } from './relocking/list-differences';
import { setLock } from './set-lock';

export const lockFeature: Feature = {
  useCases: {
    setLock,
    getUnsettled,
    listLockChanges,
    getClosing,
    previewRelock,
    listLockDifferences,
  },
};

export { firstUnlockedDate } from './first-unlocked-date';
export { assertEmploymentUnlocked } from './locked-employment';
export { findPaidNoShows } from './paid-no-shows';
