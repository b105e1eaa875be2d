import { headCountsOf, type LiveFilter, type LivePerson, type Reply } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { useMemo } from 'react';
import { PEOPLE_PAGE, usePeoplePages, useQuery, type PeoplePages, type Query } from '#runtime';
import type { LiveViewProps } from './live-view';

type Presence = Reply<'getPresence'>;

const REFRESH_MS = 30 * SECOND;

export function useFirstPresence(query: LiveViewProps['asked'] = {}): Query<Presence> {
  return useQuery(
    'getPresence',
    { query: { ...query, limit: PEOPLE_PAGE } },
    { everyMs: REFRESH_MS },
  );
}

/** Everyone, however many. `everyMs` is for a company that does not fit one page. */
export function useWholePresence(everyMs: number = REFRESH_MS): Query<Presence> {
  const first = useFirstPresence();
  const isCut = Boolean(first.data?.page);
  const whole = useQuery('getPresence', undefined, { enabled: isCut, everyMs });
  return isCut ? whole : first;
}

/** Those whom a filter and a search may leave, and the counts of everyone. */
export function usePresencePages(
  { presence: first, asked }: LiveViewProps,
  show: LiveFilter | undefined,
  search: string,
): PeoplePages<Presence> & { counts: Record<LiveFilter, number> } {
  const pages = usePeoplePages(
    'getPresence',
    { ...asked, show, search },
    {
      first,
      matchingIn: ({ page }) => page?.matching,
      everyMs: REFRESH_MS,
    },
  );
  const { data } = pages;
  const counts = useMemo(() => data?.page?.counts ?? headCountsOf(everyoneIn(data)), [data]);
  return { ...pages, counts };
}

export function everyoneIn(presence: Presence | undefined): LivePerson[] {
  const { zones = [], offShift = [], dueLater = [] } = presence ?? {};
  return [...zones.flatMap(({ members }) => members), ...offShift, ...dueLater];
}
