import { lazyScreen, type AppFeature } from '../../../runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Review: undefined;
    ApproveRequest: { requestId: string };
  }
}

export const reviewFeature: AppFeature = {
  screens: {
    Review: {
      path: 'review',
      audiences: ['manager'],
      component: lazyScreen(() => import('./review-screen')),
    },
    ApproveRequest: {
      path: 'review/requests/:requestId',
      audiences: ['manager'],
      component: lazyScreen(() => import('./approve-request-screen')),
    },
  },
};
