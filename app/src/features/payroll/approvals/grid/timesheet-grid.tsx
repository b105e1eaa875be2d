import type { TimesheetRow, TimesheetSums } from '@attendance/contract';
import { datesIn, type DateRange } from '@attendance/domain/calendar';
import type { Totals } from '@attendance/domain/pay';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { DayGrid, Text, type GridContent, type GridTotal } from '#ui';
import { dayHours, hoursAndMinutes } from '../rows';
import { strings } from '../strings';
import { DayCell } from './day-cell';
import { StandingPill } from './standing-pill';

export type TimesheetGridProps = DateRange &
  Pick<
    ComponentProps<typeof DayGrid<TimesheetRow>>,
    'sections' | 'opened' | 'onOpen' | 'panel' | 'empty'
  > & { sums: TimesheetSums };

const keyOf = ({ memberId }: TimesheetRow): string => memberId;
const widthFor = (text: string, least: number): number => Math.max(least, 8 * text.length + 12);

export function TimesheetGrid({ from, to, sums: all, ...grid }: TimesheetGridProps): ReactNode {
  const t = useStrings(strings);
  const { decimal, money, person } = useFormat();
  const { may, company } = useMembership();
  const seesPay = may('payroll.read');
  const statusWidth = company.asksConfirmation ? 116 : 100;

  const { content, sums } = useMemo(() => {
    const dates = datesIn({ from, to });
    const inFull = (minutes: number): string =>
      hoursAndMinutes(minutes).replace(/^\d+/, (hours) => decimal(hours));
    // From a thousand hours on there is no room for the minutes.
    const inBrief = (minutes: number): string =>
      minutes < 60_000 ? hoursAndMinutes(minutes) : decimal(Math.round(minutes / 60));
    const grossOf = ({ gross }: Totals): string => (gross === null ? t.noRate : money(gross));
    const marked = (text: string): ReactNode => (
      <Text variant="caption" color="attention">
        {text}
      </Text>
    );

    const columns: (GridTotal<TimesheetRow> & { sum: string })[] = [
      {
        title: t.hours,
        width: 66,
        givesWay: true,
        sum: inFull(all.workedMinutes),
        render: (row) => <Text variant="label">{hoursAndMinutes(row.workedMinutes)}</Text>,
      },
      {
        title: t.overtime,
        width: 70,
        givesWay: true,
        sum: inFull(all.overtimeMinutes),
        render: ({ overtimeMinutes: minutes }) =>
          minutes > 0 ? marked(hoursAndMinutes(minutes)) : hoursAndMinutes(0),
      },
      {
        title: t.gross,
        width: 84,
        givesWay: true,
        sum: grossOf(all),
        render: (row) => (row.gross === null ? marked(t.noRate) : grossOf(row)),
      },
      { title: t.status, width: statusWidth, sum: '', render: (row) => <StandingPill row={row} /> },
    ];
    const totals = columns
      .filter(({ title }) => seesPay || title !== t.gross)
      .map((column) => ({ ...column, width: widthFor(column.sum, column.width) }));

    return {
      content: {
        dates,
        totals,
        keyOf,
        renderDay,
        marksDay: ({ overtime }, index) => Boolean(overtime[index]),
        nameTitle: t.employee,
        nameOf: (row) => person(row.employee),
      } satisfies GridContent<TimesheetRow>,
      sums: {
        name: t.total,
        days: dates.map((_, index) => inBrief(all.worked[index] ?? 0)),
        totals: totals.map(({ sum }) => sum),
      },
    };
  }, [all, from, to, seesPay, statusWidth, t, decimal, money, person]);

  return <DayGrid {...grid} label={t.timesheets} content={content} sums={sums} />;
}

function renderDay(row: TimesheetRow, date: string, index: number): ReactNode {
  const [worked = 0, overtime = 0] = [row.worked[index], row.overtime[index]];
  const note = row.notes.find((each) => each.date === date);
  if (!note) return dayHours(worked, overtime);
  return <DayCell worked={worked} overtime={overtime} note={note} />;
}
