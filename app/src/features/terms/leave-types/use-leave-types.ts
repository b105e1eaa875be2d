import type { CompanyLeaveType, Reply } from '@attendance/contract';
import { givenNameOf, isStandardType } from '@attendance/domain/leave';
import { translated, useStrings } from '#i18n';
import { useQuery, type Query } from '#runtime';

const standardNames = translated({
  en: { leave: 'Leave', sick: 'Sick' },
  tr: { leave: 'İzin', sick: 'Rapor' },
});

interface LeaveTypes {
  query: Query<Reply<'listLeaveTypes'>>;
  all: CompanyLeaveType[];
  /** Those that are not archived. */
  offered: CompanyLeaveType[];
  nameOf: (typeId: string) => string;
}

/** With the standard ones named in the reader's language. */
export function useLeaveTypes(): LeaveTypes {
  const names = useStrings(standardNames);
  const query = useQuery('listLeaveTypes');
  const standardName = (id: string): string => names[isStandardType(id) ? id : 'leave'];
  const all =
    query.data?.items.map((type) => ({
      ...type,
      name: givenNameOf(type) ?? standardName(type.id),
    })) ?? [];
  return {
    query,
    all,
    offered: all.filter(({ archived }) => !archived),
    nameOf: (typeId) => all.find(({ id }) => id === typeId)?.name ?? standardName(typeId),
  };
}
