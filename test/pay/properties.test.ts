import { addDays, datesIn, floorToMinute, MINUTE } from '@attendance/domain/calendar';
import {
  forOvertimeAlone,
  lastDayWithOvertime,
  LINE_KINDS,
  periodLinesOf,
  sumTotals,
} from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inTextOrder, payMinuteByMinute } from './minute-by-minute';
import { sum } from './minute-by-minute/clock';
import { payDays, toShifts } from './pipeline';
import { DAYS, randomMonth } from './random-months';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2026, endOnFailure: true, numRuns: 150 });
const figures = (days) =>
  days.map(({ date, scheduledMinutes, dueMinutes, workedMinutes, leave, lines }) => ({
    date,
    scheduledMinutes,
    dueMinutes,
    workedMinutes,
    leave,
    lines: lines
      .map((it) => [it.item.code, it.job?.id ?? null, it.minutes, it.unpriced ?? it.cents])
      .sort(inTextOrder),
  }));
const allTime = ({ range }) => ({ from: addDays(range.from, -31), to: addDays(range.from, 90) });
const withSettings = (month, settings) => ({
  ...month,
  policies: month.policies.map((policy) => ({ ...policy, ...settings })),
});
const punchedMinutes = ({ shifts }) =>
  sum(shifts, ({ startAt, endAt }) => (floorToMinute(endAt) - floorToMinute(startAt)) / MINUTE);

it('agrees with a calculation of every minute', () => {
  const kinds = new Set();
  holds(randomMonth, (month) => {
    const days = payDays(month);
    expect(figures(days)).toEqual(payMinuteByMinute(month));
    for (const { item } of days.flatMap((day) => day.lines)) kinds.add(item.kind);
  });
  expect(kinds).toEqual(new Set(LINE_KINDS));
});

it('pays each punched minute once, or names the break, grace or rounding that took it', () => {
  holds(randomMonth, (month) => {
    const days = payDays(month, allTime(month));
    const onLines = sum(days, (day) => sum(day.lines, (line) => line.workedMinutes));
    const adjusted = sum(days, (day) => sum(day.adjustments, ({ minutes }) => minutes));
    expect(onLines).toBe(punchedMinutes(month) + adjusted);
    expect(onLines).toBe(sumTotals(days).workedMinutes);
    expect(days.filter((day) => day.ordinaryMinutes < 0)).toEqual([]);
  });
});

// Grace, whole nights and duties look at where a shift starts and ends, so there a split may matter.
it('pays the same for a shift and for its two halves', () => {
  holds(randomMonth, fc.double({ min: 0, max: 1, noNaN: true }), (drawn, share) => {
    const { roundToMinutes, paidBreakMinutes } = drawn.policies[0];
    const byTheMinute = { graceMinutes: 0, overnight: 'split', minimumBreaks: [], meals: [] };
    const month = withSettings(drawn, { ...byTheMinute, roundToMinutes, paidBreakMinutes });
    const halves = month.shifts.flatMap(({ startAt, endAt, jobId }) => {
      const middle = Math.round(startAt + (endAt - startAt) * share);
      return [
        [startAt, middle, jobId],
        [middle, endAt, jobId],
      ];
    });
    expect(figures(payDays({ ...month, shifts: toShifts(halves) }))).toEqual(
      figures(payDays(month)),
    );
  });
});

it('gives the same overtime pay without the premiums that it can spare', () => {
  holds(randomMonth, (month) => {
    const spare = { ...month, policies: forOvertimeAlone(month.policies) };
    expect(sumTotals(payDays(spare)).pay).toBe(sumTotals(payDays(month)).pay);
  });
});

it('earns no overtime after the last day that the work so far can reach', () => {
  holds(randomMonth, fc.nat(29), (month, lastShift) => {
    const soFar = { ...month, shifts: month.shifts.slice(0, lastShift + 1) };
    const today = wallClockOf(month.timeZone).dateAt(soFar.shifts.at(-1).endAt);
    const from = addDays(lastDayWithOvertime(month.policies, today), 1);
    const later = payDays(soFar, { from, to: addDays(from, 14) });
    expect(later.flatMap(({ lines }) => lines).filter(({ item }) => item.isOvertime)).toEqual([]);
  });
});

it('gives a day the same figures alone as in a range', () => {
  holds(randomMonth, (month) => {
    const singly = datesIn(month.range).flatMap((date) => payDays(month, { from: date, to: date }));
    expect(singly).toEqual(payDays(month));
  });
});

it('carries a week and a salary on from their locked days', () => {
  holds(randomMonth, fc.nat(DAYS - 1), (month, lastLocked) => {
    const through = addDays(month.range.from, lastLocked);
    const locked = { through, days: payDays(month, { ...allTime(month), to: through }) };
    expect(payDays({ ...month, locked })).toEqual(payDays(month).slice(lastLocked + 1));
  });
});

it("makes a range's total the sum of its parts, and of its payslip's lines", () => {
  holds(randomMonth, fc.nat(DAYS - 2), (month, lastOfFirstPart) => {
    const to = addDays(month.range.from, lastOfFirstPart);
    const parts = [{ to }, { from: addDays(to, 1) }].map((part) =>
      sumTotals(payDays(month, { ...month.range, ...part })),
    );
    const days = payDays(month);
    const totals = sumTotals(days);
    expect(sumTotals(parts)).toEqual(totals);
    expect(sumTotals([{ ...totals, lines: periodLinesOf(days) }])).toEqual(totals);
  });
});

it('neither loses nor doubles a night when the schedule changes after a lock', () => {
  const withoutBreaks = (week) => week.map((day) => day.map(({ start, end }) => ({ start, end })));
  holds(randomMonth, randomMonth, fc.nat(DAYS - 1), (drawn, other, lastLocked) => {
    const asPunched = {
      graceMinutes: 0,
      roundToMinutes: 0,
      paidBreakMinutes: 0,
      minimumBreaks: [],
    };
    const month = withSettings(drawn, { ...asPunched, overnight: 'whole' });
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
