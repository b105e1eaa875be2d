import { expect, it } from 'vitest';
import { MINUTE, WallClock } from '../calendar';
import { headlineOf } from './headline';
import { expectedAndActual, stretchesOf } from './timeline';
import { workdayAt } from './workday';

const [MONDAY, TUESDAY] = ['2026-03-16', '2026-03-17'];
const wallClock = new WallClock([]);

/** Counted from Monday's start, so 30:00 is 06:00 on Tuesday. */
function at(time) {
  const [hours, minutes = 0] = time.split(':').map(Number);
  return Date.parse(MONDAY) + (hours * 60 + minutes) * MINUTE;
}

function spansOf(text) {
  return text
    .split(' ')
    .filter(Boolean)
    .map((span) => {
      const [start, end, endMethod = 'qr'] = span.split('-');
      return { startAt: at(start), endAt: end ? at(end) : null, endMethod: end ? endMethod : null };
    });
}

function dayOf(blocks, shifts, now, marks = {}) {
  const days = [MONDAY, TUESDAY].map((date) => ({
    date,
    blocks: spansOf(blocks).filter(({ startAt }) => wallClock.dateAt(startAt) === date),
    holidayName: null,
    absence: null,
    ...marks,
  }));
  return workdayAt(days, spansOf(shifts), wallClock, at(now));
}

it.each([
  ['9-17', '', '8:15', 'until_start', 45],
  ['9-17', '', '9:30', 'remaining', 450],
  ['9-17', '', '18', 'missed', undefined],
  ['9-17', '9-', '14:42', 'remaining', 138],
  ['9-17', '9-', '17', 'remaining', 0],
  ['9-17', '9-', '17:42', 'overtime', 42],
  ['9-17', '9-17 20-', '20:30', 'overtime', 30],
  ['9-17', '9-12-break', '12:20', 'on_break', 20],
  ['9-17', '9-12-break', '18', 'worked', 180],
  ['9-17 33-41', '9-', '24:30', 'overtime', 450],
  ['9-17 33-41', '9-17', '31', 'until_start', 120],
  ['9-12 16-20', '9-', '12:10', 'overtime', 10],
  ['9-12 16-20', '9-12', '14', 'until_start', 120],
  ['9-12 16-20', '9-12 15:50-', '15:55', 'remaining', 245],
  ['22-30 46-54', '21:55-', '26', 'remaining', 240],
  ['22-30 46-54', '24:20-', '26', 'remaining', 240],
  ['22-30 46-54', '22-30', '31', 'worked', 480],
  ['22-30 46-54', '22-30', '40', 'until_start', 360],
  ['24-32', '23:50-', '23:55', 'remaining', 485],
  ['', '', '12', 'day_off', undefined],
  ['', '10-', '12', 'worked', 120],
])('with blocks "%s" and shifts "%s", at %s: %s %s', (blocks, shifts, now, kind, minutes) => {
  expect(headlineOf(dayOf(blocks, shifts, now), at(now))).toEqual({ kind, minutes });
});

it('expects nobody on leave or on a holiday', () => {
  expect(headlineOf(dayOf('9-17', '', '10', { absence: 'sick' }), at('10')).kind).toBe('sick');
  expect(headlineOf(dayOf('', '', '10', { holidayName: 'Bayram' }), at('10')).kind).toBe('holiday');
});

it('lays the work over each block', () => {
  const day = dayOf('9-12 16-20', '8:30-10-break 10:15-12 16:10-', '17');
  expect(
    stretchesOf(day, at('17')).map(({ kind, endAt }) => `${kind} to ${wallClock.timeAt(endAt)}`),
  ).toEqual([
    'extra to 09:00',
    'worked to 10:00',
    'planned to 10:15',
    'worked to 12:00',
    'free to 16:00',
    'planned to 16:10',
    'worked to 17:00',
    'planned to 20:00',
  ]);
  expect(expectedAndActual(day, at('17'))).toMatchObject([
    { startedAt: at('8:30'), endedAt: at('12') },
    { startedAt: at('16:10'), endedAt: null },
  ]);
});
