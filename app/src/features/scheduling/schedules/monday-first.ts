import { weekOf, type LocalDate } from '@attendance/domain/calendar';
import {
  toWeekCycle,
  toWeekdayBlocks,
  type Cycle,
  type WeekdayBlock,
} from '@attendance/domain/schedules';

export function mondayOf(date: LocalDate): LocalDate {
  return weekOf(date, 1).from;
}

/** The API numbers weekdays from Sunday, and screens list them from Monday. */
export function toMondayFirst(blocks: readonly WeekdayBlock[]): Cycle {
  const week = toWeekCycle(blocks);
  return [...week.slice(1), ...week.slice(0, 1)];
}

export function fromMondayFirst(week: Cycle): WeekdayBlock[] {
  return toWeekdayBlocks([...week.slice(-1), ...week.slice(0, -1)]);
}
