import { expect, it } from 'vitest';
import { HOUR, WallClock } from '../calendar';
import { mayBeLeftOpen } from './likely-length';

const span = ([from, to]) => ({ startAt: from * HOUR, endAt: to * HOUR });
const hours = (text) =>
  text
    .split(' ')
    .filter(Boolean)
    .map((each) => span(each.split('-').map(Number)));

it.each([
  ['18-32.9', '18-22 33-41', true],
  ['17.5-32.9', '', true],
  ['21.5-32.9', '', true],
  ['23-32.9', '33-41', true],
  ['10-17.9', '10-14 18-22', true],
  ['10-14.5', '10-14 18-22', false],
  ['9-13.1', '9-13 14-18', false],
  ['9-18', '9-13 14-18', false],
  ['8.9-9.5', '9-17', false],
  ['6-9.5', '9-17', false],
  ['9-20', '9-17', false],
  ['22-30', '22-30', false],
  ['22-30', '', false],
  ['8-20', '', false],
])('a shift over the hours %s, with blocks %s, may be left open: %s', (soFar, blocks, expected) => {
  expect(mayBeLeftOpen(hours(soFar)[0], hours(blocks), new WallClock([]))).toBe(expected);
});
