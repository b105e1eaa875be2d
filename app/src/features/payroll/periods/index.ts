import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    PayPeriods: undefined;
  }
}

export const periodsFeature: AppFeature = {
  screens: {
    PayPeriods: screenAt('setup/pay-periods', 'pay.manage', () => import('./pay-periods-screen')),
  },
};

export { LockedNotice, NoScheduleNotice } from './notices';
export { PeriodPicker, PeriodStepper } from './period-picker';
export { usePeriod, usePeriodLabel, type ShownPeriod } from './use-period';
export { PayPeriodsRow } from './pay-periods-row';
