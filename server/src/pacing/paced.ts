import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A punch waits for its turn again after each of its dozen queries, so turns must be short. */
const TURN_MS = 0.7;
const PAUSE_FOR_URGENT_MS = 4;
const AT_ONCE = 250;

let urgentCount = 0;
let lastInLine: Promise<unknown> = Promise.resolve();

/** Hands out the items, and lets punches through whenever work on them has had its turn. */
export function paced<Item>(items: Iterable<Item> | AsyncIterable<Item>): AsyncIterable<Item> {
  return { [Symbol.asyncIterator]: () => handOut(items) };
}

// Not inside `paced`: V8 gives each new generator function a hidden class, which slows every caller.
async function* handOut<Item>(items: Iterable<Item> | AsyncIterable<Item>): AsyncGenerator<Item> {
  const turn = new Turn();
  for await (const item of items) {
    yield item;
    if (turn.isUp) await turn.giveWay();
  }
}

/** The same for what is made of each item once its turn has come. */
export async function* pacedAs<Item, Made>(
  items: Iterable<Item>,
  make: (item: Item) => Made,
): AsyncGenerator<Made> {
  const turn = new Turn();
  for (const item of items) {
    yield make(item);
    if (turn.isUp) await turn.giveWay();
  }
}

/** For a loop so busy that a promise for each item would be felt. */
export class Turn {
  private began = performance.now();

  get isUp(): boolean {
    return performance.now() - this.began >= TURN_MS;
  }

  /** All paced work stands in one line, so a punch waits for one turn however much of it there is. */
  async giveWay(): Promise<void> {
    lastInLine = lastInLine.then(() => (urgentCount > 0 ? sleep(PAUSE_FOR_URGENT_MS) : nextTurn()));
    await lastInLine;
    this.began = performance.now();
  }
}

/** As `items.map`, which a short list gets with no wait. */
export async function mapPaced<Item, Mapped>(
  items: readonly Item[],
  map: (item: Item) => Mapped,
): Promise<Mapped[]> {
  if (items.length <= AT_ONCE) return items.map(map);
  const turn = new Turn();
  const mapped: Mapped[] = [];
  for (const item of items)
    if (mapped.push(map(item)) % AT_ONCE === 0 && turn.isUp) await turn.giveWay();
  return mapped;
}

export async function sortPaced<Item>(
  items: readonly Item[],
  compare: (a: Item, b: Item) => number,
  turn = new Turn(),
): Promise<Item[]> {
  if (items.length <= AT_ONCE) return [...items].sort(compare);
  const first = await sortPaced(items.slice(0, items.length / 2), compare, turn);
  const second = await sortPaced(items.slice(items.length / 2), compare, turn);
  const merged: Item[] = [];
  let [one, other] = [0, 0];
  while (one < first.length && other < second.length) {
    if (merged.length % AT_ONCE === 0 && turn.isUp) await turn.giveWay();
    const isSecond = compare(first[one] as Item, second[other] as Item) > 0;
    merged.push((isSecond ? second[other++] : first[one++]) as Item);
  }
  return merged.concat(first.slice(one), second.slice(other));
}

/** For a stretch of work that cannot be cut into turns. While punches wait, only one such is done at a time. */
export async function waitForUrgent(): Promise<void> {
  if (urgentCount > 0) await new Turn().giveWay();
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
