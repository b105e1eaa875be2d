import { expect, it } from 'vitest';
import { lockedFigures } from './lock';
import { unpackDays } from './packed-days';
import type { StoredDay, StoredLine } from './stored-day';

const packed = (days) => lockedFigures.days.mapToDriverValue(days) as string;

const LINE: StoredLine = { kind: 'ordinary', minutes: 480, workedMinutes: 480, cents: 12_000 };
const DAY: StoredDay = {
  date: '2026-03-02',
  format: 2,
  blocks: [{ start: '09:00', end: '17:00' }],
  adjustments: [{ kind: 'break', minutes: -30 }],
  shifts: ['first'],
  workedMinutes: 480,
  overtimeMinutes: 0,
  payLines: [LINE],
};

// The types ask for every field, so that a new one cannot be lost among days that are otherwise alike.
const OTHER_LINE = {
  kind: 'overtime',
  code: 'overtime_daily_480',
  factor: '1.5',
  name: 'Gece',
  rule: { kind: 'daily', afterMinutes: 480, mult: '1.5' },
  job: { id: 'bar', name: 'Bar "Ayşe"' },
  minutes: 0,
  workedMinutes: 0,
  rate: null,
  rateHours: '225',
  cents: null,
  unpriced: 'in_salary',
  basis: { dates: ['2026-03-02'] },
} satisfies Required<StoredLine>;

const OTHER_DAY = {
  hasRow: true,
  blocks: [{ start: '09:00', end: '17:00', worksHoliday: true }],
  holiday: { date: '2026-03-03', name: 'Bayram', startsAt: null },
  absence: 'sick',
  scheduledMinutes: 450,
  dueMinutes: 0,
  workedMinutes: 0,
  overtimeMinutes: 15,
  hourlyRate: '15.00',
  payLines: [LINE, OTHER_LINE],
  adjustments: [...(DAY.adjustments ?? []), { kind: 'break', minutes: 10, cause: 'paid' }],
  shifts: ['second', 'third'],
  nightEndsAt: 1_772_600_000_000,
  leave: { code: 'sick', pay: 'paid', minutes: 450, days: 1, isWholeDay: true },
  missedMeal: { meal: 1, byMinutes: 300, takenAfterMinutes: null, dutyMinutes: 480 },
  isRestDay: true,
  onPayroll: false,
  settlesWeek: true,
} satisfies Required<
  Omit<StoredDay, 'date' | 'format' | 'lines' | 'pay' | 'ordinaryMinutes' | 'shiftsToReview'>
>;

const differences = [
  ...Object.entries(OTHER_DAY).map(
    ([name, value]) => [`day's ${name}`, { [name]: value }] as const,
  ),
  ...Object.entries(OTHER_LINE).map(
    ([name, value]) => [`line's ${name}`, { payLines: [{ ...LINE, [name]: value }] }] as const,
  ),
];

it.each(differences)('keeps days apart that differ only in a %s', (_, difference) => {
  for (const [first, second] of [
    [{}, difference],
    [difference, {}],
  ]) {
    const days = [
      { ...DAY, ...first },
      { ...DAY, ...second, date: '2026-03-03' },
      { ...DAY, ...first, date: '2026-03-05' },
    ];
    expect(unpackDays(packed(days))).toEqual(days);
  }
});

const THREE_DAYS = [
  DAY,
  { ...DAY, ...OTHER_DAY, date: '2026-03-03' },
  { ...DAY, date: '2026-03-04', shifts: ['fourth'] },
];

const AS_STORED = {
  'in forms': String.raw`{"first":"2026-03-02","days":[[0,0,1,2,1,480,0,3,480,0,12000],[1,4,5,6,2,0,15,3,480,0,12000,7,0,0,null],[2,0,1,2,1,480,0,3,480,0,12000]],"shiftIds":"first second third fourth","values":[{"format":2},[{"start":"09:00","end":"17:00"}],[{"kind":"break","minutes":-30}],{"kind":"ordinary"},{"format":2,"hasRow":true,"holiday":{"date":"2026-03-03","name":"Bayram","startsAt":null},"absence":"sick","scheduledMinutes":450,"dueMinutes":0,"hourlyRate":"15.00","nightEndsAt":1772600000000,"leave":{"code":"sick","pay":"paid","minutes":450,"days":1,"isWholeDay":true},"missedMeal":{"meal":1,"byMinutes":300,"takenAfterMinutes":null,"dutyMinutes":480},"isRestDay":true,"onPayroll":false,"settlesWeek":true},[{"start":"09:00","end":"17:00","worksHoliday":true}],[{"kind":"break","minutes":-30},{"kind":"break","minutes":10,"cause":"paid"}],{"kind":"overtime","code":"overtime_daily_480","factor":"1.5","name":"Gece","rule":{"kind":"daily","afterMinutes":480,"mult":"1.5"},"job":{"id":"bar","name":"Bar \"Ayşe\""},"rate":null,"rateHours":"225","unpriced":"in_salary","basis":{"dates":["2026-03-02"]}}]}`,
  'field by field': String.raw`{"shared":["2026-03-02",[{"start":"09:00","end":"17:00"}],"ordinary",[{"kind":"break","minutes":-30}],["first"],"2026-03-03",true,[{"start":"09:00","end":"17:00","worksHoliday":true}],"15.00","overtime","overtime_daily_480","1.5","Gece",{"kind":"daily","afterMinutes":480,"mult":"1.5"},null,"225",{"id":"bar","name":"Bar \"Ayşe\""},"in_salary",{"dates":["2026-03-02"]},[{"kind":"break","minutes":-30},{"kind":"break","minutes":10,"cause":"paid"}],["second","third"],{"date":"2026-03-03","name":"Bayram","startsAt":null},"sick",{"code":"sick","pay":"paid","minutes":450,"days":1,"isWholeDay":true},1772600000000,{"meal":1,"byMinutes":300,"takenAfterMinutes":null,"dutyMinutes":480},false,"2026-03-04",["fourth"]],"packed":[[1899,0,2,1,480,0,[[225,2,480,480,12000]],3,4],[1048575,5,2,6,7,450,0,15,8,[[225,2,480,480,12000],[8191,9,10,11,12,13,0,0,null,14,15,16,17,18]],19,20,6,6,0,21,22,23,24,25,26],[1899,27,2,1,480,0,[[225,2,480,480,12000]],3,28]]}`,
  'as they are': JSON.stringify(THREE_DAYS),
};

it.each(Object.entries(AS_STORED))('reads days that were stored %s', (_, text) => {
  expect(unpackDays(text)).toEqual(THREE_DAYS);
  expect(unpackDays(text, { from: '2026-03-03', to: '2026-03-03' })).toEqual([THREE_DAYS[1]]);
  expect(unpackDays(text, { from: '2026-03-04', to: '2026-04-30' })).toEqual([THREE_DAYS[2]]);
});
