import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { IMPORT_LIMITS } from '@attendance/contract';
import { parse } from 'csv-parse';
import { paced } from '../../../../pacing/paced';
import { isFilled, MAX_COLUMNS, refuseFile, type SheetRow, type UploadedSheet } from './sheet';

/** Tab comes first, so that in a list of names alone "Kaya, Ayşe" is one name. */
const DELIMITERS = ['\t', ';', ',', '|'];
const FILLER = new Set(Buffer.from(`${DELIMITERS.join('')} \r\n`));
/** Excel's own limit. */
const MAX_CELL_LENGTH = 32_767;
const BYTES_AT_ONCE = 4096;
const MAX_LINES = 3 * IMPORT_LIMITS.people;

/** The text as each delimiter would split it. The right one is the one under which it has a header. */
export function readText(bytes: Buffer): UploadedSheet[] {
  // UTF-16 with no byte-order mark can pass for UTF-8 full of zeros.
  if (!isUtf8(bytes) || bytes.includes(0)) throw refuseFile('not_utf8');
  // Excel writes a line of bare delimiters for every formatted row, which can be a million.
  let end = bytes.length;
  while (end > 0 && FILLER.has(bytes[end - 1] ?? 0)) end--;
  return DELIMITERS.map((delimiter) => ({
    isDelimited: true,
    rows: () => rowsOf(bytes.subarray(0, end), delimiter),
  }));
}

async function* rowsOf(bytes: Buffer, delimiter: string): AsyncGenerator<SheetRow> {
  let isBroken = false;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
    // The rest of a longer line is one cell, and not millions of empty ones.
    ignore_last_delimiters: MAX_COLUMNS + 1,
  }).on('skip', () => (isBroken = true));

  let number = 0;
  for await (const record of Readable.from(paced(piecesOf(bytes))).pipe(parser)) {
    if (++number > MAX_LINES) throw refuseFile('too_many_rows');
    const cells = (record as string[])
      .slice(0, MAX_COLUMNS)
      .map((cell) => cell.slice(0, MAX_CELL_LENGTH));
    if (cells.some(isFilled)) yield { number, cells };
  }
  if (isBroken) yield { number: number + 1, cells: [], isBroken };
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE) {
    yield bytes.subarray(start, start + BYTES_AT_ONCE);
  }
}
