import { addDays, type LocalDate } from '@attendance/domain/calendar';
import type { Cell } from './sheet';
import type { XmlArchive } from './read-xml-archive';

/** @param dayZero The date that the workbook counts its days from. */
export type CellFormat = (value: number, dayZero: LocalDate) => Cell;

export const USUAL_DAY_ZERO = '1899-12-30';

const MAX_CODE_LENGTH = 255;
/** Quoted text, a locale or colour, an escaped or spacing character, or any other character. */
const PIECES = /"[^"]*"|\[[^[\]]*\]|[\\_*]?./g;

/** The ids that ECMA-376 gives to its built-in formats of dates and times. */
const isBuiltInDate = (id: number): boolean => (id >= 14 && id <= 22) || (id >= 45 && id <= 47);

/**
 * It marks a date as an error in any column but one of dates. A Turkish Excel takes a typed "12.5" for
 * 12 May, which as a number would be a rate of 46,154.
 */
export const DATE_CELL = '#DATE! ';

const asDate: CellFormat = (value, dayZero) =>
  DATE_CELL + (value >= 0 && value < 100_000 ? addDays(dayZero, Math.floor(value)) : '?');

/** The number format of each cell style, where it changes what a number means. */
export async function readNumberFormats(archive: XmlArchive): Promise<(CellFormat | undefined)[]> {
  const custom = new Map<number, CellFormat | undefined>();
  const formats: (CellFormat | undefined)[] = [];
  for await (const { parent, attributes } of archive('xl/styles.xml', 'numFmt', 'xf')) {
    const id = Number(attributes.numFmtId);
    if (parent === 'numFmts') custom.set(id, formatOf(attributes.formatCode));
    if (parent === 'cellXfs')
      formats.push(isBuiltInDate(id) && !custom.has(id) ? asDate : custom.get(id));
  }
  return formats;
}

function formatOf(code = ''): CellFormat | undefined {
  const all: string[] = code.slice(0, MAX_CODE_LENGTH).match(PIECES) ?? [];
  const pieces = all.filter((piece) => !/^[[_*]/.test(piece));
  if (pieces.some((piece) => /^[dmyhs]$/i.test(piece))) return asDate;
  const zeros = pieces.filter((piece) => piece === '0').length;
  const isId = zeros > 1 && pieces.every((piece) => /^[0"\\ -]/.test(piece));
  return isId ? asId(pieces, zeros) : undefined;
}

/** `"EMP-"0000` shows 7 as EMP-0007, which is the id that payroll knows and a CSV file would hold. */
function asId(pieces: string[], zeros: number): CellFormat {
  return (value) => {
    if (!Number.isSafeInteger(value) || value < 0) return value;
    const digits = String(value).padStart(zeros, '0').split('');
    // The first zero takes all the digits that the others have no room for.
    const places = [digits.splice(0, digits.length - zeros + 1).join(''), ...digits];
    return pieces
      .map((piece) => (piece === '0' ? places.shift() : piece.replace(/^\\|"/g, '')))
      .join('');
  };
}
