import type { DateRange } from '@attendance/domain/calendar';
import { PayCalendar, type DatedPolicy, type Holiday, type Rate } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { loadHolidays } from '../../terms/holidays';
import { loadPayPolicies } from '../../terms/pay-rules';

/** Turns the stored terms into those to work with, to see what a change would do. */
export interface TermOverrides {
  policies?: (stored: DatedPolicy[]) => DatedPolicy[];
  holidays?: (stored: Holiday[]) => Holiday[];
  schedules?: (stored: Schedules) => Schedules;
  rates?: (stored: Rate[]) => Rate[];
}

export async function loadCalendar(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  overrides: TermOverrides,
): Promise<PayCalendar> {
  const [policies, holidays] = await Promise.all([
    loadPayPolicies(db, company.id),
    // All of them, since one before the range takes its minutes out of the week's count.
    loadHolidays(db, company.id),
  ]);
  const terms = {
    wallClock: wallClockOf(company.timeZone),
    policies: overrides.policies?.(policies) ?? policies,
    holidays: overrides.holidays?.(holidays) ?? holidays,
  };
  return new PayCalendar(terms, range);
}
