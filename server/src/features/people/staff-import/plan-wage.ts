import { WAGE_DETAILS } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { monthlyHoursUnder, policyOn, type WholeRate } from '@attendance/domain/pay';
import type { Queryable } from '#db';
import { loadPayPolicies } from '../../terms/pay-rules';
import type { PlannedRow } from './plan-update';
import type { ListedWage } from './reading/read-wage';

/** What a salary is for where a list does not say, if the company's rules have a usual figure. */
export async function usualMonthlyHours(
  db: Queryable,
  companyId: string,
  date: LocalDate,
): Promise<string | null> {
  return monthlyHoursUnder(policyOn(await loadPayPolicies(db, companyId), date));
}

/** The wage that a row leaves someone with. An empty cell changes nothing. */
export function wageAfter(
  listed: ListedWage,
  stored: WholeRate,
  usualHours: string | null,
): WholeRate {
  const { hourlyRate, monthlySalary } =
    (listed.hourlyRate ?? listed.monthlySalary) ? listed : stored;
  const monthlyHours = monthlySalary && (listed.monthlyHours ?? stored.monthlyHours ?? usualHours);
  return { hourlyRate, monthlySalary, monthlyHours, exempt: stored.exempt };
}

export function hasNewWage({ member, before, hourlyRate, monthlySalary }: PlannedRow): boolean {
  return member
    ? WAGE_DETAILS.some((detail) => detail in before)
    : (hourlyRate ?? monthlySalary) !== null;
}
