import { expect, it } from 'vitest';
import { askForSunday, openFactory } from '../support/teams';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
import { LAST_WEEK, openWeeklyWorkplace } from '../support/worked-week';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;
const LAST_WEEKS_GRID = `/timesheets?${new URLSearchParams(LAST_WEEK)}`;

const askForFriday = (employee) =>
  employee.call('createRequest', {
    body: {
      kind: 'missing_shift',
      startAt: '2026-03-13T09:00+03:00',
      endAt: '2026-03-13T17:00+03:00',
      reason: 'Flat battery',
    },
  });

it('steps every screen by the pay period, and can still show a calendar month', async () => {
  const { manager, employee } = await openPaidWorkplace(server);
  const app = await stage.as(manager, DESK);
  await app.tap('Setup');
  await app.tap('Pay periods and approval');
  await app.tap('Every two weeks');
  await app.type('First day of a period', '2026-03-09');
  await app.see('23 Mar – 5 Apr');
  await app.expectAccessible();
  await app.tap('Save');
  await app.dontSee('23 Mar – 5 Apr');

  await app.tap('Reports');
  await app.see('9 Mar – 22 Mar');
  await app.tap('Previous period');
  await app.tap('Timesheets');
  await app.see('23 Feb – 8 Mar', 'Check 10 days');
  await app.dontSee('Approve');
  await app.tap('Week');
  await app.see('23 Feb – 1 Mar');
  await app.tap('Choose dates');
  await app.tap('Last month');
  await app.see('February 2026');

  const phone = await stage.as(employee);
  await phone.tap('Month');
  await phone.see('9 Mar – 22 Mar');
});

it('closes a clean period of 18 people in six clicks, and an exception in one or two more', async () => {
  const { manager, employee, work, addShift, addPerson } = await openWeeklyWorkplace(server);
  const others = [];
  while (others.length < 17) others.push(await addPerson(`Person ${others.length + 10}`));
  const [stayedLate] = others;
  const days = ['02', '03', '04', '05', '06', '09', '10', '11', '12'];
  await Promise.all([employee, ...others].map((person) => work(days, person)));
  await Promise.all(others.slice(2).map((person) => work(['13'], person)));
  await addShift('03-13T09:00', '03-13T20:00', stayedLate);
  await askForFriday(employee);

  const app = await stage.as(manager, DESK);
  async function clicksToClose(lastDay, untilApproval) {
    await app.open('/');
    await app.page.evaluate(() => {
      window.clicks = 0;
      addEventListener('pointerup', () => window.clicks++, true);
    });
    await app.tap('Timesheets');
    await untilApproval();
    for (const label of ['Approve the 18 that are ready', `Lock through ${lastDay} Mar`, 'Lock'])
      await app.tap(label);
    const { name, bytes } = await app.takeFile('Share file');
    expect(name).toMatch(new RegExp(`^payroll-summary-.*${lastDay}.csv`));
    expect(bytes.toString()).toContain('Person 26');
    return app.page.evaluate(() => window.clicks);
  }

  // A company's first period is the dearest, since the grid opens on today's until one is locked.
  server.clock.set(inIstanbul('03-09T08:00'));
  expect(await clicksToClose(8, () => app.tap('Previous period'))).toBe(6);

  server.clock.set(inIstanbul('03-17T08:00'));
  const withThreeExceptions = await clicksToClose(15, async () => {
    await app.tap('Check 3 days');
    await app.see(/Flat battery/);
    await app.tap('Approve');
    await app.see('3 h more than was planned.');
    await app.tap('Accept, and go to the next');
    await app.see('They were due, and have neither work nor leave.');
    await app.tap('Sick');
    await app.dontSee('Friday 13 March');
  });
  expect(withThreeExceptions).toBe(9);
});

it('goes from one exception to the next, and says when an approval has come off', async () => {
  const { manager, employee, work, addShift, addPerson, moveEnd, lock } =
    await openWeeklyWorkplace(server);
  const can = await addPerson('Can');
  const [monday] = await work(['09', '10', '11', '12']);
  await work(['09', '10', '11', '12'], can);
  await addShift('03-13T09:00', '03-13T20:00', can);
  await askForFriday(employee);
  await lock('2026-03-08');

  const app = await stage.as(manager, DESK);
  await app.tap('Timesheets');
  await app.tap('Check 2 days');
  await app.see(/Flat battery/);
  await app.expectAccessible();
  await app.tap('Approve');
  await app.see('Far from the rota', '09:00–20:00');
  await app.tap('Accept');
  await app.tap('Approve the 2 that are ready');
  await app.see('2 of 2');
  expect((await manager.call('getReview')).items).toEqual([]);

  await lock(LAST_WEEK.to);
  await lock('2026-03-08');
  await moveEnd(monday, '03-09T17:30');
  await app.page.reload();
  const { keyboard } = app.page;
  await app.see('Check 1 day');
  await app.page.getByRole('grid').focus();
  for (const key of ['ArrowDown', 'ArrowRight', 'Enter']) await keyboard.press(key);
  await app.page.getByRole('region', { name: 'Can' }).getByText('Tuesday 10 March').waitFor();
  for (const key of ['ArrowUp', 'ArrowLeft']) await keyboard.press(key);
  await app.see(/^Meral Yılmaz approved 8 h on .* That approval has come off/);
  await keyboard.press('Escape');
  await app.dontSee('Monday 9 March');

  await app.tap('Lock');
  await app.see(
    '1 person differs from the earlier lock',
    /^9 Mar · .*0 min → 30 min, \+₺75.00$/,
    /^The hours of 1 person changed after/,
  );
});

it('shows a phone one person at a time, and lets an employee confirm', async () => {
  const { manager, employee, work, rowOf } = await openWeeklyWorkplace(server, {
    asksConfirmation: true,
  });
  await work(['09', '10', '11', '12']);
  const hers = await stage.as(employee);
  await hers.tap('Month');
  await hers.tap('Previous period');
  await hers.tap('Confirm my hours');
  await hers.see('Confirmed by Ayşe');

  const app = await stage.as(manager);
  await app.tap('Reports');
  await app.tap('Previous period');
  await app.tap('Timesheets');
  await app.tap('1 to check');
  await app.see('Confirmed by the employee');
  await app.tap('Fri 13');
  await app.tap('Add the shift');
  await app.tap('Back');
  await app.tap('Accept');
  await app.tap('Approve the 1 that is ready');
  await app.see('Approved');
  await app.expectAccessible();
  expect(await rowOf()).toMatchObject({ approval: 'signed', confirmation: 'signed' });
});

it("shows a supervisor their team's grid with no pay, lock or file", async () => {
  server.clock.set(inIstanbul('03-09T08:00'));
  const { supervisor, employee } = await openFactory(server);
  server.clock.set(inIstanbul('03-17T08:00'));
  await askForSunday(employee);
  const app = await stage.as(supervisor, DESK);
  await app.open(LAST_WEEKS_GRID);
  await app.page.getByLabel(/Request$/).click();
  await app.see(/Stocktake/, 'Decline');
  expect(await app.page.locator('main:visible').last().innerText()).not.toMatch(
    /₺|Can\b|Lock|File/,
  );
});
