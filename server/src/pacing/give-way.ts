import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A punch waits for its turn again after each of its dozen queries, so turns must be short. */
const TURN_MS = 0.7;
const PAUSE_FOR_URGENT_MS = 4;

let turnBegan = 0;
let urgentCount = 0;

/** Long work awaits this often. Once its turn is up, whatever else is waiting runs first. */
export async function giveWay(): Promise<void> {
  if (performance.now() - turnBegan < TURN_MS) return;
  await (urgentCount > 0 ? sleep(PAUSE_FOR_URGENT_MS) : nextTurn());
  turnBegan = performance.now();
}

/** While this runs, long work gets only a small share of the process. */
export async function urgently<Result>(work: () => Promise<Result>): Promise<Result> {
  urgentCount++;
  try {
    return await work();
  } finally {
    urgentCount--;
  }
}
