import type { Feature } from '../../feature';
import { listLockChanges } from './list-lock-changes';
import { setLock } from './set-lock';

export const periodLockFeature: Feature = { useCases: { setLock, listLockChanges } };

export { firstUnlockedDate } from './first-unlocked-date';
