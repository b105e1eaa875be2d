import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { insertAll, inTransaction, newId, shifts } from '../../server/src/db';
import { addCrowd } from '../support/crowd';
import { fillGate } from '../support/full-gate';
import { addLeaveType, yearly } from '../support/leave';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
import { hours, startsInWeek } from '../support/rota';
import { openWeeklyWorkplace } from '../support/worked-week';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

/** A long list draws its rows only as they come near, and some only once the browser is idle. */
async function scrollTo({ page }, text) {
  await page.mouse.move(300, 600);
  const target = page.getByText(text, { exact: true }).filter({ visible: true });
  while ((await target.count()) === 0) {
    await page.mouse.wheel(0, 100_000);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  }
}

it('shows that a file and a lock wait for their turn, and then the outcome', async () => {
  const { manager, addShift, report } = await openPaidWorkplace(server);
  await addShift('02-10T09:00', '02-10T17:00');
  const app = await stage.as(manager);
  await app.open('/reports?month=2026-02');
  await app.see('Gross pay');
  const openForFile = fillGate(server);
  const taking = app.takeFile('Share CSV');
  await app.see('Waiting for its turn…');
  openForFile();
  expect((await taking).bytes.toString()).toContain('Ayşe');

  await app.tap('More');
  await app.tap('Lock February');
  const lock = app.page.getByRole('button', { name: 'Lock', exact: true });
  await lock.click({ trial: true });

  const open = fillGate(server);
  await lock.click();
  await app.see('Waiting for its turn…');
  open();
  await app.see(/^Locked for payroll/);
  await app.dontSee('Waiting for its turn…');
  expect((await report('2026-02')).lockedThrough).toBe('2026-02-28');
});

it('counts and finds everyone in Team, Live, leave balances and the pickers, though it fetches only a page', async () => {
  const { manager, company, employee } = await openPaidWorkplace(server);
  await addCrowd(server.db, company.id, 1100, server.clock.now() - 86_400_000);
  server.clock.advance(3_600_000);
  const app = await stage.as(manager, DESK);
  await app.see('Person 0', '1,101');
  await app.type('Search', '1099');
  await app.see('Person 1099');

  await app.tap('Team');
  await app.see('Person 0');
  await app.type('Search', 'person 1098');
  await app.see('Person 1098');

  await app.type('Search', '');
  await app.see('Showing 1,000 of 1,102');
  await app.tap('Show more');
  await scrollTo(app, 'Person 1099');
  await app.dontSee('Show more');

  await addLeaveType({ manager }, { name: 'Annual', accrual: yearly() });
  await app.open('/leave/balances');
  await app.see('Person 0', 'Showing 1,000 of 1,102');
  const { rows } = await manager.call('getBalanceReport', { query: { limit: 1000 } });
  await app.page.getByText('Show more').filter({ visible: true }).scrollIntoViewIfNeeded();
  await app.see(rows[999].employee);
  await app.type('Search', 'person 1096');
  await app.see('Person 1096');
  await app.dontSee('Show more');

  await app.open('/leave/enter');
  await app.tap('All 1,102 people');
  await app.see(/^Continue with 1,102 people/);

  const params = { id: employee.memberId };
  await manager.call('updateMember', { params, body: { role: 'accountant' } });
  for (const reader of [app, await stage.as(employee, DESK)]) {
    await reader.open('/audit');
    await reader.tap('Person: Everyone');
    await reader.type('Search', 'person 1097');
    await reader.tap('Person 1097');
    await reader.page.getByRole('button', { name: 'Person: Person 1097' }).waitFor();
    await reader.page.reload();
    await reader.page.getByRole('button', { name: 'Person: Person 1097' }).waitFor();
  }
});

it('adds up, approves and publishes for everyone in Reports, Timesheets and the Rota', async () => {
  const { manager, company, work, setRate, rowOf } = await openWeeklyWorkplace(server);
  const friday = (await work()).at(-1);
  const crowd = await addCrowd(server.db, company.id, 1100, Date.parse(inIstanbul('03-13T06:00')));
  const [late, absent] = crowd.slice(-2).map((memberId) => ({ memberId }));
  const [row] = await server.db.select().from(shifts).where(eq(shifts.id, friday.id));
  const { isOpen: _isOpen, ...shift } = row;
  const worked = crowd
    .slice(0, -1)
    .map((memberId) => ({ ...shift, memberId, id: newId(shift.startAt) }));
  await inTransaction(server.db, (tx) => insertAll(tx, shifts, worked));
  await setRate({ hourlyRate: '10', from: '2026-03-13' }, absent);
  await manager.call('changeDay', {
    params: { id: late.memberId, date: '2026-03-18' },
    body: { blocks: [hours('10:00-12:00')] },
  });

  const app = await stage.as(manager, DESK);
  await app.open('/reports?from=2026-03-09&to=2026-03-15');
  await app.see('Person 0', /^8,832/, '1,099 people have hours but no rate');
  await app.type('Search', 'person 1099');
  await app.see('Person 1099', '1 absent', /^8,832/);

  await app.tap('Timesheets');
  await app.see('Showing 1,000 of 1,101', '8,832:00');
  await app.tap('Check 1 day');
  await app.page.getByRole('region', { name: 'Person 1099' }).waitFor();
  const grid = app.page.getByRole('grid');
  expect(await grid.evaluate((view) => view.scrollWidth - view.clientWidth)).toBeLessThan(2);
  await app.tap('Approve the 1,100 that are ready');
  await app.see(/^The list leaves out 101 of them/);
  await app.tap('Approve them all');
  await app.see('1,100 of 1,101');
  expect((await rowOf(late)).approval).toBe('signed');

  await app.open('/rota?date=2026-03-23');
  await app.see('Showing 1,000 of 1,101', '44,040 h', /4,400\+$/);
  await app.tap('Copy last week');
  await app.tap('Publish 1 change');
  await app.tap('Discard the drafts');
  await app.see(/^Everyone's days go back/);
  await app.tap('Discard the drafts');
  await app.see('Published', '44,040 h');
  await app.tap('Copy last week');
  await app.see('Copied last week: 1 day drafted', 'Publish 1 change', '44,034 h');
  await app.type('Search', 'person 1099');
  await grid
    .getByRole('row', { name: /^Person 1099/ })
    .getByRole('gridcell')
    .first()
    .click();
  await app.page.keyboard.type('11-17\n');
  await app.see('Publish 2 changes', '44,032 h', /4,380\+$/);
  await app.type('Search', '');
  await app.see('Person 0', 'Publish 2 changes', '44,032 h', /4,380\+$/);
  await app.tap('Publish 2 changes');
  await app.see(/^2 people will be told.* not listed here: 2 changes/);
  await app.tap('Publish');
  await app.see('Published');
  expect(await startsInWeek(manager, absent, '2026-03-23')).toMatch(/^11:00 09:00/);
  expect(await startsInWeek(manager, late, '2026-03-23')).toMatch(/^09:00 09:00 10:00/);
});

it('marks a column as sorted only while the list is whole, and otherwise says why', async () => {
  const { manager, company } = await openPaidWorkplace(server);
  await addCrowd(server.db, company.id, 1000, server.clock.now() - 86_400_000);
  await addLeaveType({ manager }, { name: 'Annual' });
  const app = await stage.as(manager, DESK);
  const title = app.page.getByText('Annual', { exact: true }).filter({ visible: true }).last();
  const colour = () => title.evaluate((text) => getComputedStyle(text).color);
  await app.open('/leave/balances');
  await app.see('Person 0');
  const unsorted = await colour();

  await app.type('Search', 'person 999');
  await app.see('Person 999');
  await app.tap('Annual');
  await expect.poll(colour).not.toBe(unsorted);
  await app.type('Search', '');
  await app.see('Person 0');
  expect(await colour()).toBe(unsorted);
  await app.tap('Annual');
  await app.see('Only a whole list can be sorted');
  expect(await colour()).toBe(unsorted);
});

it('keeps the titles of leave balances in view, on a narrow desk too', async () => {
  const { manager, company } = await openPaidWorkplace(server);
  await addCrowd(server.db, company.id, 80, server.clock.now() - 86_400_000);
  await addLeaveType({ manager }, { name: 'Annual' });
  const app = await stage.as(manager, { viewport: { width: 1000, height: 800 } });
  await app.open('/leave/balances');
  await app.see('Person 0');
  await scrollTo(app, 'Person 79');
  const title = await app.page.getByRole('switch', { name: /^Annual/ }).boundingBox();
  expect(title?.y).toBeGreaterThan(0);
});
