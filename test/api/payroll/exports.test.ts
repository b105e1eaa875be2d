import Big from 'big.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { csvRecordsOf, printedRowsOf, sheetsOf, textOf } from '../../support/exported-files';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();
const MARCH = { query: { month: '2026-03' } };

const sum = (records, column) =>
  records.reduce((total, record) => total.plus(record[column]), new Big(0)).toFixed(2);

const markAbsent = ({ manager, employee }, kind, from, to = from) =>
  manager.call('setAbsence', { params: { id: employee.memberId }, body: { from, to, kind } });

async function payrollLines({ manager }) {
  return csvRecordsOf(await manager.call('getPayrollCsv', MARCH)).map((row) =>
    [row.date, row.pay_code, row.hours, row.rate, row.multiplier, row.amount].join(),
  );
}

describe('a month with overtime, a night, a raise, leave and sickness', () => {
  let workplace;
  const download = (name, query = {}) =>
    workplace.manager.call(name, { query: { ...MARCH.query, ...query } });

  beforeAll(async () => {
    workplace = await openPaidWorkplace(server);
    const { manager, employee, addShift, setRate, hire } = workplace;
    await manager.call('updateMember', {
      params: { id: employee.memberId },
      body: { payrollId: '007' },
    });
    await hire('Zeynep');
    await setRate({ hourlyRate: '120.125', from: '2026-03-09' });
    await addShift('03-02T09:00', '03-02T19:00');
    await addShift('03-06T22:00', '03-07T02:00');
    await addShift('03-09T09:00', '03-09T17:20');
    await addShift('03-10T09:00', '03-10T12:00');
    await markAbsent(workplace, 'sick', '2026-03-10');
    await markAbsent(workplace, 'leave', '2026-03-13', '2026-03-15');
  });

  it('writes the six columns byte for byte, with a row for someone who did not work', async () => {
    const file = await download('getReportCsv');
    expect(file.name).toBe('overtime-2026-03.csv');
    expect(textOf(file)).toBe(
      '\ufeffemployee,month,worked_hours,overtime_hours,pay,currency\r\n' +
        'Ayşe,2026-03,25.33,4.33,760.06,TRY\r\n' +
        'Zeynep,2026-03,0.00,0.00,0.00,TRY\r\n',
    );
  });

  it('names a period by its dates unless it is a whole month', async () => {
    const firstRow = async (from, to) =>
      csvRecordsOf(await download('getReportCsv', { month: undefined, from, to }))[0];
    expect(await firstRow('2026-03-02', '2026-03-06')).toMatchObject({
      month: '2026-03-02/2026-03-06',
      pay: '300.00',
    });
    expect(await firstRow('2026-03-01', '2026-03-31')).toMatchObject({ month: '2026-03' });
  });

  it('gives payroll a row for each day and pay code', async () => {
    expect(await payrollLines(workplace)).toEqual([
      '2026-03-02,ordinary,8.00,100.00,1,800.00',
      '2026-03-02,overtime_beyond_schedule,2.00,100.00,1.5,300.00',
      '2026-03-06,ordinary,2.00,100.00,1,200.00',
      '2026-03-07,overtime_weekend,2.00,100.00,2,400.00',
      '2026-03-09,ordinary,8.00,120.125,1,961.00',
      '2026-03-09,overtime_beyond_schedule,0.33,120.125,1.5,60.06',
      '2026-03-10,ordinary,3.00,120.125,1,360.38',
      '2026-03-10,sick,5.00,120.125,,',
      '2026-03-13,leave,8.00,120.125,,',
    ]);
    expect(csvRecordsOf(await download('getPayrollCsv'))[0]).toMatchObject({
      payroll_id: '007',
      employee: 'Ayşe',
      minutes: '480',
      currency: 'TRY',
      member_id: workplace.employee.memberId,
    });
  });

  it("fills the workbook with numbers, and with dates on the company's clock", async () => {
    const sheets = await sheetsOf(await download('getWorkbook'));
    expect(Object.keys(sheets)).toEqual(['Summary', 'Gross pay', 'Days', 'Shifts']);
    expect(sheets.Summary).toMatchObject([
      {
        Employee: 'Ayşe',
        'Payroll ID': '007',
        To: new Date('2026-03-31'),
        'Ordinary hours': 21,
        'Leave hours': 8,
        'Sick hours': 5,
      },
      { Employee: 'Zeynep', 'Worked hours': 0, 'Overtime pay (TRY)': 0 },
      { Employee: 'Total', 'Overtime pay (TRY)': 760.06 },
    ]);
    expect(sheets.Days[0]).toMatchObject({
      Date: new Date('2026-03-02'),
      'Hourly rate': 100,
      Calculation: 'Beyond schedule: 120 min × 100.00 × 1.5 ÷ 60',
    });
    expect(sheets.Shifts).toHaveLength(4);
    expect(sheets.Shifts[0].Start).toEqual(new Date('2026-03-02T09:00Z'));
    expect(sheets.Shifts[1]['Hours on the clock']).toBe(4);
  });

  it('has the same totals in every file', async () => {
    const csv = csvRecordsOf(await download('getReportCsv'));
    const payroll = csvRecordsOf(await download('getPayrollCsv'));
    const overtime = payroll.filter((row) => row.pay_code.startsWith('overtime_'));
    const ordinary = payroll.filter((row) => row.pay_code === 'ordinary');
    const { Summary, Days } = await sheetsOf(await download('getWorkbook'));
    const ofSheet = (rows) =>
      ['Worked hours', 'Overtime hours', 'Overtime pay (TRY)'].map((title) => sum(rows, title));
    const printed = printedRowsOf(await download('printTimesheets')).filter(
      ([title]) => title === 'Total',
    );

    expect(await workplace.report('2026-03')).toMatchObject({
      workedMinutes: 1520,
      overtimeMinutes: 260,
      pay: '760.06',
    });
    for (const totals of [
      ['worked_hours', 'overtime_hours', 'pay'].map((column) => sum(csv, column)),
      [sum([...ordinary, ...overtime], 'hours'), sum(overtime, 'hours'), sum(overtime, 'amount')],
      ofSheet(Summary.slice(0, -1)),
      ofSheet(Summary.slice(-1)),
      ofSheet(Days),
    ])
      expect(totals).toEqual(['25.33', '4.33', '760.06']);
    expect(printed).toContainEqual(['Total', '', '25:20', '4:20', '760.06']);
  });

  it("prints an employee's own timesheet in their language, and nobody else's", async () => {
    const { employee, manager } = workplace;
    await employee.call('updateMe', { body: { language: 'tr' } });
    const file = await employee.call('printTimesheet', MARCH);
    expect(printedRowsOf(file)).toContainEqual(['Toplam', '', '25:20', '4:20', '760,06']);
    expect(textOf(file)).toContain('22:00–02:00<sup>+1</sup>');
    expect(textOf(file)).toContain('Çalışanın imzası');

    const query = { ...MARCH.query, memberId: manager.memberId };
    expect(await employee.refusal('printTimesheet', { query })).toBe('forbidden');
  });

  it('heads the workbook in the language asked for', async () => {
    const sheets = await sheetsOf(await download('getWorkbook', { language: 'tr' }));
    expect(sheets['Özet'][0]).toMatchObject({
      Çalışan: 'Ayşe',
      'Fazla mesai ücreti (TRY)': 760.06,
    });
  });
});

it('leaves pay empty, never 0.00, where the rate is missing', async () => {
  const workplace = await openPaidWorkplace(server, { hourlyRate: null });
  const { manager, addShift } = workplace;
  await addShift('03-07T09:00', '03-07T10:00');

  expect(csvRecordsOf(await manager.call('getReportCsv', MARCH))[0].pay).toBe('');
  expect(await payrollLines(workplace)).toEqual(['2026-03-07,overtime_weekend,1.00,,2,']);
  const { Summary, Days } = await sheetsOf(await manager.call('getWorkbook', MARCH));
  const missing = { 'Overtime pay (TRY)': null, Notes: 'Rate missing' };
  expect([...Summary, ...Days.filter(({ Notes }) => Notes !== 'No-show')]).toMatchObject([
    missing,
    missing,
    missing,
  ]);
  expect(printedRowsOf(await manager.call('printTimesheets', MARCH))).toContainEqual([
    'Total',
    'Rate missing',
    '1:00',
    '1:00',
    '',
  ]);
});

it('gives each tier of a rule its own pay code', async () => {
  const workplace = await openPaidWorkplace(server);
  const rules = [
    { kind: 'daily', afterMinutes: 720, mult: '2' },
    { kind: 'daily', afterMinutes: 480, mult: '1.5' },
  ];
  await workplace.manager.call('setPayRules', { body: { from: '2026-03-01', rules } });
  await workplace.addShift('03-02T06:00', '03-02T19:00');
  expect(await payrollLines(workplace)).toEqual([
    '2026-03-02,ordinary,8.00,100.00,1,800.00',
    '2026-03-02,overtime_daily_720,1.00,100.00,2,200.00',
    '2026-03-02,overtime_daily_480,4.00,100.00,1.5,600.00',
  ]);
});

it('counts the rest of a night as sickness, but not its break or a holiday', async () => {
  const night = { start: '22:00', end: '06:00', breakStart: '02:00', breakEnd: '02:30' };
  const workplace = await openPaidWorkplace(server, { days: weekOfHours(night) });
  await workplace.addShift('03-02T22:00', '03-03T06:00');
  await workplace.addShift('03-03T22:00', '03-03T23:00');
  await workplace.manager.call('addHoliday', { body: { date: '2026-03-04', name: 'Bayram' } });
  await markAbsent(workplace, 'sick', '2026-03-03', '2026-03-04');
  expect((await payrollLines(workplace)).filter((line) => line.includes('sick'))).toEqual([
    '2026-03-03,sick,6.50,100.00,,',
  ]);
});

it('keeps a name as text in every format', async () => {
  const { manager, employee, addShift } = await openPaidWorkplace(server);
  const displayName = '=1+1, "A" <b>&;@SUM(1)';
  await employee.call('updateMe', { body: { displayName } });
  await manager.call('addHoliday', { body: { date: '2026-03-02', name: '<b>' } });
  await addShift('03-02T09:00', '03-02T10:00');

  for (const route of ['getReportCsv', 'getPayrollCsv'])
    expect(csvRecordsOf(await manager.call(route, MARCH))[0].employee).toBe(
      `'=1+1, "A" <b>&;'@SUM(1)`,
    );
  const { Summary } = await sheetsOf(await manager.call('getWorkbook', MARCH));
  expect(Summary[0].Employee).toBe(displayName);
  const html = textOf(await manager.call('printTimesheets', MARCH));
  expect(html).toContain('<h1>=1+1, &quot;A&quot; &lt;b&gt;&amp;;@SUM(1)</h1>');
  expect(html).toContain('; &lt;b&gt;</td>');
});

it("keeps a locked month's CSV as it was, whatever happens later", async () => {
  const { manager, employee, addShift, lock, setRate, hire } = await openPaidWorkplace(server);
  const february = async () =>
    textOf(await manager.call('getReportCsv', { query: { month: '2026-02' } }));
  await addShift('02-03T09:00', '02-03T19:00');
  const before = await february();
  await lock('2026-02-28');
  await setRate({ hourlyRate: '200' });
  await hire('Can');
  await employee.call('updateMe', { body: { displayName: 'Ayşe Demir' } });
  expect(before).toContain('Ayşe,2026-02,10.00,2.00,300.00,TRY');
  expect(await february()).toBe(before);
});
