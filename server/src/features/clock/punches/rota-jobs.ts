import type { Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { jobOnRota, justEnded } from '@attendance/domain/workday';
import { readCompany, type Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import { loadJobBlocks } from '../../scheduling/schedules';
import type { Timecard } from '../shifts';
import type { ReceivedPunch } from './punch-records';

const namesNoJob = ({ kind, jobId }: ReceivedPunch): boolean =>
  kind === 'start' && jobId === undefined;

/** Gives a start that names no job, not even null, the one that the rota has for it. */
export async function loadRotaJobs(
  db: Queryable,
  batch: readonly ReceivedPunch[],
): Promise<(punch: ReceivedPunch, card: Timecard) => ReceivedPunch> {
  const starts = batch.filter(namesNoJob);
  const blocksOf = await loadJobBlocks(
    db,
    starts,
    starts.map(({ happenedAt }) => happenedAt),
  );
  return (punch, { company, shifts }) => {
    if (!namesNoJob(punch)) return punch;
    const blocks = blocksOf(punch.memberId, wallClockOf(company.timeZone));
    if (blocks.length === 0) return punch;
    const earlier = shifts.filter(({ startAt }) => startAt < punch.happenedAt);
    const previous = justEnded(earlier, punch.happenedAt) ?? undefined;
    return { ...punch, jobId: jobOnRota(blocks, punch.happenedAt, previous) };
  };
}

/** The same for a shift that is entered afterwards. */
export async function readRotaJob(
  db: Queryable,
  member: MemberKey,
  startAt: Instant,
): Promise<string | null> {
  const { timeZone } = await readCompany(db, member.companyId);
  const blocksOf = await loadJobBlocks(db, [member], [startAt]);
  return jobOnRota(blocksOf(member.memberId, wallClockOf(timeZone)), startAt) ?? null;
}
