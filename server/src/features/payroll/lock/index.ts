import type { Feature } from '../../../feature';
import { listLockChanges } from './list-lock-changes';
import { setLock } from './set-lock';

export const lockFeature: Feature = { useCases: { setLock, listLockChanges } };

export { firstUnlockedDate } from './first-unlocked-date';
