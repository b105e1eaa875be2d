import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { addShiftOn, reportRows } from '../../support/staff';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const { manager } = await openWorkplace(server);
const file = (text, query = {}) => ({ body: Buffer.from(text), query });
const firstRow = async (text, query?) =>
  (await manager.call('previewImport', file(text, query))).rows[0];
const MIRA = { displayName: 'Mira Vale', payrollId: '7', hourlyRate: '18.50' };

it.each([
  'Legal First Name,Legal Last Name,Associate ID,Base hourly rate',
  'Legal_Firstname,Legal_Lastname,Employee_Code,Wage rate',
  'Adı,Soyadı,Personel Sicil No,Saat Başı Ücret',
  'legalFirstName,legalLastName,File Number,Regular Pay Rate Amount',
  "Employee's first name,Surname,Employee ID Number,Rate - hourly",
])('reads the titles %s', async (titles) => {
  expect(await firstRow(`${titles}\nMira,Vale,7,18.50`)).toMatchObject(MIRA);
});

it('prefers the plainest title, and takes none that is about something else', async () => {
  const ignoredColumns = [
    'Preferred name',
    'Manager name',
    'Overtime rate',
    'Tax ID',
    'Rate (annual)',
  ];
  const text = `${ignoredColumns.join()},Legal name,Employee ID,Hourly rate\nMi,Bo,27,1,38480,Mira Vale,7,$18.50/hr`;
  expect(await manager.call('previewImport', file(text))).toMatchObject({
    ignoredColumns,
    rows: [MIRA],
  });
});

it.each([
  ['Pay rate,Pay type,Paid per', '58000,Salary,Year', 'rate_not_hourly'],
  ['Pay rate,Pay type,Paid per', '148,Hourly,Day', 'rate_not_hourly'],
  ['Hourly rate,Employee type', '58000,Salary/No overtime', 'rate_not_hourly'],
  ['Saatlik Ücret,Ücret Tipi', '30000,AYLIK', 'rate_not_hourly'],
  ['Rate,Basis', '3000,Monthly', 'rate_not_hourly'],
  ['Rate,Unit', '148,Day', 'rate_not_hourly'],
  ['Rate,Hourly/Salary', '58000,Salary', 'rate_not_hourly'],
  ['Rate (per day)', '148', 'rate_not_hourly'],
  ['Rate,Pay type', '58000,S', 'pay_unit_unknown'],
])('refuses %s with %s by name', async (titles, cells, reason) => {
  const { errors } = await manager.problem(
    'importMembers',
    file(`Name,${titles}\nMira Vale,${cells}`),
  );
  expect(errors).toMatchObject([{ row: 2, reason, message: expect.stringContaining('Mira Vale') }]);
});

it.each([
  ['Pay rate,Pay type,Paid per', '18.50,Hourly,Hour', '18.50'],
  ['Pay rate,Rate type,Pay frequency', '18.50,Hourly,Biweekly', '18.50'],
  ['Hourly rate,Pay frequency', '18.50,Monthly', '18.50'],
  ['Ücret,Ücret Türü', '１８．５,Saatlik', '18.50'],
  ['Rate,Unit', '18.50,Day care\n-,-,-', '18.50'],
  ['Wage', '3000', null],
  ['Pay rate,Pay type', 'n/a,Salary', null],
])('takes %s with %s', async (titles, cells, hourlyRate) => {
  expect(await firstRow(`Name,${titles}\nMira Vale,${cells}`)).toMatchObject({ hourlyRate });
});

it('lets any column be chosen by hand, over a guess or with no title known', async () => {
  const text = 'Belegschaft\nWer;Nummer;Rate;Lohn\nMira Vale;7;99;18,50';
  expect(
    (await manager.call('listImportColumns', { body: Buffer.from(text) })).items,
  ).toMatchObject([
    { number: 1, title: 'Wer', holds: 'ignored', example: 'Mira Vale' },
    { holds: 'ignored' },
    { holds: 'hourlyRate' },
    { holds: 'ignored' },
  ]);
  const columns = '1:displayName,2:payrollId,4:hourlyRate';
  expect(await firstRow(text, { columns })).toMatchObject(MIRA);
});

it('dates the rates from the day that is asked for, unless it is locked', async () => {
  server.clock.set('2026-02-02T06:00:00Z');
  const { manager: boss } = await openWorkplace(server);
  const { id } = await boss.call('addMember', { body: { displayName: 'Can', hourlyRate: '100' } });
  server.clock.set(TUESDAY_MORNING);
  for (const date of ['2026-03-09', '2026-03-10']) await addShiftOn(boss, id, date);
  await boss.call('setLock', { body: { through: '2026-02-28' } });
  const raise = (ratesFrom) => file('Name,Rate\nCan,150', { ratesFrom });
  expect(await boss.refusal('previewImport', raise('2026-02-28'))).toBe('period_locked');
  expect(await boss.refusal('importMembers', raise('2026-02-28'))).toBe('period_locked');
  await boss.call('importMembers', raise('2026-03-10'));
  expect(await reportRows(boss)).toContainEqual(['Can', 480, '2000.00']);
});

it("formats the template's id column as text, so that typed zeros stay", async () => {
  const parts = unzipSync((await manager.call('getImportTemplate', { query: {} })).bytes);
  const [, style] = /<col min="4"[^>]* style="(\d+)"/.exec(
    strFromU8(parts['xl/worksheets/sheet1.xml']),
  );
  const formats = strFromU8(parts['xl/styles.xml'])
    .split('<cellXfs')[1]
    .match(/numFmtId="\d+"/g);
  expect(formats[style]).toBe('numFmtId="49"');
});
