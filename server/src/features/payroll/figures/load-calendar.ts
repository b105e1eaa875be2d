import type { DateRange } from '@attendance/domain/calendar';
import {
  PayCalendar,
  type DatedPolicy,
  type EmploymentSpell,
  type Holiday,
  type JobRate,
  type Rate,
} from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { loadPayTerms } from '../../terms/pay-terms';
import { hasAnySalary } from '../../terms/rates';

/** Turns the stored terms into those to work with, to see what a change would do. */
export interface TermOverrides {
  policies?: (stored: DatedPolicy[]) => DatedPolicy[];
  holidays?: (stored: Holiday[]) => Holiday[];
  schedules?: (stored: Schedules) => Schedules;
  rates?: (stored: readonly Rate[]) => Rate[];
  jobRates?: (stored: readonly JobRate[]) => JobRate[];
  spells?: readonly EmploymentSpell[];
}

export async function loadCalendar(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  overrides: TermOverrides,
  memberIds?: readonly string[],
): Promise<PayCalendar> {
  const countsMonthAnyway = range.from.endsWith('-01') || Boolean(overrides.rates);
  const [{ policies, holidays, jobs }, countsMonth] = await Promise.all([
    loadPayTerms(db, company.id),
    countsMonthAnyway || hasAnySalary(db, company.id, memberIds),
  ]);
  const terms = {
    wallClock: wallClockOf(company.timeZone),
    policies: overrides.policies?.(policies) ?? policies,
    holidays: overrides.holidays?.(holidays) ?? holidays,
    jobs,
    hasNoSalaries: !countsMonth,
  };
  return new PayCalendar(terms, range);
}
