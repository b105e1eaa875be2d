import {
  addDays,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type DateRange,
  type LocalDate,
} from '../calendar';
import { minutesInto, sameBlocks, type Block } from './block';
import { runsIntoNextDay } from './faults';
import type { Schedules } from './schedules';

/** A day whose hours begin while the night before is still running. */
export interface OverlappingDay {
  memberId: string;
  date: LocalDate;
  /** What is left of its hours once that night has ended. */
  blocks: Block[];
}

/** Gives, for any member, the days that overlap only because of a change to those of a range. */
export function findingOverlaps(
  before: Schedules,
  after: Schedules,
  { from, to }: DateRange,
): (memberId: string) => OverlappingDay[] {
  return (memberId) => {
    const [was, is] = [before.blocksOf(memberId), after.blocksOf(memberId)];
    return after.seamsOf(memberId).flatMap((date) => {
      if (date < from) return [];
      const eve = addDays(date, -1);
      if (eve > to || !runsIntoNextDay(is(eve), is(date))) return [];
      if (sameBlocks(was(eve), is(eve)) && sameBlocks(was(date), is(date))) return [];
      return { memberId, date, blocks: blocksAfterNight(is(eve), is(date)) };
    });
  };
}

/** The part of a day's blocks that comes after the last block of its eve, which runs into them. */
export function blocksAfterNight(eve: readonly Block[], blocks: readonly Block[]): Block[] {
  const nightEnd = eve.at(-1)?.end ?? '00:00';
  return blocks.flatMap((block) => {
    const lost = toMinuteOfDay(nightEnd) - toMinuteOfDay(block.start);
    if (lost <= 0) return block;
    const { end, breakStart, breakEnd = block.start } = block;
    if (lost >= minutesInto(block, end)) return [];
    if (lost < (breakStart ? minutesInto(block, breakStart) : MINUTES_PER_DAY))
      return { ...block, start: nightEnd };
    const start = lost < minutesInto(block, breakEnd) ? breakEnd : nightEnd;
    return start === end ? [] : { ...block, start, breakStart: undefined, breakEnd: undefined };
  });
}
