import { presentLine } from '@attendance/contract';
import { periodLinesOf } from '@attendance/domain/pay';
import fc from 'fast-check';
import { runInNewContext } from 'node:vm';
import { expect, it } from 'vitest';
import { explainLine } from '../../app/src/features/payroll/pay-lines/explain-line';
import { createFormat } from '../../app/src/i18n/format';
import { arithmeticOf } from '../../server/src/features/payroll/exports/describe-line';
import { en } from '../../server/src/features/payroll/exports/strings/en';
import { payDays } from './pipeline';
import { randomMonth } from './random-months';

const format = createFormat('en', ['en-GB'], { currency: 'EUR', utcOffsets: [] });
const SIGNS = { '×': '*', '÷': '/', '−': '-' };
const keysOf = (sum) => sum.replace(/[×÷−]/g, (sign) => SIGNS[sign]).replace(/[€,]/g, '');
const inHours = (sum) =>
  sum
    .replace(/(?:(\d+) h )?(\d+) min/g, (_, hours, minutes) => `(${hours ?? 0} + ${minutes} / 60)`)
    .replaceAll(' h', '');

it("writes each of a period's lines, on screen and on paper, as a sum that comes to its amount", () => {
  let checked = 0;
  const property = fc.property(randomMonth, (month) => {
    const lines = periodLinesOf(payDays(month)).filter(
      ({ cents, item }) => cents !== null && item.kind !== 'adjustment',
    );
    const sums = lines.map((line) => [
      inHours(explainLine(format, presentLine(line), true).equation.split(' = ')[0]),
      arithmeticOf(line, en).replace(/ min| \(daily rounding\)/g, ''),
    ]);
    const results = runInNewContext(
      `[${sums.map((pair) => `[${pair.map(keysOf).join()}]`).join()}]`,
    );
    lines.forEach(({ cents }, index) => {
      for (const result of results[index])
        expect(Math.abs(result * 100 - cents), sums[index].join('; ')).toBeLessThan(0.51);
    });
    checked += lines.length;
  });
  fc.assert(property, { seed: 2026, endOnFailure: true, numRuns: 150 });
  expect(checked).toBeGreaterThan(500);
});
