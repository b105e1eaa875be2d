import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Adjustments: { memberId: string; month?: string; from?: string; to?: string };
    AddAdjustment: { memberId: string; date?: string };
  }
}

export const adjustmentsFeature: AppFeature = {
  screens: {
    Adjustments: screenAt(
      'team/:memberId/adjustments',
      'pay.manage',
      () => import('./adjustments-screen'),
      { keeps: ['period'] },
    ),
    AddAdjustment: screenAt(
      'team/:memberId/adjustments/new',
      'pay.manage',
      () => import('./add-adjustment-screen'),
    ),
  },
};

export { AdjustmentsRow } from './adjustments-row';
