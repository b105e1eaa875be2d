import {
  payrollTextOf,
  TimesheetTally,
  type Period,
  type Reply,
  type TimesheetRow,
  type TimesheetSums,
} from '@attendance/contract';
import { sumTotals } from '@attendance/domain/pay';
import { filterByText } from '@attendance/domain/typed';
import { useMemo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { PEOPLE_PAGE, useMembership, usePeoplePages, useQuery, type Query } from '#runtime';
import { useSearch, type TableSection } from '#ui';
import { sectionsByTeam, useTeams } from '../../company/teams';
import { strings } from './strings';

export interface Timesheets {
  query: Query<Reply<'listTimesheets'>>;
  searchField: ReactNode;
  /** The people who match the search, by team wherever anyone has one. */
  sections: TableSection<TimesheetRow>[];
  rows: TimesheetRow[];
  /** Of all who match, shown or not. */
  sums: TimesheetSums;
  /** Of everyone, whatever is sought. */
  gross: string | null;
  /** The people are a team's or a search's. */
  isNarrowed: boolean;
  /** Where the rows are only a page: what to ask with for all who match. */
  unlisted: { teamId?: string; search?: string } | undefined;
  isBehind: boolean;
  more: ReactNode;
}

const NOBODY: TimesheetRow[] = [];

export function useTimesheets(period: Period, teamId: string | undefined): Timesheets {
  const t = useStrings(strings);
  const { person, decimal } = useFormat();
  const { may } = useMembership();
  const teams = useTeams();
  const query = useQuery('listTimesheets', { query: { ...period, teamId, limit: PEOPLE_PAGE } });
  const { items: firstRows = NOBODY, page: firstPage } = query.data ?? {};
  const { sought, field } = useSearch(firstRows.length);
  const { data, page, isBehind, more } = usePeoplePages(
    'listTimesheets',
    { ...period, teamId, search: sought },
    { first: query, matchingIn: (reply) => reply.page?.matching, note: t.whileCut },
  );
  const cut = isBehind ? undefined : data?.page;

  const shown = useMemo(() => {
    const found = filterByText(data?.items ?? NOBODY, sought, (row) =>
      payrollTextOf(person(row.employee), row.payrollId),
    );
    const sections = sectionsByTeam(found, teams, t.noTeam, decimal, Boolean(data?.page));
    const tally = new TimesheetTally((memberId) => may('shifts.review', memberId));
    if (!cut) found.forEach((row) => tally.add(row));
    return {
      sections,
      rows: sections.flatMap(({ items }) => items),
      sums: cut?.sums ?? tally.sums(),
    };
  }, [data, cut, sought, teams, t, person, decimal, may]);
  const { gross } = useMemo(() => firstPage?.sums ?? sumTotals(firstRows), [firstPage, firstRows]);
  const matching = cut?.matching ?? shown.rows.length;

  return {
    ...shown,
    query,
    searchField: field,
    gross,
    isNarrowed: Boolean(teamId) || matching < (firstPage?.matching ?? firstRows.length),
    unlisted: cut && { teamId, search: page.search },
    isBehind,
    more,
  };
}
