import { IMPORT_LIMITS } from '@attendance/contract';
import { paced } from '../../../pacing/paced';
import { findHeader, type Header } from './find-header';
import { Problems } from './problems';
import { readPerson, type ListedPerson } from './read-person';
import { readSheets } from './sheets/read-sheets';
import { isFilled, refuseFile, textOf, type SheetRow } from './sheets/sheet';

export interface StaffList {
  people: AsyncIterable<ListedPerson>;
  ignoredColumns: string[];
  problems: Problems;
}

export async function readStaffList(file: Uint8Array): Promise<StaffList> {
  const { sheet, header } = await findHeader(await readSheets(file));
  const { titles, columns } = header;
  const problems = new Problems(header);
  columns.forEach((column, index) => {
    if (column && columns.indexOf(column) < index) problems.add(header.row, index, 'column_twice');
  });

  const people: ListedPerson[] = [];
  let count = 0;
  for await (const row of paced(sheet.rows())) {
    if (row.number <= header.row) continue;
    if (repeatsHeader(row, header) || isTotal(row) || isOnlyNumbered(row, header)) continue;
    if (++count > IMPORT_LIMITS.people) throw refuseFile('too_many_rows');
    if (row.isBroken) problems.add(row.number, 'displayName', 'unclosed_quote');
    else if (sheet.isDelimited && row.cells.slice(titles.length).some(isFilled))
      problems.add(row.number, titles.length - 1, 'extra_cells');
    else people.push(readPerson(row, header, problems));
  }
  if (count === 0) throw refuseFile('no_people');

  const ignoredColumns = titles.filter((title, index) => title && !columns[index]);
  return { people: paced(people), ignoredColumns, problems };
}

/** As where two lists were pasted together. */
function repeatsHeader({ cells }: SheetRow, { titles }: Header): boolean {
  return titles.every((title, index) => title === textOf(cells[index]));
}

/** As where a "No" column was filled down further than the list goes. */
function isOnlyNumbered({ cells }: SheetRow, { columns }: Header): boolean {
  const [first, second] = cells.filter(isFilled);
  return second === undefined && !columns[cells.indexOf(first)] && /^\d+\.?$/.test(textOf(first));
}

function isTotal({ cells }: SheetRow): boolean {
  return /^((grand |sub)?totals?|(genel |ara )?toplam) ?:?$/i.test(textOf(cells.find(isFilled)));
}
