import type { PayShift } from '@attendance/domain/pay';
import type { DayFigures, MemberFigures } from '../../timesheets';
import { absentMinutesOf } from '../absent-minutes';
import { calculationOf, notesOn } from '../describe-day';
import type { Edition } from '../edition';
import type { Sheet } from '../xlsx/sheet';
import { figureColumns, hoursColumn, personColumns, type FiguresRow } from './columns';

interface DayRow extends FiguresRow {
  totals: DayFigures<PayShift>;
}

/** Each day with a shift, leave or sickness. */
export function dayRowsOf(
  { wallClock }: Edition,
  { member, days }: MemberFigures<PayShift>,
): DayRow[] {
  return days.flatMap((day) => {
    const absent = absentMinutesOf(day, wallClock);
    if (day.shifts.length === 0 && absent === 0) return [];
    const sickMinutes = day.absence === 'sick' ? absent : 0;
    return { member, totals: day, leaveMinutes: absent - sickMinutes, sickMinutes };
  });
}

export function daysSheet(edition: Edition, groups: AsyncIterator<DayRow[]>): Sheet<DayRow> {
  const { words } = edition;
  return {
    name: words.days,
    groups,
    columns: [
      ...personColumns(edition),
      { title: words.date, kind: 'date', width: 14, read: ({ totals }) => Date.parse(totals.date) },
      hoursColumn(words.scheduledHours, ({ totals }) => totals.scheduledMinutes),
      ...figureColumns(edition),
      { title: words.hourlyRate, kind: 'rate', read: ({ totals }) => totals.hourlyRate },
      {
        title: words.calculation,
        kind: 'text',
        width: 48,
        read: ({ totals }) => calculationOf(totals, words).join('; '),
      },
      {
        title: words.notes,
        kind: 'text',
        width: 40,
        read: ({ totals }) => notesOn(totals, words).join('; '),
      },
    ],
  };
}
