import { EARLIEST_DATE } from '@attendance/domain/calendar';
import { presetOf, PRESETS, STANDARD_POLICY, sumTotals } from '@attendance/domain/pay';
import { toWeekCycle } from '@attendance/domain/schedules';
import { expect, it } from 'vitest';
import payCases from '../support/pay-cases.json';
import { weekOfHours } from '../support/working-hours';
import { payDays, toShifts } from './pipeline';

const policy = (changes) => ({ ...STANDARD_POLICY, from: EARLIEST_DATE, ...changes });

it.each(payCases)('pays $id exactly', (payCase) => {
  const [schedule] = payCase.memberSchedules ?? payCase.schedules;
  const month = {
    ...payCase,
    policies: [policy(payCase.payRules)],
    week: toWeekCycle(schedule?.days ?? []),
    rates: payCase.rates.map((rate) => ({ from: '2026-12-15', ...rate })),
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
    lines: [{ rule: { kind: 'beyond_schedule', mult: '1.5' }, minutes: 75, amount: '187.50' }],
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
  expect(march(times, { hours })[0]).toMatchObject({ workedMinutes: 540, pay: '150.00' });
});

it('counts the whole week toward a threshold that begins in the middle of it', () => {
  const times = ['02', '03', '04', '05', '06'].map((day) => [`${day}T09:00`, `${day}T17:00`]);
  const policies = [{ ...PRESETS.france, from: '2026-03-05' }];
  expect(march(times, { policies })[4]).toMatchObject({ overtimeMinutes: 300, pay: '625.00' });
});

it('shows pay as missing only where there is overtime and no rate', () => {
  const days = march(
    [
      ['02T09:00', '02T17:00'],
      ['03T09:00', '03T18:00'],
    ],
    { rates: [] },
  );
  expect([days[0].pay, days[1].pay, sumTotals(days).pay]).toEqual(['0.00', null, null]);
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
