import type { FieldError, StaffDetail } from '@attendance/contract';
import { Refusal } from '../../../../refusal';
import { nameColumnOf, type Header } from './find-header';

const MESSAGES = {
  column_twice: 'Another column means the same. Keep one of them.',
  unclosed_quote: 'A quotation mark opens on this row and never closes.',
  extra_cells: 'The row has more cells than the header. Put quotation marks around "12,50".',
  cell_error:
    'The spreadsheet made a date, an error or a rounded number of it. Type it in as text.',
  garbled_text: 'Some letters were lost when the file was saved. Type them again.',
  name_missing: 'The name is missing.',
  text_too_long: 'A name has at most 80 characters, and a payroll id 64.',
  one_line: 'Use one line of text.',
  not_an_email: 'Not an e-mail address.',
  not_a_balance: 'Not a balance. Write days such as 12.5, or hours such as 7:30.',
  balance_of_what: 'Title the column with the name of a type of leave that has a balance.',
  not_a_number: 'Not a rate. Write one such as 12.50.',
  ambiguous_number: 'The mark could mean thousands or decimals. Write 1250, or 1.25 or 1.2500.',
  rate_format: 'A rate is not negative, and has at most 10 digits and 4 decimal places.',
  rate_not_hourly:
    'This rate is not for an hour. Give an hourly rate, or put a salary under "Monthly salary".',
  salary_format: 'A salary is not negative, and has at most 10 digits and 2 decimal places.',
  salary_not_monthly: 'The row says that this is not for a month. Give the monthly salary.',
  salary_needs_hours: 'Give the hours that the salary is for, under "Monthly hours".',
  monthly_hours_range: 'A month has from 1 to 744 hours.',
  rate_or_salary: 'Give an hourly rate or a monthly salary, and leave the other empty.',
  pay_unit_unknown: 'It is not clear what this rate is for. Write "Hour", or leave the rate empty.',
  not_a_date: 'Not a date. Write one such as 2026-03-17 or 17 Mar 2026.',
  date_order_unknown: 'Either number could be the month. Name the month, or give "dateOrder".',
  year_unclear: 'Either end could be the year. Write it with four digits.',
  hire_date_out_of_range: 'Use a date from 1940 to 2099.',
  left_before_hired: 'Their last day is before this hire date.',
  hire_date_locked: 'This hire date would change days that are locked.',
  near_match: 'Say in the preview, or with "answers", whether this is the same person.',
  listed_twice: 'An earlier row is about the same person.',
  taken: 'Another member has it.',
  ambiguous_name: 'Several people have this name. Give each a payroll id or an e-mail address.',
};

export type Reason = keyof typeof MESSAGES;

const SPELLED_OUT = 10;

/** Gathers all that is wrong with a list, so that one round of correcting is enough. */
export class Problems {
  private readonly errors: (FieldError & { row: number })[] = [];

  constructor(private readonly header: Header) {}

  add(row: number, column: StaffDetail | number, reason: Reason, subject?: string): void {
    const field = this.header.titles[this.indexOf(column)] ?? '';
    const message = subject ? `${subject}: ${MESSAGES[reason]}` : MESSAGES[reason];
    this.errors.push({ row, field, reason, message, subject });
  }

  assertNone(): void {
    if (this.errors.length === 0) return;
    const errors = this.errors.sort((a, b) => a.row - b.row);
    const detail = errors
      .slice(0, SPELLED_OUT)
      .map(({ row, field, message }) => `Row ${row}, ${field}: ${message}`)
      .join(' ');
    throw new Refusal('invalid_input', { detail, errors });
  }

  private indexOf(column: StaffDetail | number): number {
    if (typeof column === 'number') return column;
    return column === 'displayName'
      ? nameColumnOf(this.header)
      : this.header.columns.indexOf(column);
  }
}
