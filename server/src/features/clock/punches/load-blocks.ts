import { addDays, datesIn, type Span } from '@attendance/domain/calendar';
import { placeBlock, type Block } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { loadHours } from '../../scheduling/schedules';

/** Each member's blocks that could touch the span, earliest first. */
export async function loadBlocks(
  db: Queryable,
  company: CompanyRow,
  memberIds: readonly string[],
  { startAt, endAt }: Span,
): Promise<(memberId: string) => Span[]> {
  const wallClock = wallClockOf(company.timeZone);
  const range = { from: wallClock.dateAt(startAt), to: wallClock.dateAt(endAt) };
  const schedules = await loadHours(db, company.id, range, memberIds, 'followed');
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
