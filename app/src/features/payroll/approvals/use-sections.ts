import type { TimesheetRow } from '@attendance/contract';
import { useMemo } from 'react';
import { useFormat, useStrings } from '#i18n';
import type { TableSection } from '#ui';
import { filterByText } from '@attendance/domain/typed';
import { sectionsByTeam, useTeams } from '../../company/teams';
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
    const found = filterByText(
      rows,
      sought,
      (row) => `${person(row.employee)} ${row.payrollId ?? ''}`,
    );
    return sectionsByTeam(found, teams, noTeam);
  }, [rows, sought, teams, noTeam, person]);
}
