import type { GridKeyEvent } from './keys';
import type { GridPlace, GridRange } from './layout';

/** What a grid whose days can be changed asks of its screen. */
export interface GridEditing {
  /** The corner of the selection that is opposite the opened cell, if several are selected. */
  anchor: GridPlace | null;
  /** What waits to be pasted. */
  marked: GridRange | null;
  /** The selection is growing, by Shift and an arrow or under the mouse. */
  onSelect: (range: GridRange) => void;
  /** A tap, Enter, or the end of a sweep with the mouse. */
  onPick: (range: GridRange) => void;
  /** From any other cell, the mouse sweeps a range. */
  canDrag: (place: GridPlace) => boolean;
  onDrop: (from: GridPlace, to: GridPlace, isCopy: boolean) => void;
  /** For a key that the grid has no use for. */
  onKey: (event: GridKeyEvent, range: GridRange) => void;
  fieldLabel: string;
  /** What the text so far would do, or why it cannot be read. */
  describe: (text: string) => { words: string; isValid: boolean };
  /** Also for text that cannot be read, when the focus leaves it. */
  onType: (text: string, range: GridRange) => void;
}
