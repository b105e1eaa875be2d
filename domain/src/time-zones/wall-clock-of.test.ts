import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toIso } from '../calendar';
import { timeZoneNamed, wallClockOf } from './wall-clock-of';

describe('a wall clock', () => {
  it.each([
    'Europe/Istanbul',
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Africa/Casablanca',
    'Africa/Cairo',
    'Pacific/Apia',
  ])('agrees with Intl in %s', (timeZone) => {
    const wallClock = wallClockOf(timeZone);
    const intl = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const minutes = fc.integer({
      min: Date.parse('2012') / 60_000,
      max: Date.parse('2060') / 60_000,
    });
    fc.assert(
      fc.property(minutes, (minute) => {
        const instant = minute * 60_000;
        const [date, time] = [wallClock.dateAt(instant), wallClock.timeAt(instant)];
        expect(`${date} ${time}`).toBe(intl.format(instant));
        expect(wallClock.instantsOf(date, time)).toContain(instant);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('finds both instants of a repeated hour, earlier first, and none in a skipped one', () => {
    const berlin = wallClockOf('Europe/Berlin');
    expect(berlin.instantsOf('2026-10-25', '02:30').map(toIso)).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
    ]);
    expect(berlin.instantsOf('2026-03-29', '02:30')).toEqual([]);
    expect(toIso(berlin.instantOf('2026-03-29', '02:30'))).toBe('2026-03-29T01:00:00.000Z');
  });

  it('starts a day that has no midnight at its first instant', () => {
    expect(toIso(wallClockOf('America/Santiago').startOf('2026-09-06'))).toBe(
      '2026-09-06T04:00:00.000Z',
    );
  });
});

it.each([
  ['asia/kolkata', 'Asia/Kolkata'],
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['utc', 'UTC'],
  ['+03:00', null],
  ['Mars/Olympus', null],
])('names the zone %s as %s', (typed, name) => {
  expect(timeZoneNamed(typed)).toBe(name);
});
