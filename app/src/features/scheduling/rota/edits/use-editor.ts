import { identicalBlocks, sameBlocks, type Block } from '@attendance/domain/schedules';
import { useState } from 'react';
import { createStore } from '#client';
import { useStrings } from '#i18n';
import { useToast } from '#ui';
import { strings } from '../strings';
import type { RotaCell } from '../week/rows';
import { untilPriced, useLagging } from '../week/use-lagging';
import type { RotaWeek } from '../week/use-week';
import type { DayEdit } from './outbox';
import { sparingLeave, type DayChange } from './plan-changes';
import { useOutbox } from './use-outbox';

export interface RotaEditor {
  /**
   * Days that cannot be changed are left out, and with `allOrNone` stop the rest. A day of leave is
   * emptied only by an edit of nothing else.
   */
  apply(
    changes: readonly DayChange[],
    options?: { allOrNone?: boolean; alsoUndo?: () => void },
  ): void;
  /** Lets days that another write has drafted be undone. Each comes as it was, with the blocks that it has now if they are known. */
  remember(
    days: readonly { cell: RotaCell; blocks?: readonly Block[] }[],
    alsoUndo?: () => void,
  ): void;
  undo: () => void;
  redo: () => void;
  canUndo: boolean;
  canRedo: boolean;
}

type Trace = (Pick<DayEdit, 'memberId' | 'date'> & {
  before: readonly Block[];
  /** Missing where only the server knew it. */
  after: readonly Block[] | undefined;
})[];

interface EditHistory {
  /** What has an `alsoUndo` reached beyond people's days, and cannot be redone. */
  done: { trace: Trace; alsoUndo?: () => void }[];
  undone: Trace[];
}

const MOST_UNDONE = 100;
const NO_HISTORY: EditHistory = { done: [], undone: [] };

function traceOf(
  { memberId, date, blocks }: RotaCell,
  after: readonly Block[] | undefined,
): Trace[number] {
  return { memberId, date, before: blocks, after };
}

/** Changes the week's days as drafts. Each week has its own history, as has each search that the server makes. */
export function useEditor(week: RotaWeek): RotaEditor {
  const t = useStrings(strings);
  const toast = useToast();
  const outbox = useOutbox();
  const [histories] = useState(() => createStore<Record<string, EditHistory>>({}));
  const scope = `${week.from} ${week.teamId} ${week.page.search}`;
  const shown = useLagging(histories, untilPriced)[scope] ?? NO_HISTORY;
  const latest = (): EditHistory => histories.get()[scope] ?? NO_HISTORY;
  const keep = (history: EditHistory): void =>
    histories.set({ ...histories.get(), [scope]: history });

  function record(trace: Trace, alsoUndo?: () => void): void {
    if (trace.length === 0 && !alsoUndo) return;
    keep({ done: [...latest().done.slice(1 - MOST_UNDONE), { trace, alsoUndo }], undone: [] });
  }

  function send(changes: readonly DayChange[]): Trace {
    outbox.add(
      changes.map(({ cell: { memberId, date, revision, published }, blocks, backTo }) => ({
        memberId,
        date,
        revision,
        blocks,
        backTo: backTo ?? (identicalBlocks(blocks, published.blocks) ? 'published' : undefined),
      })),
    );
    return changes.map(({ cell, blocks, backTo }) =>
      traceOf(cell, backTo === 'usual' ? undefined : blocks),
    );
  }

  /** A day that someone else has changed since is theirs, and stays. */
  function reverse(trace: Trace): Trace {
    const changes = trace.flatMap(({ before, after, ...day }) => {
      const cell = week.cellAt(day);
      return cell && !cell.fixed && sameBlocks(cell.blocks, after ?? cell.blocks)
        ? { cell, blocks: before }
        : [];
    });
    if (changes.length < trace.length)
      toast(t.notUndone(trace.length - changes.length), 'attention');
    return send(changes);
  }

  return {
    apply(changes, options) {
      const isAlone = changes.length === 1 && !options?.alsoUndo;
      const real = (isAlone ? changes : changes.flatMap(sparingLeave)).filter(
        ({ cell, blocks, backTo }) => backTo || !identicalBlocks(blocks, cell.blocks),
      );
      const fixed = real.find(({ cell }) => cell.fixed)?.cell.fixed;
      if (fixed) toast(t.fixed[fixed], 'attention');
      if (fixed && options?.allOrNone) return;
      record(send(real.filter(({ cell }) => !cell.fixed)), options?.alsoUndo);
    },
    remember: (days, alsoUndo) =>
      record(
        days.map(({ cell, blocks }) => traceOf(cell, blocks)),
        alsoUndo,
      ),
    canUndo: shown.done.length > 0,
    canRedo: shown.undone.length > 0,
    undo() {
      const { done, undone } = latest();
      const last = done.at(-1);
      if (!last) return;
      const reversed = reverse(last.trace);
      last.alsoUndo?.();
      keep({ done: done.slice(0, -1), undone: last.alsoUndo ? [] : [...undone, reversed] });
    },
    redo() {
      const { done, undone } = latest();
      const last = undone.at(-1);
      if (last) keep({ done: [...done, { trace: reverse(last) }], undone: undone.slice(0, -1) });
    },
  };
}
