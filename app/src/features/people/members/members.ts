import { WORKING_ROLES, type Member } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo } from 'react';

/** Many managers never clock in, so they do not count. */
export function lacksRate({ hourlyRate, monthlySalary, role, status }: Member): boolean {
  return (
    (hourlyRate ?? monthlySalary) === null && WORKING_ROLES.includes(role) && status === 'active'
  );
}

/** Those who pass a test and match a search. */
export function useMatching(
  members: Member[] | undefined,
  passes: (member: Member) => boolean,
  search: string,
): readonly Member[] {
  return useMemo(
    () =>
      filterByText(members?.filter(passes) ?? [], search, ({ displayName, email, payrollId }) =>
        [displayName, email, payrollId].join(' '),
      ),
    [members, passes, search],
  );
}
