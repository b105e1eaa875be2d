import { addDays, datesIn, floorToMinute, MINUTE } from '@attendance/domain/calendar';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { payMinuteByMinute } from './minute-by-minute';
import { payDays, toShifts } from './pipeline';
import { DAYS, randomMonth } from './random-months';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2026, endOnFailure: true, numRuns: 150 });
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const figures = (days) =>
  days.map(({ date, scheduledMinutes, workedMinutes, lines }) => ({
    date,
    scheduledMinutes,
    workedMinutes,
    lines,
  }));
const allTime = ({ range }) => ({ from: addDays(range.from, -12), to: addDays(range.from, 90) });
const withSettings = (month, settings) => ({
  ...month,
  policies: month.policies.map((policy) => ({ ...policy, ...settings })),
});
const punchedMinutes = ({ shifts }) =>
  sum(shifts, ({ startAt, endAt }) => (floorToMinute(endAt) - floorToMinute(startAt)) / MINUTE);

it('agrees with a calculation of every minute', () => {
  holds(randomMonth, (month) => {
    expect(figures(payDays(month))).toEqual(payMinuteByMinute(month));
  });
});

it('pays each punched minute once, or names the break, grace or rounding that took it', () => {
  holds(randomMonth, (month) => {
    const days = payDays(month, allTime(month));
    const minutesIn = (list) =>
      sum(
        days.flatMap((day) => day[list]),
        ({ minutes }) => minutes,
      );
    expect(sum(days, (day) => day.ordinaryMinutes) + minutesIn('lines')).toBe(
      punchedMinutes(month) + minutesIn('adjustments'),
    );
    expect(days.filter((day) => day.ordinaryMinutes < 0)).toEqual([]);
  });
});

// Grace and whole nights look at where a shift starts and ends, so there a split may matter.
it('pays the same for a shift and for its two halves', () => {
  holds(randomMonth, fc.double({ min: 0, max: 1, noNaN: true }), (drawn, share) => {
    const { roundToMinutes } = drawn.policies[0];
    const month = withSettings(drawn, { graceMinutes: 0, overnight: 'split', roundToMinutes });
    const halves = month.shifts.flatMap(({ startAt, endAt }) => {
      const middle = Math.round(startAt + (endAt - startAt) * share);
      return [
        [startAt, middle],
        [middle, endAt],
      ];
    });
    expect(figures(payDays({ ...month, shifts: toShifts(halves) }))).toEqual(
      figures(payDays(month)),
    );
  });
});

it('gives a day the same figures alone as in a range', () => {
  holds(randomMonth, (month) => {
    const singly = datesIn(month.range).flatMap((date) => payDays(month, { from: date, to: date }));
    expect(singly).toEqual(payDays(month));
  });
});

it('carries a week on from its locked days', () => {
  holds(randomMonth, fc.nat(DAYS - 1), (month, lastLocked) => {
    const through = addDays(month.range.from, lastLocked);
    const locked = { through, days: payDays(month, { ...allTime(month), to: through }) };
    expect(payDays({ ...month, locked })).toEqual(payDays(month).slice(lastLocked + 1));
  });
});

it('neither loses nor doubles a night when the schedule changes after a lock', () => {
  const withoutBreaks = (week) => week.map((day) => day.map(({ start, end }) => ({ start, end })));
  holds(randomMonth, randomMonth, fc.nat(DAYS - 1), (drawn, other, lastLocked) => {
    const month = withSettings(drawn, { graceMinutes: 0, roundToMinutes: 0, overnight: 'whole' });
    const through = addDays(month.range.from, lastLocked);
    const days = payDays(
      { ...month, week: withoutBreaks(month.week) },
      { ...allTime(month), to: through },
    );
    const later = payDays(
      { ...month, week: withoutBreaks(other.week), locked: { through, days } },
      allTime(month),
    );
    expect(sum([...days, ...later], (day) => day.workedMinutes)).toBe(punchedMinutes(month));
  });
});
