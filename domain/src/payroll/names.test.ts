import { expect, it } from 'vitest';
import { splitName } from '.';

it.each([
  ['Ayşe Işık', 'Ayşe', 'Işık'],
  ['Mary Ann  Lee', 'Mary Ann', 'Lee'],
  ['Maria de la Cruz', 'Maria', 'de la Cruz'],
  ['Van Morrison', 'Van', 'Morrison'],
  ['Lee Park, Mary Ann', 'Mary Ann', 'Lee Park'],
  ['Sam Ortiz, Jr.', 'Sam', 'Ortiz Jr.'],
  ['Ayşe', 'Ayşe', ''],
])('splits %s', (name, firstName, lastName) => {
  expect(splitName(name)).toEqual({ firstName, lastName });
});
