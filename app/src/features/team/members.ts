import type { Member } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useDeferredValue, useMemo } from 'react';

/** Many managers never clock in, so only employees count. */
export function lacksRate({ hourlyRate, role, status }: Member): boolean {
  return hourlyRate === null && role === 'employee' && status === 'active';
}

/** Those who pass a test and match a search. It lags behind the typing rather than slowing it. */
export function useMatching(
  members: Member[] | undefined,
  passes: (member: Member) => boolean,
  search: string,
): readonly Member[] {
  const words = useDeferredValue(search);
  return useMemo(
    () =>
      filterByText(members?.filter(passes) ?? [], words, ({ displayName, email, payrollId }) =>
        [displayName, email, payrollId].join(' '),
      ),
    [members, passes, words],
  );
}
