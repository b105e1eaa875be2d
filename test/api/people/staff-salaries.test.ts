import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const { manager: reader } = await openWorkplace(server);
const file = (titles, cells) => ({
  query: {},
  body: Buffer.from(`Name;${titles}\nMira Vale;${cells}`),
});

it.each([
  ['Monthly salary', '45000', '45000.00'],
  ['Salary (monthly)', '45,000.50', '45000.50'],
  ['Brüt Maaş (TL)', '45.000,00 TL', '45000.00'],
  ['Ücret;Ücret Tipi', '45000;Aylık', '45000.00'],
  ['Hourly rate;Monthly salary', '0;45000', '45000.00'],

  ['Salary', '58000', null],
  ['Annual salary', '58000', null],
  ['Net Maaş', '35000', null],
  ['Maaş (net)', '35000', null],
])('reads %s with %s as a salary of %s', async (titles, cells, monthlySalary) => {
  const { rows } = await reader.call(
    'previewImport',
    file(`${titles};Monthly hours`, `${cells};173,33`),
  );
  expect(rows).toMatchObject([{ monthlySalary, monthlyHours: monthlySalary && '173.33' }]);
});

it.each([
  ['Monthly salary', '45000', 'salary_needs_hours'],
  ['Monthly salary;Monthly hours', '45000;2080', 'monthly_hours_range'],
  ['Hourly rate;Monthly salary', '200;45000', 'rate_or_salary'],
  ['Maaş;Ücret Tipi', '150;Saatlik', 'rate_not_hourly'],
  ['Monthly salary;Paid per', '58000;Year', 'salary_not_monthly'],
])('refuses %s with %s', async (titles, cells, reason) => {
  expect((await reader.problem('importMembers', file(titles, cells))).errors).toMatchObject([
    { row: 2, reason },
  ]);
});

it("takes the preset's hours for a first salary, and keeps a person's own hours and exemption in a raise", async () => {
  const { manager } = await openWorkplace(server);
  await manager.call('setPayRules', { body: PRESETS.turkiye });
  await manager.call('importMembers', file('Maaş', '45000'));
  const mira = (await manager.call('listMembers')).items.find(
    ({ monthlySalary }) => monthlySalary === '45000.00',
  );
  const params = { id: mira.id };
  const rates = async () => (await manager.call('listRates', { params })).items;
  const [first] = await rates();
  expect(first).toMatchObject({ monthlyHours: '225', hourlyRate: null });
  expect(await manager.call('importMembers', file('Maaş', '45000'))).toMatchObject({
    unchanged: 1,
  });

  await manager.call('setRate', {
    params,
    body: { from: first.from, monthlySalary: '45000', monthlyHours: '180', exempt: true },
  });
  await manager.call('importMembers', file('Maaş', '50000'));
  expect(await rates()).toMatchObject([
    { monthlySalary: '50000.00', monthlyHours: '180', exempt: true },
    { monthlySalary: '45000.00' },
  ]);
});
