import { addDays, fromMinuteOfDay, HOUR, MINUTE } from '@attendance/domain/calendar';
import { faultsOfCycle } from '@attendance/domain/schedules';
import fc from 'fast-check';
import { JOBS, toShifts } from './pipeline';
import { decimal, int, list, maybe, randomPolicy } from './random-policies';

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

const block = fc
  .tuple(int(0, 95), int(4, 48), fc.option(fc.tuple(int(0, 40), int(1, 6)), { freq: 3 }))
  .map(([start, length, rest]) => {
    const time = (quarters) => fromMinuteOfDay((start + quarters) * 15);
    const hours = { start: time(0), end: time(length) };
    if (!rest || rest[0] + rest[1] > length) return hours;
    return { ...hours, breakStart: time(rest[0]), breakEnd: time(rest[0] + rest[1]) };
  });

const week = list(fc.tuple(int(0, 6), block), 0, 18).map((offers) => {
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
const hourlyRate = fc.oneof(
  { weight: 9, arbitrary: decimal(1, 9_999_999, 4) },
  { weight: 1, arbitrary: fc.constant('9999999999.9999') },
);
const exempt = fc.constantFrom(false, false, false, true);
const wage = fc.oneof(
  fc.record({ hourlyRate, exempt }),
  fc.record({
    monthlySalary: decimal(1, 9_999_999, 2),
    monthlyHours: decimal(4000, 24_000, 2),
    exempt,
  }),
);
const jobId = fc.constantFrom(...JOBS.map(({ id }) => id));
const leave = fc.record({
  days: int(1, 4),
  pay: fc.constantFrom('paid', 'unpaid', 'payroll'),
  counts: fc.constantFrom('working_days', 'calendar_days'),
  minutes: maybe(int(1, 600)),
});

export const randomMonth = fc
  .record({
    place: fc.constantFrom(...PLACES),
    firstPolicy: randomPolicy,
    laterPolicies: onSomeDays(randomPolicy, 3),
    holidays: onSomeDays(fc.option(int(0, 1439).map(fromMinuteOfDay), { freq: 2 }), 6),
    rates: onSomeDays(wage, 4),
    jobRates: onSomeDays(fc.record({ jobId, hourlyRate }), 3),
    leave: onSomeDays(leave, 6),
    adjustments: onSomeDays(decimal(-99_999, 99_999, 2), 2),
    waivedMeals: list(int(-7, DAYS), 0, 4),
    hiredOn: maybe(int(-20, 5)),
    leftOn: maybe(int(6, DAYS)),
    week,
    stints: list(fc.tuple(gap, length, maybe(jobId)), 30, 80),
  })
  .map(({ place: [timeZone, from], stints, ...drawn }) => {
    let at = Date.parse(addDays(from, -8));
    const dateOf = (day) => (day === undefined ? null : addDays(from, day));
    const dated = (rows) => rows.map(([day, terms]) => ({ ...terms, from: dateOf(day) }));
    return {
      timeZone,
      week: drawn.week,
      range: { from, to: dateOf(DAYS - 1) },
      policies: dated([[-60, drawn.firstPolicy], ...drawn.laterPolicies]),
      holidays: drawn.holidays.map(([day, startsAt]) => ({
        date: dateOf(day),
        name: 'Feast',
        startsAt,
      })),
      rates: dated(drawn.rates),
      jobRates: dated(drawn.jobRates),
      leave: dated(drawn.leave).map((it) => ({
        ...it,
        code: it.pay,
        to: addDays(it.from, it.days - 1),
      })),
      adjustments: drawn.adjustments.map(([day, amount]) => ({
        id: `a${day}`,
        date: dateOf(day),
        amount,
      })),
      waivedMeals: drawn.waivedMeals.map(dateOf),
      hiredOn: dateOf(drawn.hiredOn),
      leftOn: dateOf(drawn.leftOn),
      shifts: toShifts(stints.map(([away, on, job]) => [(at += away), (at += on), job])),
    };
  });
