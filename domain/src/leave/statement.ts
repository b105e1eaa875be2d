import { daysBetween, monthOf, type DateRange } from '../calendar';
import { fromParts, type AccrualRule, type Parts } from './accrual';
import type { BalanceChange } from './balance';

/** A weekend with a holiday beside it does not break a spell of leave in two. */
const LONGEST_GAP_DAYS = 4;

export interface StatementEntry extends DateRange {
  cause: BalanceChange['cause'];
  /** In days or minutes, as the balance after it is. */
  change: number;
  balance: number;
}

/** Joins a spell of leave, or a month's daily earnings, into one entry. The changes shown add up to the balances shown. */
export function statementOf(
  accrual: AccrualRule,
  opening: Parts,
  changes: readonly BalanceChange[],
): StatementEntry[] {
  const runs: (DateRange & Pick<BalanceChange, 'cause' | 'balance'>)[] = [];
  for (const { date, cause, balance } of changes) {
    const last = runs.at(-1);
    const continues =
      last?.cause === cause &&
      (cause === 'taken'
        ? daysBetween(last.to, date) <= LONGEST_GAP_DAYS
        : cause === 'earned' && monthOf(last.to) === monthOf(date));
    if (continues) Object.assign(last, { to: date, balance });
    else runs.push({ from: date, to: date, cause, balance });
  }
  return runs.map((run, index) => {
    const before = fromParts(accrual, runs[index - 1]?.balance ?? opening);
    const balance = fromParts(accrual, run.balance);
    return { ...run, balance, change: Math.round((balance - before) * 100) / 100 };
  });
}
