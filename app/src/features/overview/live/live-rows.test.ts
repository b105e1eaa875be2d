import { expect, it } from 'vitest';
import { groupsOf, rowsOf } from './live-rows';

const onShift = (displayName, minutesLate) => ({ displayName, minutesLate, shiftId: 'shift' });
const groups = groupsOf({
  zones: [
    { id: 'depo', name: 'Depo', members: [onShift('Zeynep', 0), onShift('Özge Işık', 24)] },
    { id: 'ofis', name: 'Ofis', members: [] },
  ],
  offShift: [
    { displayName: 'Can', state: 'not_arrived' },
    { displayName: 'Elif', state: 'on_break' },
  ],
});

it.each([
  [undefined, '', 'depo, Özge Işık, Zeynep, ofis, on_break, Elif, not_arrived, Can'],
  [undefined, 'ISIK', 'depo, Özge Işık'],
  ['late', '', 'depo, Özge Işık'],
  ['not_arrived', '', 'not_arrived, Can'],
  ['off', '', 'on_break, Elif'],
])('lists %s, searched for "%s", as %s', (filter, search, expected) => {
  const rows = rowsOf(groups, filter, search);
  expect(rows.map(({ group, person }) => person?.displayName ?? group.key).join(', ')).toBe(
    expected,
  );
});
