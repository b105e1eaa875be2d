import { MINUTES_PER_DAY } from '@attendance/domain/calendar';
import { countHead, workedSpansOf, type MinuteSpan } from '@attendance/domain/schedules';
import type { RotaWeek } from './use-week';

export interface DayCover {
  firstHour: number;
  /** How many work in the middle of each hour from then on. A night runs past hour 24. */
  counts: number[];
}

const USUAL_DAY: MinuteSpan = { from: 8 * 60, to: 18 * 60 };

/** The night before counts in the morning, where it is of the same week. */
export function coverOf(
  { rows, others }: Pick<RotaWeek, 'rows' | 'others'>,
  index: number,
): DayCover {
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

  const counts = [...(others?.days[index]?.headCounts ?? [])];
  for (const [hour, count] of others?.days[index - 1]?.headCounts.slice(24).entries() ?? [])
    counts[hour] = (counts[hour] ?? 0) + count;
  const ofOthers = counts.flatMap((count, hour) =>
    count > 0 ? { from: 60 * hour, to: 60 * (hour + 1) } : [],
  );
  for (const span of spans) countHead(counts, span);

  const whole = [...spans, ...ofOthers].reduce(
    (all, { from, to }) => ({ from: Math.min(all.from, from), to: Math.max(all.to, to) }),
    USUAL_DAY,
  );
  const firstHour = Math.floor(whole.from / 60);
  const length = Math.ceil(whole.to / 60) - firstHour;
  return { firstHour, counts: Array.from({ length }, (_, hour) => counts[firstHour + hour] ?? 0) };
}
