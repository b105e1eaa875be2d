import { expect, it } from 'vitest';
import { csvRecordsOf, sheetsOf } from '../../support/exported-files';
import grossCases from '../../support/gross-cases.json';
import { openPayCase } from '../../support/open-pay-case';
import { importedRecordsOf, lodasOf } from '../../support/payroll-files';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const sum = (items, valueOf) =>
  items.reduce((total, item) => total + Number(valueOf(item) ?? 0), 0);

/** Half a hundredth of an hour, for a few kinds of hours. */
const ROUNDING_HOURS = 0.02;

it.each(grossCases)(
  'pays the gross of $id through each program’s own arithmetic',
  async (payCase) => {
    const { manager, params } = await openPayCase(server, payCase);
    const month = payCase.expect[0].from.slice(0, 7);
    const take = (layout, format?) =>
      manager.call('getPayrollFile', { query: { month, layout, format, draft: true } });
    const report = await manager.call('getReport', { query: { month } });
    const gross = Number(report.gross);

    // What a clerk has entered in the program: the wages, and a wage type with its factor for each code.
    const wageFor = (title?) =>
      payCase.rates.findLast(({ job, from = '' }) => job === title && from <= `${month}-31`);
    const rateFor = (title?) => Number((wageFor(title) ?? wageFor()).hourlyRate ?? 0);
    const salary = Number(wageFor().monthlySalary ?? 0);
    const factorOf = (wageType) => Number(report.byCode[wageType - 100]?.rule?.mult ?? 1);
    const codes = Object.fromEntries(
      report.byCode.map(({ code }, index) => [code, String(100 + index)]),
    );
    await manager.call('updateMember', { params, body: { payrollId: '7' } });
    await manager.call('setPayrollSettings', {
      body: { companyCode: 'XYZ', consultantNo: '12345', clientNo: '1', codes },
    });

    const { byHand } = await manager.call('previewPayrollFile', {
      query: { month, layout: 'gusto' },
    });
    const paid = {
      gusto:
        sum(byHand, ({ amount }) => amount) +
        sum(
          importedRecordsOf(await take('gusto')),
          (row) =>
            Number(row.bonus) +
            rateFor(row.title) *
              (sum(
                ['regular', 'missed_break', 'holiday', 'pto', 'sick'],
                (kind) => row[`${kind}_hours`],
              ) +
                1.5 * row.overtime_hours +
                2 * row.double_overtime_hours),
        ),
      adp: sum(
        importedRecordsOf(await take('adp')),
        (row) =>
          Number(row['Earnings 3 Amount']) +
          rateFor() *
            (Number(row['Reg Hours']) +
              1.5 * row['O/T Hours'] +
              factorOf(row['Hours 3 Code']) * row['Hours 3 Amount']),
      ),
      datev: sum(
        lodasOf(await take('datev')).bookings,
        (booking) =>
          booking.bs_wert_butab.replace(',', '.') *
          (booking.bs_nr === '1' ? rateFor() * factorOf(booking.la_eigene) : 1),
      ),
    };
    expect(gross).toBeGreaterThan(0);
    for (const [layout, amount] of Object.entries(paid))
      expect(Math.abs(salary + amount - gross), layout).toBeLessThan(
        0.001 + ROUNDING_HOURS * rateFor(),
      );

    for (const [row] of [
      csvRecordsOf(await take('summary')),
      (await sheetsOf(await take('summary', 'xlsx'))).Summary,
    ]) {
      expect(Number(row.gross)).toBe(gross);
      expect(sum(Object.values(codes), (code) => row[`${code}_amount`])).toBeCloseTo(gross, 2);
    }

    const [sheet] = (await sheetsOf(await take('puantaj'))).Puantaj;
    expect(sheet['Fazla mesai (saat)']).toBeCloseTo(report.overtimeMinutes / 60, 2);
    if (salary && payCase.payRules?.partMonth === 'thirtieths')
      expect((salary * sheet['SGK günü']) / 30).toBeCloseTo(
        Number(report.byCode.find(({ code }) => code === 'salary').amount),
        2,
      );
  },
);
