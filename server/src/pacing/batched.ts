import { isDatabaseAway } from '../db';

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result | undefined) => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH = 100;

interface Batching {
  /** With this many waiting, another batch uses the time that the first spends in the database. */
  crowd?: number;
  atOnce?: number;
  /** How long, in a rush, a batch that is still small waits for a crowd. */
  fillingMs?: number;
}

/**
 * Turns work on many items into a call for one. Calls made while a batch runs share the next, so
 * round trips to the database stay level as load rises, and a lone call waits for nobody. No call
 * joins a batch that has begun, so none gets an answer older than itself.
 *
 * @param run Returns a result for each item, in order.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<(Result | undefined)[]>,
  { crowd = 12, atOnce = 2, fillingMs = 2 }: Batching = {},
): (item: Item) => Promise<Result | undefined> {
  const queue: Waiting<Item, Result>[] = [];
  let running = 0;
  let isScheduled = false;
  let isRush = false;
  let filling: ReturnType<typeof setTimeout> | undefined;

  async function runNextBatch(): Promise<void> {
    isScheduled = false;
    filling = undefined;
    const batch = queue.splice(0, MAX_BATCH);
    isRush = batch.length > 1;
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // Each later batch would wait as long again for the same answer, while the queue grew.
      const behind = isDatabaseAway(error) ? queue.splice(0) : [];
      for (const { reject } of [...batch, ...behind]) reject(error);
    }
    running--;
    schedule();
  }

  function schedule(): void {
    const isWorthIt = running === 0 ? queue.length > 0 : running < atOnce && queue.length >= crowd;
    if (!isWorthIt || isScheduled) return;
    running++;
    isScheduled = true;
    if (isRush && queue.length < crowd) filling = setTimeout(() => void runNextBatch(), fillingMs);
    else setImmediate(() => void runNextBatch());
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (filling && queue.length >= crowd) {
        clearTimeout(filling);
        filling = undefined;
        setImmediate(() => void runNextBatch());
      } else schedule();
    });
}
