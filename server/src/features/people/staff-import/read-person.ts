import {
  field,
  hourlyRateSchema,
  payrollIdSchema,
  personName,
  type ImportedRow,
  type StaffDetail,
} from '@attendance/contract';
import { toRate } from '@attendance/domain/money';
import { foldText, readDecimal } from '@attendance/domain/typed';
import type * as z from 'zod';
import { nameColumnOf, type StaffColumn, type Header } from './find-header';
import type { Problems, Reason } from './problems';
import { textOf, type Cell, type SheetRow } from './sheets/sheet';

export type ListedPerson = Pick<ImportedRow, 'row' | StaffDetail>;

type Read = (text: string, cell?: Cell) => { value: string | null } | { reason: Reason };

const SPREADSHEET_ERROR = /(^| )#(N\/A|YOK|[\p{Lu}/0]+[!?]|##+)( |$)/u;
/** How a spreadsheet saves a long id, having dropped most of its digits. */
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
/** What a wrong encoding leaves of "Ayşe": "Ay?e", "AyÅŸe" or a replacement character. */
const LOST_LETTERS = /\ufffd|\?\p{L}|\p{L}\?|[ÃÄÅ][\u0080-\u00bfŒœŠšŸŽžƒˆ˜–—†‡‰€™]/u;
/** What people type to say that there is nothing. */
const NOTHING = /^[-–—]*$/;
const NO_ID = /^(n\/a|none|yok)$/i;

function line(schema: z.ZodString): Read {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (!error) return { value: data };
    return { reason: error.issues[0]?.code === 'too_big' ? 'text_too_long' : 'one_line' };
  };
}

const READERS: Record<StaffDetail, Read> = {
  displayName: (text) =>
    /[\p{L}\p{N}]/u.test(text) ? line(personName)(text) : { reason: 'name_missing' },
  payrollId: (text) =>
    NO_ID.test(text) ? { value: null } : line(payrollIdSchema)(text.replace(/^(\d+)[.,]0$/, '$1')),
  email(text) {
    const { data } = field.email.safeParse(text);
    return data ? { value: data } : { reason: 'not_an_email' };
  },
  hourlyRate(text, cell) {
    // A formula such as =30000/225 has more places than anyone typed, or than a rate keeps.
    const number = Number.isFinite(cell) ? { value: toRate(text) } : readDecimal(text);
    if ('reason' in number) return { reason: number.reason as Reason };
    const { data } = hourlyRateSchema.safeParse(number.value);
    return data ? { value: toRate(data) } : { reason: 'rate_format' };
  },
};

/** A detail that is empty or cannot be read is null. */
export function readPerson(
  { number: row, cells }: SheetRow,
  header: Header,
  problems: Problems,
): ListedPerson {
  const cellIn = (column: StaffColumn): Cell | undefined => cells[header.columns.indexOf(column)];

  function read(detail: StaffDetail, cell = cellIn(detail)): string | null {
    const text = textOf(cell);
    if (detail !== 'displayName' && NOTHING.test(text)) return null;
    const reading = damageTo(text) ?? READERS[detail](text, cell);
    if ('value' in reading) return reading.value;
    problems.add(row, detail, reading.reason);
    return null;
  }

  const name = textOf(cells[nameColumnOf(header)]);
  const surname = textOf(cellIn('surname'));
  // Beside a "Surname" column, "Name" may hold either the first name or the whole of it.
  const isWhole =
    header.columns.includes('displayName') && wordsOf(name).includes(wordsOf(surname));
  return {
    row,
    displayName: read('displayName', isWhole ? name : `${name} ${surname}`) ?? '',
    email: read('email'),
    hourlyRate: read('hourlyRate'),
    payrollId: read('payrollId'),
  };
}

function wordsOf(name: string): string {
  return ` ${foldText(name.replaceAll(',', ' '))} `;
}

function damageTo(text: string): { reason: Reason } | undefined {
  if (SPREADSHEET_ERROR.test(text) || SHORTENED_NUMBER.test(text)) return { reason: 'cell_error' };
  return LOST_LETTERS.test(text) ? { reason: 'garbled_text' } : undefined;
}
