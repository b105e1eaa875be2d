import { useEffect, useEffectEvent, useId, useMemo, useRef, useState, type RefObject } from 'react';
import type { GridEditing } from './editing';
import { placeAfterKey, type GridKeyEvent } from './keys';
import type { GridPlace, GridShape } from './layout';
import type { Offset, ScrollerHandle } from './scroller';

interface CursorOptions extends GridShape {
  /** Of the rows in sight. */
  height: number;
  offset: RefObject<Offset>;
  opened: GridPlace | null;
  onOpen: (place: GridPlace | null) => void;
  editing?: GridEditing;
  isTyping: boolean;
  /** A character was typed on a day. */
  onType: (text: string) => void;
}

interface Cursor {
  /** Null while there is no reason to show it. */
  cursor: (GridPlace & { id: string }) | null;
  scroller: RefObject<ScrollerHandle | null>;
  keyProps: object;
  reveal: (place: GridPlace) => void;
  /** Moves as that key does. */
  step: (key: string) => void;
}

/** The cell that the keys are at. The focus stays on the grid, since a cell may be scrolled away and undrawn. */
export function useCursor(options: CursorOptions): Cursor {
  const { lines, dates, widths, height, offset, opened, onOpen, editing, onType } = options;
  const id = useId();
  const scroller = useRef<ScrollerHandle>(null);
  const [moved, setMoved] = useState<GridPlace | null>(null);
  const [hasFocus, setHasFocus] = useState(false);
  if (opened && opened !== moved) setMoved(opened);

  const rowKeys = useMemo(() => lines.flatMap((line) => ('item' in line ? line.key : [])), [lines]);
  const place = useMemo(() => {
    const key = moved && rowKeys.includes(moved.key) ? moved.key : rowKeys[0];
    const date = moved && (!moved.date || dates.includes(moved.date)) ? moved.date : dates[0];
    return key === undefined ? null : { key, date: date ?? null, id };
  }, [moved, rowKeys, dates, id]);

  function reveal({ key, date }: GridPlace): void {
    const line = lines.find((each) => each.key === key);
    if (!line) return;
    const { x, y } = offset.current;
    const left = date ? dates.indexOf(date) * widths.day : x;
    const room = widths.view - widths.name - (widths.pinsTotals ? widths.totals : 0);
    scroller.current?.scrollTo({
      x: Math.min(left, Math.max(x, left + widths.day - room)),
      y: Math.min(line.top, Math.max(y, line.top + line.height - height)),
    });
  }

  const revealOpened = useEffectEvent(() => opened && reveal(opened));
  // The panel narrows the grid as it opens.
  useEffect(() => void revealOpened(), [opened, widths.view]);
  // The control that closed the panel, or moved it on, has gone with the focus.
  const takeFocus = useEffectEvent(() => moved && !options.isTyping && scroller.current?.focus());
  useEffect(() => void takeFocus(), [opened]);

  function step(key: string): void {
    const next = place && placeAfterKey(key, place, rowKeys, dates);
    if (next) onOpen(next);
    scroller.current?.focus();
  }

  function onKeyDown(event: GridKeyEvent): void {
    if (!place || event.altKey) return;
    const opens = event.key === 'Enter' || event.key === ' ';
    const next = opens ? place : placeAfterKey(event.key, place, rowKeys, dates);
    if (!next) return onOtherKey(event, place);
    event.preventDefault();
    reveal(next);
    if (editing && opens) editing.onPick({ anchor: editing.anchor ?? place, head: place });
    else if (editing && event.shiftKey)
      editing.onSelect({ anchor: editing.anchor ?? place, head: next });
    else if (opens || opened) onOpen(next);
    else setMoved(next);
  }

  function onOtherKey(event: GridKeyEvent, at: GridPlace): void {
    if (!editing) return;
    const range = { anchor: editing.anchor ?? at, head: at };
    if (event.key.length > 1 || event.ctrlKey || event.metaKey) return editing.onKey(event, range);
    event.preventDefault();
    if (!opened) onOpen(at);
    reveal(at);
    onType(event.key);
  }

  const cursor = (opened ? opened.key === place?.key : hasFocus) ? place : null;
  return {
    cursor,
    scroller,
    reveal,
    step,
    keyProps: {
      'aria-activedescendant': cursor?.id,
      onKeyDown,
      onFocus: () => setHasFocus(true),
      onBlur: () => setHasFocus(false),
    },
  };
}
