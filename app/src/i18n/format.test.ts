import { readDate, readDecimal, readTime } from '@attendance/domain/typed';
import { expect, it } from 'vitest';
import { createFormat } from './format';
import { plural, translated } from './translated';

const company = { currency: 'TRY', utcOffsets: [{ since: 0, minutes: 180 }] };
const english = createFormat('en', ['en-GB'], company);
const turkish = createFormat('tr', ['en-US'], company);

it('writes money with every digit, beyond what a float holds', () => {
  expect(english.money('90071992547409.93')).toBe('₺90,071,992,547,409.93');
  expect(turkish.money('1325.5')).toBe('₺1.325,50');
  expect(english.money('10.1250')).toBe('₺10.125');
  expect(english.money('-4.00')).toBe('−₺4.00');
});

it.each(['USD', 'CAD', 'EUR', 'GBP', 'BRL', 'INR', 'SEK', 'PLN', 'CHF', 'AED'])(
  'writes %s as a full Intl would',
  (currency) => {
    const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
    for (const language of ['en', 'tr'])
      expect(createFormat(language, [], { ...company, currency }).money('1325.50')).toBe(
        new Intl.NumberFormat(language, options).format(1325.5),
      );
  },
);

it("writes times on the company's clock", () => {
  expect(english.dateTime('2026-03-16T21:30:00Z')).toBe('17 Mar, 00:30');
});

it.each([
  ['en-US', 'Mar 5, 2026 | 5:00 PM | 9 AM–5:30 PM | 1,250.5'],
  ['es-US', 'Mar 5, 2026 | 5:00 PM | 9 AM–5:30 PM | 1,250.5'],
  ['en-US@posix', 'Mar 5, 2026 | 5:00 PM | 9 AM–5:30 PM | 1,250.5'],
  ['en-US-u-hc-h23', 'Mar 5, 2026 | 17:00 | 09:00–17:30 | 1,250.5'],
  ['en,en-GB', '5 Mar 2026 | 17:00 | 09:00–17:30 | 1,250.5'],
  ['en-AU,en-US', '5 Mar 2026 | 5:00 PM | 9 AM–5:30 PM | 1,250.5'],
  ['de-DE,de,en-US,en', '5 Mar 2026 | 17:00 | 09:00–17:30 | 1.250,5'],
  ['de,en-US', '5 Mar 2026 | 17:00 | 09:00–17:30 | 1.250,5'],
  ['zh-Hans-CN', '5 Mar 2026 | 17:00 | 09:00–17:30 | 1,250.5'],
])('writes English as a device set to %s would', (tags, written) => {
  const { date, timeOfDay, timeSpan, decimal } = createFormat('en', tags.split(','), company);
  const parts = [
    date('2026-03-05'),
    timeOfDay('17:00'),
    timeSpan('09:00', '17:30'),
    decimal(1250.5),
  ];
  expect(parts.join(' | ').replace(/\s/g, ' ')).toBe(written);
});

it('writes durations', () => {
  expect([0, 60, 138].map(english.duration)).toEqual(['0 min', '1 h', '2 h 18 min']);
  expect(turkish.hours(450)).toBe('7,50 sa');
});

it.each([
  english,
  turkish,
  ...['en-US', 'en-AU', 'en-IN', 'en-ZA', 'de-DE'].map((tag) => createFormat('en', [tag], company)),
])('fills fields with text that reads back the same (%#)', (format) => {
  for (const value of ['1250', '10.125', '0.5'])
    expect(readDecimal(format.decimalToEdit(value))).toEqual({ value });
  for (const value of ['00:00', '00:30', '09:05', '12:00', '12:59', '23:59'])
    expect(readTime(format.timeOfDay(value))).toEqual({ value });
  for (let month = 1; month <= 12; month++) {
    const value = `2026-${String(month).padStart(2, '0')}-05`;
    expect(readDate(format.date(value))).toEqual({ value });
  }
});

it("writes a count in any text as the reader's region does, and leaves a year alone", () => {
  const strings = translated({
    en: {
      title: {
        left: (count: number, year: string) =>
          count > 0 ? `${plural(count, 'person', 'people')} in ${year}` : 'Nobody',
      },
    },
    tr: { title: { left: (count, year) => `${year}: ${count} kişi` } },
  });
  const readers = [english, turkish, createFormat('en', ['de-DE'], company)];
  expect(readers.map((format) => format.strings(strings).title.left(5000, '2026'))).toEqual([
    '5,000 people in 2026',
    '2026: 5.000 kişi',
    '5.000 people in 2026',
  ]);
  expect(english.strings(strings).title.left(1, '2026')).toBe('1 person in 2026');
  expect(turkish.strings(strings).title.left(1.5, '2026')).toBe('2026: 1,5 kişi');
  expect(english.strings(strings)).toBe(english.strings(strings));
});
