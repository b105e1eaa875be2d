import { DAY } from '@attendance/domain/calendar';
import type { MemberEvent } from '../../clock/corrections';

/** A batch takes a few milliseconds to work out, so punches never wait long behind one. */
const BATCH = { size: 50, lasting: 31 * DAY };

/** Oldest first, and close in time. */
export function inBatches<Item extends MemberEvent>(items: readonly Item[]): Item[][] {
  const batches: [Item, ...Item[]][] = [];
  for (const item of [...items].sort((a, b) => a.at - b.at)) {
    const batch = batches.at(-1);
    if (batch && batch.length < BATCH.size && item.at - batch[0].at < BATCH.lasting)
      batch.push(item);
    else batches.push([item]);
  }
  return batches;
}
