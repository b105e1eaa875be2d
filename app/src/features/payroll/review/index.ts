import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Review: undefined;
    ApproveRequest: { requestId: string };
  }
}

export const reviewFeature: AppFeature = {
  screens: {
    Review: screenAt('review', ['manager'], () => import('./review-screen')),
    ApproveRequest: screenAt(
      'review/requests/:requestId',
      ['manager'],
      () => import('./approve-request-screen'),
    ),
  },
};
