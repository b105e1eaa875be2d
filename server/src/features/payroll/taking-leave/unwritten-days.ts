import { addDays, datesIn, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { assumeDays, type AssumedDays, type LeaveType } from '@attendance/domain/leave';
import { policyOn } from '@attendance/domain/pay';
import type { CompanyRow, Queryable } from '#db';
import { loadHours } from '../../scheduling/schedules';
import { loadHolidays } from '../../terms/holidays';
import { loadPayPolicies } from '../../terms/pay-rules';
import { readUsualWork } from '../balances';

/** For each person who has any, the dates of some leave that have no rota yet, and which of them they would likely work. */
export async function findUnwrittenDays(
  db: Queryable,
  company: CompanyRow,
  memberIds: readonly string[],
  { type, from, to }: DateRange & { type: LeaveType },
  today: LocalDate,
): Promise<Map<string, { dates: LocalDate[]; proposal: AssumedDays }>> {
  // Such leave needs no hours: a whole day away earns nothing, however long it would have been.
  if (type.pay === 'unpaid' && !type.accrual) return new Map();
  const [hours, holidays, policies] = await Promise.all([
    loadHours(db, company.id, { from: addDays(from, -6), to: addDays(to, 6) }, memberIds),
    loadHolidays(db, company.id, { from, to }),
    loadPayPolicies(db, company.id),
  ]);
  const { weekStart } = policyOn(policies, from);
  const workable = datesIn({ from, to }).filter(
    (date) => !holidays.some((holiday) => holiday.date === date && !holiday.startsAt),
  );
  const unwritten = memberIds
    .map((id) => ({ id, dates: workable.filter((date) => hours.isUnwritten(id, date, weekStart)) }))
    .filter(({ dates }) => dates.length > 0);
  const usualOf = await readUsualWork(
    db,
    company,
    unwritten.map(({ id }) => id),
    today,
  );
  return new Map(
    unwritten.map(({ id, dates }) => [id, { dates, proposal: assumeDays(dates, usualOf(id)) }]),
  );
}
