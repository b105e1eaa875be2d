import { stringify, type Options } from 'csv-stringify/sync';

/** Null is an empty cell. */
export type CsvRow = (string | number | null)[];

const OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Where the list separator is a semicolon, as in Türkiye, Excel starts a new cell after each.
  cast: { string: (text) => text.replace(/;(?=[\s"]*[=+\-@])/g, ";'") },
};

/** Without the byte-order mark, Excel reads "Ayşe" in the machine's own code page. */
export function csvHeader(columns: string[]): string {
  return stringify([columns], { ...OPTIONS, bom: true });
}

export function csvRows(rows: CsvRow[]): string {
  return stringify(rows, OPTIONS);
}
