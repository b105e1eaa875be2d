import type { PayShift } from '@attendance/domain/pay';
import type { DayFigures, MemberFigures } from '../../figures';
import { absentMinutesOf } from '../absent-minutes';
import { calculationOf, notesOn } from '../describe-day';
import type { ExportContext } from '../export-context';
import type { Sheet } from '../xlsx/sheet';
import { figureColumns, hoursColumn, personColumns, type FiguresRow } from './columns';

interface DayRow extends FiguresRow {
  totals: DayFigures<PayShift>;
}

/** Each day with a shift, leave or sickness. */
export function dayRowsOf(
  { wallClock }: ExportContext,
  { member, days }: MemberFigures<PayShift>,
): DayRow[] {
  return days.flatMap((day) => {
    const absent = absentMinutesOf(day, wallClock);
    if (day.shifts.length === 0 && absent === 0) return [];
    const sickMinutes = day.absence === 'sick' ? absent : 0;
    return { member, totals: day, leaveMinutes: absent - sickMinutes, sickMinutes };
  });
}

export function daysSheet(context: ExportContext, groups: AsyncIterator<DayRow[]>): Sheet<DayRow> {
  const { strings } = context;
  return {
    name: strings.days,
    groups,
    columns: [
      ...personColumns(context),
      {
        title: strings.date,
        kind: 'date',
        width: 14,
        read: ({ totals }) => Date.parse(totals.date),
      },
      hoursColumn(strings.scheduledHours, ({ totals }) => totals.scheduledMinutes),
      ...figureColumns(context),
      { title: strings.hourlyRate, kind: 'rate', read: ({ totals }) => totals.hourlyRate },
      {
        title: strings.calculation,
        kind: 'text',
        width: 48,
        read: ({ totals }) => calculationOf(totals, strings).join('; '),
      },
      {
        title: strings.notes,
        kind: 'text',
        width: 40,
        read: ({ totals }) => notesOn(totals, strings).join('; '),
      },
    ],
  };
}
