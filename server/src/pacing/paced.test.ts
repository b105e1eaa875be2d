import fc from 'fast-check';
import { expect, it } from 'vitest';
import { paced, sortPaced } from './paced';

it('sorts as an array does, keeping equal items in order', async () => {
  const byTens = (a, b) => Math.floor(a / 10) - Math.floor(b / 10);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(200), { maxLength: 700, size: 'max' }), async (items) => {
      expect(await sortPaced(items, byTens)).toEqual([...items].sort(byTens));
    }),
    { seed: 1, numRuns: 50 },
  );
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
