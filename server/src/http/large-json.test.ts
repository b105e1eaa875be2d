import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { isLarge, parsePaced, stringifyPaced } from './large-json';

it('filters and writes a large reply just as a small one', async () => {
  const person = z.object({
    name: z.string(),
    note: z.string().optional(),
    pay: z.null().default(null),
  });
  const schema = z.object({
    zones: z.array(z.object({ people: z.array(person), empty: z.array(person) })),
    later: z.array(person).optional(),
    never: z.array(person).optional(),
    byId: z.record(z.string(), person),
  });
  const people = Array.from({ length: 3000 }, (_, index) => ({
    name: `"Ayşe" ${index}`,
    secret: 1,
  }));
  const reply = {
    zones: [
      { people: people.slice(0, 2), empty: [] },
      { people, empty: [], secret: 1 },
      { people: [], empty: [] },
      { people: people.slice(0, 1), empty: [] },
    ],
    later: people,
    byId: Object.fromEntries(people.entries()),
    secret: people,
  };

  expect([isLarge(reply), isLarge(people.slice(0, 100))]).toEqual([true, false]);
  expect(await text(stringifyPaced(await parsePaced(schema, reply)))).toBe(
    JSON.stringify(schema.parse(reply)),
  );
});
