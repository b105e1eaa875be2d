import { expect, it } from 'vitest';
import { givePin, PIN } from '../support/door';
import { openPaidWorkplace } from '../support/paid-workplace';
import { untilOffShift } from '../support/until-off-shift';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { openKiosk } from './browser/open-kiosk';
import { stageForFile } from './browser/stage-for-file';

// Chromium, made to keep the rules that Safari has on an iPhone or iPad.

const stage = await stageForFile();

it('goes on locating and scanning when each load says "prompt", until the person refuses', async () => {
  const { employee, currentQr } = await openWorkplace(stage.server);
  const app = await stage.as(employee);
  await app.page.addInitScript(() => {
    navigator.permissions.query = async () => Object.assign(new EventTarget(), { state: 'prompt' });
  });
  await app.standAt(metresFromDepo(40));
  await app.open('/today');
  await app.tap('Continue');
  await app.see('Start with location');
  await app.scan('Scan QR to start', await currentQr());
  await app.tap('Continue');
  await app.see('On shift · Depo');

  await app.open('/today');
  await app.see('On shift · Depo');
  await app.standAt(metresFromDepo(900));
  let step: Promise<unknown> = Promise.resolve();
  const walking = setInterval(
    () => (step = Promise.all([step, app.standAt(metresFromDepo(900 + Math.random()))])),
    500,
  );
  const ended = await untilOffShift(employee).finally(() => clearInterval(walking));
  expect(ended).toMatchObject({ endMethod: 'auto_exit' });

  // A step that is still under way would grant the permission again.
  await step;
  await app.denyLocation();
  await app.open('/scan');
  await app.tap("I'm arriving at work");
  await app.see('Location permission is needed');
});

it('prints a timesheet and nothing of the app, and picks a file from an input in the page', async () => {
  const { manager, employee, addShift } = await openPaidWorkplace(stage.server);
  await addShift('03-16T09:00', '03-16T18:30');
  const app = await stage.as(manager, { colorScheme: 'dark' });
  const { page } = app;
  await app.open(`/timesheet/${employee.memberId}`);
  const printout = await app.print('Print');
  expect(await page.evaluate(() => window.printedAs)).toMatch(/^Timesheet/);
  const name = printout.locator('h1');
  expect(await name.isVisible()).toBe(false);
  await page.emulateMedia({ media: 'print' });
  expect([await name.isVisible(), await page.locator('#root').isVisible()]).toEqual([true, false]);
  expect(await name.evaluate((node) => getComputedStyle(node).color)).toBe('rgb(0, 0, 0)');
  await page.emulateMedia({ media: 'screen' });
  await page.keyboard.press('Shift');
  expect(await name.count()).toBe(0);

  await app.open('/team/import');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(/^Choose a/)]);
  expect(await chooser.element().evaluate((input) => input.isConnected)).toBe(true);
});

it('asks for the tap that a wake lock needs, and fits the PIN pad on a phone on its side', async () => {
  const workplace = await openWorkplace(stage.server);
  await workplace.manager.call('updateCompany', { body: { allowBreaks: true } });
  await givePin(workplace, workplace.employee.memberId);
  const app = await stage.freshInstall({ viewport: { width: 667, height: 320 } });
  await openKiosk(app, workplace);
  await app.page.addInitScript(() => {
    addEventListener('pointerdown', () => (window.isTapped = true));
    navigator.wakeLock.request = async () => {
      if (!window.isTapped) throw new DOMException('Permission was denied', 'NotAllowedError');
      return (window.lock = { released: false, release() {} });
    };
  });
  await app.open('/door');
  await app.see('Tap the screen once to keep it on');
  await app.tap('No phone? Punch here');
  await app.page.waitForFunction(() => window.lock);
  await app.tap('Ayşe');

  for (const [width, height] of [
    [962, 520],
    [844, 390],
    [568, 320],
  ]) {
    await app.page.setViewportSize({ width, height });
    const cutOff = () =>
      app.page.getByRole('button').evaluateAll(
        (buttons) =>
          new Promise((resolve) => {
            const observer = new IntersectionObserver((entries) =>
              resolve(
                entries
                  .filter((entry) => entry.intersectionRatio < 0.99)
                  .map(({ target }) => target.textContent),
              ),
            );
            for (const button of buttons) observer.observe(button);
          }),
      );
    await expect.poll(cutOff).toEqual([]);
  }
  for (const digit of PIN) await app.tap(digit);
  await app.tap('Start shift');
  await app.see('Started at 09:00');
});
