import { expect, it, vi } from 'vitest';
import { hours, openCounter } from '../support/cover';
import { startsInWeek } from '../support/rota';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;
const [TODAY, WED, THU, FRI] = [17, 18, 19, 20].map((day) => `2026-03-${day}`);

it('covers a sick call on a phone in six taps or fewer', async () => {
  const { manager, ayse, ben, cara, roster } = await openCounter(server);
  await roster(ayse, TODAY, hours('12-16'));
  await roster(ben, TODAY, hours('11-13'));

  const phone = await stage.as(manager);
  const taps = vi.spyOn(phone, 'tap');
  await phone.tap('Rota');
  await phone.tap(/^Ayşe, /);
  await phone.tap('Off sick');
  await phone.see('Cover for Ayşe', '2 free');
  await phone.tap('Find cover');
  await phone.see('4 h × $15.00', '$60.00', '$120.00');
  await phone.expectAccessible();
  await phone.tap('Give to Cara');
  await phone.see('Given to Cara');
  expect(taps.mock.calls.length).toBeLessThanOrEqual(6);

  expect(await startsInWeek(manager, cara, TODAY)).toMatch(/^12:00 off/);
  expect((await cara.call('listAlerts')).items).toMatchObject([{ kind: 'schedule_changed' }]);
  expect((await ayse.call('getMySchedule')).days[0]).toMatchObject({
    absence: 'sick',
    blocks: [hours('12-16')],
  });

  await phone.tap(/^Ben, /);
  await phone.tap('Off sick');
  await phone.see('Cover for Ben');
  await phone.tap('Find cover');
  await phone.tap('Edit');
  await phone.type('Start', '12');
  await phone.tap('Save');
  await phone.see('1 h × $30.00');
});

it("opens a leaver's shifts, offers one and fills them all, at a desk", async () => {
  const { manager, ayse, ben, cara, roster } = await openCounter(server);
  await roster(ayse, [WED, THU], hours('9-17'));
  const openTo = async (person) =>
    (await person.call('listOpenShifts')).items.map(({ date }) => date);

  const desk = await stage.as(manager, DESK);
  await desk.open(`/team/${ayse.memberId}`);
  await desk.tap('Remove from company');
  await desk.see('Remove Ayşe?');
  await desk.tap('Remove from company');
  await desk.see('Cover for Ayşe', /^Their leaving uncovers 2 shifts/);
  await desk.tap('Find cover');
  await desk.see('Not offered yet');
  expect(await openTo(ben)).toEqual([]);

  await desk.open('/rota');
  await desk.see('2 open shifts are not offered yet');
  await desk.page
    .getByRole('img', { name: /^09–17/ })
    .first()
    .click();
  await desk.tap('Offer to the team');
  await desk.see('Offered to everyone who is free', 'Publish 1 change');
  expect(await openTo(ben)).toEqual([WED]);
  await desk.tap('Fill all open shifts');
  await desk.tap('Publish 2 changes');
  await desk.tap('Publish');
  await desk.see(/^Published\. /);
  expect(await startsInWeek(manager, cara, WED)).toMatch(/^09:00 09:00 off/);
});

it('offers cover on the page of someone who deleted their account', async () => {
  const { manager, ayse, roster } = await openCounter(server);
  await roster(ayse, [WED, THU], hours('9-17'));
  await ayse.call('deleteAccount');

  const app = await stage.as(manager);
  await app.open(`/team/${ayse.memberId}`);
  await app.tap('Find cover');
  await app.see('Cover for Former employee', /^Their leaving uncovers 2 shifts/);
});

it('lets an employee swap, take a shift, say when they cannot work and add a calendar', async () => {
  const { manager, ayse, ben, selim, zone, roster, open } = await openCounter(server);
  const job = await manager.call('createJob', { body: { name: 'Barista' } });
  await roster(ayse, WED, hours('9-17', { zoneId: zone.id, jobId: job.id, note: 'Delivery' }));
  await roster(selim, WED, hours('12-20'));
  await roster(ben, THU, hours('14-22'));
  await open(FRI, hours('10-14'), { offered: true, needsApproval: false });

  const phone = await stage.as(ayse);
  await phone.tap('My schedule');
  await phone.see('Barista · Depo · Delivery', 'With Selim', 'Day off', 'No hours yet');
  await phone.tap('Take');
  await phone.tap('Take');
  await phone.see('The shift is yours', '10:00–14:00');
  await phone.tap('Give away or swap: Wed, 18 Mar');
  await phone.tap(/^Colleague/);
  await phone.tap('Ben');
  await phone.tap(/^In return/);
  await phone.tap('Thu 19 Mar, 14:00–22:00');
  await phone.tap('Ask');
  await phone.see('Waiting for Ben');
  await phone.expectAccessible();

  await phone.tap("When I can't work");
  await phone.tap('Add a time');
  await phone.tap('Thursday');
  await phone.expectAccessible();
  await phone.tap('Save');
  await phone.see('Every Thursday');
  await phone.open('/my-schedule/calendar');
  await phone.tap('Make my address');
  expect(await (await fetch(await phone.read(/^http.*\.ics$/))).text()).toContain('Barista');

  const colleague = await stage.as(ben);
  await colleague.tap('My schedule');
  await colleague.tap('Accept');
  await colleague.see(/^Waiting for approval/);

  const desk = await stage.as(selim, DESK);
  await desk.open('/review');
  await desk.see('Ayşe takes Thu 19 Mar, 14:00–22:00', 'Ayşe, Thu 19: Unavailable');
  await desk.expectAccessible();
  await desk.tap('Approve');
  await desk.see('Approved');
  expect(await startsInWeek(manager, ayse, WED)).toMatch(/^off 14:00 10:00/);
});
