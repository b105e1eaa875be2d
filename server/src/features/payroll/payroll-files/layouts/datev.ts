import { fromCents, toHours } from '@attendance/domain/money';
import { splitPay } from '@attendance/domain/payroll';
import { namePeriod } from '../../exports';
import { columnsOfKind, daysOnPayroll, labelColumns, type FileRow, type Layout } from '../layout';
import { sumByOwnCode } from './sums';

/** LODAS's Bearbeitungsschlüssel, which says what a value is. */
const KEYS = { hours: '1', amount: '2' };
const RECORD_TYPE = '1';

const recordOf = (fields: string[]): string => `${[RECORD_TYPE, ...fields].join(';')};`;

export const datev: Layout = {
  matchesPeople: true,

  rowsOf(payee, notes, { range }) {
    const pay = splitPay(daysOnPayroll(payee), payee.terms, range);
    const [year, month] = range.to.split('-');
    const rowOf = (key: string, code: string | null, value: string): FileRow => ({
      abrechnung_zeitraum: `01.${month}.${year}`,
      bs_wert_butab: value.replace('.', ','),
      bs_nr: key,
      la_eigene: code,
      pnr: payee.payrollId,
    });
    const rows = [
      ...sumByOwnCode(pay.hours, 'minutes', notes).map(([code, minutes]) =>
        rowOf(KEYS.hours, code, toHours(minutes)),
      ),
      ...sumByOwnCode(pay.amounts, 'cents', notes).map(([code, cents]) =>
        rowOf(KEYS.amount, code, fromCents(cents)),
      ),
    ];
    return { ...pay, rows, sent: [...pay.hours, ...pay.amounts] };
  },

  columnsOf: () => [
    ...labelColumns('abrechnung_zeitraum'),
    ...columnsOfKind('text', 'bs_wert_butab', 'bs_nr', 'la_eigene'),
    ...labelColumns('pnr'),
  ],

  whoNeedsAnId: (people) => people.filter(({ rows }) => rows.length > 0),

  render({ columns, people }, { range, settings }) {
    const lines = [
      '[Allgemein]',
      'Ziel=LODAS',
      'Version_SST=1.0',
      `BeraterNr=${settings.consultantNo}`,
      `MandantenNr=${settings.clientNo}`,
      'Datumsformat=TT.MM.JJJJ',
      'Feldtrennzeichen=;',
      'Zahlenkomma=,',
      '',
      '[Satzbeschreibung]',
      recordOf(['u_lod_bwd_buchung_standard', ...columns.map(({ title }) => `${title}#bwd`)]),
      '',
      '[Bewegungsdaten]',
      ...people.flatMap(({ rows }) => rows.map(recordOf)),
      '',
    ];
    return {
      name: `lodas-${namePeriod(range)}.txt`,
      // Every field is made of digits, so nothing needs converting or quoting.
      mediaType: 'text/plain; charset=windows-1252',
      content: lines.join('\r\n'),
    };
  },
};
