import type { Today } from '@attendance/contract';
import type { DateRange, LocalDate } from '@attendance/domain/calendar';
import { jobChoicesOn, policiesDuring, rateOn } from '@attendance/domain/pay';
import type { MemberFigures } from '../../payroll/figures';
import type { PayTerms } from '../../terms/pay-terms';

/** What a phone needs of a person's terms to offer their jobs, and to count their time as pay will. */
export function ownTermsOf(
  { policies, jobs }: PayTerms,
  { rates, jobRates = [] }: MemberFigures['terms'],
  today: LocalDate,
  range: DateRange,
): Pick<Today, 'jobs' | 'payRules' | 'exempt'> {
  return {
    jobs: jobChoicesOn(today, jobs, { rates, jobRates }),
    // Premiums move no minute.
    payRules: policiesDuring(policies, range).map((policy) => ({ ...policy, premiums: [] })),
    exempt: rateOn(rates, today).exempt,
  };
}
