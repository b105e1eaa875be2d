import { PRESETS } from '@attendance/domain/pay';
import { beforeEach, expect, it } from 'vitest';
import { csvRecordsOf, printedRowsOf, sheetsOf, textOf } from '../../support/exported-files';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { dayCodesOf, importedRecordsOf } from '../../support/payroll-files';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const month = '2026-03';

beforeEach(() => server.clock.set(inIstanbul('04-02T12:00')));

async function openPayroll(options?) {
  const workplace = await openPaidWorkplace(server, options);
  const { manager, employee } = workplace;
  const asked = (layout, more?) => ({ query: { month, layout, draft: true, ...more } });
  return {
    ...workplace,
    take: (...which) => manager.call('getPayrollFile', asked(...which)),
    refusalOf: (...which) => manager.problem('getPayrollFile', asked(...which)),
    preview: (...which) => manager.call('previewPayrollFile', asked(...which)),
    set: (body) => manager.call('setPayrollSettings', { body }),
    update: (body, { memberId } = employee) =>
      manager.call('updateMember', { params: { id: memberId }, body }),
    adjust: (amount, { memberId } = employee) =>
      manager.call('addAdjustment', {
        body: { memberId, date: '2026-03-20', amount, reason: 'Agreed' },
      }),
  };
}

it('gives unlocked days only as a draft, which its name says', async () => {
  const { take, refusalOf, lock } = await openPayroll();
  await lock('2026-03-30');
  expect((await refusalOf('summary', { draft: undefined })).code).toBe('period_open');
  expect((await refusalOf('summary', { draft: false })).code).toBe('period_open');
  expect((await take('summary')).name).toBe('draft-payroll-summary-2026-03.csv');
  await lock('2026-03-31');
  expect(await take('summary')).toMatchObject({
    name: 'payroll-summary-2026-03.csv',
    mediaType: 'text/csv; charset=utf-8',
  });
  expect((await refusalOf('adp', { format: 'xlsx' })).code).toBe('invalid_input');
});

it('names all that ADP needs, and takes it with no unlock', async () => {
  const { take, refusalOf, addShift, adjust, lock, set, update } = await openPayroll();
  for (const day of ['02', '03', '04']) await addShift(`03-${day}T09:00`, `03-${day}T17:20`);
  await addShift('03-07T09:00', '03-07T11:00');
  await adjust('-40');
  await lock('2026-03-31');
  expect(await refusalOf('adp')).toMatchObject({
    code: 'payroll_setup',
    errors: [
      { field: 'companyCode' },
      { field: 'codes.overtime_weekend' },
      { field: 'codes.adjustment' },
      { field: 'payrollId', subject: 'Ayşe' },
    ],
  });

  await set({ companyCode: 'ab', codes: { overtime_weekend: 'DT' } });
  await set({ codes: { adjustment: 'B' } });
  await update({ payrollId: '0042' });
  const file = await take('adp');
  expect(file.name).toBe('PRAB_EPI.csv');
  expect(textOf(file)).toBe(
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount,Earnings 3 Code,Earnings 3 Amount\r\n' +
      'AB,20260331,0042,24.00,1.00,DT,2.00,B,-40.00\r\n',
  );
});

it('lets nothing but digits into a DATEV file, and sends hours at an earlier rate as an amount', async () => {
  const { take, refusalOf, addShift, setRate, set, update } = await openPayroll();
  await setRate({ hourlyRate: '120', from: '2026-03-16' });
  await addShift('03-02T09:00', '03-02T17:00');
  await addShift('03-16T09:00', '03-16T16:30');
  await set({ consultantNo: '1234567', clientNo: '55', codes: { ordinary: 'REG' } });
  await update({ payrollId: '7;8' });
  expect((await refusalOf('datev')).errors).toMatchObject([
    { field: 'codes.ordinary', reason: 'unfit' },
    { field: 'payrollId', reason: 'unfit' },
  ]);

  await set({ codes: { ordinary: '100' } });
  await update({ payrollId: '7' });
  expect(
    textOf(await take('datev'))
      .split('\r\n')
      .slice(-7),
  ).toEqual([
    '[Satzbeschreibung]',
    '1;u_lod_bwd_buchung_standard;abrechnung_zeitraum#bwd;bs_wert_butab#bwd;bs_nr#bwd;la_eigene#bwd;pnr#bwd;',
    '',
    '[Bewegungsdaten]',
    '1;01.03.2026;7,50;1;100;7;',
    '1;01.03.2026;800,00;2;100;7;',
    '',
  ]);
});

it('sends Gusto no salary, and leaves its cut for entry by hand', async () => {
  const { take, preview, setRate, update } = await openPayroll({ hourlyRate: null });
  await setRate({ monthlySalary: '3100', monthlyHours: '160' });
  await update({ payrollId: '7' });
  const fortnight = { month: undefined, from: '2026-02-23', to: '2026-03-08' };
  expect(importedRecordsOf(await take('gusto', fortnight))).toMatchObject([
    { regular_hours: '', bonus: '' },
  ]);

  await update({ hiredOn: '2026-03-11' });
  expect(await preview('gusto')).toMatchObject({
    gross: '2100.00',
    inFile: '0.00',
    people: [{ standingSalary: '3100.00' }],
    byHand: [{ employee: 'Ayşe', code: 'salary', reason: 'cut', amount: '-1000.00' }],
  });
});

it('cuts the whole salary of someone who was on unpaid leave all month', async () => {
  const { manager, employee, preview, setRate } = await openPayroll({ hourlyRate: null });
  await setRate({ monthlySalary: '3100', monthlyHours: '160' });
  const { id: typeId } = await manager.call('createLeaveType', {
    body: { name: 'Unpaid', pay: 'unpaid' },
  });
  await manager.call('createLeave', {
    body: { typeId, memberId: employee.memberId, from: '2026-03-01', to: '2026-03-31' },
  });
  expect(await preview('adp')).toMatchObject({
    gross: '0.00',
    inFile: '-3100.00',
    standingSalaries: '3100.00',
  });
});

it('proposes first and last names, keeps a correction, and tells namesakes apart', async () => {
  const { manager, employee, hire, take, refusalOf, update, adjust, set } = await openPayroll();
  await update({ displayName: 'Ana Ruiz Gil' });
  await adjust('25');
  expect(importedRecordsOf(await take('gusto'))).toMatchObject([
    { last_name: 'Gil', first_name: 'Ana Ruiz', regular_hours: '0.00', bonus: '25.00' },
  ]);

  await set({ codes: { adjustment: 'commission' } });
  await manager.call('setPayrollName', {
    params: { id: employee.memberId },
    body: { firstName: 'Ana', lastName: 'Ruiz Gil' },
  });
  expect(importedRecordsOf(await take('gusto'))).toMatchObject([
    { last_name: 'Ruiz Gil', first_name: 'Ana', bonus: '', commission: '25.00' },
  ]);

  await adjust('10', await hire('Ana Ruiz Gil'));
  expect((await refusalOf('gusto')).errors).toMatchObject([
    { field: 'payrollId' },
    { field: 'payrollId' },
  ]);
});

it('keeps a name that looks like a formula as text, and a negative amount as a number', async () => {
  const { take, adjust, update } = await openPayroll();
  await update({ displayName: '=Zoë, @Öz', payrollId: '7' });
  await adjust('-40');
  expect(csvRecordsOf(await take('summary'))).toMatchObject([
    { employee: "'=Zoë, @Öz", gross: '-40.00' },
  ]);
  expect(textOf(await take('gusto'))).not.toMatch(/(^|,)"?[=@]/m);
});

it('leaves out agency staff, and is not held up by a deleted account', async () => {
  const { employee, hire, take, preview, addShift, adjust, update, set, lock } =
    await openPayroll();
  const agency = await hire('Can Demir');
  await update({ onPayroll: false }, agency);
  for (const person of [employee, agency]) await addShift('03-02T09:00', '03-02T17:00', person);
  await adjust('30', agency);
  await lock('2026-03-31');
  await employee.call('deleteAccount');
  await set({ companyCode: 'XYZ' });

  expect(importedRecordsOf(await take('adp'))).toEqual([]);
  expect(await preview('adp')).toMatchObject({
    gross: '830.00',
    byHandTotal: '830.00',
    leftOut: ['Can Demir'],
    byHand: [
      { reason: 'off_payroll', amount: '30.00' },
      { reason: 'deleted_account', minutes: 480, amount: '800.00' },
    ],
  });
  expect(csvRecordsOf(await take('summary'))).toMatchObject([
    { employee: 'Former employee', gross: '800.00' },
  ]);
});

it('sends hours that have no wage here, and refuses an amount that it cannot work out', async () => {
  const { manager, take, refusalOf, addShift, update } = await openPayroll({ hourlyRate: null });
  await update({ payrollId: '7' });
  await addShift('03-01T09:00', '03-01T13:00');
  expect(importedRecordsOf(await take('gusto'))).toMatchObject([{ double_overtime_hours: '4.00' }]);
  await manager.call('setPayRules', { body: { ...PRESETS.germany, from: '2026-01-01' } });
  expect((await refusalOf('gusto')).errors).toMatchObject([{ field: 'rate', subject: 'Ayşe' }]);
});

it('marks half days, paid leave and no-shows in a puantaj, and prints the same', async () => {
  const { manager, employee, take, addShift, update } = await openPayroll();
  await update({ displayName: '<b>Ayşe' });
  const leave = (from, to) =>
    manager.call('createLeave', {
      body: { typeId: 'leave', memberId: employee.memberId, from, to },
    });
  await addShift('03-02T09:00', '03-02T17:00');
  await addShift('03-03T09:00', '03-03T13:00');
  await leave('2026-03-03', '2026-03-04');
  await leave('2026-03-06', '2026-03-08');
  const week = { month: undefined, from: '2026-03-02', to: '2026-03-08' };

  const [row] = (await sheetsOf(await take('puantaj', week))).Puantaj;
  expect(dayCodesOf(row)).toBe('NYİEİHH');
  expect(row).toMatchObject({ 'SGK günü': 6, 'Eksik gün': 1, 'Eksik gün kodu': '15' });
  const [titles, printed] = printedRowsOf(await take('puantaj', { ...week, format: 'html' }));
  expect(printed.slice(1, 9).join('')).toBe('&lt;b&gt;AyşeNYİEİHH');
  expect(titles.at(-1)).toBe('İmza');
});

it('proposes the preset’s layout, and forgets only what is set to null', async () => {
  const { manager, set } = await openPayroll();
  expect(await manager.call('getPayrollSettings')).toMatchObject({
    layout: null,
    proposedLayout: null,
  });
  await manager.call('setPayRules', { body: PRESETS.turkiye });
  await set({ layout: 'adp', clientNo: '5', codes: { ordinary: 'R', sick: 'S' } });
  const { codes, ...settings } = await set({ clientNo: null, codes: { sick: null } });
  expect(codes).toEqual({ ordinary: 'R' });
  expect(settings).toMatchObject({ layout: 'adp', clientNo: null, proposedLayout: 'puantaj' });
});

it.each([
  ['First name,Last name', 'Mary Ann,Lee Park'],
  ['Name,Surname', 'Mary Ann Lee Park,Lee Park'],
  ['Name,Surname', '"Lee Park, Mary Ann",Lee Park'],
])('keeps the names of a staff list with %s as %s', async (titles, cells) => {
  const { manager, preview, update } = await openPayroll();
  await update({ displayName: 'Mary Ann Lee Park', payrollId: '7' });
  await manager.call('importMembers', { body: Buffer.from(`Payroll ID,${titles}\n7,${cells}`) });
  expect((await preview('gusto')).people).toMatchObject([
    { firstName: 'Mary Ann', lastName: 'Lee Park' },
  ]);
});
