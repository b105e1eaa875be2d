import { toIso, WallClock } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { instantInShift } from './instant-in-shift';

const startAt = Date.parse('2026-03-16T22:00:30Z');
const now = Date.parse('2026-03-17T05:00:00Z');

it.each([
  ['23:30', '2026-03-16T23:30:00.000Z'],
  ['02:00', '2026-03-17T02:00:00.000Z'],
  ['22:00', '2026-03-16T22:00:30.001Z'],
  ['06:00', '2026-03-17T06:00:00.000Z'],
])('reads %s in a night shift as %s', (time, instant) => {
  expect(toIso(instantInShift(new WallClock([]), time, startAt, now))).toBe(instant);
});
