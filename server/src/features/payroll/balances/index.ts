import type { Feature } from '../../../feature';
import { getBalanceReport } from './balance-report';
import { listFinalBalances, payOutBalance } from './final-balances';
import { getBalanceStatement, listLeaveBalances } from './list-balances';
import { setLeaveBalance, unsetLeaveBalance } from './set-balance';
import { getYearlyDays, setYearlyDays } from './yearly-days';

export const balancesFeature: Feature = {
  useCases: {
    listLeaveBalances,
    getBalanceStatement,
    getBalanceReport,
    setLeaveBalance,
    unsetLeaveBalance,
    getYearlyDays,
    setYearlyDays,
    listFinalBalances,
    payOutBalance,
  },
};

export { needsHireDate } from './accounts';
export { readBalanceReport } from './balance-report';
export type { PersonBalances } from './balance-scope';
export { readBalances } from './read-balances';
export { readUsualWork } from './read-usual-work';
export { discardStoredBalances, storeBalances } from './store-balances';
export { isPossibleBalance, putBalanceSettings } from './set-balance';
