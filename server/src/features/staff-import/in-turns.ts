import { giveWay } from '../../give-way';

const ITEMS_AT_ONCE = 100;

/** Works through a long list a slice at a time, so that punches are answered in between. */
export async function inTurns<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_AT_ONCE) {
    await work(items.slice(start, start + ITEMS_AT_ONCE));
    await giveWay();
  }
}
