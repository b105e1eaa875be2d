import type { Today } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import type { JobChoice } from '@attendance/domain/pay';
import { jobOnRota, justEnded, mayHaveWorkedOn, type KnownShift } from '@attendance/domain/workday';
import { knownShifts } from './known-shifts';
import type { Work } from './work';

/**
 * The job that a start would be for, or undefined where the person must pick one. It is the rota's,
 * but after a break or an automatic check-out they go on with the one that they had.
 */
export function assumedJobId(work: Work, now: Instant): string | null | undefined {
  const jobs = work.today?.jobs ?? [];
  const ended = justEnded(knownShifts(work, now), now);
  const planned = plannedJobId(work.today?.days.flatMap(({ blocks }) => blocks) ?? [], now, ended);
  if (planned !== undefined) return planned;
  if (ended && mayHaveWorkedOn(ended, now)) return ended.jobId ?? null;
  return soleJobId(jobs);
}

/** Undefined where the rota names none. */
export function plannedJobId(
  blocks: Today['days'][number]['blocks'],
  now: Instant,
  previous?: KnownShift | null,
): string | null | undefined {
  const placed = blocks.map(({ startAt, endAt, jobId }) => ({
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
    jobId,
  }));
  return jobOnRota(placed, now, previous ?? undefined);
}

/** Undefined where there are several. */
export function soleJobId(jobs: readonly JobChoice[]): string | null | undefined {
  return jobs.length > 1 ? undefined : (jobs[0]?.id ?? null);
}
