import type { Today } from '@attendance/contract';
import type { DateRange, LocalDate } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import type { Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import { loadLeaveTypes } from '../../terms/leave-types';
import { loadPayPolicies } from '../../terms/pay-rules';
import { loadJobChoices, ratesOn } from '../../terms/rates';

/** What a phone needs of a person's terms to offer their jobs, and to count their time as pay will. */
export async function readOwnTerms(
  db: Queryable,
  { companyId, memberId }: MemberKey,
  today: LocalDate,
  range: DateRange,
): Promise<Pick<Today, 'jobs' | 'payRules' | 'exempt' | 'sickTypeId'>> {
  const [jobsOf, policies, wages, leaveTypes] = await Promise.all([
    loadJobChoices(db, companyId, [memberId], today),
    loadPayPolicies(db, companyId),
    ratesOn(db, companyId, today, [memberId]),
    loadLeaveTypes(db, companyId),
  ]);
  const earliest = policyOn(policies, range.from).from;
  return {
    jobs: jobsOf.get(memberId) ?? [],
    // Premiums move no minute.
    payRules: policies
      .filter(({ from }) => earliest <= from && from <= range.to)
      .map((policy) => ({ ...policy, premiums: [] })),
    exempt: wages.get(memberId)?.exempt ?? false,
    sickTypeId: leaveTypes.find(({ kind, archived }) => kind === 'sick' && !archived)?.id ?? null,
  };
}
