import { addDays, type LocalDate } from '../calendar';
import { identicalBlocks, type Block } from './block';
import { runsIntoNextDay } from './faults';
import { worksOnHoliday } from './holiday-work';
import type { DayException } from './records';
import type { Schedules } from './schedules';

export const COPY_SKIP_REASONS = ['leave', 'not_employed', 'locked', 'overlap'] as const;

export interface SkippedCopy {
  date: LocalDate;
  reason: (typeof COPY_SKIP_REASONS)[number];
}

export interface Copying {
  source: Schedules;
  target: Schedules;
  dates: readonly { date: LocalDate; sourceDate: LocalDate }[];
  lockedThrough: LocalDate | null;
  /** Zones and jobs that are no longer in use. */
  archivedIds: ReadonlySet<string>;
  /** Where holidays are paid, copied hours are freed by one. Elsewhere they are to be worked. */
  paysHolidayOn: (date: LocalDate) => boolean;
  isKept: (memberId: string, date: LocalDate) => boolean;
}

interface CopiedPerson {
  wasOnRota: (date: LocalDate) => boolean;
  isEmployedOn: (date: LocalDate) => boolean;
}

/**
 * One person's drafts for a week, from another. A day that followed its usual hours follows them
 * again, so that a crew's rotation goes on.
 */
export function copyWeek(
  copying: Copying,
  memberId: string,
  { wasOnRota, isEmployedOn }: CopiedPerson,
): { days: DayException[]; skipped: SkippedCopy[] } {
  const { source, target, dates, lockedThrough, isKept } = copying;
  const [shownOn, usualOn] = [target.blocksOf(memberId), target.usualBlocksOf(memberId)];
  const copies = new Map<LocalDate, Block[] | null>();
  const skipped: SkippedCopy[] = [];

  function obstacleOn(date: LocalDate): SkippedCopy['reason'] | null {
    if (!isEmployedOn(date)) return 'not_employed';
    if (date <= (lockedThrough ?? '')) return 'locked';
    return target.absenceOf(memberId, date) ? 'leave' : null;
  }

  for (const { date, sourceDate } of dates) {
    if (!wasOnRota(sourceDate) || isKept(memberId, date)) continue;
    const blocks = source.blocksOf(memberId)(sourceDate);
    const reason = obstacleOn(date);
    if (reason && blocks.length > 0) skipped.push({ date, reason });
    if (reason) continue;
    const isChange = source.hasDayChange(memberId, sourceDate);
    const worksHoliday = !copying.paysHolidayOn(date) || worksOnHoliday(usualOn(date));
    const copy = isChange
      ? blocks.map((block) => ({ ...copyOf(block, copying), worksHoliday }))
      : null;
    const likeShown = copy?.map((block, index) => ({
      ...block,
      worksHoliday: shownOn(date)[index]?.worksHoliday,
    }));
    if (!identicalBlocks(likeShown ?? usualOn(date), shownOn(date))) copies.set(date, copy);
  }

  // A day that is left as it was can clash with the copy beside it, and so on along the week.
  const blocksOn = (date: LocalDate): readonly Block[] =>
    copies.has(date) ? (copies.get(date) ?? usualOn(date)) : shownOn(date);
  const clashes = (date: LocalDate): boolean =>
    runsIntoNextDay(blocksOn(addDays(date, -1)), blocksOn(date)) ||
    runsIntoNextDay(blocksOn(date), blocksOn(addDays(date, 1)));
  for (let date; (date = [...copies.keys()].find(clashes));) {
    copies.delete(date);
    skipped.push({ date, reason: 'overlap' });
  }
  return { days: [...copies].map(([date, blocks]) => ({ memberId, date, blocks })), skipped };
}

function copyOf(block: Block, { archivedIds }: Copying): Block {
  const inUse = (id?: string): string | undefined => (id && archivedIds.has(id) ? undefined : id);
  return {
    ...block,
    zoneId: inUse(block.zoneId),
    jobId: inUse(block.jobId),
  };
}
