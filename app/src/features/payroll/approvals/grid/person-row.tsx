import type { TimesheetRow } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat } from '#i18n';
import { ListRow, type GridPlace } from '#ui';
import { StandingPill } from './standing-pill';

/** On a phone, in place of a row of the grid. */
export function PersonRow({
  row,
  onOpen,
}: {
  row: TimesheetRow;
  onOpen: (place: GridPlace) => void;
}): ReactNode {
  const { person, duration, money } = useFormat();
  return (
    <ListRow
      title={person(row.employee)}
      subtitle={[duration(row.workedMinutes), row.gross && money(row.gross)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<StandingPill row={row} />}
      onPress={() => onOpen({ key: row.memberId, date: null })}
    />
  );
}
