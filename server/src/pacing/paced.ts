import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A punch waits for its turn again after each of its dozen queries, so turns must be short. */
const TURN_MS = 0.7;
const PAUSE_FOR_URGENT_MS = 4;
const SORTED_AT_ONCE = 250;

let urgentCount = 0;
let lastInLine: Promise<unknown> = Promise.resolve();

/** All paced work stands in one line, so a punch waits for one turn however much of it there is. */
function giveWay(): Promise<unknown> {
  lastInLine = lastInLine.then(() => (urgentCount > 0 ? sleep(PAUSE_FOR_URGENT_MS) : nextTurn()));
  return lastInLine;
}

/** Hands out the items, and lets punches through whenever work on them has had its turn. */
export function paced<Item>(items: Iterable<Item> | AsyncIterable<Item>): AsyncIterable<Item> {
  return {
    async *[Symbol.asyncIterator]() {
      let turnBegan = performance.now();
      for await (const item of items) {
        yield item;
        if (performance.now() - turnBegan < TURN_MS) continue;
        await giveWay();
        turnBegan = performance.now();
      }
    },
  };
}

/** Sorts each half first, since `sort` joins two sorted runs in one pass. */
export async function sortPaced<Item>(
  items: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Promise<Item[]> {
  if (items.length <= SORTED_AT_ONCE) return [...items].sort(compare);
  let runs: Item[] = [];
  for await (const half of paced([items.slice(0, items.length / 2), items.slice(items.length / 2)]))
    runs = runs.concat(await sortPaced(half, compare));
  return runs.sort(compare);
}

/** While this runs, paced work gets only a small share of the process. */
export async function urgently<Result>(work: () => Promise<Result>): Promise<Result> {
  urgentCount++;
  try {
    return await work();
  } finally {
    urgentCount--;
  }
}
