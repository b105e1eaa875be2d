import { expect, it } from 'vitest';
import { balanceChangesOf, balanceOn, drawOnBalance, fromParts, rangeWithout, sgkCodeOf } from '.';

const termsOf = (accrual, rest = {}) => ({
  code: 'own',
  accrual: { from: '2020-01-01', ...accrual },
  hiredOn: null,
  leftOn: null,
  settings: [],
  ownDays: [],
  ...rest,
});
const shown = (terms, days, on) =>
  fromParts(terms.accrual, balanceOn(balanceChangesOf(terms, days, on), on));
const off = (date, code = 'own') => ({
  date,
  workedMinutes: 0,
  leave: { code, minutes: 480, days: 1 },
});

const JANUARY = { kind: 'yearly', on: '01-01', steps: [{ afterYears: 0, days: 28 }] };
const APRIL = { ...JANUARY, on: '04-06' };
const SENIORITY = {
  kind: 'yearly',
  on: 'anniversary',
  steps: [
    { afterYears: 1, days: 14 },
    { afterYears: 2, days: 20 },
  ],
};

it.each([
  [JANUARY, null, '2026-12-31', 0],
  [JANUARY, '2026-01-01', '2026-12-31', 28],
  [JANUARY, '2026-12-31', '2026-12-31', 2.5],
  [APRIL, '2026-03-06', '2026-04-05', 2.5],
  [APRIL, '2026-03-05', '2026-04-05', 5],
  [{ ...JANUARY, from: '2026-06-02' }, '2026-06-01', '2026-12-31', 0],
  [SENIORITY, '2024-02-29', '2025-02-28', 0],
  [SENIORITY, '2024-02-29', '2025-03-01', 14],
  [SENIORITY, '2024-02-29', '2028-02-29', 74],
  [{ ...SENIORITY, carryOverDays: 0 }, '2024-02-29', '2028-02-29', 20],
])('%j gives someone hired on %s, by %s, %d days', (accrual, hiredOn, on, days) => {
  expect(shown(termsOf(accrual, { hiredOn }), [], on)).toBe(days);
});

it('keeps fractions of a minute, and shows them rounded down', () => {
  const terms = termsOf({ kind: 'hourly', hours: 1, per: 30 });
  const work = ['01', '02', '03'].map((day) => ({
    date: `2026-06-${day}`,
    workedMinutes: 10,
    leave: null,
  }));
  expect([shown(terms, work, '2026-06-02'), shown(terms, work, '2026-06-03')]).toEqual([0, 1]);
  expect(shown(terms, [work[0], off('2026-06-02')], '2026-06-02')).toBe(-480);
});

it('takes time off from a time account once, before its day ends and after', () => {
  const after = (day, surplusMinutes) =>
    shown(
      termsOf({ kind: 'time_account' }),
      [{ ...day, isOnTimeAccount: true, surplusMinutes }],
      day.date,
    );
  expect([
    after(off('2026-06-01'), null),
    after(off('2026-06-01'), -480),
    after(off('2026-06-01', 'other'), -480),
  ]).toEqual([-480, -480, 0]);
});

it('does not blame leave for a shortfall that follows a lapse', () => {
  const terms = termsOf(
    { ...JANUARY, steps: [{ afterYears: 0, days: 1 }], carryOverDays: 0 },
    { hiredOn: '2026-01-01' },
  );
  const days = ['2026-06-01', '2027-06-01', '2027-06-02'].map((date) => off(date));
  expect(drawOnBalance({ from: '2026-06-01', to: '2026-06-01' }, terms, days).excess).toBe(0);
  expect(drawOnBalance({ from: '2027-06-01', to: '2027-06-01' }, terms, days).excess).toBe(100);
});

it('cuts ranges out of a range', () => {
  const june = (from, to) => ({ from: `2026-06-${from}`, to: `2026-06-${to}` });
  expect(rangeWithout(june(10, 20), [june(15, 16), june('01', 10), june(25, 26)])).toEqual([
    june(11, 14),
    june(17, 20),
  ]);
});

it('gives several SGK codes as 12', () => {
  const of = (...codes) => sgkCodeOf(codes.map((sgkCode) => ({ sgkCode })));
  expect([of(), of('01', '01', null), of('01', '21')]).toEqual([null, '01', '12']);
});
