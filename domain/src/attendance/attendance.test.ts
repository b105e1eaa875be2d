import { describe, expect, it } from 'vitest';
import { ownersOf, planOf, Schedules } from '../schedules';
import { wallClockOf } from '../time-zones';
import { countAttendance, sumAttendance } from './count-attendance';
import { minutesLateOnShift, whyOffShift } from './current-status';
import { expectedDaysIn } from './expected-days';

const wallClock = wallClockOf('Europe/Istanbul');
const DAYTIME = { start: '09:00', end: '18:00', breakStart: '12:00', breakEnd: '13:00' };
const NIGHT = { start: '22:00', end: '06:00' };
const SPLIT = [
  { start: '10:00', end: '14:00' },
  { start: '18:00', end: '22:00' },
];

/** "17 09:00" is that time on 17 March 2026, a Tuesday. */
const at = (text) => wallClock.instantOf(`2026-03-${text.slice(0, 2)}`, text.slice(3));
const span = (start, end?, endMethod = 'qr') => ({
  startAt: at(start),
  endAt: end ? at(end) : null,
  endMethod,
});

const countsOf = (days, shifts, now) => sumAttendance(countAttendance(days, shifts, now));

function daysUntil(
  to,
  {
    blocks = [DAYTIME],
    holidays = [],
    grace = 0,
    absence = null,
    minutes = null,
    employed = span('01 00:00'),
  },
) {
  const day = { memberId: 'ayse', from: '2026-03-17', to: '2026-03-17', isApproved: true };
  const leave = absence ? [{ ...day, type: { kind: absence }, minutes }] : [];
  const days = [1, 2, 3].flatMap((weekday) => blocks.map((block) => ({ weekday, ...block })));
  const schedules = new Schedules({ plans: [], exceptions: [], leave }).withEdit(
    { ...ownersOf(), plan: planOf({ days }) },
    to,
  );
  const expectations = { wallClock, schedules, holidays, graceMinutesOn: () => grace };
  return expectedDaysIn({ from: '2026-03-16', to }, expectations)('ayse', [employed]);
}

describe('Tuesday', () => {
  const holiday = { date: '2026-03-17' };

  it.each([
    ['a full day', {}, [span('17 08:55', '17 18:00')], []],
    ['lunch taken late', {}, [span('17 09:00', '17 14:00'), span('17 15:00', '17 18:00')], []],
    ['a minute off each end', {}, [span('17 09:01', '17 17:59')], ['lateArrivals', 'earlyLeaves']],
    ['the edge of grace', { grace: 5 }, [span('17 09:05', '17 17:54')], ['earlyLeaves']],
    [
      'a break across the start',
      {},
      [span('17 08:00', '17 08:50', 'break'), span('17 09:25', '17 18:00')],
      [],
    ],
    [
      'a break across the end',
      {},
      [span('17 09:00', '17 17:50', 'break'), span('17 18:10', '17 19:00')],
      [],
    ],
    [
      'going home before the start',
      {},
      [span('17 08:00', '17 08:50'), span('17 09:25', '17 18:00')],
      ['lateArrivals'],
    ],
    [
      'a break too long to be one',
      {},
      [span('17 03:00', '17 04:00', 'break'), span('17 09:25', '17 18:00')],
      ['lateArrivals'],
    ],
    ['no shift', {}, [], ['absences']],
    ['leave', { absence: 'leave' }, [], ['leaveDays']],
    ['going home sick', { absence: 'sick' }, [span('17 09:30', '17 11:00')], ['sickDays']],
    ['a holiday', { holidays: [holiday] }, [], []],
    [
      'a morning off',
      { absence: 'leave', minutes: 240 },
      [span('17 13:00', '17 18:00')],
      ['leaveDays'],
    ],
    [
      'an afternoon off',
      { absence: 'leave', minutes: 240 },
      [span('17 09:00', '17 14:00')],
      ['leaveDays'],
    ],
    [
      'coming late before an afternoon off',
      { absence: 'leave', minutes: 240 },
      [span('17 09:20', '17 14:00')],
      ['lateArrivals', 'leaveDays'],
    ],
    ['leave on a holiday', { holidays: [holiday], absence: 'leave' }, [], []],
    ['leave on a day off', { blocks: [], absence: 'leave' }, [], []],
    [
      'leaving at lunch on a half day',
      { holidays: [{ ...holiday, startsAt: '13:00' }] },
      [span('17 09:00', '17 12:00')],
      [],
    ],
    ['missing a half day', { holidays: [{ ...holiday, startsAt: '13:00' }] }, [], ['absences']],
    ['joining at noon', { employed: span('17 12:00') }, [span('17 13:00', '17 18:00')], []],
    ['being removed at noon', { employed: span('01 00:00', '17 12:00') }, [], []],
    ['a whole night', { blocks: [NIGHT] }, [span('17 21:58', '18 06:00')], []],
    [
      'a night begun after midnight',
      { blocks: [NIGHT] },
      [span('18 00:10', '18 06:00')],
      ['lateArrivals'],
    ],
    [
      "only the end of Monday's night",
      { blocks: [NIGHT] },
      [span('17 03:00', '17 06:00')],
      ['absences'],
    ],
    [
      'the second of two blocks',
      { blocks: SPLIT },
      [span('17 18:00', '17 22:00')],
      ['lateArrivals'],
    ],
    ['the first of two blocks', { blocks: SPLIT }, [span('17 10:00', '17 14:00')], ['earlyLeaves']],
  ])('with %s', (_, terms, shifts, expected) => {
    const counts = countsOf(daysUntil('2026-03-18', terms), shifts, at('20 00:00'));
    expect(Object.entries(counts).filter(([, count]) => count)).toEqual(
      expected.map((name) => [name, terms.minutes && name === 'leaveDays' ? 0.5 : 1]),
    );
  });

  it('has no absence or early leave until its block has ended', () => {
    const days = daysUntil('2026-03-18', {});
    expect(countsOf(days, [], at('17 17:59')).absences).toBe(0);
    expect(countsOf(days, [span('17 09:00', '17 11:00')], at('17 17:59')).earlyLeaves).toBe(0);
  });
});

describe('right now', () => {
  const lunch = [span('17 09:00', '17 12:05', 'break')];

  it.each([
    ['17 09:00', {}, [], null],
    [
      '17 09:01',
      {},
      [span('16 09:00', '16 18:00')],
      { state: 'not_arrived', since: at('17 09:00') },
    ],
    ['17 09:10', { grace: 10 }, [], null],
    ['17 08:00', {}, [span('16 09:00', '16 16:30', 'break')], null],
    ['17 12:30', {}, lunch, { state: 'on_break', since: at('17 12:05') }],
    ['17 16:30', {}, lunch, { state: 'clocked_out', since: at('17 12:05') }],
    ['17 18:30', {}, [span('17 09:00', '17 18:00')], null],
    ['17 10:00', { absence: 'sick' }, [], { state: 'sick', since: null }],
    [
      '17 01:00',
      { blocks: [NIGHT], absence: 'leave' },
      [],
      { state: 'not_arrived', since: at('16 22:00') },
    ],
    [
      '17 18:20',
      { blocks: SPLIT },
      [span('17 10:00', '17 14:00')],
      { state: 'not_arrived', since: at('17 18:00') },
    ],
  ])('at %s, under %j, someone off shift is case %#', (now, terms, shifts, expected) => {
    expect(whyOffShift(daysUntil('2026-03-17', terms), shifts, at(now))).toEqual(expected);
  });

  it.each([
    [24, '17 09:24', [DAYTIME], [span('17 09:24')]],
    [24, '17 14:00', [DAYTIME], [span('17 09:24', '17 12:00'), span('17 13:30')]],
    [0, '17 20:00', [DAYTIME], [span('17 19:00')]],
    [130, '17 01:00', [NIGHT], [span('17 00:10')]],
  ])('someone on shift is %i minutes late at %s', (minutes, now, blocks, shifts) => {
    expect(minutesLateOnShift(daysUntil('2026-03-17', { blocks }), shifts, at(now))).toBe(minutes);
  });
});
