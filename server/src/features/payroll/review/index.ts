import type { Feature } from '../../../feature';
import { acceptShifts } from './accept-shifts';
import { dismissRefusedPunch } from './dismiss-refused-punch';
import { getReview, getReviewCounts } from './get-review';

export const reviewFeature: Feature = {
  useCases: { getReview, getReviewCounts, acceptShifts, dismissRefusedPunch },
};
