import type { StaffColumn } from '@attendance/contract';
import { refuseFile, textOf, type UploadedSheet, type SheetRow } from '../sheets/sheet';
import { columnsTitled } from './column-titles';

export interface Header {
  row: number;
  /** Each column's title as written, and what it holds. */
  titles: string[];
  columns: StaffColumn[];
}

const ROWS_SEARCHED = 50;
export const MAX_TITLE_LENGTH = 80;

export async function findHeader(
  sheets: UploadedSheet[],
): Promise<{ sheet: UploadedSheet; header: Header }> {
  let best: { sheet: UploadedSheet; header: Header; score: number } | undefined;
  for (const sheet of sheets) {
    let searched = 0;
    for await (const row of sheet.rows()) {
      const header = asHeader(row);
      const score = scoreOf(header);
      if (score > (best?.score ?? 0)) best = { sheet, header, score };
      if (++searched === ROWS_SEARCHED) break;
    }
  }
  if (!best) throw refuseFile('no_header');
  return best;
}

export function nameColumnOf({ columns }: Header): number {
  return columns.indexOf(columns.includes('displayName') ? 'displayName' : 'firstName');
}

/**
 * The header names the most columns, since a title above it may well read "Staff". Where no row
 * names the names, it is the widest row of words, whose columns can then be chosen by hand.
 */
function scoreOf(header: Header): number {
  if (nameColumnOf(header) >= 0)
    return header.columns.filter((column) => column !== 'ignored').length;
  const titles = header.titles.filter(Boolean);
  const isData = titles.some((title) => title.includes('@') || !/\p{L}/u.test(title));
  return isData ? 0 : titles.length / (titles.length + 1);
}

function asHeader({ number, cells }: SheetRow): Header {
  const titles = Array.from(cells, (cell) => textOf(cell).slice(0, MAX_TITLE_LENGTH));
  return { row: number, titles, columns: columnsTitled(titles) };
}
