import { expect, it } from 'vitest';
import { weekOfHours } from '../support/working-hours';
import { openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;
const unreadDots = (app) =>
  app.page.getByRole('button').getByRole('img', { name: 'Unread' }).count();

it('shows a published announcement as unread until the employee opens it', async () => {
  const { manager, employee } = await openWorkplace(server);
  const desk = await stage.as(manager);
  await desk.tap('Inbox');
  await desk.tap('New announcement');
  const title = 'Closed'.padEnd(80, 'd');
  await desk.type('Title', title);
  await desk.type('Message', '<b>Happy Bayram</b>');
  await desk.expectAccessible();
  await desk.tap('Publish');
  await desk.see(/Not read yet$/);

  const app = await stage.as(employee);
  await app.tap('Messages, 1 new');
  await app.see('<b>Happy Bayram</b>');
  expect(await unreadDots(app)).toBe(1);
  await app.expectAccessible();
  expect((await app.page.getByText(title).boundingBox()).width).toBeLessThan(390);
  await app.tap(title);
  await expect.poll(() => unreadDots(app)).toBe(0);
  await app.page.getByRole('tab', { name: 'Messages', exact: true }).waitFor();
});

it('finds an old issue, changes it, filters by status and keeps the list offline', async () => {
  const { manager, employee } = await openWorkplace(server);
  const report = (title) => employee.call('reportIssue', { body: { title, body: 'Please look' } });
  await report('Kırık sandalye');
  for (let number = 1; number <= 50; number++) await report(`Lamp ${number}`);

  const app = await stage.as(manager);
  await app.tap('Inbox, 51 new');
  await app.type('Search', 'kirik');
  await app.see('Kırık sandalye');
  await app.expectAccessible();
  await app.tap('Mark in progress');
  await app.see('In progress');

  await app.tap('Clear the search');
  await app.tap('Show: All issues');
  await app.tap('In progress');
  await app.dontSee('Lamp 50');
  await app.see('Kırık sandalye');
  await app.setOffline(true);
  await app.see('Last updated 09:00', 'Kırık sandalye');
});

it('clears the badge once alerts are seen, and leads from one to its screen', async () => {
  const { manager, employee } = await openWorkplace(server);
  await manager.call('setSchedule', { body: { from: '2026-03-23', days: weekOfHours() } });

  const app = await stage.as(employee);
  await app.tap('Messages, 1 new');
  await app.tap('Alerts');
  await app.page.getByRole('tab', { name: 'Messages', exact: true }).waitFor();
  await app.expectAccessible();
  await app.tap('Your working hours have changed from 23 March on');
  await app.page.waitForURL('/app/my-schedule');
});
