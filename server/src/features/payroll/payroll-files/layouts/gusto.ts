import { fromCents, toHours } from '@attendance/domain/money';
import type { PayItem } from '@attendance/domain/pay';
import {
  GUSTO_EARNINGS,
  splitPay,
  type NameParts,
  type PayrollEntry,
} from '@attendance/domain/payroll';
import { foldText } from '@attendance/domain/typed';
import { groupBy } from '../../../../lib/group-by';
import { namePeriod } from '../../exports';
import {
  columnsOfKind,
  daysOnPayroll,
  labelColumns,
  type FileRow,
  type Layout,
  type PayrollContext,
} from '../layout';
import { csvFileOf } from '../write-table';
import { sumOf } from './sums';

const WORK = ['regular_hours', 'overtime_hours', 'double_overtime_hours', 'missed_break_hours'];
const [BONUS, ...OTHER_EARNINGS] = GUSTO_EARNINGS;
const WHERE_USED = [...OTHER_EARNINGS, 'holiday_hours', 'pto_hours', 'sick_hours'];

/** A zero overwrites the hours that Gusto has, and a blank keeps them, as a salary's must be kept. */
const NO_WORK = Object.fromEntries(WORK.map((title) => [title, toHours(0)]));

const fullNameOf = ({ firstName, lastName }: NameParts): string =>
  foldText(`${firstName} ${lastName}`);

function hoursColumnOf(
  { kind, code, rule, factor }: PayItem,
  { leaveTypes }: PayrollContext,
): string {
  if (rule) return Number(factor.decimal) === 2 ? 'double_overtime_hours' : 'overtime_hours';
  if (kind === 'leave') return leaveTypes.get(code)?.kind === 'sick' ? 'sick_hours' : 'pto_hours';
  if (kind === 'missed_meal') return 'missed_break_hours';
  return kind === 'paid_holiday' ? 'holiday_hours' : 'regular_hours';
}

export const gusto: Layout = {
  matchesPeople: true,

  rowsOf(payee, notes, context) {
    const pay = splitPay(daysOnPayroll(payee), payee.terms, context.range, { knowsJobs: true });
    function rowOf(title: string | null, hours: PayrollEntry[]): FileRow {
      const row: FileRow = {
        last_name: payee.lastName,
        first_name: payee.firstName,
        title,
        gusto_employee_id: payee.payrollId,
        ...(pay.standingSalary === null && NO_WORK),
      };
      for (const [column, entries] of groupBy(hours, ({ item }) => hoursColumnOf(item, context)))
        row[column] = toHours(sumOf(entries, 'minutes'));
      return row;
    }
    const [first = rowOf(null, []), ...others] = [
      ...groupBy(pay.hours, ({ job }) => job?.name ?? null),
    ].map(([title, hours]) => rowOf(title, hours));

    const sent = [...pay.hours];
    for (const [column, entries] of groupBy(
      pay.amounts,
      ({ item }) => notes.ownCodeOf(item) ?? BONUS,
    )) {
      // Gusto takes no negative amount.
      const cuts = sumOf(entries, 'cents') < 0 ? entries.filter(({ cents }) => cents < 0) : [];
      const carried = entries.filter((entry) => !cuts.includes(entry));
      notes.leaveToHand(payee, 'cut', cuts);
      if (carried.length > 0) first[column] = fromCents(sumOf(carried, 'cents'));
      sent.push(...carried);
    }
    return { ...pay, rows: [first, ...others], sent };
  },

  columnsOf: (filled) => [
    ...columnsOfKind('text', 'last_name', 'first_name', 'title'),
    ...labelColumns('gusto_employee_id'),
    ...columnsOfKind('decimal', ...WORK, BONUS, ...WHERE_USED.filter((title) => filled.has(title))),
  ],

  whoNeedsAnId: (people) =>
    [...groupBy(people, fullNameOf).values()].flatMap((namesakes) =>
      namesakes.filter(({ lastName }) => !lastName || namesakes.length > 1),
    ),

  render: (table, { range }) => csvFileOf(`gusto-${namePeriod(range)}`, table),
};
