import type { TimesheetRow } from '@attendance/contract';
import { includesDate } from '@attendance/domain/leave';
import { useState, type ReactNode } from 'react';
import type { GridPlace } from '#ui';
import type { ShownPeriod } from '../../periods';
import { daysToCheckAfter } from '../rows';
import { DayPanel } from './day-panel';
import { PersonPanel } from './person-panel';

interface Panel {
  opened: GridPlace | null;
  onOpen: (place: GridPlace | null) => void;
  panel: ReactNode;
}

/** The person or the day that is open. Settling a day opens the next that needs a look. */
export function usePanel(rows: readonly TimesheetRow[], period: ShownPeriod): Panel {
  const [place, onOpen] = useState<GridPlace | null>(null);
  // The rows go on asking for a look at these until they have been read again.
  const [settled, setSettled] = useState({ rows, places: [] as GridPlace[] });
  const row = rows.find(({ memberId }) => memberId === place?.key);
  if (!place || !row || (place.date && !includesDate(period, place.date)))
    return { opened: null, onOpen, panel: null };

  const passed = settled.rows === rows ? settled.places : [];
  const next = daysToCheckAfter(rows, place).find(
    ({ key, date }) => !passed.some((other) => other.key === key && other.date === date),
  );
  const shared = { row, period, onOpen };
  const panel = place.date ? (
    <DayPanel
      {...shared}
      date={place.date}
      hasNext={next !== undefined}
      onSettled={() => {
        setSettled({ rows, places: [...passed, place] });
        onOpen(next ?? null);
      }}
    />
  ) : (
    <PersonPanel {...shared} />
  );
  return { opened: place, onOpen, panel };
}
