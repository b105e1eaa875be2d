import type { OpenShift } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Block } from '@attendance/domain/schedules';
import { useMemo, useRef, useState } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useClient, useMembership, useQuery } from '#runtime';
import { useStableCallback, useToast, type GridPlace } from '#ui';
import type { RotaEditor } from '../edits/use-editor';
import { useOutbox } from '../edits/use-outbox';
import { strings } from '../strings';
import type { RotaCell } from './rows';
import type { RotaWeek } from './use-week';

export interface OpenRow {
  key: string;
  name: string;
  /** One for each day of the week. */
  shifts: (OpenShift | undefined)[];
}

/** Unlike people's days, these are changed on the server at once, and a failure is said at once. */
export interface OpenShifts {
  /** As many as the fullest day needs. */
  rows: OpenRow[];
  drafts: OpenShift[];
  isOpenRow(key: string): boolean;
  at(place: GridPlace): OpenShift | undefined;
  /** @param takenFrom A day that gives them up. */
  add(dates: readonly LocalDate[], blocks: readonly Block[], takenFrom?: RotaCell): void;
  remove(shifts: readonly OpenShift[]): void;
  /** On another date, or on a person's day. */
  place(shift: OpenShift, target: LocalDate | RotaCell, isCopy: boolean): void;
  /** The date of a new one, whose form is open. */
  addingOn: LocalDate | undefined;
  setAddingOn(date: LocalDate | undefined): void;
}

const PREFIX = 'open ';
/** A smaller company gets the row with its first open shift. */
const ROW_FROM_PEOPLE = 8;

export function useOpenShifts(week: RotaWeek, editor: RotaEditor): OpenShifts {
  const { from, to, teamId, dates } = week;
  const t = useStrings(strings);
  const { language } = useFormat();
  const toast = useToast();
  const { api } = useClient();
  const outbox = useOutbox();
  const seesEveryone = useMembership().may('hours.manage');
  const listed = useQuery('listOpenShifts', { query: { from, to, teamId } });
  const items = listed.data?.items;
  const [addingOn, setAddingOn] = useState<LocalDate>();
  const leastRows = week.others || week.rows.length >= ROW_FROM_PEOPLE ? 1 : 0;

  const rows = useMemo(() => {
    const byDay = dates.map((date) => items?.filter((shift) => shift.date === date) ?? []);
    const length = Math.max(leastRows, ...byDay.map((shifts) => shifts.length));
    return Array.from({ length }, (_, index) => ({
      key: PREFIX + index,
      name: t.openShifts,
      shifts: byDay.map((shifts) => shifts[index]),
    }));
  }, [items, dates, leastRows, t]);

  const queue = useRef<Promise<unknown>>(Promise.resolve());
  const latest = useStableCallback(() => ({ week, editor, listed }));
  function inTurn(work: () => Promise<unknown>): void {
    queue.current = queue.current
      .then(() => outbox.flush())
      .then(work)
      .catch((error: unknown) => toast(t.refused(describeFailure(language, error)), 'error'))
      .then(
        () => void Promise.allSettled([latest().listed.reload(), latest().week.query.reload()]),
      );
  }

  const create = (
    body: Pick<OpenShift, 'date' | 'block'> & Partial<OpenShift>,
  ): Promise<{ id: string }> => api.writer()('createOpenShift', { body });
  const erase = (id: string, revision?: number): Promise<unknown> =>
    api.writer()('removeOpenShift', { params: { id }, revision });
  const redate = (id: string, date: LocalDate, revision?: number): Promise<unknown> =>
    api.writer()('updateOpenShift', { params: { id }, body: { date }, revision });

  const add: OpenShifts['add'] = (onDates, blocks, takenFrom) => {
    if (takenFrom?.fixed) return toast(t.fixed[takenFrom.fixed], 'attention');
    const forTeam = takenFrom ? week.rowOf(takenFrom.memberId)?.teamId : teamId;
    const ownTeam = seesEveryone ? undefined : week.query.data?.teams[0]?.id;
    inTurn(async () => {
      const ids: string[] = [];
      for (const date of onDates)
        for (const block of blocks)
          ids.push((await create({ date, block, teamId: forTeam ?? ownTeam })).id);
      latest().editor.apply(takenFrom ? [{ cell: takenFrom, blocks: [] }] : [], {
        alsoUndo: () => inTurn(() => Promise.all(ids.map((id) => erase(id)))),
      });
    });
  };

  return {
    rows,
    addingOn,
    setAddingOn,
    add,
    drafts: items?.filter(({ status }) => status === 'draft') ?? [],
    isOpenRow: (key) => rows.some((row) => row.key === key),
    at: ({ key, date }) => rows.find((row) => row.key === key)?.shifts[dates.indexOf(date ?? '')],
    remove: (shifts) =>
      inTurn(async () => {
        for (const { id, revision } of shifts) await erase(id, revision);
        latest().editor.apply([], {
          alsoUndo: () => inTurn(() => Promise.all(shifts.map(create))),
        });
      }),
    place(shift, target, isCopy) {
      const { id, revision, block } = shift;
      if (typeof target === 'string') {
        if (isCopy) return add([target], [block]);
        return inTurn(async () => {
          await redate(id, target, revision);
          latest().editor.apply([], { alsoUndo: () => inTurn(() => redate(id, shift.date)) });
        });
      }
      if (target.date !== shift.date) return toast(t.giveOnItsDay, 'attention');
      inTurn(async () => {
        const body = { memberId: target.memberId, draft: true };
        await api.writer()('giveOpenShift', { params: { id }, body, revision });
        // The server opens it again when the draft is undone, so the list only needs fetching.
        latest().editor.remember([{ cell: target }], () => inTurn(async () => undefined));
      });
    },
  };
}
