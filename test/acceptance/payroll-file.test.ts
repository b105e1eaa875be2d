import { expect, it } from 'vitest';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
import { importedRecordsOf } from '../support/payroll-files';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('asks on a phone for what a layout lacks, corrects a name, and remembers the layout', async () => {
  stage.server.clock.set(inIstanbul('04-02T12:00'));
  const { manager, addShift, lock } = await openPaidWorkplace(stage.server);
  const { id: memberId } = await manager.call('addMember', {
    body: { displayName: 'Ana Ruiz Gil', payrollId: '8' },
  });
  await manager.call('addAdjustment', {
    body: { memberId, date: '2026-03-20', amount: '-40', reason: 'Advance' },
  });
  await addShift('03-02T09:00', '03-02T19:00');

  const app = await stage.as(manager);
  await app.open('/reports?month=2026-03');
  await app.tap('More');
  await app.tap('Payroll file');
  await app.see('This period is not locked');
  await app.tap('Share draft');
  await app.see('1 statement has a gross below zero');
  expect((await app.takeFile('Share anyway')).name).toBe('draft-payroll-summary-2026-03.csv');

  await lock('2026-03-31');
  await app.tap('Layout: Summary');
  await app.tap('ADP');
  await app.see('Company code · 1 pay code', '1 person needs a payroll ID');
  await app.tap('Enter what ADP needs');
  await app.type('Company code', 'WXYZ');
  await app.type('Adjustment', 'ADV');
  await app.tap('Save');
  await app.see('Use 2 or 3 letters or digits.');
  await app.type('Company code', 'xyz');
  await app.tap('Save');
  await app.tap('No payroll ID');
  await app.type('Payroll ID', '7');
  await app.tap('Save');
  expect((await app.takeFile('Share file')).name).toBe('PRXYZEPI.csv');

  await app.tap('Layout: ADP');
  await app.tap('Gusto');
  await app.see('Enter these by hand', 'Ana Ruiz Gil · Adjustment', 'The file cannot carry a cut');
  await app.expectAccessible();
  await app.tap('Ana Ruiz Gil');
  await app.type('First name', 'Ana');
  await app.type('Last name', 'Ruiz Gil');
  await app.tap('Save');
  await app.see('Ruiz Gil');
  expect(importedRecordsOf(await app.takeFile('Share file'))).toMatchObject([
    { last_name: 'Ruiz Gil', first_name: 'Ana', bonus: '' },
    { gusto_employee_id: '7', regular_hours: '8.00', overtime_hours: '2.00' },
  ]);
  await expect.poll(() => manager.call('getPayrollSettings')).toMatchObject({ layout: 'gusto' });
});
