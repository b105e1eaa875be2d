import type { Feature } from '../../../feature';
import { getPresence } from './get-presence';

export const liveFeature: Feature = { useCases: { getPresence } };
