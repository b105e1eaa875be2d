import type { OpenShift } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useIsWide } from '#ui';
import { OpenShiftPanel } from '../../open-shifts';
import type { RotaTools } from '../layout-props';
import { DaysPanel } from './days-panel';
import { WeekPanel } from './week-panel';

/** What is selected: an open shift, or people's days. With nothing, a desk shows the week. */
export function SelectionPanel({ tools }: { tools: RotaTools }): ReactNode {
  const { builder, open } = tools;
  const { selection } = builder;
  const isWide = useIsWide();
  const cells = selection ? builder.cellsIn(selection).flat() : [];
  const shift = selection ? open.at(selection.head) : undefined;
  const date = selection ? cells.length === 0 && selection.head.date : open.addingOn;

  function close(): void {
    builder.select(null);
    open.setAddingOn(undefined);
  }

  if (date)
    return (
      <OpenCellPanel
        key={`${selection?.head.key} ${date}`}
        tools={tools}
        date={date}
        shift={shift}
        onClose={close}
      />
    );
  if (selection && cells.length > 0)
    return (
      <DaysPanel
        key={JSON.stringify(selection)}
        tools={tools}
        range={selection}
        cells={cells}
        onClose={close}
      />
    );
  return isWide && <WeekPanel tools={tools} />;
}

interface OpenCellPanelProps {
  tools: RotaTools;
  date: LocalDate;
  shift: OpenShift | undefined;
  onClose: () => void;
}

/** The cell's open shift, and any that are added to its day while the panel is open. */
function OpenCellPanel({
  tools: { week, open },
  date,
  shift,
  onClose,
}: OpenCellPanelProps): ReactNode {
  const { from, to, teamId } = week;
  const ofDay = open.rows.flatMap(({ shifts }) => shifts[week.dates.indexOf(date)] ?? []);
  const [earlier] = useState(ofDay);
  const added = ofDay.filter((each) => each !== shift && !earlier.some(({ id }) => id === each.id));
  return (
    <OpenShiftPanel
      date={date}
      teamId={teamId}
      week={{ from, to }}
      shifts={shift ? [shift, ...added] : added}
      onClose={onClose}
    />
  );
}
