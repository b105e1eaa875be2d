import type { DownloadedFile } from '@attendance/contract';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';

type Bytes = Pick<DownloadedFile, 'bytes'>;

/** With its byte-order mark, if it has one. */
export const textOf = ({ bytes }: Bytes) => Buffer.from(bytes).toString();

export const csvRecordsOf = (file: Bytes) => parse(textOf(file), { bom: true, columns: true });

/** Each sheet by name, in order, as records keyed by the titles of its columns. */
export async function sheetsOf({ bytes }: Bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [titles, ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]]))),
    ]),
  );
}

/** The text of each cell of each table row. */
export function printedRowsOf(file: Bytes) {
  return [...textOf(file).matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh].*?>(.*?)<\/t[dh]>/gs)].map(([, cell]) => cell),
  );
}
