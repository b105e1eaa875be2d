import type { Totals } from '@attendance/domain/pay';
import type { Edition } from '../edition';
import type { Column } from '../xlsx/sheet';

export interface PersonRow {
  member: { displayName: string; payrollId: string | null };
}

/** The figures of one day, or of all days together. */
export interface FiguresRow extends PersonRow {
  totals: Totals;
  leaveMinutes: number;
  sickMinutes: number;
}

export function personColumns({ words, nameOf }: Edition): Column<PersonRow>[] {
  return [
    { title: words.employee, kind: 'text', width: 26, read: ({ member }) => nameOf(member) },
    { title: words.payrollId, kind: 'text', read: ({ member }) => member.payrollId },
  ];
}

/** Shown to two places but stored unrounded, so that a column adds up to its total. */
export function hoursColumn<Row>(
  title: string,
  minutesOf: (row: Row) => number | null,
): Column<Row> {
  return {
    title,
    kind: 'decimal',
    read(row) {
      const minutes = minutesOf(row);
      return minutes && minutes / 60;
    },
  };
}

export function figureColumns({ words, company }: Edition): Column<FiguresRow>[] {
  return [
    hoursColumn(words.workedHours, ({ totals }) => totals.workedMinutes),
    hoursColumn(words.ordinaryHours, ({ totals }) => totals.workedMinutes - totals.overtimeMinutes),
    hoursColumn(words.overtimeHours, ({ totals }) => totals.overtimeMinutes),
    {
      title: `${words.pay} (${company.currency})`,
      kind: 'decimal',
      read: ({ totals }) => totals.pay,
    },
    hoursColumn(words.leaveHours, (row) => row.leaveMinutes || null),
    hoursColumn(words.sickHours, (row) => row.sickMinutes || null),
  ];
}
