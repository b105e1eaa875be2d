import { expect, it } from 'vitest';
import { csvRecordsOf, sheetsOf } from '../support/exported-files';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
import { locationStart } from '../support/punches';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

it('shows any range on a desk, finds a person, and opens their days', async () => {
  const { manager, addShift, setRate } = await openPaidWorkplace(server);
  const names = ['Can', 'Deniz', 'Elif', 'Fatma', 'Gül', 'Hasan', 'İpek', 'Zeynep Işık'];
  await manager.call('importMembers', { body: Buffer.from(['Name', ...names].join('\n')) });
  const { items } = await manager.call('listMembers');
  const zeynep = { memberId: items.find(({ displayName }) => displayName === 'Zeynep Işık').id };
  await setRate({ hourlyRate: '200' }, zeynep);
  await addShift('03-14T09:00', '03-14T12:00', zeynep);
  await addShift('03-02T09:30', '03-02T19:30');

  const app = await stage.as(manager, DESK);
  await app.tap('Reports');
  await app.see('13.00 h', '5.00 h', '₺1,500.00', /^1 late · \d+ absent$/);
  await app.expectAccessible();
  await app.tap('Overtime pay: largest first');
  expect(await app.page.getByRole('button', { name: '₺' }).first().innerText()).toContain('Zeynep');
  await app.type('Search', 'isik');
  await app.dontSee('Ayşe');
  await app.tap('Clear the search');

  await app.tap('Choose dates');
  await app.type('First day', '1 Apr 2026');
  await app.tap('Show these days');
  await app.see('The end is before the start.');
  await app.tap('Last week');
  await app.see('9 Mar – 15 Mar', '3.00 h');
  const workbook = await app.takeFile('Excel');
  expect(workbook.name).toBe('attendance-2026-03-09_2026-03-15.xlsx');
  expect((await sheetsOf(workbook)).Summary.at(-1)['Overtime pay (TRY)']).toBe(1200);

  await app.tap('Previous period');
  await app.see('2 Mar – 8 Mar');
  await app.tap('Ayşe');
  await app.tap('Mon 2');
  await app.see('2 Mar – 8 Mar', '2 h × ₺100.00 × 1.5 = ₺300.00', 'Correct');
  await app.expectAccessible();
});

it('asks before sharing unreviewed shifts, and locks only once they are reviewed', async () => {
  const { manager, employee } = await openPaidWorkplace(server);
  server.clock.set(inIstanbul('02-10T08:00'));
  const { id } = await employee.call('startShift', locationStart(server));
  server.clock.set(inIstanbul('03-17T09:00'));

  const app = await stage.as(manager);
  await app.tap('Reports');
  await app.tap('Previous month');
  await app.see('1 shift needs review before you pay', '1 to review');
  await app.tap('More');
  await app.tap('Payroll CSV');
  await app.see('1 shift has not been reviewed');
  expect(csvRecordsOf(await app.takeFile('Share anyway')).at(-1).amount).toBe('1200.00');

  await app.tap('More');
  await app.tap('Lock February');
  await app.tap('Lock');
  await app.see('Some shifts in these days need review first.');
  await app.expectAccessible();
  await manager.call('correctShift', {
    params: { id },
    body: { endAt: inIstanbul('02-10T17:00'), reason: 'Forgot to scan' },
  });
  await app.tap('Lock');
  await app.see('Locked for payroll through 28 Feb 2026', '₺150.00');

  await app.tap('More');
  await app.tap('Unlock February');
  await app.tap('Unlock');
  await app.dontSee(/^Locked for payroll/);
  await app.tap('More');
  await app.tap('Lock history');
  await app.see(
    'Locked through 28 Feb 2026',
    'Unlocked from 1 Feb 2026',
    'Meral Yılmaz · 17 Mar, 09:00',
  );
  await app.expectAccessible();
});
