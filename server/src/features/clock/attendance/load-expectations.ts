import { expectedDaysIn, type ExpectedDaysOf } from '@attendance/domain/attendance';
import { addDays, type DateRange } from '@attendance/domain/calendar';
import { policyOn, type DatedPolicy } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { loadSchedules } from '../../scheduling/schedules';
import { loadHolidays } from '../../terms/holidays';
import { loadPayPolicies } from '../../terms/pay-rules';

export async function loadExpectations(
  db: Queryable,
  company: Pick<CompanyRow, 'id' | 'timeZone'>,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<{ schedules: Schedules; policies: DatedPolicy[]; daysOf: ExpectedDaysOf }> {
  const [schedules, { policies, daysUnder }] = await Promise.all([
    loadSchedules(db, company.id, range, memberIds),
    loadCompanyExpectations(db, company, range),
  ]);
  return { schedules, policies, daysOf: daysUnder(schedules) };
}

/** For a caller who has the schedules. */
export async function loadCompanyExpectations(
  db: Queryable,
  company: Pick<CompanyRow, 'id' | 'timeZone'>,
  range: DateRange,
): Promise<{ policies: DatedPolicy[]; daysUnder: (schedules: Schedules) => ExpectedDaysOf }> {
  const [holidays, policies] = await Promise.all([
    loadHolidays(db, company.id, { from: range.from, to: addDays(range.to, 1) }),
    loadPayPolicies(db, company.id),
  ]);
  const daysUnder = (schedules: Schedules): ExpectedDaysOf =>
    expectedDaysIn(range, {
      wallClock: wallClockOf(company.timeZone),
      schedules,
      holidays,
      graceMinutesOn: (date) => policyOn(policies, date).graceMinutes,
    });
  return { policies, daysUnder };
}
