import { toMinuteOfDay } from '../calendar';
import { minutesInto, type Block } from './block';

/** In minutes from the day's midnight. */
export interface MinuteSpan {
  from: number;
  to: number;
}

export function minuteSpanOf(block: Block): MinuteSpan {
  const from = toMinuteOfDay(block.start);
  return { from, to: from + minutesInto(block, block.end) };
}

export function workedSpansOf(block: Block): MinuteSpan[] {
  const { from, to } = minuteSpanOf(block);
  if (!block.breakStart || !block.breakEnd) return [{ from, to }];
  return [
    { from, to: from + minutesInto(block, block.breakStart) },
    { from: from + minutesInto(block, block.breakEnd), to },
  ];
}

/** Adds one to each hour, from the day's midnight on, whose middle is in the span. */
export function countHead(counts: number[], { from, to }: MinuteSpan): void {
  for (let hour = Math.ceil((from - 30) / 60); 60 * hour + 30 < to; hour++)
    counts[hour] = (counts[hour] ?? 0) + 1;
}
