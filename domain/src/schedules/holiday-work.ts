import {
  addDays,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '../calendar';
import { minutesInto, sameBlocks, type Block } from './block';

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
    if (!meetsHoliday(block, date, holidays)) return block;
    const earlier = known.find((other) => sameBlocks([other], [block]));
    return { ...block, worksHoliday: given ?? (earlier ? earlier.worksHoliday : true) };
  });
}
