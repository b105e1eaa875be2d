import { inBackground } from '../../../lib/in-background';

type Reading<Item, Read> = Promise<[batch: Item[], read: Read]> | null;

/** Begins to read the first batch at once, and each later one while the caller works on the one before. */
export function readAhead<Item, Read>(
  items: readonly Item[],
  batchSize: number,
  read: (batch: Item[]) => Promise<Read>,
): AsyncIterable<[batch: Item[], read: Read]> {
  let first = 0;
  function readNext(): Reading<Item, Read> {
    const batch = items.slice(first, (first += batchSize));
    return batch.length > 0 ? inBackground(read(batch).then((result) => [batch, result])) : null;
  }
  return oneAhead(readNext(), readNext);
}

async function* oneAhead<Read>(
  first: Promise<Read> | null,
  readNext: () => Promise<Read> | null,
): AsyncGenerator<Read> {
  for (let reading = first; reading;) {
    const read = await reading;
    reading = readNext();
    yield read;
  }
}
