import { addDays, datesIn, DAY } from '@attendance/domain/calendar';
import { sumAmounts } from '@attendance/domain/money';
import Big from 'big.js';
import { expect, it } from 'vitest';
import grossCases from '../../support/gross-cases.json';
import { balanceOf } from '../../support/leave';
import { openPayCase } from '../../support/open-pay-case';
import payCases from '../../support/pay-cases.json';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

/** A line's amount, from nothing but what the reply shows of it. */
function onACalculator(line) {
  const { salary, average, overtime, adjustmentId, minutes } = line;
  const hourly = ({ rate, rateHours }) => Big(rate).div(rateHours ?? 1);
  const priced = (term, rate) => Big(rate).times(term.minutes).times(term.factor).div(60);
  if (adjustmentId) return Big(line.amount);
  if (salary) return Big(salary.monthlySalary).times(salary.days).div(salary.ofDays);
  if (!average) return priced(line, hourly(line));
  if (!overtime) return priced({ minutes, factor: 1 }, average.rate);
  return overtime.reduce(
    (sum, term) => sum.plus(priced(term, Big(average.rate).minus(hourly(term)))),
    Big(0),
  );
}

const amountsOf = (lines) => lines.filter((line) => !line.unpriced).map(({ amount }) => amount);

it.each([...payCases, ...grossCases])('pays $id exactly', async (payCase) => {
  const { manager, employee } = await openPayCase(server, payCase);
  for (const { from, to, ...totals } of payCase.expect) {
    const query = { from, to };
    const timesheet = await employee.call('getTimesheet', { query });
    const report = await manager.call('getReport', { query });
    expect(timesheet).toMatchObject(totals);
    expect(report).toMatchObject({ ...totals, rows: [totals] });

    const dayLines = timesheet.days.flatMap((day) => day.payLines);
    for (const parts of [dayLines, timesheet.payLines, report.byCode, report.byJob])
      expect(sumAmounts(amountsOf(parts))).toBe(timesheet.gross);
    expect(sumAmounts(amountsOf(timesheet.days.flatMap((day) => day.lines)))).toBe(timesheet.pay);
    for (const line of [...dayLines, ...timesheet.payLines].filter(({ amount }) => amount))
      expect(onACalculator(line).round(2).plus(line.rounding).toFixed(2)).toBe(line.amount);
  }

  // Today reads less than a timesheet does, and stops short of the month's end.
  const { days } = await employee.call('getTimesheet', {
    query: { month: payCase.expect[0].to.slice(0, 7) },
  });
  const lastEnd = days.flatMap(({ shifts }) => shifts).at(-1)?.endAt;
  if (lastEnd) server.clock.set(lastEnd);
  const { month, pay } = (await employee.call('getToday')).month;
  expect(pay).toBe((await employee.call('getTimesheet', { query: { month } })).pay);
});

it.each(grossCases.filter(({ shifts }) => shifts.length > 2))(
  'keeps every line of $id through a lock in mid-week and one at its end',
  async (payCase) => {
    const { manager, employee } = await openPayCase(server, payCase);
    const midWeek = payCase.shifts[1][0].slice(0, 10);
    const query = { from: addDays(midWeek, -10), to: addDays(midWeek, 30) };
    const daysIn = async (range) => {
      const { days } = await employee.call('getTimesheet', { query: { ...query, ...range } });
      return days.map(({ date, gross, payLines, adjustments, missedMeal }) => ({
        date,
        gross,
        payLines,
        adjustments,
        missedMeal,
      }));
    };
    const payrollCsv = async () => (await manager.call('getPayrollCsv', { query })).bytes;
    const [days, csv] = [await daysIn(), await payrollCsv()];
    expect(days.map(({ date }) => date)).toEqual(datesIn(query));

    for (const through of [null, midWeek, query.to]) {
      await manager.call('setLock', { body: { through } });
      const parts = [{ to: addDays(midWeek, 2) }, { from: addDays(midWeek, 3) }];
      expect((await Promise.all(parts.map(daysIn))).flat()).toEqual(days);
      expect(await payrollCsv()).toEqual(csv);
    }
  },
);

it.each(grossCases.filter(({ expectBalances }) => expectBalances))(
  'gives $id its balances, wherever the lock stands',
  async (payCase) => {
    const { manager, employee, typeIds } = await openPayCase(server, payCase);
    server.clock.advance(2 * DAY);
    const dates = payCase.expectBalances.map(({ on }) => on);
    for (const through of [
      null,
      addDays(dates[0], -1),
      ...dates,
      addDays(dates.at(-1), 1),
      dates[0],
      null,
    ]) {
      await manager.call('setLock', { body: { through } });
      for (const { type, on, balance } of payCase.expectBalances)
        expect(
          await balanceOf(employee, typeIds[type], { on }),
          `${on}, locked through ${through}`,
        ).toBe(balance);
    }
  },
);
