import { screenAt, type AppFeature } from '#runtime';

export { BalanceCards } from './balance-cards';
export { BalanceReportRow } from './balance-report-row';
export { FinalBalances } from './final-balances';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Balance: { memberId: string; typeId: string; year?: string };
    BalanceReport: { on?: string } | undefined;
  }
}

export const balancesFeature: AppFeature = {
  screens: {
    Balance: screenAt(
      'leave/people/:memberId/balances/:typeId',
      'timesheets.read',
      () => import('./balance-screen'),
    ),
    BalanceReport: screenAt(
      'leave/balances',
      'reports.read',
      () => import('./balance-report-screen'),
      { keeps: ['team'] },
    ),
  },
};
