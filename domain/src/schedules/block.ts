import { MINUTES_PER_DAY, toMinuteOfDay, type LocalDate, type LocalTime } from '../calendar';

/** Scheduled work on one date. An end before the start falls on the next day. */
export interface BlockTimes {
  start: LocalTime;
  end: LocalTime;
  breakStart?: LocalTime;
  breakEnd?: LocalTime;
}

/** Only a one-day change has a site, a job or a note. Nothing but its times bears on pay. */
export interface Block extends BlockTimes {
  zoneId?: string;
  jobId?: string;
  note?: string;
  /** It is to be worked, though a holiday would free it. */
  worksHoliday?: boolean;
}

/** One person's blocks on a date, earliest first. */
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

/** In their times. */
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

export function identicalBlocks(some: readonly Block[], others: readonly Block[]): boolean {
  return (
    sameBlocks(some, others) &&
    some.every(({ zoneId, jobId, note, worksHoliday }, index) => {
      const other = others[index];
      return (
        zoneId === other?.zoneId &&
        jobId === other?.jobId &&
        note === other?.note &&
        !worksHoliday === !other?.worksHoliday
      );
    })
  );
}

export function timesOf({ start, end, breakStart, breakEnd }: Block): BlockTimes {
  return breakStart ? { start, end, breakStart, breakEnd } : { start, end };
}

/** A note is free text about a person, so it is kept nowhere that outlives their account. */
export function withoutNotes(blocks: readonly Block[]): readonly Block[] {
  return blocks.some(({ note }) => note)
    ? blocks.map((block) => ({ ...block, note: undefined }))
    : blocks;
}
