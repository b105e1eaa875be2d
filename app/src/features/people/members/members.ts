import {
  MEMBER_FILTERS,
  searchedTextOf,
  type Member,
  type MemberFilter,
  type Reply,
} from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo } from 'react';
import {
  PEOPLE_PAGE,
  useClient,
  usePeoplePages,
  useQuery,
  type PeoplePages,
  type Query,
} from '#runtime';

type MemberList = Reply<'listMembers'>;

export const lacksRate = MEMBER_FILTERS.without_rate;

/** The first page, which is everyone in all but a large company, and the counts of the whole. */
export function useFirstMembers(teamId?: string, everyMs?: number): Query<MemberList> {
  const input = { query: { teamId, limit: PEOPLE_PAGE } };
  // A list that is cut is kept fresh by `useMatching`, and is too dear to fetch twice.
  const isCut = Boolean(useClient().api.cached('listMembers', input).get()?.data.nextCursor);
  return useQuery('listMembers', input, { everyMs: isCut ? undefined : everyMs });
}

/** Those whom a filter and a search leave. */
export function useMatching(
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
