import { sumTotals, type PayShift } from '@attendance/domain/pay';
import type { DayFigures, MemberFigures } from '../../figures';
import { calculationOf, hasShiftOrOvertime, notesOn } from '../describe-day';
import type { ExportContext } from '../export-context';
import type { Sheet } from '../xlsx/sheet';
import { figureColumns, hoursColumn, personColumns, type FiguresRow } from './columns';

interface DayRow extends FiguresRow {
  day: DayFigures<PayShift>;
}

/** Each day with a shift, overtime pay, leave or sickness. */
export function dayRowsOf({ member, days }: MemberFigures<PayShift>): DayRow[] {
  return days.flatMap((day) => {
    const away = day.leave?.minutes ?? 0;
    if (!hasShiftOrOvertime(day) && away === 0) return [];
    const sickMinutes = day.absence === 'sick' ? away : 0;
    return { member, day, totals: sumTotals([day]), leaveMinutes: away - sickMinutes, sickMinutes };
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
        read: ({ day }) => Date.parse(day.date),
      },
      hoursColumn(strings.scheduledHours, ({ day }) => day.scheduledMinutes),
      ...figureColumns(context),
      { title: strings.hourlyRate, kind: 'rate', read: ({ day }) => day.hourlyRate },
      {
        title: strings.calculation,
        kind: 'text',
        width: 48,
        read: ({ day }) => calculationOf(day, strings).join('; '),
      },
      {
        title: strings.notes,
        kind: 'text',
        width: 40,
        read: ({ day }) => notesOn(day, strings).join('; '),
      },
    ],
  };
}
