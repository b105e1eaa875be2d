import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Jobs: undefined;
    /** With no id, a new one. */
    EditJob: { jobId?: string } | undefined;
  }
}

export const jobsFeature: AppFeature = {
  screens: {
    Jobs: screenAt('setup/jobs', 'pay.manage', () => import('./jobs-screen')),
    EditJob: screenAt('setup/job/:jobId?', 'pay.manage', () => import('./edit-job-screen'), {
      parentPath: 'setup/jobs',
    }),
  },
};
