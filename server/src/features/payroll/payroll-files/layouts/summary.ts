import { toHours } from '@attendance/domain/money';
import { LineSums, sumTotals, type PayItem } from '@attendance/domain/pay';
import { namePeriod } from '../../exports';
import type { FileNotes } from '../file-notes';
import { columnsOfKind, daysOnPayroll, labelColumns, type FileRow, type Layout } from '../layout';
import { csvFileOf, sheetOf, workbookOf } from '../write-table';

const codeOf = (item: PayItem, notes: FileNotes): string => notes.ownCodeOf(item) ?? item.code;

export const summary: Layout = {
  matchesPeople: false,

  rowsOf(payee, notes, { company }) {
    const days = daysOnPayroll(payee);
    const lines = days.flatMap((day) => day.lines);
    const sums = new LineSums();
    for (const line of lines) sums.add(codeOf(line.item, notes), line);

    const row: FileRow = {
      payroll_id: payee.payrollId,
      employee: payee.employee,
      team: payee.team,
      gross: sumTotals(days).gross,
      currency: company.currency,
    };
    for (const { first, minutes, amount } of sums.list()) {
      const code = codeOf(first.item, notes);
      row[`${code}_hours`] = minutes > 0 ? toHours(minutes) : null;
      row[`${code}_amount`] = first.unpriced && Number(amount) === 0 ? null : amount;
    }
    return { rows: [row], sent: lines };
  },

  columnsOf(_, notes) {
    const codes = new Set(notes.itemsInUse().map((item) => codeOf(item, notes)));
    return [
      ...labelColumns('payroll_id', 'employee', 'team'),
      ...columnsOfKind(
        'decimal',
        ...[...codes].flatMap((code) => [`${code}_hours`, `${code}_amount`]),
        'gross',
      ),
      ...labelColumns('currency'),
    ];
  },

  render(table, { range }, format) {
    const name = `payroll-summary-${namePeriod(range)}`;
    if (format === 'csv') return csvFileOf(name, table, { forExcel: true });
    return workbookOf(
      name,
      sheetOf(
        'Summary',
        table.columns,
        table.people.flatMap(({ rows }) => rows),
      ),
    );
  },
};
