import type { PayrollColumn, PayrollPreview } from '@attendance/contract';
import type { DateRange, LocalDate } from '@attendance/domain/calendar';
import type { LeaveType } from '@attendance/domain/leave';
import type { Cents } from '@attendance/domain/money';
import type { PayrollFormat, PayrollLayout, SplitPay } from '@attendance/domain/payroll';
import type { CompanyRow } from '#db';
import type { FileReply } from '../../../feature';
import type { FileNotes } from './file-notes';
import type { StoredSettings } from './payroll-settings';
import type { PayeeFigures } from './read-payees';

export interface PayrollContext {
  company: CompanyRow;
  range: DateRange;
  /** Some of its days are not locked. */
  isDraft: boolean;
  today: LocalDate;
  layout: PayrollLayout;
  settings: StoredSettings;
  /** By pay code. */
  leaveTypes: ReadonlyMap<string, LeaveType>;
}

/** By the titles of its columns. Any other cell is empty. */
export type FileRow = Record<string, string | null>;

/** One person's part of a file. */
export interface PayeeRows extends Partial<Pick<SplitPay, 'standingSalary' | 'lacksRate'>> {
  rows: FileRow[];
  /** What the rows come to. */
  sent: readonly { cents: Cents | null }[];
}

export type PayrollTable = Pick<PayrollPreview, 'columns' | 'people'>;

export interface Layout {
  /** The program matches each row to one of its people, which it cannot do for a deleted account. */
  matchesPeople: boolean;
  rowsOf(payee: PayeeFigures, notes: FileNotes, context: PayrollContext): PayeeRows;
  /** @param filled The titles that some row has a cell for. */
  columnsOf(
    filled: ReadonlySet<string>,
    notes: FileNotes,
    context: PayrollContext,
  ): PayrollColumn[];
  /** Those whom the program cannot find without a payroll id. */
  whoNeedsAnId?(people: PayrollTable['people']): PayrollTable['people'];
  render(
    table: PayrollTable,
    context: PayrollContext,
    format: PayrollFormat,
  ): Promise<FileReply> | FileReply;
}

export const columnsOfKind = (kind: PayrollColumn['kind'], ...titles: string[]): PayrollColumn[] =>
  titles.map((title) => ({ title, kind }));

export const labelColumns = (...titles: string[]): PayrollColumn[] =>
  titles.map((title) => ({ title, kind: 'text', isLabel: true }));

export const daysOnPayroll = ({ days }: PayeeFigures): PayeeFigures['days'] =>
  days.filter(({ onPayroll }) => onPayroll);
