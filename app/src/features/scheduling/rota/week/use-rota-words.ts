import type { OpenShift, RotaWarning } from '@attendance/contract';
import { monthOf, type DateRange } from '@attendance/domain/calendar';
import { fromCents } from '@attendance/domain/money';
import type { Block } from '@attendance/domain/schedules';
import { writeShift } from '@attendance/domain/typed';
import { useMemo } from 'react';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { useQuery } from '#runtime';
import type { ColorName } from '#ui';
import { useLeaveTypes } from '../../../terms/leave-types';
import { useLeaveWords } from '../../leave';
import { useWarningText } from '../../limits';
import { usePlaceOf } from '../../schedules';
import { strings } from '../strings';
import type { RotaCell } from './rows';

/** What a cell shows: two short lines, and how they are set off. */
export interface ChipFace {
  title: string;
  detail: string;
  look: 'shift' | 'warned' | 'away' | 'emptied';
  ground: ColorName;
  isDraft: boolean;
  /** Its second line is more hours. */
  isSplit?: boolean;
}

export interface RotaWords {
  /** "6:30a–3p, 5–9p", or "Off" */
  shifts(blocks: readonly Block[]): string;
  /** "Barista · Pier" */
  place(block: Pick<Block, 'jobId' | 'zoneId'>): string;
  /** "Jan 11 – 17" */
  week(range: DateRange): string;
  /** "32.5 h" */
  hours(minutes: number): string;
  /** "$683" */
  cost(cents: number | null): string;
  /** With its limit. */
  warning(warning: RotaWarning): string;
  /** Nothing for a plain day off. */
  faceOf(cell: RotaCell): ChipFace | undefined;
  faceOfOpen(shift: OpenShift): ChipFace;
}

const JOB_GROUNDS: ColorName[] = ['primarySoft', 'violetSoft', 'blueSoft', 'roseSoft', 'limeSoft'];

/** One object for all the cells, which stays the same until a name that it uses changes. */
export function useRotaWords(): RotaWords {
  const t = useStrings(strings);
  const { hourUnit } = useStrings(commonStrings);
  const format = useFormat();
  const jobs = useQuery('listJobs').data?.items;
  const zones = useQuery('listZones').data?.items;
  const leaveNames = useLeaveTypes()
    .all.map(({ name }) => name)
    .join();
  const { onDay } = useLeaveWords();
  const warning = useWarningText();
  const place = usePlaceOf();

  return useMemo(() => {
    const shifts: RotaWords['shifts'] = (blocks) =>
      blocks.map((block) => writeShift(block, format.hourCycle)).join(', ') || t.off;
    const hours: RotaWords['hours'] = (minutes) =>
      `${format.decimal(Number((minutes / 60).toFixed(2)))} ${hourUnit}`;
    const groundOf = (block: Block | undefined): ColorName => {
      const index = jobs?.findIndex(({ id }) => id === block?.jobId) ?? 0;
      return JOB_GROUNDS[index % JOB_GROUNDS.length] ?? 'primarySoft';
    };

    function faceOf(cell: RotaCell): ChipFace | undefined {
      const { blocks, published, isDraft, isFreed, warnings, unavailable } = cell;
      const face = (look: ChipFace['look'], title: string, detail = ''): ChipFace => ({
        look,
        title,
        detail,
        isDraft,
        ground: groundOf(blocks[0]),
      });
      const leave = published.leave && onDay(published.leave);
      const [first, ...others] = blocks;
      if (cell.fixed === 'not_employed') return face('away', t.notEmployed);
      if (warnings[0] && (first || isDraft))
        return face('warned', shifts(blocks), warning(warnings[0], { writeMinutes: hours }));
      if (leave && (published.absence || !first))
        return face('away', leave, isDraft ? shifts(blocks) : '');
      if (isFreed) return face('away', t.holiday, shifts(blocks));
      if (first && others.length > 0)
        return { ...face('shift', shifts([first]), shifts(others)), isSplit: true };
      if (first)
        return face(
          'shift',
          shifts(blocks),
          leave ?? [place(first), first.note].filter(Boolean).join(' · '),
        );
      if (isDraft) return face('emptied', t.off, shifts(published.blocks));
      const [busy] = unavailable;
      const when = busy?.start && busy.end && shifts([{ start: busy.start, end: busy.end }]);
      return busy && face('away', t.unavailable, [when, busy.note].filter(Boolean).join(' · '));
    }

    return {
      shifts,
      place,
      faceOfOpen: ({ block, status }) => ({
        look: 'shift',
        title: shifts([block]),
        detail: status === 'claimed' ? t.claimed : place(block),
        ground: groundOf(block),
        isDraft: status === 'draft',
      }),
      faceOf,
      warning: (each) => warning(each, { withLimit: true }),
      hours,
      week: ({ from, to }) =>
        monthOf(from) === monthOf(to)
          ? format.dayOfMonth(to).replace(/\d+/, `${Number(from.slice(8))} – $&`)
          : `${format.dayOfMonth(from)} – ${format.dayOfMonth(to)}`,
      cost: (cents) =>
        cents === null
          ? t.noRate
          : format.money(fromCents(100 * Math.round(cents / 100))).slice(0, -3),
    };
    // oxlint-disable-next-line react-hooks/exhaustive-deps -- `onDay`, `place` and `warning` are new on each render, and change only with these.
  }, [t, hourUnit, format, jobs, zones, leaveNames]);
}
