import type { Today } from '@attendance/contract';
import { monthOf, rangeOfMonth, type Instant, type LocalDate } from '@attendance/domain/calendar';
import { forOvertimeAlone } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, MemberRow, Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { briefFiguresOf } from '../../payroll/figures';

/** With the schedules that it rests on, which then need no second read. */
export async function readMonthPay(
  db: Queryable,
  { company, membership }: { company: CompanyRow; membership: MemberRow },
  now: Instant,
  schedulesThrough?: LocalDate,
): Promise<{ month: Today['month']; schedules: Schedules }> {
  const month = monthOf(wallClockOf(company.timeZone).dateAt(now));
  const overrides = { policies: forOvertimeAlone };
  const scope = { memberIds: [membership.id], roster: [membership], schedulesThrough, overrides };
  for await (const { totals, schedules } of briefFiguresOf(db, company, rangeOfMonth(month), scope))
    return { month: { month, pay: totals.pay }, schedules };
  throw new Refusal('not_found');
}
