import { MINUTE, type Instant, type Span } from '../calendar';
import { blockWorkedIn, type KnownShift } from './workday';

export interface JobBlock extends Span {
  jobId?: string;
}

/** Someone who starts this close to a block's end has come for the one that follows it. */
const EARLY_ARRIVAL = 30 * MINUTE;

/**
 * The job that the rota gives a start, or undefined where it names none. Whoever comes back to a
 * block, as from a break, goes on with the job that they had.
 */
export function jobOnRota(
  blocks: readonly JobBlock[],
  startAt: Instant,
  previous?: Pick<KnownShift, 'startAt' | 'endAt' | 'jobId'>,
): string | null | undefined {
  const block = blockWorkedIn(blocks, { startAt, endAt: startAt + 2 * EARLY_ARRIVAL });
  if (!block?.jobId) return undefined;
  const isReturn =
    previous?.endAt && blockWorkedIn(blocks, { ...previous, endAt: previous.endAt }) === block;
  return isReturn ? (previous.jobId ?? null) : block.jobId;
}
