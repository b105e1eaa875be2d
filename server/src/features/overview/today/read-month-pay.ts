import type { Today } from '@attendance/contract';
import { monthOf, rangeOfMonth, type Instant, type Span } from '@attendance/domain/calendar';
import { lastDayWithOvertime } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { Queryable } from '#db';
import type { SharedTerms } from '../../clock/shared-terms';
import { readOvertime, type Overtime } from '../../payroll/figures';
import type { Account } from './read-account';

export async function readMonthPay(
  db: Queryable,
  account: Account,
  terms: SharedTerms,
  now: Instant,
  alsoDuring?: Span,
): Promise<{ month: Today['month']; basis: Overtime }> {
  const today = wallClockOf(account.company.timeZone).dateAt(now);
  const month = monthOf(today);
  const { from, to } = rangeOfMonth(month);
  const reached = lastDayWithOvertime(terms.policies, today);
  const range = { from, to: reached < to ? reached : to };
  const basis = await readOvertime(db, account, terms, range, alsoDuring);
  return { month: { month, pay: basis.pay }, basis };
}
