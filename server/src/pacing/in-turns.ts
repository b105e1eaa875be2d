import { giveWay } from './give-way';

const ITEMS_AT_ONCE = 100;

/** Works through a long list a slice at a time, so that punches are answered in between. */
export async function inTurns<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_AT_ONCE) {
    if (start > 0) await giveWay();
    await work(items.slice(start, start + ITEMS_AT_ONCE));
  }
}

export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await inTurns(items, (slice) => results.push(...slice.map(convert)));
  return results;
}

/** Sorts each half first, since `sort` joins two sorted runs in one pass. */
export async function sortInTurns<Item>(
  items: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Promise<Item[]> {
  if (items.length <= ITEMS_AT_ONCE) return [...items].sort(compare);
  const first = await sortInTurns(items.slice(0, items.length / 2), compare);
  const second = await sortInTurns(items.slice(first.length), compare);
  await giveWay();
  return first.concat(second).sort(compare);
}
