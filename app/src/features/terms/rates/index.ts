import { lazyScreen, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Rates: { memberId: string };
    CorrectRate: { memberId: string; from: string };
    JobRates: { memberId: string; jobId: string };
    CorrectJobRate: { memberId: string; jobId: string; from: string };
  }
}

const component = lazyScreen(() => import('./rates-screen'));
const ofJob = lazyScreen(() => import('./job-rates-screen'));

export const ratesFeature: AppFeature = {
  screens: {
    Rates: { path: 'team/:memberId/rates', access: 'pay.manage', component },
    CorrectRate: { path: 'team/:memberId/rates/:from', access: 'pay.manage', component },
    JobRates: { path: 'team/:memberId/jobs/:jobId', access: 'pay.manage', component: ofJob },
    CorrectJobRate: {
      path: 'team/:memberId/jobs/:jobId/:from',
      access: 'pay.manage',
      component: ofJob,
    },
  },
};
