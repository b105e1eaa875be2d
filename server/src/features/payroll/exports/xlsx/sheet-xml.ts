import { DAY } from '@attendance/domain/calendar';
import escapeHtml from 'escape-html';
import { SPREADSHEET, styleOf, XML } from './package-xml';
import type { CellKind, SheetColumn } from './sheet';

/** The number that Excel gives to 1 January 1970. */
const EPOCH_SERIAL = 25_569;
const MIN_WIDTH = 12;
const NOT_ALLOWED_IN_XML = /[\p{Cc}\ufffe\uffff]/gu;

export const SHEET_END = '</sheetData></worksheet>';

/** Up to and including the row of titles, which stays in view. */
export function sheetStart(columns: SheetColumn<unknown>[]): string {
  const widths = columns.map(
    ({ title, kind, width = Math.max(MIN_WIDTH, title.length + 3) }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1" style="${styleOf(kind, false)}"/>`,
  );
  const titles = columns.map(({ title, kind }, index) =>
    textCell(attributesOf(index, 1, kind, true), title),
  );
  return `${XML}<worksheet xmlns="${SPREADSHEET}">
<sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData><row r="1">${titles.join('')}</row>`;
}

export function rowXml<Row>(
  columns: SheetColumn<Row>[],
  row: Row,
  number: number,
  isBold: boolean,
): string {
  let cells = '';
  columns.forEach(({ kind, read }, index) => {
    const value = read(row);
    if (value === null || value === '') return;
    const attributes = attributesOf(index, number, kind, isBold);
    const isDate = kind === 'date' || kind === 'dateTime';
    cells +=
      kind === 'text'
        ? textCell(attributes, String(value))
        : `<c ${attributes}><v>${isDate ? Number(value) / DAY + EPOCH_SERIAL : value}</v></c>`;
  });
  return `<row r="${number}">${cells}</row>`;
}

/** A to Z, then AA. */
function lettersOf(column: number): string {
  const last = String.fromCharCode(65 + (column % 26));
  return column < 26 ? last : lettersOf(Math.floor(column / 26) - 1) + last;
}

function attributesOf(column: number, row: number, kind: CellKind, isBold: boolean): string {
  return `r="${lettersOf(column)}${row}" s="${styleOf(kind, isBold)}"`;
}

/** An inline string is never read as a formula, and needs no table of all strings in memory. */
function textCell(attributes: string, text: string): string {
  // Excel would read "_x0041_" as the letter A, unless its underscore is written that way too.
  const literal = text.replace(NOT_ALLOWED_IN_XML, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return `<c ${attributes} t="inlineStr"><is><t>${escapeHtml(literal)}</t></is></c>`;
}
