import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Pending, useParams, useQuery, type Query } from '../../runtime';
import { Screen } from '../../ui';
import { strings } from './strings';

interface WithMemberProps {
  children: (member: Member, query: Query<Member>) => ReactNode;
}

/** Loads the member whom the screen's link names. */
export function WithMember({ children }: WithMemberProps): ReactNode {
  const t = useStrings(strings);
  const [{ memberId }] = useParams<'Member'>();
  const query = useQuery('getMember', { params: { id: memberId } });
  if (query.data) return children(query.data, query);
  return (
    <Screen title={t.title}>
      <Pending query={query} />
    </Screen>
  );
}
