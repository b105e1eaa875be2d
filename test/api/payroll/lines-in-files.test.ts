import { expect, it } from 'vitest';
import { csvRecordsOf, sheetsOf, textOf } from '../../support/exported-files';
import { grossCase, openPayCase } from '../../support/open-pay-case';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const query = { month: '2026-07' };

it("shows a weekly line's running total, and the week's lines on a day with no shift", async () => {
  const { manager, employee } = await openPayCase(server, grossCase('us-two-rates'));
  const friday = (await employee.call('getTimesheet', { query })).days[9];
  const week = { earlierMinutes: 2280, minutes: 3000 };
  expect(friday).toMatchObject({ lines: [{ week }], payLines: [{ code: 'ordinary' }, { week }] });

  const sums = [
    'Weekly (Till, 50:00 this week): 600 min × 9.00 × 1.5 ÷ 60',
    '600 min × (11.28 − 9.00) × 0.5 ÷ 60',
  ];
  const { Summary, Days } = await sheetsOf(await manager.call('getWorkbook', { query }));
  expect(Summary[0]['Overtime pay (TRY)']).toBe(146.4);
  expect(Days.slice(-2).map((day) => day.Calculation)).toEqual(
    sums.map((sum) => expect.stringContaining(sum)),
  );
  const printed = textOf(await manager.call('printTimesheets', { query }));
  for (const text of [...sums, '>11.40<']) expect(printed).toContain(text);
});

it('writes every line to the payroll CSV, and a negative amount as a number', async () => {
  const { manager } = await openPayCase(server, grossCase('california-lunch-worked-rest-paid'));
  const sunday = { query: { from: '2026-07-12', to: '2026-07-12' } };
  expect(csvRecordsOf(await manager.call('getPayrollCsv', sunday))).toMatchObject([
    { pay_code: 'overtime_average_rate', hours: '', rate: '', amount: '-1.85' },
    { pay_code: 'missed_meal', hours: '1.00', rate: '21.518987', amount: '21.52' },
  ]);
  expect(csvRecordsOf(await manager.call('getReportCsv', sunday))).toMatchObject([
    { pay: '-1.85' },
  ]);
});
