import {
  field,
  hourlyRateSchema,
  monthlyHoursSchema,
  monthlySalarySchema,
  payrollIdSchema,
  personName,
  STAFF_DETAILS,
  type DateOrder,
  type ImportedRow,
  type StaffColumn,
  type StaffDetail,
} from '@attendance/contract';
import { toAmount, toRate } from '@attendance/domain/money';
import { namePartsIn, type NameParts } from '@attendance/domain/payroll';
import { readDecimal } from '@attendance/domain/typed';
import Big from 'big.js';
import type * as z from 'zod';
import { DATE_CELL } from '../sheets/number-formats';
import { saysNothing, textOf, type Cell, type SheetRow } from '../sheets/sheet';
import { wordsOf } from '../words';
import { MAX_TITLE_LENGTH, nameColumnOf, type Header } from './find-header';
import type { Problems, Reason } from './problems';
import { readHireDate } from './read-hire-date';
import { readWage } from './read-wage';

export type ListedPerson = Pick<ImportedRow, 'row' | StaffDetail> & { nameParts?: NameParts };

type Read = (
  text: string,
  cell?: Cell,
  dateOrder?: DateOrder,
) => { value: string | null } | { reason: Reason };

const SPREADSHEET_ERROR = /(^| )#(N\/A|YOK|[\p{Lu}/0]+[!?]|##+)( |$)/u;
/** How a spreadsheet saves a long id, having dropped most of its digits. */
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
/** What a wrong encoding leaves of "Ayşe": "Ay?e", "AyÅŸe" or a replacement character. */
const LOST_LETTERS = /\ufffd|\?\p{L}|\p{L}\?|[ÃÄÅ][\u0080-\u00bfŒœŠšŸŽžƒˆ˜–—†‡‰€™]/u;
const AN_HOUR = / ?((\/|per |an ) ?(hour|hr|h|saat|sa)|p\/?h)$/i;
const A_MONTH = / ?(\/|per |a ) ?(month|mo|ay)$/i;
const HOURS = / ?(hours|hrs?|h|saat|sa)$/i;

function line(schema: z.ZodString): Read {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (!error) return { value: data };
    return { reason: error.issues[0]?.code === 'too_big' ? 'text_too_long' : 'one_line' };
  };
}

function decimal(
  schema: z.ZodString,
  reason: Reason,
  tidy: (value: string) => string,
  unit: RegExp,
): Read {
  return (text, cell) => {
    // A formula such as =30000/225 has more places than anyone typed, or than are kept.
    const number = Number.isFinite(cell)
      ? { value: tidy(text) }
      : readDecimal(text.normalize('NFKC').replace(unit, ''));
    if ('reason' in number) return { reason: number.reason as Reason };
    const { data } = schema.safeParse(number.value);
    return data ? { value: tidy(data) } : { reason };
  };
}

const READERS: Record<StaffDetail, Read> = {
  displayName: (text) =>
    /[\p{L}\p{N}]/u.test(text) ? line(personName)(text) : { reason: 'name_missing' },
  payrollId: (text) => line(payrollIdSchema)(text.replace(/^(\d+)[.,]0$/, '$1')),
  team: line(field.line(80)),
  hiredOn: (text, _, dateOrder) => readHireDate(text, dateOrder),
  email(text) {
    const { data } = field.email.safeParse(text);
    return data ? { value: data } : { reason: 'not_an_email' };
  },
  hourlyRate: decimal(hourlyRateSchema, 'rate_format', toRate, AN_HOUR),
  monthlySalary: decimal(monthlySalarySchema, 'salary_format', toAmount, A_MONTH),
  monthlyHours: decimal(
    monthlyHoursSchema,
    'monthly_hours_range',
    (hours) => new Big(hours).round(4).toFixed(),
    HOURS,
  ),
};

/** A detail that is empty or cannot be read is null. */
export function readPerson(
  { number: row, cells }: SheetRow,
  header: Header,
  problems: Problems,
  dateOrder: DateOrder | undefined,
): ListedPerson {
  const cellIn = (column: StaffColumn): Cell | undefined => cells[header.columns.indexOf(column)];

  function read(detail: StaffDetail, cell?: Cell): string | null {
    const text = detail === 'hiredOn' ? textOf(cell).replace(DATE_CELL, '') : textOf(cell);
    if (detail !== 'displayName' && saysNothing(text)) return null;
    const reading = damageTo(text) ?? READERS[detail](text, cell, dateOrder);
    if ('value' in reading) return reading.value;
    problems.add(
      row,
      detail,
      reading.reason,
      detail === 'hiredOn' ? text.slice(0, MAX_TITLE_LENGTH) : undefined,
    );
    return null;
  }

  const name = textOf(cells[nameColumnOf(header)]);
  const surname = textOf(cellIn('surname'));
  // Beside a "Surname" column, "Name" may hold either the first name or the whole of it.
  const isWhole = header.columns.includes('displayName') && spaced(name).includes(spaced(surname));
  const wholeName = isWhole ? name : `${name} ${surname}`;
  const details = Object.fromEntries(
    STAFF_DETAILS.map((detail) => [
      detail,
      read(detail, detail === 'displayName' ? wholeName : cellIn(detail)),
    ]),
  ) as Record<StaffDetail, string | null>;
  const displayName = details.displayName ?? '';

  const person = { ...details, row, displayName, nameParts: namePartsIn(displayName, surname) };
  if (!details.hourlyRate && !details.monthlySalary) return person;
  const wage = readWage(details, cells, header);
  if (!('reason' in wage)) return { ...person, ...wage };
  problems.add(row, wage.detail, wage.reason, displayName);
  return person;
}

function spaced(name: string): string {
  return ` ${wordsOf(name).join(' ')} `;
}

function damageTo(text: string): { reason: Reason } | undefined {
  if (SPREADSHEET_ERROR.test(text) || SHORTENED_NUMBER.test(text)) return { reason: 'cell_error' };
  return LOST_LETTERS.test(text) ? { reason: 'garbled_text' } : undefined;
}
