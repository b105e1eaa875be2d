import { expect, it } from 'vitest';
import { addCrowd } from '../support/crowd';
import { fillGate } from '../support/full-gate';
import { openPaidWorkplace } from '../support/paid-workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

/** A long list draws its rows only as they come near. */
async function scrollTo({ page }, text) {
  await page.mouse.move(300, 600);
  const target = page.getByText(text, { exact: true }).filter({ visible: true });
  while ((await target.count()) === 0) await page.mouse.wheel(0, 100_000);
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

it('counts and finds everyone in Team, Live and the pickers, though it fetches only a page', async () => {
  const { manager, company } = await openPaidWorkplace(server);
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

  await app.open('/leave/enter');
  await app.tap('All 1,102 people');
  await app.see(/^Continue with 1,?102 people/);

  await app.open('/audit');
  await app.tap('Person: Everyone');
  await app.type('Search', 'person 1097');
  await app.tap('Person 1097');
  await app.page.getByRole('button', { name: 'Person: Person 1097' }).waitFor();
});
