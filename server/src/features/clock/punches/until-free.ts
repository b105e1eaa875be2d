import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@attendance/domain/calendar';
import { LOCK_WAIT_SECONDS } from '#db';
import { Refusal } from '../../../refusal';

const FIRST_PAUSE_MS = 5;
const LONGEST_PAUSE_MS = 200;

/**
 * Repeats an attempt that has no result while another transaction holds its member. Waiting in
 * MySQL would take a connection each, and locking a period holds a whole company at once.
 */
export async function untilFree<Result>(
  attempt: () => Promise<Result | undefined>,
): Promise<Result> {
  const deadline = performance.now() + LOCK_WAIT_SECONDS * SECOND;
  for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
    const result = await attempt();
    if (result !== undefined) return result;
    if (performance.now() > deadline) throw new Refusal('unavailable', { retryAfterMs: SECOND });
    await sleep(pause);
  }
}
