import { lazyScreen, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Rates: { memberId: string };
    CorrectRate: { memberId: string; from: string };
  }
}

const component = lazyScreen(() => import('./rates-screen'));

export const ratesFeature: AppFeature = {
  screens: {
    Rates: { path: 'team/:memberId/rates', access: 'pay.manage', component },
    CorrectRate: { path: 'team/:memberId/rates/:from', access: 'pay.manage', component },
  },
};
