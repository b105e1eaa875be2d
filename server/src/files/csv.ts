import { stringify, type Options } from 'csv-stringify/sync';

/** A decimal of ours, whose minus sign is no formula. */
interface Figure {
  decimal: string;
}

/** Null is an empty cell. */
export type CsvRow = (string | number | Figure | null)[];

export function figure(decimal: string | null): Figure | null {
  return decimal === null ? null : { decimal };
}

const OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  cast: {
    // A cell with options of its own takes many times as long to write.
    object: ({ decimal }) => {
      const value = String(decimal);
      return value.startsWith('-') ? { value, escape_formulas: false } : value;
    },
    // Where the list separator is a semicolon, as in Türkiye, Excel starts a new cell after each.
    string: (text) => (text.includes(';') ? text.replace(/;(?=[\s"]*[=+\-@])/g, ";'") : text),
  },
};

/** Without the byte-order mark, Excel reads "Ayşe" in the machine's own code page. */
export function csvHeader(columns: string[]): string {
  return stringify([columns], { ...OPTIONS, bom: true });
}

export function csvRows(rows: CsvRow[]): string {
  return stringify(rows, OPTIONS);
}
