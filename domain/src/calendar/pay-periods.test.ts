import { expect, test } from 'vitest';
import { THE_START } from './dated';
import { addDays, datesIn } from './dates';
import {
  PAY_FREQUENCIES,
  payPeriodOn,
  stepPeriod,
  withPayCycle,
  type PayFrequency,
} from './pay-periods';

const always = (frequency: PayFrequency, startsOn: string) => [
  { from: THE_START, frequency, startsOn },
];

test.each([
  ['monthly', '2026-01-01', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['monthly', '2026-01-21', '2026-01-20', '2025-12-21', '2026-01-20'],
  ['monthly', '2026-01-31', '2026-03-01', '2026-02-28', '2026-03-30'],
  ['twice_monthly', '2026-01-01', '2026-02-16', '2026-02-16', '2026-02-28'],
  ['twice_monthly', '2026-01-16', '2026-02-15', '2026-02-01', '2026-02-15'],
  ['twice_monthly', '2026-01-26', '2026-03-01', '2026-02-26', '2026-03-10'],
  ['fortnightly', '2026-03-02', '2026-03-15', '2026-03-02', '2026-03-15'],
  ['fortnightly', '2026-03-02', '2026-03-01', '2026-02-16', '2026-03-01'],
  ['weekly', '2026-03-01', '2027-01-01', '2026-12-27', '2027-01-02'],
] as const)('%s from %s has %s in %s to %s', (frequency, startsOn, date, from, to) => {
  expect(payPeriodOn(always(frequency, startsOn), date)).toEqual({ from, to });
});

test('every day is in one period, whatever the cycle and across a change of it', () => {
  for (const frequency of PAY_FREQUENCIES)
    for (const startsOn of datesIn({ from: '2027-12-01', to: '2027-12-31' })) {
      const cycles = withPayCycle([], { frequency, startsOn }, '2028-01-10');
      let period = payPeriodOn(cycles, '2027-12-15');
      while (period.to < '2028-04-30') {
        const next = stepPeriod(cycles, period, 1);
        expect(next.from).toBe(addDays(period.to, 1));
        expect(payPeriodOn(cycles, next.to)).toEqual(next);
        expect(stepPeriod(cycles, next, -1)).toEqual(period);
        period = next;
      }
    }
});

test('a calendar month and any other range step as what they are', () => {
  const cycles = always('fortnightly', '2026-03-02');
  expect(stepPeriod(cycles, { from: '2026-03-01', to: '2026-03-31' }, -1)).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
  });
  expect(stepPeriod(cycles, { from: '2026-03-02', to: '2026-03-08' }, 1)).toEqual({
    from: '2026-03-09',
    to: '2026-03-15',
  });
});

test('the same cycle under another first day cuts no period short', () => {
  const cycles = always('fortnightly', '2026-03-02');
  const again = { frequency: 'fortnightly', startsOn: '2026-03-30' } as const;
  expect(withPayCycle(cycles, again, '2026-03-20')).toEqual(cycles);
  expect(withPayCycle([], { frequency: 'monthly', startsOn: '2026-03-01' }, '2026-03-20')).toEqual(
    [],
  );
});
