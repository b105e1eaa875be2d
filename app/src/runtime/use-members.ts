import {
  MEMBER_FILTERS,
  searchedTextOf,
  type Member,
  type MemberFilter,
  type Reply,
} from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo } from 'react';
import { useClient } from './app-context';
import { PEOPLE_PAGE, usePeoplePages, type PeoplePages } from './use-people-pages';
import { useQuery, type Query } from './use-query';

type MemberList = Reply<'listMembers'>;

/** The first page, which is everyone in all but a large company, and the counts of the whole. */
export function useFirstMembers(
  teamId?: string,
  { everyMs, enabled }: { everyMs?: number; enabled?: boolean } = {},
): Query<MemberList> {
  const input = { query: { teamId, limit: PEOPLE_PAGE } };
  // A list that is cut is kept fresh by `useMatchingMembers`, and is too dear to fetch twice.
  const isCut = Boolean(useClient().api.cached('listMembers', input).get()?.data.nextCursor);
  return useQuery('listMembers', input, { enabled, everyMs: isCut ? undefined : everyMs });
}

/** Those whom a filter and a search leave. */
export function useMatchingMembers(
  first: Query<MemberList>,
  query: { teamId?: string; show?: MemberFilter; search?: string },
  options: { everyMs?: number; atLeast?: number } = {},
): PeoplePages<MemberList> & { items: readonly Member[] } {
  const { show, search = '' } = query;
  const pages = usePeoplePages('listMembers', query, {
    ...options,
    first,
    matchingIn: ({ matching }) => matching,
  });
  const { items: listed } = pages.data ?? {};
  const items = useMemo(
    () =>
      filterByText(
        (show ? listed?.filter(MEMBER_FILTERS[show]) : listed) ?? [],
        search,
        searchedTextOf,
      ),
    [listed, show, search],
  );
  return { ...pages, items };
}
