import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Review: undefined;
    ApproveRequest: { requestId: string };
  }
}

export const reviewFeature: AppFeature = {
  screens: {
    Review: screenAt('review', 'shifts.review', () => import('./review-screen')),
    ApproveRequest: screenAt(
      'review/requests/:requestId',
      'shifts.review',
      () => import('./approve-request-screen'),
    ),
  },
};
