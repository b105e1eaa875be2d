import type { Feature } from '../../../feature';
import { claimOpenShift } from './claim-open-shift';
import { fillOpenShifts } from './fill-open-shifts';
import { listCandidates } from './list-candidates';

export const findingCoverFeature: Feature = {
  useCases: { listCandidates, fillOpenShifts, claimOpenShift },
};

export { priceMoves } from './price-moves';
