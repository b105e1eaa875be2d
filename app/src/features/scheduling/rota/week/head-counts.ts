import { MINUTES_PER_DAY, toMinuteOfDay } from '@attendance/domain/calendar';
import { minutesInto, type Block } from '@attendance/domain/schedules';
import type { PersonRow } from './rows';

/** In minutes from the day's midnight. */
export interface MinuteSpan {
  from: number;
  to: number;
}

export interface DayCover {
  firstHour: number;
  /** How many work in the middle of each hour from then on. A night runs past hour 24. */
  counts: number[];
}

const USUAL_DAY: MinuteSpan = { from: 8 * 60, to: 18 * 60 };

export function spanOf(block: Block): MinuteSpan {
  const from = toMinuteOfDay(block.start);
  return { from, to: from + minutesInto(block, block.end) };
}

function workedSpansOf(block: Block): MinuteSpan[] {
  const { from, to } = spanOf(block);
  if (!block.breakStart || !block.breakEnd) return [{ from, to }];
  return [
    { from, to: from + minutesInto(block, block.breakStart) },
    { from: from + minutesInto(block, block.breakEnd), to },
  ];
}

/** The night before counts in the morning, where it is of the same week. */
export function coverOf(rows: readonly PersonRow[], index: number): DayCover {
  const spansOn = (day: number): MinuteSpan[] =>
    rows
      .flatMap(({ cells }) => (cells[day]?.minutes ? cells[day].blocks : []))
      .flatMap(workedSpansOf);
  const overnight = spansOn(index - 1)
    .filter(({ to }) => to > MINUTES_PER_DAY)
    .map(({ from, to }) => ({
      from: Math.max(0, from - MINUTES_PER_DAY),
      to: to - MINUTES_PER_DAY,
    }));
  const spans = [...overnight, ...spansOn(index)];
  const whole = spans.reduce(
    (all, { from, to }) => ({ from: Math.min(all.from, from), to: Math.max(all.to, to) }),
    USUAL_DAY,
  );
  const firstHour = Math.floor(whole.from / 60);
  const counts = Array.from({ length: Math.ceil(whole.to / 60) - firstHour }, (_, hour) => {
    const middle = 60 * (firstHour + hour) + 30;
    return spans.filter(({ from, to }) => from <= middle && middle < to).length;
  });
  return { firstHour, counts };
}
