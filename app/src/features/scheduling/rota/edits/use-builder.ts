import type { LocalDate } from '@attendance/domain/calendar';
import { useState } from 'react';
import { createStore, type Store } from '#client';
import { useStrings } from '#i18n';
import { nextPaint } from '#runtime';
import { samePlace, useToast, type GridPlace, type GridRange } from '#ui';
import { strings } from '../strings';
import type { PersonRow, RotaCell } from '../week/rows';
import { useLagging } from '../week/use-lagging';
import type { OpenShifts } from '../week/use-open-shifts';
import type { RotaWeek } from '../week/use-week';
import { clipOf, moved, pasted, withHours } from './plan-changes';
import type { RotaEditor } from './use-editor';
import type { Paint } from './use-hours-reader';

interface Clipboard {
  /** As they were when they were taken. */
  cells: RotaCell[][];
  range: GridRange;
  isCut: boolean;
  /** The next tap pastes it. */
  awaitsTap: boolean;
}

/** The selection, the brush and the clipboard, which mouse, keys and taps share. */
export interface RotaBuilder {
  selection: GridRange | null;
  /** The same, for the grid, which shows it before the screen is drawn again. */
  latestSelection: Pick<Store<GridRange | null>, 'get' | 'subscribe'>;
  select(range: GridRange | null): void;
  /** People's days, row by row. */
  cellsIn(range: GridRange): RotaCell[][];
  brush: Paint | null;
  setBrush(brush: Paint | null): void;
  clipboard: Clipboard | null;
  take(range: GridRange, how: Pick<Clipboard, 'isCut' | 'awaitsTap'>): void;
  paste(range: GridRange): void;
  paint(range: GridRange, paint: Paint): void;
  drop(from: GridPlace, to: GridPlace, isCopy: boolean): void;
  /** Pastes or paints there if either is in hand, and selects it. */
  pick(range: GridRange): void;
  /** Lets go of the clipboard or the brush, or else of the selection. */
  escape(): void;
}

export const rangeAt = (place: GridPlace): GridRange => ({ anchor: place, head: place });
export const placeOf = ({ memberId, date }: RotaCell): GridPlace => ({ key: memberId, date });
export const isOneCell = ({ anchor, head }: GridRange): boolean => samePlace(anchor, head);

interface BuilderOptions {
  week: RotaWeek;
  editor: RotaEditor;
  open: OpenShifts;
  /** The rows and days in the order in which they are shown. */
  people: readonly PersonRow[];
  dates: readonly LocalDate[];
  /** False where a selected day opens a sheet, which would cover the result. */
  keepsSelection: boolean;
}

export function useBuilder({
  week,
  editor,
  open,
  people,
  dates,
  keepsSelection,
}: BuilderOptions): RotaBuilder {
  const t = useStrings(strings);
  const toast = useToast();
  const [chosen] = useState(() => createStore<GridRange | null>(null));
  const select = chosen.set;
  const [brush, setBrush] = useState<Paint | null>(null);
  const [clipboard, setClipboard] = useState<Clipboard | null>(null);
  const rowIndexOf = (key: string): number => people.findIndex((row) => row.key === key);
  const isShown = ({ key, date }: GridPlace): boolean =>
    (!date || dates.includes(date)) && (open.isOpenRow(key) || rowIndexOf(key) >= 0);
  const ifShown = (range: GridRange | null): GridRange | null =>
    range && isShown(range.head) && isShown(range.anchor) ? range : null;
  const selection = ifShown(useLagging(chosen, nextPaint));

  function datesIn({ anchor, head }: GridRange): LocalDate[] {
    if (!anchor.date || !head.date) return [...dates];
    const [from = '', to = ''] = [anchor.date, head.date].sort();
    return dates.filter((date) => from <= date && date <= to);
  }

  /** @param least The size that it grows to, down and to the right, as far as there are cells. */
  function cellsIn(range: GridRange, least = { rows: 0, days: 0 }): RotaCell[][] {
    const ends = [rowIndexOf(range.anchor.key), rowIndexOf(range.head.key)];
    const [top, bottom] = [Math.max(0, Math.min(...ends)), Math.max(...ends)];
    const within = datesIn(range);
    if (bottom < 0 || !within[0]) return [];
    const left = dates.indexOf(within[0]);
    const days = dates.slice(left, left + Math.max(within.length, least.days));
    return people
      .slice(top, Math.max(bottom + 1, top + least.rows))
      .map(({ key }) => week.rowOf(key)?.cells.filter(({ date }) => days.includes(date)) ?? []);
  }

  const isOfOpenShifts = ({ anchor, head }: GridRange): boolean =>
    open.isOpenRow(anchor.key) && open.isOpenRow(head.key);

  function paint(range: GridRange, { blocks, source }: Paint): void {
    if (isOfOpenShifts(range)) {
      if (blocks.length > 0) return open.add(datesIn(range), blocks);
      const shifts = datesIn(range).flatMap((date) => open.at({ key: range.head.key, date }) ?? []);
      return shifts.length > 0 ? open.remove(shifts) : undefined;
    }
    const cells = cellsIn(range).flat();
    // A sweep passes over leave, but one day is changed as asked.
    const painted =
      cells.length === 1 || blocks.length === 0
        ? cells
        : cells.filter(({ published }) => !published.absence);
    editor.apply(
      painted.flatMap((cell) => {
        const row = week.rowOf(cell.memberId);
        return row ? withHours(row, cell, blocks, source) : [];
      }),
    );
  }

  function drop(from: GridPlace, to: GridPlace, isCopy: boolean): void {
    const [sources, targets] = [cellsIn(rangeAt(from)), cellsIn(rangeAt(to))];
    const [source, target] = [sources[0]?.[0], targets[0]?.[0]];
    const shift = open.at(from);
    if (source && target)
      editor.apply(isCopy ? pasted(clipOf(sources), targets) : moved(sources, targets), {
        allOrNone: true,
      });
    else if (source && to.date) open.add([to.date], source.blocks, isCopy ? undefined : source);
    else if (shift && to.date) open.place(shift, target ?? to.date, isCopy);
    select(keepsSelection ? rangeAt(to) : null);
  }

  function paste(range: GridRange): void {
    if (!clipboard) return;
    const { cells, isCut, awaitsTap } = clipboard;
    if (isCut || awaitsTap) setClipboard(null);
    const sources = cells.map((row) => row.flatMap((cell) => week.cellAt(cell) ?? []));
    const isInWeek = sources.flat().length === cells.flat().length;
    if (isCut && !isInWeek) toast(t.onlyCopied, 'attention');
    if (isOfOpenShifts(range)) {
      const [source, ...others] = cells.flat();
      const leaving = isCut && others.length === 0 ? sources[0]?.[0] : undefined;
      return (
        source &&
        open.add(leaving ? datesIn(range).slice(0, 1) : datesIn(range), source.blocks, leaving)
      );
    }

    const size = { rows: cells.length, days: cells[0]?.length ?? 0 };
    const targets = cellsIn(range, size);
    if (!isCut || !isInWeek) return editor.apply(pasted(clipOf(cells), targets));
    // Only what has somewhere to go leaves its place.
    const fitted = targets.slice(0, size.rows).map((row) => row.slice(0, size.days));
    const leaving = sources.slice(0, fitted.length).map((row) => row.slice(0, fitted[0]?.length));
    editor.apply(moved(leaving, fitted), { allOrNone: true });
  }

  return {
    selection,
    latestSelection: { get: () => ifShown(chosen.get()), subscribe: chosen.subscribe },
    select,
    cellsIn,
    brush,
    setBrush,
    clipboard,
    paste,
    paint,
    drop,
    take(range, how) {
      const cells = cellsIn(range);
      const [first, last] = [cells[0]?.[0], cells.at(-1)?.at(-1)];
      if (first && last)
        setClipboard({ cells, range: { anchor: placeOf(first), head: placeOf(last) }, ...how });
      if (!keepsSelection) select(null);
    },
    pick(range) {
      const acts = clipboard?.awaitsTap || (brush && range.head.date);
      if (clipboard?.awaitsTap) paste(range);
      else if (brush && acts) paint(range, brush);
      select(acts && !keepsSelection ? null : range);
    },
    escape() {
      if (clipboard) setClipboard(null);
      else if (brush) setBrush(null);
      else select(null);
    },
  };
}
