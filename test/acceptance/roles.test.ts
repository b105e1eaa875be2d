import { expect, it } from 'vitest';
import { march, openNineToFive } from '../support/mishaps';
import { askForSunday, openFactory } from '../support/teams';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

it("makes a team and its supervisor, whose open app then shows the team's hours and no pay", async () => {
  server.clock.set(march(17, '12:00'));
  const { manager, employee, hire } = await openNineToFive(server);
  const selim = await hire('Selim');
  await askForSunday(employee);
  await askForSunday(await hire('Can'));
  const phone = await stage.as(selim);

  const app = await stage.as(manager);
  await app.open('/setup/teams');
  await app.tap('Add a team');
  await app.type('Name', 'Assembly');
  await app.tap('Save');
  await app.see('0 people · no supervisor');
  await app.open(`/team/${employee.memberId}`);
  await app.tap('Team: No team');
  await app.tap('Assembly');
  await app.page.getByLabel('Team: Assembly').waitFor();
  await app.open(`/team/${selim.memberId}`);
  await app.tap('Make supervisor');
  await app.tap('Assembly');
  await app.expectAccessible();
  await app.tap('Save');
  await app.see('Supervisor');

  await phone.tap('Month');
  await phone.tap('Live');
  await phone.see('1 item needs review');
  await phone.tap('Review');
  await phone.see(/Stocktake/);
  const shown = () => phone.page.locator('main:visible').last().innerText();
  expect(await shown()).not.toMatch(/₺|\brate\b|Can\b/i);
  await selim.call('approveRequest', {
    params: (await selim.call('getReview')).items[0],
    body: {},
  });
  await phone.open(`/timesheet/${employee.memberId}?date=2026-03-15`);
  await phone.see(/10:00/);
  expect(await shown()).not.toMatch(/₺|\brate\b/i);
  await phone.open('/reports');
  await phone.see('Ayşe');
  expect(await shown()).not.toMatch(/₺|\brate\b|CSV/i);
});

it('adds someone to the team whose list is open', async () => {
  const { manager, paint } = await openFactory(server);
  const app = await stage.as(manager);
  await app.open(`/team?team=${paint.id}`);
  await app.tap('Add a person');
  await app.type('Name', 'Hasan');
  await app.tap('Add');
  await app.see('Hasan');
  const { items } = await manager.call('listMembers', { query: { teamId: paint.id } });
  expect(items.map(({ displayName }) => displayName)).toEqual(['Can', 'Hasan']);
});

it("keeps an accountant's team in the address", async () => {
  server.clock.set(march(17, '12:00'));
  const { accountant, paint } = await openFactory(server);
  const app = await stage.as(accountant);
  await app.see('Ayşe');
  await app.tap('Team: All teams');
  await app.tap('Paint');
  await expect.poll(() => app.page.url()).toContain(`team=${paint.id}`);
  await app.page.reload();
  await app.see('Can', 'Paint');
  expect(await app.page.getByText('Ayşe').count()).toBe(0);
  await app.expectAccessible();
});
