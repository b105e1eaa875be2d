import { fromMinuteOfDay } from '@attendance/domain/calendar';
import { OVERNIGHT_MODES, PART_MONTH_MODES, PRESETS, ROUNDING_STEPS } from '@attendance/domain/pay';
import fc from 'fast-check';

export const int = (min, max) => fc.noBias(fc.integer({ min, max }));
export const list = (item, minLength, maxLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
export const decimal = (min, max, places) =>
  int(min, max).map((parts) => (parts / 10 ** places).toFixed(places));
/** One time in three. */
export const maybe = (item) =>
  fc.tuple(int(0, 2), item).map(([draw, value]) => (draw === 0 ? value : undefined));

const weekdays = maybe(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }));
const anyRule = { mult: decimal(100, 500, 2), weekdays, dayMinutes: maybe(int(1, 500)) };
const rule = fc.oneof(
  fc.record({
    ...anyRule,
    kind: fc.constantFrom('holiday', 'weekend', 'day_off', 'rest_day', 'beyond_schedule'),
  }),
  fc.record({
    ...anyRule,
    kind: fc.constantFrom('daily', 'seventh_day'),
    afterMinutes: int(0, 780),
  }),
  fc.record({
    ...anyRule,
    kind: fc.constant('weekly'),
    afterMinutes: int(0, 3000),
    roundUpMinutes: fc.constantFrom(undefined, 15, 30, 60),
  }),
);

/** Often in the small hours, when clocks change. */
const time = maybe(fc.oneof(int(1, 1439), int(1, 200)).map(fromMinuteOfDay));
const premium = fc
  .tuple(
    fc.oneof(
      fc.record({ percent: decimal(1, 20_000, 2) }),
      fc.record({ perHour: decimal(1, 99_999, 4) }),
    ),
    fc.record({
      start: time,
      end: time,
      weekdays,
      holiday: maybe(fc.boolean()),
      group: fc.constantFrom(undefined, 'day', 'day', 'night'),
    }),
  )
  .map(([pays, conditions]) => ({ ...pays, ...conditions }))
  .filter(({ start, end }) => !start || start !== end);

const counting = {
  weekStart: int(0, 6),
  overnight: fc.constantFrom(...OVERNIGHT_MODES),
  graceMinutes: fc.constantFrom(0, 5, 30, 120),
  roundToMinutes: fc.constantFrom(...ROUNDING_STEPS),
};

export const randomPolicy = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      ...counting,
      rules: list(rule, 0, 6),
      paidBreakMinutes: fc.constantFrom(0, 10, 20, 60),
      deductScheduledBreaks: fc.boolean(),
      minimumBreaks: list(fc.record({ afterMinutes: int(1, 600), minutes: int(1, 120) }), 0, 3).map(
        (breaks) => breaks.toSorted((a, b) => a.afterMinutes - b.afterMinutes),
      ),
      meals: list(fc.record({ overMinutes: int(1, 700), byMinutes: int(1, 700) }), 0, 2),
      premiums: list(premium, 0, 4).map((all) => all.map((it, at) => ({ ...it, name: `p${at}` }))),
      averageRate: fc.boolean(),
      paidHolidays: fc.boolean(),
      restDayMinutes: fc.constantFrom(0, 450),
      partMonth: fc.constantFrom(...PART_MONTH_MODES),
    }),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(fc.constantFrom(...Object.values(PRESETS)), fc.record(counting))
      .map(([preset, settings]) => ({ ...preset, ...settings })),
  },
);
