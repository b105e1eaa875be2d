import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromMinuteOfDay, HOUR, toIso } from '../calendar';
import { wallClockOf } from '../time-zones';
import { scheduledMinutesOf } from './block';
import { faultsOfCycle } from './faults';
import { placeBlock } from './place-block';
import { ownersOf } from './plan-edits';
import { planOf } from './records';
import { Schedules } from './schedules';

const NIGHT = { start: '22:00', end: '06:00', breakStart: '03:30', breakEnd: '04:00' };

describe('a night with a break after midnight', () => {
  it('is scheduled by the wall clock', () => {
    expect(scheduledMinutesOf([NIGHT])).toBe(450);
  });

  it.each([
    ['2026-03-28', 7, '2026-03-29T01:30:00.000Z'],
    ['2026-10-24', 9, '2026-10-25T02:30:00.000Z'],
  ])('from %s lasts %i hours in Berlin', (date, hours, breakAt) => {
    const { startAt, endAt, unpaidBreak } = placeBlock(wallClockOf('Europe/Berlin'), date, NIGHT);
    expect((endAt - startAt) / HOUR).toBe(hours);
    expect(toIso(unpaidBreak!.startAt)).toBe(breakAt);
  });
});

it.each([
  ['23:45', '00:15', undefined],
  ['22:00', '22:30', undefined],
  ['05:30', '06:00', undefined],
  ['21:30', '22:30', 'break_outside_block'],
  ['05:30', '06:01', 'break_outside_block'],
  ['03:00', '02:00', 'break_outside_block'],
  ['22:00', '06:00', 'break_outside_block'],
  ['02:00', '02:00', 'equal_times'],
])('judges a break from %s to %s in a night as %s', (breakStart, breakEnd, reason) => {
  expect(faultsOfCycle([[{ ...NIGHT, breakStart, breakEnd }]])[0]?.reason).toBe(reason);
});

it('finds an overlap exactly when some hour of the cycle is worked twice', () => {
  const hours = fc.record({ start: fc.nat(23), length: fc.integer({ min: 1, max: 23 }) });
  const cycles = fc.array(fc.array(hours, { maxLength: 2 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(cycles, (days) => {
      const worked = days.flatMap((blocks, day) =>
        blocks.flatMap(({ start, length }) =>
          Array.from({ length }, (_, hour) => (day * 24 + start + hour) % (days.length * 24)),
        ),
      );
      const cycle = days.map((blocks) =>
        blocks.map(({ start, length }) => ({
          start: fromMinuteOfDay(start * 60),
          end: fromMinuteOfDay((start + length) * 60),
        })),
      );
      expect(faultsOfCycle(cycle).length > 0).toBe(new Set(worked).size < worked.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('a proposed change', () => {
  const none = new Schedules({ plans: [], exceptions: [] });
  const mondays = (start: string) => [{ weekday: 1, start, end: '17:00' }];
  const change = (schedules: Schedules, { from, days, memberIds }) =>
    schedules.withEdit({ from, plan: planOf({ days }), ...ownersOf(memberIds) }, '2026-03-16');
  const first = change(none, { from: '2026-03-16', days: mondays('09:00') });
  const startsOf = (schedules: Schedules, memberId = 'ayse') =>
    ['2026-03-09', '2026-03-16', '2026-03-23'].map(
      (date) => schedules.blocksOf(memberId)(date)[0]?.start,
    );

  it('covers earlier days when it is the first, or corrects the first', () => {
    expect(startsOf(first)).toEqual(['09:00', '09:00', '09:00']);
    expect(startsOf(change(first, { from: '2026-03-16', days: mondays('08:00') }))).toEqual([
      '08:00',
      '08:00',
      '08:00',
    ]);
  });

  it('reaches only the members named', () => {
    const forAyse = change(first, {
      from: '2026-03-17',
      memberIds: ['ayse'],
      days: mondays('13:00'),
    });
    const changed = change(forAyse, {
      from: '2026-03-18',
      memberIds: ['elif'],
      days: mondays('13:00'),
    });
    expect(startsOf(changed)).toEqual(['09:00', '09:00', '13:00']);
    expect(startsOf(changed, 'can')).toEqual(startsOf(first));
    expect(startsOf(changed, 'elif')).toEqual(startsOf(changed));
  });
});
