import { expect, it } from 'vitest';
import { CAFE_SHIFTS, CAFE_WEEK, NEXT_MONDAY, openBayBeans } from '../support/bay-beans';
import { scheduleAlertsOf } from '../support/rota';
import type { BrowserDriver } from './browser/browser-driver';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const TALL_DESK = { viewport: { width: 1440, height: 1200 }, locale: 'en-US' };
const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6];

/** Typed hours, a named shift, a day off, a move, and a copy to someone else. */
const AFTER_FIVE_CHANGES = {
  ...CAFE_WEEK,
  'Ava Lopez': '?412...',
  'Ben Chen': '2....33',
  'Cara Diaz': '.3.4.44',
  'Dev Patel': '.344.1.',
};

const rowOf = ({ page }: BrowserDriver, name: string) =>
  page.locator('[role=row]', { hasText: name });
const cellOf = (app: BrowserDriver, name: string, day: number) =>
  rowOf(app, name).locator('[role=gridcell]').nth(day);

/** Counts each click, drag and filled field, and each entry in a cell with the key that ends it. */
function counting(app: BrowserDriver) {
  const counted =
    (act) =>
    (...args) => (user.actions++, act(...args));
  const user = {
    actions: 0,
    tap: counted((label) => app.tap(label)),
    pickBrush: counted((name) => app.page.getByRole('checkbox', { name }).click()),
    fill: counted((label, text) => app.type(label, text)),
    click: counted((name, day) => cellOf(app, name, day).click()),
    press: counted((key) => app.page.keyboard.press(key)),
    enter: counted((text) => app.page.keyboard.type(`${text}\n`)),
    drag: counted(async (from, to, held?) => {
      await cellOf(app, ...from).hover();
      await app.page.mouse.down();
      await cellOf(app, ...to).hover();
      if (held) await app.page.keyboard.down(held);
      await app.page.mouse.up();
      if (held) await app.page.keyboard.up(held);
    }),
  };
  return user;
}

async function openNextWeek(person, device: object = TALL_DESK) {
  const app = await stage.as(person, device);
  await app.open(`/rota?date=${NEXT_MONDAY}`);
  await app.see('Ava Lopez');
  return app;
}

async function openCopiedWeek() {
  const cafe = await openBayBeans(stage.server);
  await cafe.publishThisWeek();
  await cafe.manager.call('copyRota', { body: { from: '2026-03-16', to: NEXT_MONDAY } });
  return cafe;
}

it("copies a café's week, makes five changes and publishes, in 20 actions or fewer", async () => {
  const { manager, employee, ids, publishThisWeek, nextWeek } = await openBayBeans(stage.server);
  await publishThisWeek();
  const leave = { from: '2026-03-28', to: '2026-03-29', kind: 'leave' };
  await manager.call('setAbsence', { params: { id: ids['Rae Sims'] }, body: leave });
  const toldBefore = await scheduleAlertsOf(stage.server, employee);
  const app = await stage.as(manager, TALL_DESK);
  const user = counting(app);

  await user.tap('Rota');
  await user.tap('Next week');
  await app.see('0 h');
  await user.tap('Copy last week');
  await app.see(
    'Copied last week: 70 days drafted',
    'Skipped for leave: Rae Sims (Sat 28, Sun 29)',
  );
  await user.click('Ava Lopez', MON);
  await user.enter('9a-5p');
  await user.click('Ava Lopez', TUE);
  await user.enter('4');
  await user.click('Ben Chen', TUE);
  await user.press('Delete');
  await user.drag(['Cara Diaz', MON], ['Cara Diaz', TUE]);
  await user.drag(['Cara Diaz', TUE], ['Dev Patel', TUE], 'Control');
  await app.see('9.5 h rest', '2 warnings');
  await expect.poll(() => rowOf(app, 'Ben Chen').innerText()).toContain('15 h · $300');
  await cellOf(app, 'Dev Patel', WED).click();
  await app.see(
    '7 h · $160.00',
    "No meal break in 7 h. One was due within 5 h. That adds an hour's pay, $20.00.",
  );
  await app.expectAccessible();

  await user.tap('Publish 69 changes');
  await app.see('Wed 25: 9 h 30 min rest (at least 11 h)', /^Mon 23: Off → 9a–5p · Barista · Depo/);
  await app.expectAccessible();
  await user.tap('Publish');
  await app.see(/^Published\. /);

  expect(user.actions).toBeLessThanOrEqual(20);
  expect(await nextWeek()).toEqual({ ...AFTER_FIVE_CHANGES, 'Rae Sims': '4...2..' });
  expect(await scheduleAlertsOf(stage.server, employee)).toHaveLength(toldBefore.length + 1);
});

it('builds that week from nothing in 100 actions or fewer', async () => {
  const { manager, nextWeek } = await openBayBeans(stage.server);
  const app = await stage.as(manager, TALL_DESK);
  const user = counting(app);

  await user.tap('Rota');
  await user.tap('Next week');
  await user.tap('Name your usual shifts');
  for (const [index, { name, start, end }] of CAFE_SHIFTS.entries()) {
    await user.fill(`Name ${index + 1}`, name);
    await user.fill(`Hours ${index + 1}`, `${start}-${end}`);
  }
  await app.expectAccessible();
  await user.tap('Save');
  await app.dontSee('Add a shift');
  for (const [index, { name: shift }] of CAFE_SHIFTS.entries()) {
    await user.pickBrush(shift);
    for (const [name, week] of Object.entries(CAFE_WEEK))
      for (const { 0: run, index: day } of week.matchAll(new RegExp(`${index + 1}+`, 'g')))
        await (run.length > 1
          ? user.drag([name, day], [name, day + run.length - 1])
          : user.click(name, day));
  }
  await user.tap('Publish 72 changes');
  await user.tap('Publish');
  await app.see(/^Published\. /);

  expect(user.actions).toBeLessThanOrEqual(100);
  expect(await nextWeek()).toEqual(CAFE_WEEK);
});

it('makes the five changes, pastes a range, undoes it and publishes by keyboard alone', async () => {
  const { manager, nextWeek } = await openCopiedWeek();
  const app = await openNextWeek(manager);
  const { keyboard } = app.page;
  const press = async (keys: string) => {
    for (const key of keys.split(' ')) await keyboard.press(key);
  };
  async function tabTo(target, key = 'Tab') {
    for (
      let left = 40;
      !(await target.evaluate((node) => node === document.activeElement));
      left--
    ) {
      expect(left).toBeGreaterThan(0);
      await press(key);
    }
  }

  await tabTo(app.page.getByRole('grid'));
  await press('ArrowDown');
  await keyboard.type('2-9\n');
  await app.see(/^Morning or afternoon\?/);
  await press('Escape');
  await keyboard.type('9.30-17');
  await press('Tab 4 ArrowDown Delete');
  await press('ArrowDown ArrowLeft Control+x ArrowRight Control+v Control+c ArrowDown Control+v');
  await expect.poll(() => nextWeek('drafted')).toEqual(AFTER_FIVE_CHANGES);

  await press('Shift+ArrowRight Shift+ArrowDown Control+c ArrowDown ArrowRight Control+v');
  const pasted = { 'Fay Kim': '2..3433', 'Gus Ortiz': '..311.4' };
  await expect.poll(() => nextWeek('drafted')).toEqual({ ...AFTER_FIVE_CHANGES, ...pasted });
  await press('Control+z Control+y Control+z');

  await tabTo(app.page.getByLabel('Publish 71 changes'), 'Shift+Tab');
  await press('Enter');
  await tabTo(app.page.getByLabel('Publish', { exact: true }));
  await press('Enter');
  await app.see(/^Published\. /);
  expect(await nextWeek()).toEqual(AFTER_FIVE_CHANGES);
});

it("keeps edits through a lost reply, a lost network and a reload, and overwrites nobody's", async () => {
  const { manager, ids, nextWeek } = await openCopiedWeek();
  const app = await openNextWeek(manager);
  const user = counting(app);
  const enter = async (name, day, text) => {
    await user.click(name, day);
    await user.enter(text);
  };

  // The app tries again as soon as any other request is answered, so every reply is lost for a while.
  let lost: 'replies' | 'requests' | null = 'replies';
  await app.page.route('/rota/draft', async (route) => {
    if (!lost) return route.fallback();
    if (lost === 'replies') await route.fetch();
    await route.abort();
  });
  await enter('Ava Lopez', FRI, 'mid');
  await app.see('1 change is waiting to be saved');
  lost = null;
  await enter('Ava Lopez', FRI, 'close');
  await app.dontSee(/waiting to be saved$/);
  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Ava Lopez': '11124..' });

  lost = 'requests';
  await enter('Ava Lopez', SAT, '3');
  await enter('Ben Chen', WED, '4');
  await app.see('2 changes are waiting to be saved');
  const theirs = { memberId: ids['Ben Chen'], date: '2026-03-25', blocks: [CAFE_SHIFTS[1]] };
  await manager.call('saveRotaDraft', { body: { days: [theirs] } });
  await app.page.reload();
  await app.see('2 changes are waiting to be saved');
  lost = null;
  await app.setOffline(true);
  await app.setOffline(false);

  await app.see('Ben Chen, Wed 25: yours 2–9p, now 7a–12p');
  expect(await nextWeek('drafted')).toMatchObject({
    'Ava Lopez': '111243.',
    'Ben Chen': '222..33',
  });
  await app.tap('Use mine');
  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Ben Chen': '224..33' });

  await app.tap(/^Publish \d+/);
  await app.tap('Discard the drafts');
  await app.tap('Discard the drafts');
  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Ben Chen': '.......' });
  await app.tap('Undo');
  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Ben Chen': '224..33' });

  await user.drag(['Eli Ross', SUN], ['Open shifts', SUN]);
  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Eli Ross': '111....' });
  await expect.poll(() => rowOf(app, 'Open shifts').innerText()).toContain('7a–12p');
  await user.drag(['Open shifts', SUN], ['Ava Lopez', SUN]);
  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Ava Lopez': '1112432' });

  await user.click('Ava Lopez', THU);
  await app.tap('See a day by the hour');
  await app.page.getByLabel(/^People at work\. 6:00.AM: 2, 7:00.AM: 5,/).waitFor();
  await app.expectAccessible();
});

it('lets a supervisor paint, annotate and move a shift by taps on a phone, and shows no money', async () => {
  const { manager, employee, ids, teams, jobs, nextWeek } = await openCopiedWeek();
  const body = { role: 'supervisor', supervises: [teams[0]] };
  await manager.call('updateMember', { params: { id: employee.memberId }, body });
  const app = await openNextWeek(employee, { hasTouch: true, isMobile: true });

  await app.tap(/^Ava Lopez, Mon 23/);
  await app.see('Ask a manager to change your own hours.');
  await app.tap('Close');
  await app.tap(/^Dev Patel, Mon 23/);
  await app.tap('Midday');
  await app.tap(/^Dev Patel, Mon 23: 12–17/);
  await app.tap('Job: Barista');
  await app.tap('Cook');
  await app.tap('Break and note');
  await app.type('Note', 'Stocktake');
  await app.tap('Save');
  await app.tap('Dev Patel');
  await app.tap(/^Mon 23/);
  await app.expectAccessible();
  await app.tap('Move');
  await app.tap('Sun 29: Off');
  await app.expectAccessible();

  await expect.poll(() => nextWeek('drafted')).toMatchObject({ 'Dev Patel': '.444.13' });
  const { members, distinctDays } = await manager.call('getRota', { query: { from: NEXT_MONDAY } });
  const { drafts } = members.find(({ id }) => id === ids['Dev Patel']);
  expect(distinctDays[drafts[SUN]].blocks).toMatchObject([{ jobId: jobs[1], note: 'Stocktake' }]);
  expect(await app.page.locator('main:visible').innerText()).not.toContain('$');

  // The drafts of her own days wait for a manager.
  await app.tap(/^Publish/);
  await app.page.getByRole('dialog').getByLabel('Publish', { exact: true }).click();
  await app.see(/^Published\. /);
  expect(await nextWeek()).toMatchObject({ 'Ava Lopez': '.......', 'Dev Patel': '.444.13' });
});

it("spares a sick day's hours, warns past the week's edge, and has several work a holiday", async () => {
  const { manager, ids, jobs, nextWeek } = await openCopiedWeek();
  await manager.call('publishRota', { body: { from: NEXT_MONDAY, to: '2026-03-29' } });
  const sick = { from: NEXT_MONDAY, to: NEXT_MONDAY, kind: 'sick' };
  await manager.call('setAbsence', { params: { id: ids['Cara Diaz'] }, body: sick });
  await manager.call('addHoliday', { body: { date: '2026-03-25', name: 'Feast' } });
  await manager.call('changeDay', {
    params: { id: ids['Dev Patel'], date: '2026-03-30' },
    body: { blocks: [CAFE_SHIFTS[0]] },
  });
  const app = await openNextWeek(manager);
  const user = counting(app);

  await user.drag(['Cara Diaz', MON], ['Dev Patel', MON]);
  await user.click('Dev Patel', SUN);
  await user.enter('4');
  await user.click('Dev Patel', WED);
  await user.press('Shift+ArrowDown');
  await app.tap('Comes in on the holiday');
  await app.tap('Publish 4 changes');
  await app.see(/Mon 30: 9 h 30 min rest \(at least 11 h\)$/);
  await app.tap('Publish');
  await app.see(/^Published\. /);
  expect(await nextWeek()).toMatchObject({ 'Cara Diaz': '3..4.44', 'Dev Patel': '3444.14' });

  const memberId = ids['Ben Chen'];
  await app.open(`/missing-shift/2026-03-16?memberId=${memberId}&start=07:00&end=12:00`);
  await app.see('As scheduled');
  await app.type('Reason', 'From paper');
  await app.tap('Add shift');
  await app.see('Shift added');
  const { items } = await manager.call('listShifts', { query: { month: '2026-03', memberId } });
  expect(items).toMatchObject([{ jobId: jobs[0] }]);
});
