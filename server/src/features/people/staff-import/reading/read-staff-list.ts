import { mayRepeat, type ImportChoices, type StaffColumn } from '@attendance/contract';
import { paced } from '../../../../pacing/paced';
import { readNumbered } from '../numbered-choices';
import { isFilled, refuseFile, textOf, type Cell } from '../sheets/sheet';
import { nameColumnOf, type Header } from './find-header';
import { Problems } from './problems';
import { dateOrderIn } from './read-hire-date';
import { readPerson, type ListedPerson } from './read-person';
import { readTable } from './read-table';

export interface StaffList {
  people: AsyncIterable<ListedPerson>;
  ignoredColumns: string[];
  headerRow: number;
  /** Those that were chosen as a balance of leave, and ignored ones whose title may yet say so. */
  otherColumns: {
    index: number;
    title: string;
    isChosen: boolean;
    cellIn: (row: number) => Cell | undefined;
  }[];
  problems: Problems;
  choices: ImportChoices;
}

export async function readStaffList(
  file: Uint8Array,
  choices: ImportChoices,
  hasTeams: boolean,
): Promise<StaffList> {
  const table = await readTable(file, hasTeams);
  const chosen = readNumbered<StaffColumn>(choices.columns);
  const header = withChosenColumns(table.header, chosen);
  if (nameColumnOf(header) < 0) throw refuseFile('no_header');
  if (table.rows.length === 0) throw refuseFile('no_people');

  const { titles, columns } = header;
  const problems = new Problems(header);
  columns.forEach((column, index) => {
    if (!mayRepeat(column) && columns.indexOf(column) < index)
      problems.add(header.row, index, 'column_twice');
  });

  const dateColumn = columns.indexOf('hiredOn');
  const dates = new Set(table.rows.map(({ cells }) => cells[dateColumn]));
  const dateOrder = choices.dateOrder ?? dateOrderIn(Array.from(dates, (cell) => textOf(cell)));

  const people: ListedPerson[] = [];
  for await (const row of paced(table.rows)) {
    if (row.isBroken) problems.add(row.number, 'displayName', 'unclosed_quote');
    else if (table.isDelimited && row.cells.slice(titles.length).some(isFilled))
      problems.add(row.number, titles.length - 1, 'extra_cells');
    else people.push(readPerson(row, header, problems, dateOrder));
  }

  const ignoredColumns = titles.filter((title, index) => title && columns[index] === 'ignored');
  const cellsOf = new Map(table.rows.map(({ number, cells }) => [number, cells]));
  const otherColumns = titles
    .map((title, index) => ({
      index,
      title,
      isChosen: chosen.has(index + 1),
      cellIn: (row: number) => cellsOf.get(row)?.[index],
    }))
    .filter(({ index, isChosen }) => columns[index] === (isChosen ? 'balance' : 'ignored'));
  return {
    people: paced(people),
    headerRow: header.row,
    ignoredColumns,
    otherColumns,
    problems,
    choices,
  };
}

/** A column that is chosen for a detail takes it from the one that was guessed. */
function withChosenColumns(header: Header, chosen: Map<number, StaffColumn>): Header {
  const taken = [...chosen.values()].filter((column) => !mayRepeat(column));
  const columns = header.columns.map(
    (guess, index) => chosen.get(index + 1) ?? (taken.includes(guess) ? 'ignored' : guess),
  );
  return { ...header, columns };
}
