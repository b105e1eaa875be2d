import type { LocalDate } from '../calendar';
import { identicalBlocks } from './block';
import type { Schedules } from './schedules';

/** Tells of any member whether their hours differ on one of the dates. */
export function comparingSchedules(
  before: Schedules,
  after: Schedules,
  dates: readonly LocalDate[],
): (memberId: string) => boolean {
  return (memberId) => {
    const [blocksBefore, blocksAfter] = [before.blocksOf(memberId), after.blocksOf(memberId)];
    return dates.some((date) => !identicalBlocks(blocksBefore(date), blocksAfter(date)));
  };
}
