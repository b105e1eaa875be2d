import type { Today } from '@attendance/contract';
import {
  addDays,
  monthOf,
  rangeOfMonth,
  type Instant,
  type LocalDate,
} from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, MemberRow, Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { briefFiguresOf, type MemberFigures, type PayTerms } from '../../payroll/figures';

/** Work can count for tomorrow, and earn on the last day of that week. No later day has overtime yet. */
const DAYS_THAT_WORK_REACHES = 8;

type Basis = Pick<MemberFigures, 'schedules' | 'terms'>;

/** With the schedules and wages that it rests on, which then need no second read. */
export async function readMonthPay(
  db: Queryable,
  { company, membership }: { company: CompanyRow; membership: MemberRow },
  terms: PayTerms,
  now: Instant,
  schedulesThrough?: LocalDate,
): Promise<{ month: Today['month']; basis: Basis }> {
  const today = wallClockOf(company.timeZone).dateAt(now);
  const month = monthOf(today);
  const { from, to } = rangeOfMonth(month);
  const reached = addDays(today, DAYS_THAT_WORK_REACHES);
  const range = { from, to: reached < to ? reached : to };
  const scope = {
    memberIds: [membership.id],
    roster: [membership],
    terms,
    schedulesThrough,
    isForOvertimeAlone: true,
  };
  for await (const figures of briefFiguresOf(db, company, range, scope))
    return { month: { month, pay: figures.totals.pay }, basis: figures };
  throw new Refusal('not_found');
}
