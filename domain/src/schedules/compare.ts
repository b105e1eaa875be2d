import type { LocalDate } from '../calendar';
import type { Block } from './block';
import type { Schedules } from './schedules';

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

/** Tells of any member whether their hours, leave or sickness differ on one of the dates. */
export function comparingSchedules(
  before: Schedules,
  after: Schedules,
  dates: readonly LocalDate[],
): (memberId: string) => boolean {
  return (memberId) => {
    const [blocksBefore, blocksAfter] = [before.blocksOf(memberId), after.blocksOf(memberId)];
    return dates.some(
      (date) =>
        !sameBlocks(blocksBefore(date), blocksAfter(date)) ||
        before.absenceOf(memberId, date) !== after.absenceOf(memberId, date),
    );
  };
}
