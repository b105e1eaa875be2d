import { describe, expect, it } from 'vitest';
import { HOUR } from '../calendar';
import { wallClockOf } from '../time-zones';
import { fixForPunch } from './fix-for-punch';
import { fixForShift } from './fix-for-shift';
import { dateOfStart, placeEnd, placeStart } from './place-times';

const MIDNIGHT = Date.parse('2026-03-16T00:00Z');
const at = (hour) => (hour === null ? null : MIDNIGHT + hour * HOUR);
const hourOf = (instant) => (instant === null ? 'open' : (instant - MIDNIGHT) / HOUR);
const shift = (start, end, endMethod = 'qr', flags = []) => ({
  id: 'stored',
  startAt: at(start),
  endAt: at(end),
  endMethod,
  flags,
});
const punch = (edge, hour) => ({ edge, at: at(hour) });
const evidence = (known) => ({
  shifts: [],
  punches: [],
  blocks: [{ startAt: at(9), endAt: at(17) }],
  now: at(48),
  ...known,
});
const told = (fix) =>
  fix && `${fix.shiftId ?? 'new'} ${hourOf(fix.startAt)}-${hourOf(fix.endAt)} ${fix.basis}`;

it.each([
  ['a start runs to the scheduled end', punch('start', 8.5), {}, 'new 8.5-17 scheduled'],
  [
    'a start this morning is still running',
    punch('start', 9),
    { now: at(11) },
    'new 9-open punched',
  ],
  [
    'and so is one whose block has just ended',
    punch('start', 8),
    { now: at(17.5) },
    'new 8-open punched',
  ],
  [
    'a start pairs with a loose end',
    punch('start', 9),
    { punches: [punch('end', 19)] },
    'new 9-19 punched',
  ],
  [
    "a start ignores the next day's end",
    punch('start', 9),
    { punches: [punch('end', 41)] },
    'new 9-17 scheduled',
  ],
  [
    'a start moves a later try back',
    punch('start', 9),
    { shifts: [shift(10, 17)] },
    'stored 9-17 punched',
  ],
  [
    'a start early in a shift changes nothing',
    punch('start', 10),
    { shifts: [shift(9, 17)] },
    'stored 9-17 recorded',
  ],
  [
    'a start hours into one tells of time away',
    punch('start', 13),
    { shifts: [shift(9, 17)] },
    null,
  ],
  ['and so does an end', punch('end', 12), { shifts: [shift(9, 17, 'manager')] }, null],
  ['a start on a day off tells no end', punch('start', 9), { blocks: [] }, null],
  ['an end runs from the scheduled start', punch('end', 18), {}, 'new 9-18 scheduled'],
  [
    'an end pairs with a loose start',
    punch('end', 18),
    { punches: [punch('start', 8)] },
    'new 8-18 punched',
  ],
  [
    'an end pairs with the start after lunch',
    punch('end', 18),
    { punches: [punch('start', 9), punch('end', 12), punch('start', 13)] },
    'new 13-18 punched',
  ],
  [
    'an end replaces the 16-hour close',
    punch('end', 18),
    { shifts: [shift(9, 25, 'timeout')] },
    'stored 9-18 punched',
  ],
  [
    'an end undoes a false exit',
    punch('end', 17),
    { shifts: [shift(9, 11, 'auto_exit')] },
    'stored 9-17 punched',
  ],
  [
    'a second scan changes nothing',
    punch('end', 17.1),
    { shifts: [shift(9, 17)] },
    'stored 9-17 recorded',
  ],
  [
    'an end after a break tells no start',
    punch('end', 17),
    { shifts: [shift(9, 12, 'break')] },
    null,
  ],
  [
    'a night ends the next day',
    punch('end', 30),
    { blocks: [{ startAt: at(22), endAt: at(30) }] },
    'new 22-30 scheduled',
  ],
])('%s', (_, loose, known, fix) => {
  expect(told(fixForPunch(loose, evidence(known)))).toBe(fix);
});

const forgotten = shift(9, 25, 'timeout', ['timed_out']);
const doubtfulExit = shift(9, 11, 'auto_exit', ['exit_unconfirmed']);

it.each([
  ['a forgotten scan ends as scheduled', forgotten, {}, 'stored 9-17 scheduled'],
  ['or as a refused scan says', forgotten, { punches: [punch('end', 19)] }, 'stored 9-19 punched'],
  ['or, on a day off, when a manager says', forgotten, { blocks: [] }, null],
  ['an unconfirmed exit runs on as scheduled', doubtfulExit, {}, 'stored 9-17 scheduled'],
  ['unless the person came back', doubtfulExit, { shifts: [shift(12, 17)] }, null],
  ['or the day is not over', doubtfulExit, { now: at(12) }, null],
  [
    'an exit noticed only that night ends as scheduled',
    shift(9, 22, 'auto_exit', ['exit_unconfirmed']),
    {},
    'stored 9-17 scheduled',
  ],
  ['a late punch is believed', shift(9, 19, 'qr', ['sent_late']), {}, null],
])('%s', (_, flagged, known, fix) => {
  expect(told(fixForShift(flagged, evidence(known)))).toBe(fix);
});

it.each([
  ['after the midnight of its night', shift(22, 30), '00:30', '2026-03-17'],
  ['before the midnight that it began after', shift(0.5, 6), '23:30', '2026-03-15'],
  ['earlier that evening', shift(22, 30), '21:00', '2026-03-16'],
  ['on its own day when a day becomes a night', shift(9, 17), '22:00', '2026-03-16'],
  ['on its own day when a night becomes a day', shift(22, 30), '06:00', '2026-03-16'],
])('puts a retyped start %s', (_, stored, time, date) => {
  expect(dateOfStart(wallClockOf('UTC'), time, stored)).toBe(date);
});

it('never stretches a night past a day to keep its untouched end', () => {
  const typed = { date: '2026-03-16', time: '06:00', picked: null };
  expect(placeEnd(wallClockOf('UTC'), typed, at(0.5), shift(22, 30)).instant).toBe(at(6));
});

describe('typed times in Berlin', () => {
  const berlin = wallClockOf('Europe/Berlin');
  const typed = (date, time, picked = null) => ({ date, time, picked });
  const [first, second] = ['+02:00', '+01:00'].map((offset) =>
    Date.parse(`2026-10-25T02:30${offset}`),
  );

  it('ends a night the next day, asking which is meant in the repeated hour', () => {
    const startAt = placeStart(berlin, typed('2026-10-24', '22:00')).instant;
    expect(placeEnd(berlin, typed('2026-10-24', '02:30'), startAt)).toEqual({
      candidates: [first, second],
      instant: undefined,
    });
    expect(placeEnd(berlin, typed('2026-10-24', '02:30', second), startAt).instant).toBe(second);
    expect(placeEnd(berlin, typed('2026-10-24', '06:00'), startAt).instant - startAt).toBe(
      9 * HOUR,
    );
  });

  it('ends within the repeated hour at a time that reads earlier than the start', () => {
    expect(placeEnd(berlin, typed('2026-10-25', '02:00'), first).instant - first).toBe(HOUR / 2);
  });

  it('finds nothing in the skipped hour', () => {
    const startAt = placeStart(berlin, typed('2026-03-29', '01:00')).instant;
    expect(placeStart(berlin, typed('2026-03-29', '02:30')).candidates).toEqual([]);
    expect(placeEnd(berlin, typed('2026-03-29', '02:30'), startAt).candidates).toEqual([]);
  });

  it('keeps untouched times to the millisecond, however long the shift', () => {
    const stored = { startAt: second + 40_123, endAt: second + 30 * HOUR + 5 };
    expect(placeStart(berlin, typed('2026-10-25', '02:30'), stored).instant).toBe(stored.startAt);
    expect(placeEnd(berlin, typed('2026-10-25', '08:30'), first, stored).instant).toBe(
      stored.endAt,
    );
  });
});
