import {
  field,
  hourlyRateSchema,
  payrollIdSchema,
  personName,
  STAFF_DETAILS,
  type ImportedRow,
  type StaffColumn,
  type StaffDetail,
} from '@attendance/contract';
import { toRate } from '@attendance/domain/money';
import { readDecimal } from '@attendance/domain/typed';
import type * as z from 'zod';
import { nameColumnOf, type Header } from './find-header';
import { payUnitOf, unitsIn, type PayUnit } from './pay-units';
import type { Problems, Reason } from './problems';
import { saysNothing, textOf, type Cell, type SheetRow } from '../sheets/sheet';
import { wordsOf } from '../words';

export type ListedPerson = Pick<ImportedRow, 'row' | StaffDetail>;

type Read = (text: string, cell?: Cell) => { value: string | null } | { reason: Reason };

const SPREADSHEET_ERROR = /(^| )#(N\/A|YOK|[\p{Lu}/0]+[!?]|##+)( |$)/u;
/** How a spreadsheet saves a long id, having dropped most of its digits. */
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
/** What a wrong encoding leaves of "Ayşe": "Ay?e", "AyÅŸe" or a replacement character. */
const LOST_LETTERS = /\ufffd|\?\p{L}|\p{L}\?|[ÃÄÅ][\u0080-\u00bfŒœŠšŸŽžƒˆ˜–—†‡‰€™]/u;
const AN_HOUR = / ?((\/|per |an ) ?(hour|hr|h|saat|sa)|p\/?h)$/i;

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
  payrollId: (text) => line(payrollIdSchema)(text.replace(/^(\d+)[.,]0$/, '$1')),
  email(text) {
    const { data } = field.email.safeParse(text);
    return data ? { value: data } : { reason: 'not_an_email' };
  },
  hourlyRate(text, cell) {
    // A formula such as =30000/225 has more places than anyone typed, or than a rate keeps.
    const number = Number.isFinite(cell)
      ? { value: toRate(text) }
      : readDecimal(text.normalize('NFKC').replace(AN_HOUR, ''));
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

  function read(detail: StaffDetail, cell?: Cell): string | null {
    const text = textOf(cell);
    if (detail !== 'displayName' && saysNothing(text)) return null;
    const reading = damageTo(text) ?? READERS[detail](text, cell);
    if ('value' in reading) return reading.value;
    problems.add(row, detail, reading.reason);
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

  const unit = details.hourlyRate && rateUnitOf(cells, header);
  if (unit && unit !== 'hour')
    problems.add(
      row,
      'hourlyRate',
      unit === 'unknown' ? 'pay_unit_unknown' : 'rate_not_hourly',
      displayName,
    );
  return { ...details, row, displayName };
}

function rateUnitOf(cells: SheetRow['cells'], { columns, titles }: Header): PayUnit | 'unknown' {
  const textsIn = (wanted: StaffColumn): string[] =>
    columns
      .flatMap((column, index) => (column === wanted ? textOf(cells[index]) : []))
      .filter((text) => !saysNothing(text));
  return payUnitOf({
    titled: unitsIn(titles[columns.indexOf('hourlyRate')] ?? ''),
    stated: textsIn('payUnit'),
    hinted: textsIn('payFrequency'),
  });
}

function spaced(name: string): string {
  return ` ${wordsOf(name).join(' ')} `;
}

function damageTo(text: string): { reason: Reason } | undefined {
  if (SPREADSHEET_ERROR.test(text) || SHORTENED_NUMBER.test(text)) return { reason: 'cell_error' };
  return LOST_LETTERS.test(text) ? { reason: 'garbled_text' } : undefined;
}
