import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import type { TableSection } from '../desk-table';

/** A row's day or, with no date, the row as a whole. */
export interface GridPlace {
  key: string;
  date: LocalDate | null;
}

/** The cells between two corners. The keys are at `head`. */
export interface GridRange {
  anchor: GridPlace;
  head: GridPlace;
}

export const samePlace = (one: GridPlace, other: GridPlace): boolean =>
  one.key === other.key && one.date === other.date;

export interface GridTotal<Item> {
  title: string;
  width: number;
  render: (item: Item) => ReactNode;
  /** Beside a panel it is left out, if the days then fit. */
  givesWay?: boolean;
}

/** A string is drawn as plain text, which is much quicker than an element. Cells hold nothing tappable. */
export interface GridContent<Item> {
  dates: readonly LocalDate[];
  keyOf: (item: Item) => string;
  nameTitle: string;
  nameOf: (item: Item) => string;
  /** In place of the name alone. */
  renderName?: (item: Item) => ReactNode;
  renderDay: (item: Item, date: LocalDate, index: number) => ReactNode;
  /** Whether a day that is plain text stands out. */
  marksDay?: (item: Item, index: number) => boolean;
  /** In place of the weekday and its number. */
  renderDayTitle?: (date: LocalDate) => ReactNode;
  totals: readonly GridTotal<Item>[];
}

/** Lets a row that is in sight show a change by itself, before its screen is drawn again. */
export interface GridUpdates<Item> {
  subscribe: (listener: () => void) => () => void;
  /** The same object until it changes. */
  latestOf: (item: Item) => Item;
}

export type GridLine<Item> = { key: string; top: number; height: number } & (
  { title: string } | { item: Item }
);

export interface GridWidths {
  name: number;
  day: number;
  totals: number;
  /** The titles of the totals that have given way. */
  leftOut: readonly string[];
  whole: number;
  /** Of all that is in sight. */
  view: number;
  scrolls: boolean;
  pinsTotals: boolean;
  /** Of the reader's text. */
  scale: number;
}

export interface GridShape {
  lines: readonly GridLine<unknown>[];
  dates: readonly LocalDate[];
  widths: GridWidths;
}

const NAME_WIDTH = 140;
const FEWEST_DAYS_IN_SIGHT = 5;

interface GridRoom {
  view: number;
  minDayWidth: number;
  scale: number;
  hasPanel: boolean;
}

export function widthsOf(
  { dates, totals: columns }: Pick<GridContent<never>, 'dates' | 'totals'>,
  { view, minDayWidth, scale, hasPanel }: GridRoom,
): GridWidths {
  function without(leftOut: string[]): GridWidths {
    const name = scale * NAME_WIDTH;
    const kept = columns.filter(({ title }) => !leftOut.includes(title));
    const totals = scale * kept.reduce((sum, { width }) => sum + width, 0);
    const room = view - name - totals;
    const day = Math.max(scale * minDayWidth, room / dates.length);
    const whole = name + day * dates.length + totals;
    const pinsTotals = room >= FEWEST_DAYS_IN_SIGHT * day;
    return {
      name,
      day,
      totals,
      leftOut,
      whole,
      view,
      scale,
      scrolls: whole > view + 1,
      pinsTotals,
    };
  }

  const spare = columns.flatMap(({ title, givesWay }) => (hasPanel && givesWay ? title : []));
  // The last gives way first.
  for (let count = 0; count <= spare.length; count++) {
    const widths = without(spare.slice(spare.length - count));
    if (!widths.scrolls) return widths;
  }
  return without([]);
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

/** The cell nearest to a point of the rows. A heading counts as the row under it. */
export function placeAt(
  { x, y }: { x: number; y: number },
  { lines, dates, widths }: GridShape,
): GridPlace | undefined {
  const line = lines.find((each) => 'item' in each && y < each.top + each.height) ?? lines.at(-1);
  const column = Math.floor((x - widths.name) / widths.day);
  const date = dates[Math.max(0, Math.min(dates.length - 1, column))];
  return line && date ? { key: line.key, date } : undefined;
}

/** Where a range lies on the rows. A name stands for all of its days. */
export function boxOf(
  { anchor, head }: GridRange,
  { lines, dates, widths }: GridShape,
): { top: number; left: number; width: number; height: number } | undefined {
  const rows = lines.filter(({ key }) => key === anchor.key || key === head.key);
  const [first, last] = [rows[0], rows.at(-1)];
  const columns = [anchor, head].flatMap(({ date }) =>
    date ? dates.indexOf(date) : [0, dates.length - 1],
  );
  const [from, to] = [Math.min(...columns), Math.max(...columns)];
  if (!first || !last || from < 0) return undefined;
  return {
    top: first.top,
    height: last.top + last.height - first.top - 1,
    left: widths.name + from * widths.day,
    width: (to - from + 1) * widths.day,
  };
}
