import type { Member } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo } from 'react';

export function lacksRate({
  hourlyRate,
  monthlySalary,
  worksShifts,
  onPayroll,
  status,
}: Member): boolean {
  return (hourlyRate ?? monthlySalary) === null && worksShifts && onPayroll && status === 'active';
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
