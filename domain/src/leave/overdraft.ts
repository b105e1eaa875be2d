import type { DateRange } from '../calendar';
import type { Parts } from './accrual';
import {
  balanceChangesOf,
  balanceOn,
  type BalanceDay,
  type BalancePoint,
  type BalanceTerms,
} from './balance';
import { includesDate } from './ranges';

export interface DrawOnBalance {
  /** At the end of its last day. */
  after: Parts;
  /** The least that is left from then on, once later leave is taken too. */
  left: Parts;
  /** How much less of it there would have to be for it to take the balance below zero on no date. */
  excess: Parts;
}

/** @param days Oldest first, with this leave and all the person's other leave on them. */
export function drawOnBalance(
  leave: DateRange,
  terms: BalanceTerms,
  days: readonly BalanceDay[],
  known?: BalancePoint,
): DrawOnBalance {
  const lastDate = days.at(-1)?.date ?? leave.to;
  const through = lastDate > leave.to ? lastDate : leave.to;
  const otherDays = days.map((day) =>
    includesDate(leave, day.date) ? { ...day, leave: null } : day,
  );
  const withIt = balanceChangesOf(terms, days, through, known);
  const withoutIt = balanceChangesOf(terms, otherDays, through, known);

  const after = balanceOn(withIt, leave.to, known);
  let [left, excess] = [after, 0];
  for (const { date } of withIt.filter((change) => change.date >= leave.from)) {
    const balance = balanceOn(withIt, date, known);
    // After a lapse or a manager's setting, a shortfall may be none of this leave's doing.
    const drawn = balanceOn(withoutIt, date, known) - balance;
    if (drawn <= 0) continue;
    if (date > leave.to) left = Math.min(left, balance);
    excess = Math.max(excess, Math.min(drawn, -balance));
  }
  return { after, left, excess };
}
