import type { Feature } from '../../../feature';
import { getUnsettled } from './get-unsettled';
import { listLockChanges } from './list-lock-changes';
import { setLock } from './set-lock';

export const lockFeature: Feature = { useCases: { setLock, getUnsettled, listLockChanges } };

export { firstUnlockedDate } from './first-unlocked-date';
export { assertEmploymentUnlocked } from './locked-employment';
export { findPaidNoShows } from './paid-no-shows';
