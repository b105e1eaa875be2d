import { inBackground } from '../../../lib/in-background';

/** Begins to read the first batch at once, and each later one while the caller works on the one before. */
export function readAhead<Item, Read>(
  items: readonly Item[],
  batchSize: number,
  read: (batch: Item[]) => Promise<Read>,
): AsyncIterable<Read> {
  const readFrom = (first: number): Promise<Read> | null =>
    first < items.length ? inBackground(read(items.slice(first, first + batchSize))) : null;
  let reading = readFrom(0);

  async function* batches(): AsyncGenerator<Read> {
    for (let next = batchSize; reading; next += batchSize) {
      const batch = await reading;
      reading = readFrom(next);
      yield batch;
    }
  }
  return batches();
}
