import { buffer } from 'node:stream/consumers';
import { XLSX, type PayrollColumn, type PreviewedPerson } from '@attendance/contract';
import type { FileReply } from '../../../feature';
import { csvHeader, csvRows, figure } from '../../../files/csv';
import { paced } from '../../../pacing/paced';
import { writeWorkbook, type Sheet } from '../exports';
import type { FileRow, PayrollTable } from './layout';

const NAME_WIDTH = 24;

export type Listed = Omit<PreviewedPerson, 'rows'> & { rows: FileRow[] };

/** Puts each row's cells in the order of the columns. */
export async function inColumns(
  listed: readonly Listed[],
  columns: readonly PayrollColumn[],
): Promise<PreviewedPerson[]> {
  const people: PreviewedPerson[] = [];
  for await (const person of paced(listed))
    people.push({
      ...person,
      rows: person.rows.map((row) => columns.map(({ title }) => row[title] ?? '')),
    });
  return people;
}

/** A byte-order mark is for Excel. A payroll program would read it as part of the first title. */
export async function csvFileOf(
  name: string,
  { columns, people }: PayrollTable,
  { forExcel = false } = {},
): Promise<FileReply> {
  const titles = columns.map(({ title }) => title);
  let content = forExcel ? csvHeader(titles) : csvRows([titles]);
  for await (const { rows } of paced(people))
    content += csvRows(
      rows.map((row) =>
        row.map((cell, index) => (columns[index]?.kind === 'decimal' ? figure(cell) : cell)),
      ),
    );
  return { name: `${name}.csv`, mediaType: 'text/csv; charset=utf-8', content };
}

export function sheetOf(
  name: string,
  columns: Omit<PayrollTable['columns'][number], 'total'>[],
  rows: string[][],
): Sheet<string[]> {
  async function* groups(): AsyncGenerator<string[][]> {
    for await (const row of paced(rows)) yield [row];
  }
  return {
    name,
    groups: groups(),
    columns: columns.map(({ title, kind, isLabel }, index) => ({
      title,
      kind: kind === 'day' ? 'text' : kind,
      width:
        kind === 'day' || title.length === 1 ? title.length + 4 : isLabel ? NAME_WIDTH : undefined,
      read: (row) => row[index] ?? null,
    })),
  };
}

export async function workbookOf(name: string, ...sheets: Sheet<string[]>[]): Promise<FileReply> {
  return { name: `${name}.xlsx`, mediaType: XLSX, content: await buffer(writeWorkbook(sheets)) };
}
