import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery, type Query } from '#runtime';
import { strings } from './strings';

interface WithMemberProps {
  children: (member: Member, query: Query<Member>) => ReactNode;
}

/** Loads the member whom the screen's link names. */
export function WithMember({ children }: WithMemberProps): ReactNode {
  const t = useStrings(strings);
  const [{ memberId }] = useParams<'Member'>();
  const query = useQuery('getMember', { params: { id: memberId } });
  return query.data ? children(query.data, query) : <MissingScreen title={t.title} query={query} />;
}
