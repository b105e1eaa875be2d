import type { Feature } from '../../../feature';
import { giveActualEnd } from './settle-end';

export const looseEndsFeature: Feature = { useCases: { giveActualEnd } };

export { looseEndsIn, looseEndSpanAt, readLooseEnds } from './read-loose-ends';
export { settleEnd } from './settle-end';
