import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mapInTurns, sortInTurns } from './in-turns';

it('sorts and maps as an array does, keeping equal items in order', async () => {
  const byTens = (a, b) => Math.floor(a / 10) - Math.floor(b / 10);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(200), { maxLength: 700, size: 'max' }), async (items) => {
      expect(await sortInTurns(items, byTens)).toEqual([...items].sort(byTens));
      expect(await mapInTurns(items, String)).toEqual(items.map(String));
    }),
    { seed: 1, numRuns: 50 },
  );
});
