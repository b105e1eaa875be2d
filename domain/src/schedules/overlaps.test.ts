import { expect, it } from 'vitest';
import { blocksAfterNight } from './overlaps';

const EARLY = { start: '04:00', end: '12:00', breakStart: '07:00', breakEnd: '08:00' };
const EVENING = { start: '18:00', end: '20:00' };

it.each([
  ['06:00', [{ ...EARLY, start: '06:00' }]],
  ['07:30', [{ start: '08:00', end: '12:00' }]],
  ['09:00', [{ start: '09:00', end: '12:00' }]],
  ['12:00', []],
])('keeps what is left of a day after a night that ends at %s', (end, left) => {
  expect(blocksAfterNight([{ start: '22:00', end }], [EARLY, EVENING])).toEqual([...left, EVENING]);
});
