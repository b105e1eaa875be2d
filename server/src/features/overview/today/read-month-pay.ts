import type { Today } from '@attendance/contract';
import { monthOf, rangeOfMonth, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { briefFiguresOf } from '../../payroll/figures';

export async function readMonthPay(
  db: Queryable,
  company: CompanyRow,
  memberId: string,
  now: Instant,
): Promise<Today['month']> {
  const month = monthOf(wallClockOf(company.timeZone).dateAt(now));
  const scope = { memberIds: [memberId] };
  for await (const { totals } of briefFiguresOf(db, company, rangeOfMonth(month), scope))
    return { month, pay: totals.pay };
  throw new Refusal('not_found');
}
