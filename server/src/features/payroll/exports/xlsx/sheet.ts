/** A cell's style is its place in this list. */
export const CELL_KINDS = ['text', 'count', 'decimal', 'rate', 'date', 'dateTime'] as const;

export type CellKind = (typeof CELL_KINDS)[number];

export interface SheetColumn<Row> {
  title: string;
  kind: CellKind;
  /** In characters. By default as wide as the title. */
  width?: number;
  /**
   * A number may be a decimal string. A date is what the wall clock shows, in milliseconds since
   * 1970. Null leaves the cell empty.
   */
  read(row: Row): string | number | null;
}

export interface Sheet<Row = unknown> {
  name: string;
  columns: SheetColumn<Row>[];
  /** The rows of a group stay on one sheet. */
  groups: AsyncIterator<Row[]>;
  isBold?(row: Row): boolean;
}
