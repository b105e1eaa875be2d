import type { Instant } from '@attendance/domain/calendar';
import { needsPunchedBreaks, policyOn } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { loadPayPolicies } from './list-pay-rules';

/** Whether people may punch a break at a given time: a manager has said so, or the pay rules need it. */
export async function loadBreakSetting(
  db: Queryable,
  company: CompanyRow,
): Promise<(at: Instant) => boolean> {
  if (company.allowBreaks) return () => true;
  const policies = await loadPayPolicies(db, company.id);
  return (at) => needsPunchedBreaks(policyOn(policies, wallClockOf(company.timeZone).dateAt(at)));
}
