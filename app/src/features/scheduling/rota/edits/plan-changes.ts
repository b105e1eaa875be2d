import { minutesInto, type Block } from '@attendance/domain/schedules';
import type { PersonRow, RotaCell } from '../week/rows';
import type { DayEdit } from './outbox';

export interface DayChange extends Pick<DayEdit, 'blocks' | 'backTo'> {
  cell: RotaCell;
}

/** Rows of days, each with its blocks. */
type Clip = (readonly Block[])[][];

/** The site or job that all of a person's shifts of the week share, if they do. */
function usualOf({ cells }: PersonRow, field: 'zoneId' | 'jobId'): string | undefined {
  const [only, ...others] = new Set(
    cells.flatMap(({ blocks }) => blocks.map((block) => block[field])),
  );
  return others.length === 0 ? only : undefined;
}

/**
 * New hours for a day. They keep the site, job and note that it had, unless they bring their own.
 * Typed times also keep a break that lies well inside them, whereas a named shift has its own or none.
 */
export function withHours(
  row: PersonRow,
  cell: RotaCell,
  hours: readonly Block[],
  source: 'typed' | 'named',
): DayChange {
  const blocks = hours.map((times, index) => {
    const { breakStart, breakEnd, ...earlier } = cell.blocks[index] ?? {
      ...times,
      zoneId: cell.blocks[0]?.zoneId ?? usualOf(row, 'zoneId'),
      jobId: cell.blocks[0]?.jobId ?? usualOf(row, 'jobId'),
    };
    const [from = 0, to = 0] = [breakStart, breakEnd].map(
      (time) => (time && minutesInto(times, time)) || 0,
    );
    const keepsBreak =
      source === 'typed' && from > 0 && from < to && to < minutesInto(times, times.end);
    return {
      ...earlier,
      worksHoliday: undefined,
      ...(keepsBreak && { breakStart, breakEnd }),
      ...times,
    };
  });
  return { cell, blocks };
}

/** Whether they come in on a holiday belongs to the date, and does not travel with a shift. */
export function clipOf(cells: readonly (readonly RotaCell[])[]): Clip {
  return cells.map((row) =>
    row.map(({ blocks }) => blocks.map((block) => ({ ...block, worksHoliday: undefined }))),
  );
}

/** As in a spreadsheet: the clip repeats to fill the targets. */
export function pasted(clip: Clip, targets: readonly (readonly RotaCell[])[]): DayChange[] {
  return targets.flatMap((cells, down) => {
    const line = clip[down % clip.length] ?? [];
    return cells.map((cell, across) => ({ cell, blocks: line[across % line.length] ?? [] }));
  });
}

/** One day that is moved onto another changes places with it, so that no shift is lost. */
export function moved(
  sources: readonly (readonly RotaCell[])[],
  targets: readonly (readonly RotaCell[])[],
): DayChange[] {
  const [from, to] = [sources.flat(), targets.flat()];
  const left = from.length === 1 ? clipOf(targets) : [[[]]];
  return [
    ...pasted(clipOf(sources), targets),
    ...pasted(left, [from.filter((cell) => !to.includes(cell))]),
  ];
}

/** Leave counts and pays by its day's hours, so those stay when its shift goes to someone else. */
export function sparingLeave(change: DayChange): DayChange[] {
  const { cell, blocks, backTo } = change;
  if (backTo || blocks.length > 0 || !cell.published.absence) return [change];
  return cell.isDraft ? [discarded(cell)] : [];
}

export function discarded(cell: RotaCell): DayChange {
  return { cell, blocks: cell.published.blocks, backTo: 'published' };
}
