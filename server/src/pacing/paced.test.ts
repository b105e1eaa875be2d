import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mapPaced, paced, sortPaced } from './paced';

it('sorts as an array does, keeping equal items in order', async () => {
  const byTens = (a, b) => Math.floor(a / 10) - Math.floor(b / 10);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(200), { maxLength: 1200, size: 'max' }), async (items) => {
      expect(await sortPaced(items, byTens)).toEqual([...items].sort(byTens));
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('maps a long list in order, and lets other work through meanwhile', async () => {
  let turns = 0;
  setImmediate(() => turns++);
  const items = Array.from({ length: 200_000 }, (_, index) => index);
  const mapped = await mapPaced(items, (item) => ({ text: String(item), turns }));
  expect(mapped.map(({ text }) => text).join()).toBe(items.join());
  expect([mapped[0].turns, mapped.at(-1).turns]).toEqual([0, 1]);
});

it('lets other work through before a long list ends', async () => {
  let hasOtherWorkRun = false;
  setImmediate(() => (hasOtherWorkRun = true));
  function* untilThen() {
    for (let count = 0; count < 1e7 && !hasOtherWorkRun; count++) yield count;
  }
  let last = 0;
  for await (last of paced(untilThen()));
  expect(last).toBeLessThan(1e7 - 1);
});
