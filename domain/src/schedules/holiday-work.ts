import {
  addDays,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '../calendar';
import { minutesInto, sameBlocks, timesOf, type Block } from './block';
import type { Cycle } from './cycle';

export type Holidays = readonly { date: LocalDate; startsAt: LocalTime | null }[];

/** Whether someone is to come in on a day that a holiday would free. */
export function worksOnHoliday(blocks: readonly Block[]): boolean {
  return blocks.some(({ worksHoliday }) => worksHoliday);
}

/** Whether a holiday, on its date or the next, would free some of a block. */
export function meetsHoliday(block: Block, date: LocalDate, holidays: Holidays): boolean {
  const end = toMinuteOfDay(block.start) + minutesInto(block, block.end);
  return holidays.some((holiday) => {
    const start = toMinuteOfDay(holiday.startsAt ?? '00:00');
    if (holiday.date === date) return end > start;
    return end > MINUTES_PER_DAY + start && holiday.date === addDays(date, 1);
  });
}

/**
 * Those that a holiday of the whole day leaves to be worked.
 *
 * @param unlessSaid Whether a block that says nothing of holidays is worked.
 */
export function blocksKeptOn(
  date: LocalDate,
  blocks: readonly Block[],
  holidays: Holidays,
  unlessSaid = false,
): readonly Block[] {
  const isHoliday = holidays.some((holiday) => holiday.date === date && !holiday.startsAt);
  return isHoliday ? blocks.filter(({ worksHoliday = unlessSaid }) => worksHoliday) : blocks;
}

/** A pattern's days, with every block worked on a holiday or none. */
export function throughHolidays(days: Cycle, isWorked: boolean): Cycle {
  return days.map((blocks) =>
    blocks.map((block) => ({ ...timesOf(block), ...(isWorked && { worksHoliday: true }) })),
  );
}

/**
 * Hours that are put on a holiday are meant to be worked, unless they say otherwise.
 *
 * @param known Blocks that the day had already, which keep what was said of them.
 */
export function withHolidayWork(
  blocks: readonly Block[],
  date: LocalDate,
  holidays: Holidays,
  known: readonly Block[],
): Block[] {
  return blocks.map(({ worksHoliday: given, ...block }) => {
    const earlier = known.find((other) => sameBlocks([other], [block]));
    // A pattern that works through holidays says so on all its days.
    if (!meetsHoliday(block, date, holidays))
      return earlier?.worksHoliday ? { ...block, worksHoliday: true } : block;
    return { ...block, worksHoliday: given ?? (earlier ? earlier.worksHoliday : true) };
  });
}
