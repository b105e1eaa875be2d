import { expect, it } from 'vitest';
import { openPaidWorkplace } from '../support/paid-workplace';
import { openWorkplace } from '../support/workplace';
import { BrowserDriver } from './browser/browser-driver';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

/** The address, and the entry that is lit in the side bar. */
async function expectAt({ page }, path, section) {
  await expect.poll(() => page.url().split('/app')[1], { timeout: 10_000 }).toBe(path);
  await page.getByRole('navigation').getByRole('tab', { name: section, selected: true }).waitFor();
}

const keptOn = ({ page }) => page.evaluate(() => JSON.stringify(sessionStorage));

it('retraces every step through the side bar, before and after a reload', async () => {
  const { manager, employee, zone } = await openWorkplace(stage.server);
  const app = await stage.as(manager, DESK);
  const steps = [
    ['Review', '/review', 'Review'],
    ['Reports', '/reports', 'Reports'],
    ['Team', '/team', 'Team'],
    ['Ayşe', `/team/${employee.memberId}`, 'Team'],
    ['Rota', '/rota', 'Rota'],
    ['Setup', '/setup', 'Setup'],
    ['Zones', '/setup/zones', 'Setup'],
  ];
  for (const [label, path, section] of steps) {
    await app.tap(label);
    await expectAt(app, path, section);
  }
  await app.page.reload();
  for (const [, path, section] of steps.toReversed()) {
    await expectAt(app, path, section);
    await app.page.goBack();
  }
  await expectAt(app, '/live', 'Live');
  for (const [, path, section] of steps) {
    await app.page.goForward();
    await expectAt(app, path, section);
  }
  await app.tap('Back');
  await expectAt(app, '/setup', 'Setup');
  await app.page.goBack();
  await expectAt(app, '/rota', 'Rota');
  await app.dontSee('Zones');
  await app.expectAccessible();

  await app.open(`/setup/zone/${zone.id}`);
  await app.tap('Back');
  await expectAt(app, '/setup/zones', 'Setup');
  await app.open(`/team/${employee.memberId}/rates`);
  await app.tap('Back');
  await expectAt(app, `/team/${employee.memberId}`, 'Team');
});

it('follows a Back that is pressed while the app is opening, and loses no step', async () => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager, DESK);
  await app.tap('Team');
  await expectAt(app, '/team', 'Team');
  await app.tap('Rota');
  await expectAt(app, '/rota', 'Rota');
  await app.page.addInitScript(() => {
    Object.defineProperty(history, 'state', {
      configurable: true,
      get() {
        delete history.state;
        history.back();
        return history.state;
      },
    });
  });
  await app.page.reload();
  await expectAt(app, '/team', 'Team');
  await app.page.goForward();
  await expectAt(app, '/rota', 'Rota');
});

it('keeps the month and the week from screen to screen', async () => {
  const { manager, employee, addShift } = await openPaidWorkplace(stage.server);
  await addShift('02-10T09:00', '02-10T17:00');
  const app = await stage.as(manager, DESK);
  await app.tap('Reports');
  await app.tap('Previous month');
  await app.tap('Review');
  await expectAt(app, '/review?month=2026-02', 'Review');
  await app.tap('Team');
  await expectAt(app, '/team', 'Team');
  await app.page.reload();
  await app.tap('Rota');
  await app.tap('Next week');
  await app.tap('Reports');
  await app.see('February 2026');
  await app.tap('Ayşe');
  await app.page.waitForURL(/timesheet/);
  await app.page.reload();
  await app.tap('Back');
  await expectAt(app, '/reports?month=2026-02', 'Reports');
  await app.tap('Rota');
  await app.tap('Next week');
  await app.tap('Team');
  await app.tap('Rota');
  await expectAt(app, '/rota?date=2026-03-23', 'Rota');

  const phone = await stage.as(employee);
  await phone.tap('Month');
  await phone.tap('Previous month');
  await phone.tap('Today');
  await phone.page.waitForURL('/app/today');
  await phone.tap('Month');
  await expectAt(phone, '/month?month=2026-02', 'Month');
});

it("closes one sheet for each of the browser's Backs, and asks before losing text", async () => {
  const { manager } = await openPaidWorkplace(stage.server);
  const app = await stage.as(manager, DESK);
  const expectSheets = (count) =>
    expect.poll(() => app.page.getByLabel('Close', { exact: true }).count()).toBe(count);
  await app.open('/reports');
  await app.tap('Choose dates');
  await app.tap('First day: open the calendar');
  await expectSheets(2);
  for (const left of [1, 0]) {
    await app.page.goBack();
    await expectSheets(left);
    await app.page.waitForFunction((depth) => history.state.depth === depth, left);
  }
  await expectAt(app, '/reports', 'Reports');

  await app.tap('Inbox');
  await app.tap('New announcement');
  await app.type('Title', 'Stocktaking');
  await app.page.goBack();
  await app.see('Leave without saving?');
  await app.page.waitForURL(/new-announcement/);
  await app.page.goBack();
  await expectSheets(0);
  await expectAt(app, '/inbox/new-announcement', 'Inbox');
  await app.page.goBack();
  await app.tap('Discard');
  await expectAt(app, '/inbox', 'Inbox');
  expect(await keptOn(app)).not.toContain('Stocktaking');
  await app.page.goBack();
  await expectAt(app, '/reports', 'Reports');
});

it('keeps an unsent message and new PINs through a reload, and no longer than needed', async () => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager);
  await app.tap('Inbox');
  await app.tap('New announcement');
  await app.type('Title', 'Stocktaking');
  await app.type('Message', 'On Friday');
  await app.see(/^9 \//);
  await app.page.reload();
  await app.see(/^9 \//);
  await app.page.reload();
  await app.tap('Publish');
  await app.see(/Not read yet/, 'Stocktaking', 'On Friday');
  await expect.poll(() => keptOn(app)).not.toContain('Stocktaking');

  await app.open('/setup/pins');
  await app.tap('Make PINs');
  const pin = await app.read(/^\d{4}$/);
  await app.page.reload();
  await app.see(pin);
  await app.page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await app.page.reload();
  await app.see('2 of 2');
  expect(await keptOn(app)).not.toContain('Ayşe');

  await app.tap('Everyone (2)');
  await app.tap('Make PINs');
  await app.tap('Replace all');
  await expect.poll(() => keptOn(app), { timeout: 10_000 }).toContain('Ayşe');
  const otherTab = new BrowserDriver(await app.page.context().newPage());
  await otherTab.open('/settings');
  expect(await keptOn(otherTab)).not.toContain('Ayşe');
  await otherTab.tap('Sign out');
  await otherTab.see('Sign out?');
  await otherTab.tap('Sign out');
  await expect.poll(() => keptOn(app), { timeout: 10_000 }).not.toContain('Ayşe');
});

it.each(['mouse', 'finger'])('lets a double tap by %s hit only one thing', async (pointer) => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager, { hasTouch: true });
  // With the clock stopped, the second tap is quick however long the screen takes to change.
  await app.page.evaluate(
    () =>
      void (performance.now = (
        (at) => () =>
          at
      )(performance.now())),
  );
  async function doubleTap(name, wordsBetween) {
    const { x, y } = await app.page.getByRole('button', { name, exact: true }).boundingBox();
    for (const clickCount of [1, 2]) {
      if (pointer === 'finger') await app.page.touchscreen.tap(x + 20, y + 20);
      else {
        await app.page.mouse.move(x + 20, y + 20);
        await app.page.mouse.down({ clickCount });
        await app.page.mouse.up({ clickCount });
      }
      await app.see(wordsBetween);
    }
  }

  await app.tap('Reports');
  await doubleTap('Previous month', /^(Febr|Jan)uary 2026$/);
  await app.see('January 2026');
  await doubleTap('Choose dates', 'Show these days');
  await app.tap('Close');
  await app.tap('Inbox');
  await doubleTap('New announcement', 'Publish');
  await app.type('Title', 'Hello');
  await app.see(/^5 \//);
  expect(await app.page.getByText('Fill this in.').count()).toBe(0);
});
