import {
  addDays,
  datesIn,
  type DateRange,
  type Span,
  type WallClock,
} from '@attendance/domain/calendar';
import { placeBlock, type Block, type Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { loadHours } from '../../scheduling/schedules';

/** Each member's blocks that could touch the span, earliest first. */
export async function loadBlocks(
  db: Queryable,
  company: CompanyRow,
  memberIds: readonly string[],
  span: Span,
): Promise<(memberId: string) => Span[]> {
  const wallClock = wallClockOf(company.timeZone);
  const range = wallClock.datesOf(span);
  const schedules = await loadHours(db, company.id, range, memberIds, 'followed');
  return blocksAround(range, schedules, wallClock);
}

/** The same from schedules that were loaded for the range. */
export function blocksAround(
  range: DateRange,
  schedules: Schedules,
  wallClock: WallClock,
): (memberId: string) => Span[] {
  // People on one schedule share its arrays, so a whole crew's day is placed once.
  const days = datesIn({ from: addDays(range.from, -1), to: addDays(range.to, 1) }).map((date) => ({
    date,
    placed: new Map<readonly Block[], Span[]>(),
  }));
  return (memberId) => {
    const blocksOn = schedules.blocksOf(memberId);
    return days.flatMap(({ date, placed }) => {
      const blocks = blocksOn(date);
      const spans = placed.get(blocks) ?? blocks.map((block) => placeBlock(wallClock, date, block));
      placed.set(blocks, spans);
      return spans;
    });
  };
}
