import {
  addDays,
  datesIn,
  monthOf,
  type DateRange,
  type LocalDate,
} from '@attendance/domain/calendar';
import { toHours } from '@attendance/domain/money';
import type { RuleKind } from '@attendance/domain/pay';
import { DAY_CODES, puantajRowOf } from '@attendance/domain/payroll';
import { namePeriod } from '../../exports';
import { columnsOfKind, daysOnPayroll, labelColumns, type FileRow, type Layout } from '../layout';
import { sheetOf, workbookOf } from '../write-table';
import { printPuantaj } from './write-puantaj-page';
import { factsOf, FORMER_EMPLOYEE, LEGEND, TITLES } from './puantaj-words';

/** Days of a second month name it, since a day's number may come twice. */
function titleOf(date: LocalDate, { from }: DateRange): string {
  const day = String(Number(date.slice(8)));
  return monthOf(date) === monthOf(from) ? day : `${day}.${date.slice(5, 7)}`;
}

/** Everyone signs the one sheet, so it shows no wages. */
export const puantaj: Layout = {
  matchesPeople: false,

  rowsOf(payee, _, { range, leaveTypes, today }) {
    const isWholeMonth = addDays(range.to, 1).slice(8) === range.from.slice(8);
    const { codes, sgkDays, missingDays, sgkCode } = puantajRowOf(
      payee.days,
      payee.terms.employment,
      { leaveTypes, isWholeMonth, today },
    );
    const overtime = daysOnPayroll(payee).flatMap(({ lines }) =>
      lines.filter(({ item }) => item.rule),
    );
    const hoursOf = (kind?: RuleKind): string =>
      toHours(
        overtime.reduce(
          (sum, { item, workedMinutes }) =>
            sum + (!kind || item.rule?.kind === kind ? workedMinutes : 0),
          0,
        ),
      );

    const row: FileRow = {
      [TITLES.payrollId]: payee.payrollId,
      [TITLES.employee]: payee.isErased ? FORMER_EMPLOYEE : payee.employee,
      [TITLES.overtime]: hoursOf(),
      [TITLES.onRestDays]: hoursOf('rest_day'),
      [TITLES.onHolidays]: hoursOf('holiday'),
      [TITLES.sgkDays]: String(sgkDays),
      [TITLES.missingDays]: String(missingDays),
      [TITLES.sgkCode]: sgkCode,
    };
    payee.days.forEach(({ date }, index) => (row[titleOf(date, range)] = codes[index] ?? null));
    for (const code of DAY_CODES) row[code] = String(codes.filter((one) => one === code).length);
    return { rows: [row], sent: [] };
  },

  columnsOf: (_, __, { range }) => [
    ...labelColumns(TITLES.payrollId, TITLES.employee),
    ...columnsOfKind('day', ...datesIn(range).map((date) => titleOf(date, range))),
    ...columnsOfKind('count', ...DAY_CODES),
    ...columnsOfKind('decimal', TITLES.overtime, TITLES.onRestDays, TITLES.onHolidays),
    ...columnsOfKind('count', TITLES.sgkDays, TITLES.missingDays),
    ...columnsOfKind('text', TITLES.sgkCode),
    ...labelColumns(TITLES.signature),
  ],

  async render(table, context, format) {
    const name = `puantaj-${namePeriod(context.range)}`;
    if (format === 'html')
      return {
        name: `${name}.html`,
        mediaType: 'text/html; charset=utf-8',
        content: await printPuantaj(table, context),
      };
    return workbookOf(
      name,
      sheetOf(
        'Puantaj',
        table.columns,
        table.people.flatMap(({ rows }) => rows),
      ),
      sheetOf('Açıklamalar', labelColumns('Başlık', 'Açıklama'), [
        ...factsOf(context),
        ...Object.entries(LEGEND),
      ]),
    );
  },
};
