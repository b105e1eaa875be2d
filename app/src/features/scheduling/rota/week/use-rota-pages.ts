import { isOnRota } from '@attendance/contract';
import { SECOND, type LocalDate } from '@attendance/domain/calendar';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { PEOPLE_PAGE, usePeoplePages, useQuery, type PeoplePages } from '#runtime';
import { useSearch } from '#ui';
import { strings } from '../strings';
import type { Rota } from './rows';

export interface RotaPages extends PeoplePages<Rota> {
  sought: string;
  searchField: ReactNode;
  hasAnyone: boolean;
}

/** So that two people who edit one week see each other's work. */
const REFRESH_EVERY = 20 * SECOND;

export function useRotaPages(from: LocalDate, teamId: string | undefined): RotaPages {
  const t = useStrings(strings);
  const first = useQuery(
    'getRota',
    { query: { from, teamId, limit: PEOPLE_PAGE } },
    { everyMs: REFRESH_EVERY },
  );
  const { members, distinctDays } = first.data ?? {};
  const count = useMemo(
    () => members?.filter((member) => isOnRota(member, distinctDays ?? [])).length ?? 0,
    [members, distinctDays],
  );
  const { sought, field } = useSearch(count);
  const pages = usePeoplePages(
    'getRota',
    { from, teamId, search: sought },
    { first, matchingIn: ({ page }) => page?.matching, everyMs: REFRESH_EVERY, note: t.whileCut },
  );

  // The first page adds up the people who were found, and may be from before they were edited.
  const isSearched = pages.page.search !== undefined;
  const reloadFirst = useEffectEvent(() => void first.reload().catch(() => undefined));
  useEffect(() => (isSearched ? () => reloadFirst() : undefined), [isSearched]);

  return { ...pages, sought, searchField: field, hasAnyone: count > 0 };
}
