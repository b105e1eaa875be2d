import { filterByText } from '@attendance/domain/typed';
import { useMemo } from 'react';
import { useStrings } from '#i18n';
import type { TableSection } from '#ui';
import { sectionsByTeam } from '../../../company/teams';
import { strings } from '../strings';
import type { PersonRow } from './rows';
import type { RotaWeek } from './use-week';

export function useSections({ rows, query }: RotaWeek, sought: string): TableSection<PersonRow>[] {
  const { noTeam } = useStrings(strings);
  const teams = query.data?.teams;
  return useMemo(() => {
    const found = filterByText(
      rows,
      sought,
      ({ name, patternName }) => `${name} ${patternName ?? ''}`,
    );
    return sectionsByTeam(found, teams, noTeam);
  }, [rows, sought, teams, noTeam]);
}
