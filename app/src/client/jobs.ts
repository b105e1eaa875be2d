import type { Instant } from '@attendance/domain/calendar';
import type { JobChoice } from '@attendance/domain/pay';
import { justEnded, mayHaveWorkedOn } from '@attendance/domain/workday';
import { knownShifts } from './known-shifts';
import type { Work } from './work';

/**
 * The job that a start would be for, or undefined where the person must pick one. After a break or
 * an automatic check-out they go on with the one that they had.
 */
export function assumedJobId(work: Work, now: Instant): string | null | undefined {
  const jobs = work.today?.jobs ?? [];
  const ended = justEnded(knownShifts(work, now), now);
  if (ended && mayHaveWorkedOn(ended, now)) return ended.jobId ?? null;
  return soleJobId(jobs);
}

/** Undefined where there are several. */
export function soleJobId(jobs: readonly JobChoice[]): string | null | undefined {
  return jobs.length > 1 ? undefined : (jobs[0]?.id ?? null);
}
