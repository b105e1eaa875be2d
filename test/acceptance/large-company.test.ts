import { expect, it } from 'vitest';
import { addCrowd } from '../support/crowd';
import { fillGate } from '../support/full-gate';
import { openPaidWorkplace } from '../support/paid-workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

it('shows that a lock waits for its turn, and then its outcome', async () => {
  const { manager, addShift, report } = await openPaidWorkplace(server);
  await addShift('02-10T09:00', '02-10T17:00');
  const app = await stage.as(manager);
  await app.open('/reports?month=2026-02');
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

it('counts and finds everyone in Team and Live, though it fetches only a page', async () => {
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

  const page = (query) => manager.call('listMembers', { query: { limit: 600, ...query } });
  const first = await page({});
  const second = await page({ cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual((await manager.call('listMembers')).items);
  expect(second).toMatchObject({ nextCursor: null, summary: { active: 1102, withoutRate: 1100 } });
});
