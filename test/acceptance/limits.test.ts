import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { openCafe, wednesday } from '../support/cafe';
import { givePin, PIN } from '../support/door';
import { openPaidWorkplace } from '../support/paid-workplace';
import { hours, rotaOf } from '../support/rota';
import { metresFromDepo } from '../support/workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

it("takes a place's limits, and sees the days that passed them", async () => {
  const { manager, employee, addShift } = await openPaidWorkplace(server);
  await manager.call('setPayRules', { body: { ...PRESETS.germany, from: '2026-03-01' } });
  await addShift('03-11T09:00', '03-11T23:30');
  await addShift('03-12T09:00', '03-12T17:00');

  const app = await stage.as(manager, DESK);
  await app.tap('Setup');
  await app.tap('None yet. See what is usual in Germany');
  await app.tap('Usual in Germany');
  await app.type('Most hours in a day', '25');
  await app.tap('Save limits');
  await app.see('Enter more than 0 and at most 24 hours, or leave it empty.');
  await app.type('Most hours in a day', '10:30');
  await app.expectAccessible();
  await app.tap('Save limits');
  await app.see('11 h rest · 10 h 30 min a day · 48 h a week · 6 days in a row');

  await app.open('/timesheets?from=2026-03-09&to=2026-03-15');
  await app.page
    .getByLabel(/Past a limit on working time/)
    .last()
    .click();
  await app.see('9 h 30 min rest (at least 11 h)');
  const phone = await stage.as(employee);
  await phone.tap('Month');
  await phone.see('9 h 30 min rest', '13 h 45 min in a day');
});

it("comes in on a holiday, and starts at the rota's job with no question or network", async () => {
  const cafe = await openCafe(server);
  const { manager, employee, barista, kitchen } = cafe;
  await givePin(cafe, employee.memberId);
  server.clock.set(wednesday('08:55'));
  const date = wednesday('09:00').slice(0, 10);
  await manager.call('addHoliday', { body: { date, name: 'Feast' } });
  const app = await stage.as(employee);
  await app.see('You are not expected today. If your team works on holidays, ask your manager.');

  const blocks = [
    hours('09:00-12:00', { jobId: kitchen }),
    hours('14:00-17:00', { jobId: barista }),
  ];
  await rotaOf(manager).draft({ memberId: employee.memberId, date, blocks });
  await manager.call('publishRota', { body: { from: date, to: date } });
  await app.standAt(metresFromDepo(40));
  await app.open('/today');
  await app.see('It is a holiday, and you are on the rota to work.');
  await app.setOffline(true);
  await app.tap('Start with location');
  await app.see('Kitchen', /is waiting$/);
  await app.setOffline(false);
  await app.dontSee(/is waiting$/);

  const door = await stage.as(manager, DESK);
  await door.open('/setup/displays');
  for (const label of ['Add a display', 'Get a pairing code', 'Kiosk']) await door.tap(label);
  await door.see('Kiosk PINs');
  for (const label of ['Use this device instead', 'Pair this device', 'No phone? Punch here'])
    await door.tap(label);
  for (const [time, action, told] of [
    ['12:00', 'End shift', /12:00/],
    ['13:58', 'Start shift', /13:58/],
  ]) {
    server.clock.set(wednesday(time));
    await door.tap('Ayşe');
    await door.page.keyboard.type(PIN);
    await door.tap(action);
    await door.see(told);
    await door.tap('Next person');
  }
  expect((await employee.call('getToday')).shifts).toMatchObject([
    { jobId: kitchen },
    { jobId: barista },
  ]);
});
