import type { TimesheetRow } from '@attendance/contract';
import { useMemo } from 'react';
import { useFormat, useStrings } from '#i18n';
import type { TableSection } from '#ui';
import { filterByText } from '@attendance/domain/typed';
import { useTeams } from '../../company/teams';
import { strings } from './strings';

/** The people who match a search, by team wherever anyone has one. */
export function useSections(
  rows: readonly TimesheetRow[],
  sought: string,
): TableSection<TimesheetRow>[] {
  const { noTeam } = useStrings(strings);
  const { person } = useFormat();
  const teams = useTeams();
  return useMemo(() => {
    const byTeam = new Map(
      teams?.map(({ id, name }) => [id, { name, items: [] as TimesheetRow[] }]),
    );
    const others = { name: noTeam, items: [] as TimesheetRow[] };
    const found = filterByText(
      rows,
      sought,
      (row) => `${person(row.employee)} ${row.payrollId ?? ''}`,
    );
    for (const row of found) (byTeam.get(row.teamId ?? '') ?? others).items.push(row);
    const hasTeams = others.items.length < found.length;
    return [...byTeam.set('others', others)]
      .filter(([, { items }]) => items.length > 0)
      .map(([key, { name, items }]) => ({
        key,
        items,
        title: hasTeams ? `${name} · ${items.length}` : undefined,
      }));
  }, [rows, sought, teams, noTeam, person]);
}
