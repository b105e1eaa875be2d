import { expect, it } from 'vitest';
import { sheetsOf, textOf } from '../../support/exported-files';
import { grossCase, openPayCase } from '../../support/open-pay-case';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart } from '../../support/punches';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';

const server = await serverForFile();

it('previews a change that moves gross and no overtime, and an unlock that does', async () => {
  const { manager, employee, addShift, setRate, lock } = await openPaidWorkplace(server, {
    hourlyRate: null,
  });
  const salary = { monthlySalary: '28000', monthlyHours: '160' };
  const employment = { hiredOn: '2026-02-15', leftOn: '2026-02-28' };
  const { unlocked } = await manager.call('previewCost', {
    body: { rate: { ...salary, employment, memberId: employee.memberId } },
  });
  expect(unlocked).toMatchObject({ rows: [], gross: { difference: '14000.00' } });

  await addShift('02-10T09:00', '02-10T17:00');
  await setRate({ hourlyRate: '80', from: '2026-03-10' });
  await lock('2026-02-28');
  await setRate({ hourlyRate: '90', from: '2026-03-10' });
  expect((await manager.call('previewUnlock', { query: {} })).items).toMatchObject([
    { rows: [], gross: { difference: '80.00' } },
  ]);
});

it("prices a fix in Review as gross, at the rate of the shift's job", async () => {
  const { manager, employee, setRate } = await openPaidWorkplace(server);
  await manager.call('setPayRules', { body: { from: '2026-03-01', rules: [] } });
  const { id: jobId } = await manager.call('createJob', { body: { name: 'Till' } });
  await setRate({ jobId, hourlyRate: '120', from: '2026-03-01' });
  server.clock.set(inIstanbul('03-10T09:00'));
  await employee.call('startShift', { body: { ...locationStart(server).body, jobId } });
  server.clock.set(TUESDAY_MORNING);
  expect((await manager.call('getReview')).items).toMatchObject([
    {
      earns: { pay: '0.00', gross: '1920.00' },
      fix: { effect: { pay: '0.00', gross: '-960.00' } },
    },
  ]);
});

it('divides gross by team and by job, alike in the report, the workbook and the printed page', async () => {
  const { manager, employee, params, memberId } = await openPayCase(
    server,
    grossCase('us-two-rates'),
  );
  const query = { month: '2026-07' };
  const { id: teamId } = await manager.call('createTeam', { body: { name: 'Front' } });
  await manager.call('updateMember', { params, body: { teamId } });
  const adjust = (body) => manager.call('addAdjustment', { body: { date: '2026-07-20', ...body } });
  await adjust({ memberId, amount: '-20.40', reason: '<b>Apron</b>' });
  await adjust({ memberId: manager.memberId, amount: '100', reason: 'Bonus' });

  const report = await manager.call('getReport', { query });
  expect(report).toMatchObject({
    gross: '700.00',
    byTeam: [
      { teamName: 'Front', amount: '600.00' },
      { teamId: null, amount: '100.00', byCode: [{ code: 'adjustment' }] },
    ],
  });
  expect(report.byJob.find(({ jobName }) => jobName === 'Till').byCode).toMatchObject([
    { code: 'ordinary', amount: '18.00' },
    { code: 'overtime_weekly_2400', amount: '135.00' },
  ]);

  const sheets = await sheetsOf(await manager.call('getWorkbook', { query }));
  expect(sheets.Summary.map((row) => row['Gross pay (TRY)'])).toEqual([600, 100, 700]);
  expect(
    sheets['Gross pay']
      .filter((row) => row['Paid for'] === 'Total')
      .map((row) => row['Amount (TRY)']),
  ).toEqual(
    [report.gross, ...[...report.byTeam, ...report.byJob].map(({ amount }) => amount)].map(Number),
  );

  const printed = textOf(await employee.call('printTimesheet', { query }));
  for (const text of [
    '120 min × 9.00 ÷ 60',
    'Adjustment (&lt;b&gt;Apron',
    'Gross pay, before tax',
    '>600.00<',
  ])
    expect(printed).toContain(text);
  expect(printed).not.toContain('Bonus');
});

it('reports alike from open days, from stored sums and from stored days, however locks cut the month', async () => {
  const { manager, memberId } = await openPayCase(server, grossCase('us-two-rates'));
  const body = { memberId, date: '2026-07-20', amount: '-20.40', reason: 'Apron' };
  await manager.call('addAdjustment', { body });
  server.clock.set('2026-08-20T12:00Z');
  const reports = () =>
    Promise.all(
      ['2026-07-08', '2026-07-31'].map(async (to) => ({
        ...(await manager.call('getReport', { query: { from: '2026-07-01', to } })),
        lockedThrough: null,
      })),
    );
  const open = await reports();
  expect(open[1].byJob.length).toBeGreaterThan(1);

  for (const through of ['2026-07-08', '2026-07-31', '2026-07-15', '2026-07-31']) {
    await manager.call('setLock', { body: { through } });
    expect(await reports()).toEqual(open);
  }
});
