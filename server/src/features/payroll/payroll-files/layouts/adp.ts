import { fromCents, toHours } from '@attendance/domain/money';
import type { PayItem } from '@attendance/domain/pay';
import { splitPay } from '@attendance/domain/payroll';
import { groupBy } from '../../../../lib/group-by';
import { columnsOfKind, daysOnPayroll, labelColumns, type FileRow, type Layout } from '../layout';
import { csvFileOf } from '../write-table';
import { sumByOwnCode, sumOf } from './sums';

/** Any other hours go by a code of the company's own. */
function fixedColumnOf({ kind, rule, factor }: PayItem): string | null {
  if (kind === 'ordinary') return 'Reg Hours';
  return rule && Number(factor.decimal) === 1.5 ? 'O/T Hours' : null;
}

export const adp: Layout = {
  matchesPeople: true,

  rowsOf(payee, notes, { range, settings }) {
    const pay = splitPay(daysOnPayroll(payee), payee.terms, range);
    const rows: FileRow[] = [];
    const fill = (index: number, cells: FileRow): void => {
      rows[index] = {
        'Co Code': settings.companyCode,
        'Batch ID': range.to.replaceAll('-', ''),
        'File #': payee.payrollId,
        ...rows[index],
        ...cells,
      };
    };

    for (const [column, entries] of groupBy(pay.hours, ({ item }) => fixedColumnOf(item))) {
      if (column) fill(0, { [column]: toHours(sumOf(entries, 'minutes')) });
      else
        sumByOwnCode(entries, 'minutes', notes).forEach(([code, minutes], index) =>
          fill(index, { 'Hours 3 Code': code, 'Hours 3 Amount': toHours(minutes) }),
        );
    }
    sumByOwnCode(pay.amounts, 'cents', notes).forEach(([code, cents], index) =>
      fill(index, { 'Earnings 3 Code': code, 'Earnings 3 Amount': fromCents(cents) }),
    );
    return { ...pay, rows, sent: [...pay.hours, ...pay.amounts] };
  },

  columnsOf: () => [
    ...labelColumns('Co Code', 'Batch ID', 'File #'),
    ...columnsOfKind('decimal', 'Reg Hours', 'O/T Hours'),
    ...['Hours 3', 'Earnings 3'].flatMap((field) => [
      ...columnsOfKind('text', `${field} Code`),
      ...columnsOfKind('decimal', `${field} Amount`),
    ]),
  ],

  whoNeedsAnId: (people) => people.filter(({ rows }) => rows.length > 0),

  render: (table, { settings }) => csvFileOf(`PR${settings.companyCode?.padEnd(3, '_')}EPI`, table),
};
