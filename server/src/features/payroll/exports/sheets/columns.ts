import type { Totals } from '@attendance/domain/pay';
import type { ExportContext } from '../export-context';
import type { SheetColumn } from '../xlsx/sheet';

export interface PersonRow {
  member: { displayName: string; payrollId: string | null };
}

/** The figures of one day, or of all days together. */
export interface FiguresRow extends PersonRow {
  totals: Totals;
  leaveMinutes: number;
  sickMinutes: number;
  noShows: number;
}

export function personColumns({ strings, nameOf }: ExportContext): SheetColumn<PersonRow>[] {
  return [
    { title: strings.employee, kind: 'text', width: 26, read: ({ member }) => nameOf(member) },
    { title: strings.payrollId, kind: 'text', read: ({ member }) => member.payrollId },
  ];
}

/** Shown to two places but stored unrounded, so that a column adds up to its total. */
export function hoursColumn<Row>(
  title: string,
  minutesOf: (row: Row) => number | null,
): SheetColumn<Row> {
  return {
    title,
    kind: 'decimal',
    read(row) {
      const minutes = minutesOf(row);
      return minutes && minutes / 60;
    },
  };
}

export function figureColumns({ strings, company }: ExportContext): SheetColumn<FiguresRow>[] {
  return [
    hoursColumn(strings.workedHours, ({ totals }) => totals.workedMinutes),
    hoursColumn(
      strings.ordinaryHours,
      ({ totals }) => totals.workedMinutes - totals.overtimeMinutes,
    ),
    hoursColumn(strings.overtimeHours, ({ totals }) => totals.overtimeMinutes),
    {
      title: `${strings.pay} (${company.currency})`,
      kind: 'decimal',
      read: ({ totals }) => totals.pay,
    },
    hoursColumn(strings.leaveHours, (row) => row.leaveMinutes || null),
    hoursColumn(strings.sickHours, (row) => row.sickMinutes || null),
  ];
}

export function grossColumn({ strings, company }: ExportContext): SheetColumn<FiguresRow> {
  return {
    title: `${strings.gross} (${company.currency})`,
    kind: 'decimal',
    read: ({ totals }) => totals.gross,
  };
}
