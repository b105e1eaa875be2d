import { addDays, fromMinuteOfDay, HOUR, MINUTE } from '@attendance/domain/calendar';
import { OVERNIGHT_MODES, PRESETS, ROUNDING_STEPS } from '@attendance/domain/pay';
import { faultsOfCycle } from '@attendance/domain/schedules';
import fc from 'fast-check';
import { toShifts } from './pipeline';

export const DAYS = 21;

/** Three weeks from each date hold a month's end, and a clock change or an odd offset. */
const PLACES = [
  ['Europe/Istanbul', '2026-01-20'],
  ['Europe/Berlin', '2026-03-18'],
  ['Europe/Berlin', '2026-10-15'],
  ['America/New_York', '2026-10-22'],
  ['America/St_Johns', '2026-02-24'],
  ['America/Santiago', '2026-08-25'],
  ['America/Santiago', '2026-03-24'],
  ['America/Havana', '2026-10-23'],
  ['Australia/Lord_Howe', '2026-03-26'],
  ['Asia/Kathmandu', '2028-02-19'],
  ['Pacific/Chatham', '2026-09-17'],
];

const int = (min, max) => fc.noBias(fc.integer({ min, max }));
const list = (item, minLength, maxLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
const mult = int(100, 500).map((cents) => (cents / 100).toFixed(2));

const rule = fc.oneof(
  fc.record({ kind: fc.constantFrom('holiday', 'weekend', 'day_off', 'beyond_schedule'), mult }),
  fc.record({ kind: fc.constantFrom('daily', 'seventh_day'), mult, afterMinutes: int(0, 780) }),
  fc.record({ kind: fc.constant('weekly'), mult, afterMinutes: int(0, 3000) }),
);

const policy = fc.record({
  rules: fc.oneof(
    list(rule, 0, 6),
    fc.constantFrom(...Object.values(PRESETS).map(({ rules }) => rules)),
  ),
  weekStart: int(0, 6),
  overnight: fc.constantFrom(...OVERNIGHT_MODES),
  graceMinutes: fc.constantFrom(0, 5, 30, 120),
  roundToMinutes: fc.constantFrom(...ROUNDING_STEPS),
});

const block = fc
  .tuple(int(0, 95), int(4, 48), fc.option(fc.tuple(int(0, 40), int(1, 6)), { freq: 3 }))
  .map(([start, length, rest]) => {
    const time = (quarters) => fromMinuteOfDay((start + quarters) * 15);
    const hours = { start: time(0), end: time(length) };
    if (!rest || rest[0] + rest[1] > length) return hours;
    return { ...hours, breakStart: time(rest[0]), breakEnd: time(rest[0] + rest[1]) };
  });

const week = list(fc.tuple(int(0, 6), block), 0, 14).map((offers) => {
  let days = Array.from({ length: 7 }, () => []);
  for (const [weekday, offer] of offers) {
    const blocks = [...days[weekday], offer].sort((a, b) => a.start.localeCompare(b.start));
    const withOffer = days.with(weekday, blocks);
    if (faultsOfCycle(withOffer).length === 0) days = withOffer;
  }
  return days;
});

const gap = fc.oneof(fc.constant(0), int(0, 40 * MINUTE), int(0, 3 * HOUR), int(0, 30 * HOUR));
const length = fc.oneof(
  { weight: 6, arbitrary: int(0, 20 * MINUTE) },
  { weight: 40, arbitrary: int(0, 11 * HOUR) },
  { weight: 1, arbitrary: int(0, 72 * HOUR) },
);

const onSomeDays = (item, maxLength) =>
  fc.uniqueArray(fc.tuple(int(-7, DAYS), item), { maxLength, selector: ([day]) => day });
const hourlyRate = int(1, 9_999_999).map((parts) => (parts / 10_000).toFixed(4));

export const randomMonth = fc
  .record({
    place: fc.constantFrom(...PLACES),
    firstPolicy: policy,
    laterPolicies: onSomeDays(policy, 3),
    holidays: onSomeDays(fc.option(int(0, 1439).map(fromMinuteOfDay), { freq: 2 }), 6),
    rates: onSomeDays(hourlyRate, 3),
    week,
    stints: list(fc.tuple(gap, length), 30, 80),
  })
  .map(({ place: [timeZone, from], firstPolicy, laterPolicies, holidays, rates, week, stints }) => {
    let at = Date.parse(addDays(from, -8));
    return {
      timeZone,
      week,
      range: { from, to: addDays(from, DAYS - 1) },
      policies: [[-30, firstPolicy], ...laterPolicies].map(([day, terms]) => ({
        ...terms,
        from: addDays(from, day),
      })),
      holidays: holidays.map(([day, startsAt]) => ({
        date: addDays(from, day),
        name: 'Feast',
        startsAt,
      })),
      rates: rates.map(([day, rate]) => ({ from: addDays(from, day), hourlyRate: rate })),
      shifts: toShifts(stints.map(([away, on]) => [(at += away), (at += on)])),
    };
  });
