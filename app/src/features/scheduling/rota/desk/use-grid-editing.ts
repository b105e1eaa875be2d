import type { LocalDate } from '@attendance/domain/calendar';
import { useStrings } from '#i18n';
import { useToast, type GridEditing, type GridRange, type TableSection } from '#ui';
import { isOneCell, rangeAt } from '../edits/use-builder';
import { DAY_OFF, useHoursReader } from '../edits/use-hours-reader';
import type { RotaTools } from '../layout-props';
import { useNamedShifts } from '../named-shifts/use-named-shifts';
import { strings } from '../strings';
import type { PersonRow } from '../week/rows';
import { chordOf } from './shortcuts';

/** What the mouse and each key do on the grid. */
export function useGridEditing(
  { builder, open }: RotaTools,
  sections: TableSection<PersonRow>[],
  dates: readonly LocalDate[],
  selection: GridRange | null,
): GridEditing {
  const t = useStrings(strings);
  const toast = useToast();
  const read = useHoursReader(useNamedShifts().items);
  const { clipboard, brush } = builder;

  function selectAll(): void {
    const [first, last] = [sections[0]?.items[0], sections.at(-1)?.items.at(-1)];
    if (first && last)
      builder.select({
        anchor: { key: last.key, date: dates.at(-1) ?? null },
        head: { key: first.key, date: dates[0] ?? null },
      });
  }

  const commands: Partial<Record<string, (range: GridRange) => void>> = {
    delete: (range) => builder.paint(range, DAY_OFF),
    backspace: (range) => builder.paint(range, DAY_OFF),
    'ctrl+a': selectAll,
    'ctrl+c': (range) => builder.take(range, { isCut: false, awaitsTap: false }),
    'ctrl+x': (range) => builder.take(range, { isCut: true, awaitsTap: false }),
    'ctrl+v': builder.paste,
  };

  return {
    anchor: selection && !(isOneCell(selection) && selection.head.date) ? selection.anchor : null,
    marked: clipboard?.range ?? null,
    onSelect: builder.select,
    onPick: builder.pick,
    onDrop: builder.drop,
    canDrag(place) {
      const cell = builder.cellsIn(rangeAt(place))[0]?.[0];
      return (
        !brush && (cell ? cell.blocks.length > 0 && !cell.fixed : open.at(place) !== undefined)
      );
    },
    onKey(event, range) {
      const command = commands[chordOf(event)];
      if (!command) return;
      event.preventDefault();
      command(range);
    },
    fieldLabel: t.hours,
    describe(text) {
      const { paint, words } = read(text);
      return { words, isValid: paint !== undefined };
    },
    onType(text, range) {
      const { paint, words } = read(text);
      if (paint) builder.paint(range, paint);
      else toast(t.notEntered(text), 'attention', words);
    },
  };
}
