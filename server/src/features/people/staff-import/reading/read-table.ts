import { IMPORT_LIMITS } from '@attendance/contract';
import { paced } from '../../../../pacing/paced';
import { DATE_CELL } from '../sheets/number-formats';
import { readSheets } from '../sheets/read-sheets';
import { isFilled, refuseFile, saysNothing, textOf, type SheetRow } from '../sheets/sheet';
import { onlyHintsAtTeam } from './column-titles';
import { findHeader, MAX_TITLE_LENGTH, type Header } from './find-header';
import { givesAUnit } from './pay-units';

interface StaffTable {
  header: Header;
  /** Those that are about a person. */
  rows: SheetRow[];
  /** Each column's first value. */
  examples: string[];
  isDelimited: boolean;
}

export async function readTable(file: Uint8Array, hasTeams: boolean): Promise<StaffTable> {
  const { sheet, header } = await findHeader(await readSheets(file));
  const teamIndex = header.columns.indexOf('team');
  if (!hasTeams && onlyHintsAtTeam(header.titles[teamIndex] ?? ''))
    header.columns = header.columns.map((column) => (column === 'team' ? 'ignored' : column));

  const rows: SheetRow[] = [];
  const examples: string[] = [];
  for await (const row of paced(sheet.rows())) {
    if (row.number <= header.row || isBlank(row)) continue;
    if (repeatsHeader(row, header) || isTotal(row) || isOnlyNumbered(row, header)) continue;
    if (rows.push(row) > IMPORT_LIMITS.people) throw refuseFile('too_many_rows');
    row.cells.forEach((cell, index) => {
      const text = textOf(cell).slice(0, MAX_TITLE_LENGTH);
      examples[index] ||= text.replace(DATE_CELL, '');
      // Whatever its title, a column that says "Salary" or "Monthly" bears on the rate.
      if (
        (header.columns[index] ?? 'ignored') === 'ignored' &&
        givesAUnit(header.titles[index] ?? '', text)
      )
        header.columns[index] = 'payFrequency';
    });
  }
  return { header, rows, examples, isDelimited: sheet.isDelimited };
}

function isBlank({ cells, isBroken }: SheetRow): boolean {
  return !isBroken && cells.every(saysNothing);
}

/** As where two lists were pasted together. */
function repeatsHeader({ cells }: SheetRow, { titles }: Header): boolean {
  return titles.every((title, index) => title === textOf(cells[index]));
}

/** As where a "No" column was filled down further than the list goes. */
function isOnlyNumbered({ cells }: SheetRow, { columns }: Header): boolean {
  const [first, second] = cells.filter(isFilled);
  return (
    second === undefined &&
    (columns[cells.indexOf(first)] ?? 'ignored') === 'ignored' &&
    /^\d+\.?$/.test(textOf(first))
  );
}

function isTotal({ cells }: SheetRow): boolean {
  return /^((grand |sub)?totals?|(genel |ara )?toplam) ?:?$/i.test(textOf(cells.find(isFilled)));
}
