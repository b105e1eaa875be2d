import type { LocalDate } from '@attendance/domain/calendar';
import type { GridPlace } from './layout';

const PAGE = 15;

/** By rows, and by columns. */
const MOVES: Partial<Record<string, [number, number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE, 0],
  PageDown: [PAGE, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

/** As a browser sends it. */
export interface GridKeyEvent {
  key: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
  target: unknown;
  currentTarget: { contains(node: unknown): boolean };
  preventDefault(): void;
}

/** Nothing for a key that does not move. */
export function placeAfterKey(
  key: string,
  place: GridPlace,
  rowKeys: readonly string[],
  dates: readonly LocalDate[],
): GridPlace | undefined {
  const move = MOVES[key];
  return (
    move && {
      key: stepIn(rowKeys, place.key, move[0]),
      date: stepIn([null, ...dates], place.date, move[1]),
    }
  );
}

function stepIn<Value>(values: readonly Value[], from: Value, step: number): Value {
  return values[Math.max(0, Math.min(values.length - 1, values.indexOf(from) + step))] as Value;
}
