import { IMPORT_LIMITS } from '@attendance/contract';
import { Refusal } from '../../../../refusal';

/** Only a workbook has number cells, whose decimal mark is never in doubt. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: (Cell | undefined)[];
  /** A quotation mark opens here and never closes. */
  isBroken?: boolean;
}

export interface UploadedSheet {
  /** The rows that are not empty, read from the top at each call and only as far as needed. */
  rows(): AsyncIterable<SheetRow>;
  /** There, a cell beyond the header may be part of a value that lacks its quotation marks. */
  isDelimited: boolean;
}

export const MAX_COLUMNS = 256;

const FILE_PROBLEMS = {
  not_utf8: 'The text is not UTF-8. In Excel, choose Save As and then "CSV UTF-8" or ".xlsx".',
  not_a_workbook: 'This file cannot be read. Save it as .xlsx with no password, or as "CSV UTF-8".',
  no_header: 'No column of names was found. Put "Name" or "Ad Soyad" above the names.',
  no_people: 'There is nobody under the header.',
  too_many_rows: `A file holds at most ${IMPORT_LIMITS.people} rows. Split it.`,
  unpacks_too_large: `A workbook unpacks to at most ${IMPORT_LIMITS.unpackedMegabytes} MB.`,
};

export function refuseFile(reason: keyof typeof FILE_PROBLEMS): Refusal {
  const message = FILE_PROBLEMS[reason];
  const isSize = reason === 'too_many_rows' || reason === 'unpacks_too_large';
  return new Refusal(isSize ? 'too_large' : 'invalid_input', {
    detail: message,
    errors: [{ field: 'file', reason, message }],
  });
}

/** A cell as it looks: without stray spaces, invisible marks, or the noise in a float's last digits. */
export function textOf(cell: Cell = ''): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return cell
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Empty, or what people type to say so. */
export function saysNothing(cell: Cell | undefined): boolean {
  return /^([-–—]*|n\/a|none|yok)$/i.test(textOf(cell));
}

export function isFilled(cell: Cell | undefined): boolean {
  return textOf(cell) !== '';
}
