import type { Feature } from '../../../feature';
import { acceptShifts } from './accept-shifts';
import { dismissRefusedPunch } from './dismiss-refused-punch';
import { getReview, getReviewCounts } from './get-review';
import { excuseNoShow } from './time-off-items';

export const reviewFeature: Feature = {
  useCases: { getReview, excuseNoShow, getReviewCounts, acceptShifts, dismissRefusedPunch },
};
