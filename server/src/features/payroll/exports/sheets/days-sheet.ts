import { sumTotals, type PayShift } from '@attendance/domain/pay';
import type { DayFigures, MemberFigures } from '../../figures';
import { calculationOf, isOvertimeLine, notesOn } from '../describe-day';
import type { ExportContext } from '../export-context';
import type { Sheet } from '../xlsx/sheet';
import { figureColumns, grossColumn, hoursColumn, personColumns, type FiguresRow } from './columns';

interface DayRow extends FiguresRow {
  day: DayFigures<PayShift>;
}

/** Each day with a shift, pay, leave or a no-show. */
export function dayRowsOf(
  { member, days }: MemberFigures<PayShift>,
  { isNoShow }: ExportContext,
): DayRow[] {
  return days.flatMap((day) => {
    const away = day.leave?.minutes ?? 0;
    const noShows = Number(isNoShow(member, day));
    if (day.shifts.length + day.lines.length + (day.leave?.days ?? 0) + noShows === 0) return [];
    const sickMinutes = day.absence === 'sick' ? away : 0;
    return {
      member,
      day,
      totals: sumTotals([day]),
      leaveMinutes: away - sickMinutes,
      sickMinutes,
      noShows,
    };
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
        read: ({ day }) => calculationOf(day.lines.filter(isOvertimeLine), context).join('; '),
      },
      {
        title: strings.notes,
        kind: 'text',
        width: 40,
        read: ({ day, noShows }) => notesOn(day, noShows > 0, strings).join('; '),
      },
      grossColumn(context),
      {
        title: strings.otherPay,
        kind: 'text',
        width: 60,
        read: ({ day }) =>
          calculationOf(
            day.lines.filter((line) => !isOvertimeLine(line)),
            context,
          ).join('; '),
      },
    ],
  };
}
