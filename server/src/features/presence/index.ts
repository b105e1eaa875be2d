import type { Feature } from '../../feature';
import { getPresence } from './get-presence';

export const presenceFeature: Feature = { useCases: { getPresence } };

export { takeRollCall, type RollCall } from './take-roll-call';
