import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE } from './durations';
import { toIso } from './iso';

it('writes any instant as Date does', () => {
  const instants = fc.oneof(
    fc.integer({ min: -1e12, max: 5e12 }),
    fc.integer({ min: 0, max: 8e7 }).map((minute) => minute * MINUTE),
    fc.double({ min: 1e12, max: 2e12, noNaN: true }),
  );
  fc.assert(
    fc.property(instants, (instant) => {
      expect(toIso(instant)).toBe(new Date(instant).toISOString());
    }),
    { seed: 1, numRuns: 3000 },
  );
});
