import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import type { TableSection } from '../desk-table';

/** A row's day or, with no date, the row as a whole. */
export interface GridPlace {
  key: string;
  date: LocalDate | null;
}

export interface GridTotal<Item> {
  title: string;
  width: number;
  render: (item: Item) => ReactNode;
}

/** A string is drawn as plain text, which is much quicker than an element. Cells hold nothing tappable. */
export interface GridContent<Item> {
  dates: readonly LocalDate[];
  keyOf: (item: Item) => string;
  nameTitle: string;
  nameOf: (item: Item) => string;
  renderDay: (item: Item, date: LocalDate, index: number) => ReactNode;
  /** In place of the weekday and its number. */
  renderDayTitle?: (date: LocalDate) => ReactNode;
  totals: readonly GridTotal<Item>[];
}

export type GridLine<Item> = { key: string; top: number; height: number } & (
  { title: string } | { item: Item }
);

export interface GridWidths {
  name: number;
  day: number;
  totals: number;
  whole: number;
  /** Of all that is in sight. */
  view: number;
  pinsTotals: boolean;
  /** Of the reader's text. */
  scale: number;
}

const NAME_WIDTH = 140;
const FEWEST_DAYS_IN_SIGHT = 5;

export function widthsOf(
  { dates, totals: columns }: Pick<GridContent<never>, 'dates' | 'totals'>,
  view: number,
  minDayWidth: number,
  scale: number,
): GridWidths {
  const name = scale * NAME_WIDTH;
  const totals = scale * columns.reduce((sum, { width }) => sum + width, 0);
  const room = view - name - totals;
  const day = Math.max(scale * minDayWidth, room / dates.length);
  const whole = name + day * dates.length + totals;
  return { name, day, totals, whole, view, scale, pinsTotals: room >= FEWEST_DAYS_IN_SIGHT * day };
}

export function linesOf<Item>(
  sections: readonly TableSection<Item>[],
  keyOf: (item: Item) => string,
  heights: { row: number; heading: number },
): GridLine<Item>[] {
  const lines: GridLine<Item>[] = [];
  for (const { key, title, items } of sections) {
    if (title) lines.push({ key, title, top: heightOf(lines), height: heights.heading });
    for (const item of items)
      lines.push({ key: keyOf(item), item, top: heightOf(lines), height: heights.row });
  }
  return lines;
}

export function heightOf(lines: readonly GridLine<unknown>[]): number {
  const last = lines.at(-1);
  return last ? last.top + last.height : 0;
}
