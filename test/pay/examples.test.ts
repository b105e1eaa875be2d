import { EARLIEST_DATE, rangeOfMonth } from '@attendance/domain/calendar';
import {
  isPlainStandard,
  presetOf,
  PRESETS,
  STANDARD_POLICY,
  sumTotals,
  withPreset,
} from '@attendance/domain/pay';
import { toWeekCycle } from '@attendance/domain/schedules';
import { expect, it } from 'vitest';
import grossCases from '../support/gross-cases.json';
import payCases from '../support/pay-cases.json';
import { weekOfHours } from '../support/working-hours';
import { payDays, toShifts } from './pipeline';

const policy = (changes) => ({ ...STANDARD_POLICY, from: EARLIEST_DATE, ...changes });

it.each([...payCases, ...grossCases])('pays $id exactly', (payCase) => {
  const [schedule] = payCase.memberSchedules ?? payCase.schedules;
  const month = {
    ...payCase,
    policies: [policy(payCase.payRules)],
    week: toWeekCycle(schedule?.days ?? []),
    rates: payCase.rates
      .filter((rate) => !rate.job)
      .map((rate) => ({ from: EARLIEST_DATE, ...rate })),
    jobRates: payCase.rates.filter((rate) => rate.job).map((it) => ({ ...it, jobId: it.job })),
    leave: payCase.leave?.map((leave) => ({
      ...payCase.leaveTypes.find(({ name }) => name === leave.type),
      ...leave,
      code: leave.type,
    })),
    shifts: toShifts(payCase.shifts),
  };
  for (const { from, to, ...totals } of payCase.expect)
    expect(sumTotals(payDays(month, { from, to }))).toMatchObject(totals);
});

/** The week from Monday 2 March 2026 in Istanbul, at 100 an hour. Times are `DDTHH:mm`. */
function march(times, { hours = weekOfHours(), settings, ...terms } = {}) {
  return payDays({
    timeZone: 'Europe/Istanbul',
    range: { from: '2026-03-02', to: '2026-03-08' },
    policies: [policy(settings)],
    week: toWeekCycle(hours),
    rates: [{ from: '2026-01-01', hourlyRate: '100' }],
    shifts: toShifts(times.map((ends) => ends.map((time) => time && `2026-03-${time}+03:00`))),
    ...terms,
  });
}

it('explains a day: what grace, the break and rounding did, and the line that is left', () => {
  const [monday] = march([['02T08:52', '02T19:08']], {
    hours: weekOfHours({ start: '09:00', end: '18:00', breakStart: '12:00', breakEnd: '13:00' }),
    settings: { graceMinutes: 10, roundToMinutes: 15 },
  });
  expect(monday).toMatchObject({
    scheduledMinutes: 480,
    ordinaryMinutes: 480,
    adjustments: [
      { kind: 'grace', edge: 'start', minutes: -8 },
      { kind: 'break', minutes: -60 },
      { kind: 'rounding', edge: 'end', minutes: 7 },
    ],
    lines: [
      { item: { code: 'ordinary' }, minutes: 480, cents: 80_000 },
      { item: { rule: { kind: 'beyond_schedule', mult: '1.5' } }, minutes: 75, cents: 18_750 },
    ],
  });
});

it('counts no minute twice where grace draws two shifts to one start', () => {
  const times = [
    ['02T09:02', '02T09:05'],
    ['02T09:10', '02T17:00'],
  ];
  expect(march(times, { settings: { graceMinutes: 15 } })[0].workedMinutes).toBe(480);
});

it('lets no gap before an evening call-out stand in for lunch', () => {
  const hours = weekOfHours({
    start: '09:00',
    end: '18:00',
    breakStart: '12:00',
    breakEnd: '13:00',
  });
  const times = [
    ['02T09:00', '02T18:00'],
    ['02T20:00', '02T21:00'],
  ];
  expect(sumTotals(march(times, { hours }))).toMatchObject({ workedMinutes: 540, pay: '150.00' });
});

it('counts the whole week toward a threshold that begins in the middle of it', () => {
  const times = ['02', '03', '04', '05', '06'].map((day) => [`${day}T09:00`, `${day}T17:00`]);
  const policies = [{ ...PRESETS.france, from: '2026-03-05' }];
  expect(sumTotals([march(times, { policies })[4]])).toMatchObject({
    overtimeMinutes: 300,
    pay: '625.00',
  });
});

it('shows pay as missing only where there is overtime and no rate', () => {
  const days = march(
    [
      ['02T09:00', '02T17:00'],
      ['03T09:00', '03T18:00'],
    ],
    { rates: [] },
  );
  expect([[days[0]], [days[1]], days].map(sumTotals)).toMatchObject([
    { pay: '0.00', gross: null },
    { pay: null, gross: null },
    { pay: null, gross: null },
  ]);
});

it('misses no rate from the day that someone with none leaves the payroll', () => {
  const times = ['02', '03'].map((day) => [`${day}T09:00`, `${day}T18:00`]);
  const days = march(times, { rates: [], onPayroll: [{ from: '2026-03-03', onPayroll: false }] });
  expect(sumTotals([days[0]]).gross).toBeNull();
  expect(sumTotals([days[1]])).toMatchObject({ overtimeMinutes: 60, pay: '0.00', gross: '0.00' });
});

it('pays a salary in each spell of employment, and not before the records begin', () => {
  const days = march([], {
    rates: [{ from: EARLIEST_DATE, monthlySalary: '3100', monthlyHours: '160' }],
    recordedFrom: '2026-03-03',
    spells: [
      { hiredOn: '2020-01-01', leftOn: '2026-03-04' },
      { hiredOn: '2026-03-07', leftOn: null },
    ],
  });
  expect(days.map(({ lines }) => lines[0]?.cents ?? 0)).toEqual([0, 1e4, 1e4, 0, 0, 1e4, 1e4]);
});

it.each([
  ['2026-02', 'calendar', 'thirtieths'],
  ['2026-02', 'thirtieths', 'calendar'],
  ['2026-03', 'calendar', 'thirtieths'],
  ['2026-03', 'thirtieths', 'calendar'],
])('pays the whole salary in %s, whose rules change from %s to %s', (month, before, after) => {
  const terms = {
    timeZone: 'Europe/Istanbul',
    range: rangeOfMonth(month),
    shifts: [],
    rates: [{ from: EARLIEST_DATE, monthlySalary: '45000', monthlyHours: '225' }],
    policies: [policy({ partMonth: before }), policy({ partMonth: after, from: `${month}-09` })],
  };
  const days = payDays(terms);
  expect(sumTotals(days).gross).toBe('45000.00');
  const locked = { through: `${month}-08`, days: days.slice(0, 8) };
  expect(payDays({ ...terms, locked })).toEqual(days.slice(8));
});

it.each([
  ['on the day of leaving', null, '2026-03-03'],
  ["on the week's last day, if the day of leaving was locked first", '2026-03-04', '2026-03-08'],
])("pays a leaver's missed meal %s", (_, through, date) => {
  const week = (terms) =>
    march([['02T09:00', '02T17:00']], { settings: PRESETS.california, ...terms });
  const locked = through ? { through, days: week().slice(0, 3) } : undefined;
  const paid = week({ leftOn: '2026-03-03', locked }).filter(({ lines }) =>
    lines.some(({ item }) => item.kind === 'missed_meal'),
  );
  expect(paid).toMatchObject([{ date, lines: [{ cents: 10_000 }] }]);
});

it('gives a week no second rest day when its hours change after a lock', () => {
  const sunday = { weekday: 0, start: '09:00', end: '17:00' };
  const days = march([], { hours: [...weekOfHours(), sunday], settings: PRESETS.turkiye });
  expect(days[5].isRestDay).toBe(true);
  const locked = { through: '2026-03-07', days: days.slice(0, 6) };
  expect(march([], { settings: PRESETS.turkiye, locked })).toMatchObject([{ isRestDay: false }]);
});

it('lists an open shift on its day and pays nothing for it', () => {
  expect(march([['02T09:07', null]], { settings: { roundToMinutes: 15 } })[0]).toMatchObject({
    shifts: [{ endAt: null }],
    workedMinutes: 0,
    adjustments: [],
  });
});

it('knows each preset by its rules, whatever the multipliers', () => {
  for (const [name, { rules }] of Object.entries(PRESETS))
    expect(presetOf(rules.map((rule) => ({ ...rule, mult: '3' })))).toBe(name);
  expect(presetOf([{ kind: 'weekly', afterMinutes: 60, mult: '2' }])).toBeUndefined();
});

it("keeps a company's own week under a preset that names none", () => {
  const fromWednesday = policy({ weekStart: 3 });
  expect(withPreset(fromWednesday, 'california').weekStart).toBe(3);
  expect(withPreset(fromWednesday, 'british_columbia').weekStart).toBe(0);
});

it("hides no rule's conditions behind the three multipliers", () => {
  const [holiday, ...others] = STANDARD_POLICY.rules;
  const isPlainWith = (change) =>
    isPlainStandard(policy({ rules: [{ ...holiday, ...change }, ...others] }));
  expect([{ mult: '3' }, { dayMinutes: 450 }, { weekdays: [1] }].map(isPlainWith)).toEqual([
    true,
    false,
    false,
  ]);
});
