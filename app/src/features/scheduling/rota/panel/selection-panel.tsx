import type { ReactNode } from 'react';
import { useIsWide } from '#ui';
import { OpenShiftPanel } from '../../open-shifts';
import type { RotaTools } from '../layout-props';
import { DaysPanel } from './days-panel';
import { WeekPanel } from './week-panel';

/** What is selected: an open shift, or people's days. With nothing, a desk shows the week. */
export function SelectionPanel({ tools }: { tools: RotaTools }): ReactNode {
  const { week, builder, open } = tools;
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
      <OpenShiftPanel
        key={date}
        date={date}
        teamId={week.teamId}
        week={{ from: week.from, to: week.to }}
        shifts={shift ? [shift] : []}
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
