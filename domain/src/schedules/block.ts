import { MINUTES_PER_DAY, toMinuteOfDay, type LocalDate, type LocalTime } from '../calendar';

/** Scheduled work on one date. An end before the start falls on the next day. */
export interface Block {
  start: LocalTime;
  end: LocalTime;
  breakStart?: LocalTime;
  breakEnd?: LocalTime;
}

/**
 * One person's blocks on a date, earliest first. People on the same schedule get the very same
 * array, so that work done for it can be shared among them.
 */
export type BlocksOn = (date: LocalDate) => readonly Block[];

/** Wall-clock minutes from the block's start until the clock next shows this time. */
export function minutesInto({ start }: Block, time: LocalTime): number {
  return (toMinuteOfDay(time) - toMinuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The blocks' wall-clock length, less their breaks. */
export function scheduledMinutesOf(blocks: readonly Block[]): number {
  let minutes = 0;
  for (const block of blocks) {
    const { start, end, breakStart = start, breakEnd = start } = block;
    minutes +=
      minutesInto(block, end) - (minutesInto(block, breakEnd) - minutesInto(block, breakStart));
  }
  return minutes;
}

export function earliestFirst(blocks: readonly Block[]): Block[] {
  return [...blocks].sort((a, b) => toMinuteOfDay(a.start) - toMinuteOfDay(b.start));
}

export function sameBlocks(some: readonly Block[], others: readonly Block[]): boolean {
  return (
    some.length === others.length &&
    some.every(({ start, end, breakStart, breakEnd }, index) => {
      const other = others[index];
      return (
        start === other?.start &&
        end === other.end &&
        breakStart === other.breakStart &&
        breakEnd === other.breakEnd
      );
    })
  );
}
