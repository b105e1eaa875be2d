import { rotaTextOf } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useMemo } from 'react';
import { useFormat, useStrings } from '#i18n';
import type { TableSection } from '#ui';
import { sectionsByTeam } from '../../../company/teams';
import { strings } from '../strings';
import type { PersonRow } from './rows';
import type { RotaWeek } from './use-week';

export function useSections({ rows, query }: RotaWeek, sought: string): TableSection<PersonRow>[] {
  const { noTeam } = useStrings(strings);
  const { decimal } = useFormat();
  const teams = query.data?.teams;
  const isCut = (query.data?.page?.matching ?? 0) > rows.length;
  return useMemo(() => {
    const found = filterByText(rows, sought, ({ name, patternName }) =>
      rotaTextOf(name, patternName),
    );
    return sectionsByTeam(found, teams, noTeam, decimal, isCut);
  }, [rows, sought, teams, noTeam, decimal, isCut]);
}
