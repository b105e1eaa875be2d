import {
  addDays,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Span,
  type WallClock,
} from '../calendar';
import type { Block } from './block';

export interface PlacedBlock extends Span {
  /** The day on which it starts. */
  date: LocalDate;
  unpaidBreak: Span | null;
  jobId?: string;
  worksHoliday?: boolean;
}

/** When a block on a date really starts and ends, across midnight and clock changes. */
export function placeBlock(wallClock: WallClock, date: LocalDate, block: Block): PlacedBlock {
  const { start, end, breakStart, breakEnd } = block;
  const instantOf = (time: LocalTime): Instant =>
    wallClock.instantOf(time < start ? addDays(date, 1) : date, time);
  return {
    date,
    startAt: instantOf(start),
    endAt: instantOf(end),
    unpaidBreak:
      breakStart && breakEnd
        ? { startAt: instantOf(breakStart), endAt: instantOf(breakEnd) }
        : null,
    jobId: block.jobId,
    worksHoliday: block.worksHoliday,
  };
}
