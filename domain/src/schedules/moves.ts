import { addDays, MINUTES_PER_DAY, toMinuteOfDay, type LocalDate } from '../calendar';
import { earliestFirst, minutesInto, type Block } from './block';
import { meetsHoliday, type Holidays } from './holiday-work';
import type { Schedules } from './schedules';

/** Some of a day's blocks pass to another person. Those of an open shift come from nobody. */
export interface ShiftMove {
  date: LocalDate;
  blocks: readonly Block[];
  fromId?: string;
  toId: string;
}

export interface MovedDay {
  memberId: string;
  date: LocalDate;
  blocks: Block[];
}

/** Hours that end when they start last all day. */
export function blocksOverlap(block: Block, other: Block, otherDaysLater = 0): boolean {
  const lengthOf = (hours: Block): number => minutesInto(hours, hours.end) || MINUTES_PER_DAY;
  const gap =
    otherDaysLater * MINUTES_PER_DAY + toMinuteOfDay(other.start) - toMinuteOfDay(block.start);
  return gap < lengthOf(block) && -gap < lengthOf(other);
}

/** Whether a block of the same date has at least half of a shift's hours, and so stands for it. */
export function standsFor(held: Block, shift: Block): boolean {
  const length = minutesInto(shift, shift.end);
  const start = toMinuteOfDay(held.start) - toMinuteOfDay(shift.start);
  const shared = Math.min(length, start + minutesInto(held, held.end)) - Math.max(0, start);
  return 2 * shared >= length && Boolean(held.worksHoliday || !shift.worksHoliday);
}

/** The blocks that someone is to come in for: not those that a holiday frees from their start. */
export function shiftsAmong(
  blocks: readonly Block[],
  date: LocalDate,
  holidays: Holidays,
): Block[] {
  const holiday = holidays.find((one) => one.date === date);
  return blocks.filter(
    ({ start, worksHoliday }) => !holiday || worksHoliday || start < (holiday.startsAt ?? '00:00'),
  );
}

/** Hours that are new to someone are taken to be worked on a holiday, so one that is cut short must say so. */
export function asHandedOver(block: Block, date: LocalDate, holidays: Holidays): Block {
  return meetsHoliday(block, date, holidays) ? { worksHoliday: false, ...block } : block;
}

/** Each day that the moves touch. Whatever lay in the hours of a moved block makes way. */
export function daysAfterMoves(schedules: Schedules, moves: readonly ShiftMove[]): MovedDay[] {
  const days = new Map<string, MovedDay>();
  function cleared(memberId: string, { date, blocks }: ShiftMove): MovedDay {
    const key = memberId + date;
    const day = days.get(key) ?? {
      memberId,
      date,
      blocks: [...schedules.blocksOf(memberId)(date)],
    };
    day.blocks = day.blocks.filter((kept) => !blocks.some((moved) => blocksOverlap(kept, moved)));
    days.set(key, day);
    return day;
  }

  for (const move of moves) if (move.fromId) cleared(move.fromId, move);
  for (const move of moves) {
    const day = cleared(move.toId, move);
    day.blocks = earliestFirst([...day.blocks, ...move.blocks]);
  }
  return [...days.values()];
}

/** Whether every taker is free, counting what they give up in return. */
export function movesFit(
  schedules: Schedules,
  holidays: Holidays,
  moves: readonly ShiftMove[],
): boolean {
  return moves.every(({ toId, date, blocks }) => {
    if (schedules.timeOffOf(toId, date)) return false;
    const blocksOn = schedules.blocksOf(toId);
    return [-1, 0, 1].every((daysLater) => {
      const day = addDays(date, daysLater);
      const givenUp = moves.flatMap((move) =>
        move.fromId === toId && move.date === day ? move.blocks : [],
      );
      return shiftsAmong(blocksOn(day), day, holidays).every(
        (held) =>
          givenUp.some(({ start }) => start === held.start) ||
          !blocks.some((taken) => blocksOverlap(taken, held, daysLater)),
      );
    });
  });
}
