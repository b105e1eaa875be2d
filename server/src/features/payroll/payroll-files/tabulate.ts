import type {
  PayrollColumn,
  PayrollGap,
  PayrollPreview,
  PreviewedPerson,
} from '@attendance/contract';
import { CentSum, fromCents, sumAmounts } from '@attendance/domain/money';
import { sumTotals } from '@attendance/domain/pay';
import { entriesOf, isPayrollIdOf, NUMBERS_OF_LAYOUT } from '@attendance/domain/payroll';
import type { Queryable } from '#db';
import { FileNotes } from './file-notes';
import { daysOnPayroll, type Layout, type PayrollContext } from './layout';
import { readPayees, type PayeeFigures } from './read-payees';
import { inColumns, type Listed } from './write-table';

/** A file's rows, with an account of every line that is not in them. The file and its preview are both made from this. */
export async function tabulate(
  db: Queryable,
  layout: Layout,
  context: PayrollContext,
): Promise<Omit<PayrollPreview, 'locked'>> {
  const notes = new FileNotes(context.layout, context.settings.codes);
  const [gross, inFile] = [new CentSum(), new CentSum()];
  const listed: Listed[] = [];
  const leftOut: string[] = [];
  const filled = new Set<string>();

  for await (const payee of readPayees(db, context.company, context.range)) {
    const { memberId, employee, payrollId, firstName, lastName, days, totals } = payee;
    const paidDays = daysOnPayroll(payee);
    gross.addAmount(totals.gross);
    notes.leaveToHand(payee, 'off_payroll', entriesOf(days.filter((day) => !day.onPayroll)));
    if (!isOnPayroll(payee)) leftOut.push(employee);
    else if (payee.isErased && layout.matchesPeople)
      notes.leaveToHand(payee, 'deleted_account', entriesOf(paidDays));
    else {
      const { rows, sent, standingSalary, lacksRate } = layout.rowsOf(payee, notes, context);
      for (const { cents } of sent) inFile.add(cents ?? 0);
      for (const row of rows) for (const title in row) filled.add(title);
      if (lacksRate) notes.gaps.push({ field: 'rate', reason: 'missing', memberId });
      listed.push({
        memberId,
        employee,
        payrollId,
        firstName,
        lastName,
        rows,
        gross: sumTotals(paidDays).gross,
        standingSalary: standingSalary ? fromCents(standingSalary) : null,
      });
    }
  }

  const columns = layout.columnsOf(filled, notes, context);
  const people = await inColumns(listed, columns);
  const rows = people.flatMap((person) => person.rows);
  return {
    columns: columns.map((column, index) => ({ ...column, total: totalOf(column, rows, index) })),
    people,
    gross: gross.amount(),
    inFile: sumOf([inFile.amount()]),
    standingSalaries: sumOf(people.map(({ standingSalary }) => standingSalary)),
    byHandTotal: sumOf(notes.byHand.map(({ amount }) => amount)),
    byHand: notes.byHand,
    leftOut,
    payCodes: notes.itemsInUse(),
    gaps: [...gapsInSettings(context), ...notes.gaps, ...gapsInIds(layout, context, people)],
  };
}

/** Someone who came off the payroll during the period still has a row for what they earned on it. */
function isOnPayroll({ days }: PayeeFigures): boolean {
  return days.some((day) => day.onPayroll && (day.lines.length > 0 || day === days.at(-1)));
}

function sumOf(amounts: (string | null | undefined)[]): string {
  return sumAmounts(amounts.flatMap((amount) => amount || [])) ?? '';
}

function totalOf({ kind }: PayrollColumn, rows: string[][], index: number): string | null {
  if (kind === 'decimal') return sumOf(rows.map((row) => row[index]));
  return kind === 'count' ? String(rows.reduce((sum, row) => sum + Number(row[index]), 0)) : null;
}

function gapsInSettings({ layout, settings }: PayrollContext): PayrollGap[] {
  return (NUMBERS_OF_LAYOUT[layout] ?? [])
    .filter((field) => !settings[field])
    .map((field) => ({ field, reason: 'missing' }));
}

function gapsInIds(
  layout: Layout,
  context: PayrollContext,
  people: PreviewedPerson[],
): PayrollGap[] {
  return (layout.whoNeedsAnId?.(people) ?? [])
    .filter(({ payrollId }) => !payrollId || !isPayrollIdOf(context.layout, payrollId))
    .map(({ memberId, payrollId }) => ({
      field: 'payrollId',
      reason: payrollId ? 'unfit' : 'missing',
      memberId,
    }));
}
