import type { LeaveCount } from '@attendance/contract';
import { addDays, LATEST_DATE, type DateRange, type Instant } from '@attendance/domain/calendar';
import {
  drawOnBalance,
  fromParts,
  includesDate,
  unitOf,
  type LeaveRecord,
  type LeaveType,
} from '@attendance/domain/leave';
import type { CompanyRow, Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { hasBalance } from '../../terms/leave-types';
import { needsHireDate, readBalances, type PersonBalances } from '../balances';

interface SupposedLeave extends DateRange {
  type: LeaveType;
  /** Of that type and within the range, stored or not. */
  records: readonly LeaveRecord[];
}

/** What leave counts for each person, once it and all their open requests are approved. */
export async function* countLeaveOfEach(
  db: Queryable,
  company: CompanyRow,
  supposed: SupposedLeave,
  now: Instant,
): AsyncGenerator<LeaveCount & { memberId: string }> {
  const types = [supposed.type].filter(hasBalance);
  const memberIds = supposed.records.map(({ memberId }) => memberId);
  const scope = {
    types,
    memberIds,
    since: addDays(supposed.from, -1),
    through: LATEST_DATE,
    now,
    supposed,
  };
  for await (const person of readBalances(db, company, scope))
    yield { memberId: person.holder.id, ...countOf(supposed, person) };
}

export async function countLeave(
  db: Queryable,
  company: CompanyRow,
  record: LeaveRecord,
  now: Instant,
): Promise<LeaveCount> {
  for await (const count of countLeaveOfEach(db, company, { ...record, records: [record] }, now))
    return count;
  throw new Refusal('not_found');
}

function countOf(range: DateRange, { accounts: [account], days }: PersonBalances): LeaveCount {
  const dates = days
    .filter(({ date }) => includesDate(range, date))
    .map(({ date, leave, dueMinutes, blocks, holiday }) => ({
      date,
      dueMinutes,
      blocks,
      days: leave?.days ?? 0,
      minutes: leave?.minutes ?? 0,
      isHoliday: holiday !== null,
    }));
  const sumOf = (measure: 'days' | 'minutes'): number =>
    dates.reduce((sum, date) => sum + date[measure], 0);
  const totals = { days: sumOf('days'), minutes: sumOf('minutes'), dates };
  if (!account) return { ...totals, balance: null };

  const { accrual, known } = account;
  const { after, left, excess } = drawOnBalance(range, account, days, known);
  const balance = {
    unit: unitOf(accrual),
    after: fromParts(accrual, after),
    left: fromParts(accrual, left),
    // A fraction of a minute too much is still too much.
    excess: Math.abs(fromParts(accrual, -excess)),
    needsHireDate: needsHireDate(account),
  };
  return { ...totals, balance };
}
