import { setImmediate as nextTurn } from 'node:timers/promises';

/** A punch waits for its turn again after each of its dozen queries, so turns must be short. */
const TURN_MS = 0.7;

let turnBegan = 0;

/** Long work awaits this often. Once its turn is up, whatever else is waiting runs first. */
export async function giveWay(): Promise<void> {
  if (performance.now() - turnBegan < TURN_MS) return;
  await nextTurn();
  turnBegan = performance.now();
}
