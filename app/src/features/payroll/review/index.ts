import Flag from 'lucide-react-native/icons/flag';
import { screenAt, type AppFeature } from '#runtime';
import { useReviewCount } from './use-review-count';

export { useReviewCount };
export { ReviewCard } from './review-card';
export { shiftOf } from './what-came-first';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Review: undefined;
    ApproveRequest: { requestId: string };
  }
}

export const reviewFeature: AppFeature = {
  screens: {
    Review: screenAt('review', 'shifts.review', () => import('./review-screen'), {
      keeps: ['period', 'team'],
      tab: { icon: Flag, label: { en: 'Review', tr: 'İnceleme' }, useBadge: useReviewCount },
    }),
    ApproveRequest: screenAt(
      'review/requests/:requestId',
      'shifts.review',
      () => import('./approve-request-screen'),
      { keeps: ['team'] },
    ),
  },
};
