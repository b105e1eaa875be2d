import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { GridEditing } from './editing';
import { placeAt, samePlace, type GridPlace, type GridShape } from './layout';

/** As a browser sends it. */
interface MouseMove {
  pointerId: number;
  pointerType: string;
  button: number;
  buttons: number;
  clientX: number;
  clientY: number;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
  target: { closest(selector: string): unknown };
  currentTarget: {
    getBoundingClientRect(): { left: number; top: number };
    setPointerCapture(id: number): void;
  };
}

interface Drag {
  from: GridPlace;
  to: GridPlace;
  /** Whether it takes the cell along, rather than sweeps a range. */
  carries: boolean;
  hasLeft: boolean;
}

/** A mouse's drag over the rows. A finger's scrolls them, and one that stays in its cell is a click. */
export function useDrag(
  shape: GridShape,
  editing: GridEditing | undefined,
  reveal: (place: GridPlace) => void,
): { drag: Drag | null; pointerProps: object } {
  const current = useRef<Drag | null>(null);
  const [carried, setCarried] = useState<Drag | null>(null);
  if (!editing || Platform.OS !== 'web') return { drag: null, pointerProps: {} };

  function placeUnder({ currentTarget, clientX, clientY }: MouseMove): GridPlace | undefined {
    const { left, top } = currentTarget.getBoundingClientRect();
    return placeAt({ x: clientX - left, y: clientY - top }, shape);
  }

  function end(): void {
    current.current = null;
    setCarried(null);
  }

  const pointerProps = {
    onPointerDown(event: MouseMove): void {
      const isMouse = event.pointerType !== 'touch' && event.button === 0;
      const from = isMouse && !event.target.closest('input, [role=rowheader]') && placeUnder(event);
      current.current = from
        ? { from, to: from, carries: !event.shiftKey && editing.canDrag(from), hasLeft: false }
        : null;
    },
    onPointerMove(event: MouseMove): void {
      const drag = current.current;
      if (!drag) return;
      if (event.buttons === 0) return end();
      const to = placeUnder(event);
      if (!to || samePlace(to, drag.to)) return;
      // The release then comes here from anywhere, and clicks no cell.
      event.currentTarget.setPointerCapture(event.pointerId);
      current.current = { ...drag, to, hasLeft: true };
      reveal(to);
      if (drag.carries) setCarried(current.current);
      else editing.onSelect({ anchor: drag.from, head: to });
    },
    onPointerUp({ altKey, ctrlKey, metaKey }: MouseMove): void {
      const drag = current.current;
      end();
      if (!drag?.hasLeft) return;
      if (!drag.carries) editing.onPick({ anchor: drag.from, head: drag.to });
      else if (!samePlace(drag.from, drag.to))
        editing.onDrop(drag.from, drag.to, altKey || ctrlKey || metaKey);
    },
    onPointerCancel: end,
  };
  return { drag: carried, pointerProps };
}
