import { expect, it } from 'vitest';
import { openCafe, wednesday } from '../support/cafe';
import { givePin, PIN } from '../support/door';
import { locationStart } from '../support/punches';
import { weekOfHours } from '../support/working-hours';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

it('picks a job, switches it offline, and is warned of a short meal', async () => {
  const { employee, barista, kitchen, currentQr } = await openCafe(server);
  server.clock.set(wednesday('09:00:20'));
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(40));
  const openAt = (time) => (server.clock.set(wednesday(`${time}:20`)), app.open('/today'));

  await app.tap('Scan QR to start');
  await app.see('Which job?');
  await app.scan('Barista', await currentQr());
  await app.see('Shift started at 09:00', 'Start your meal break by 14:00');

  await openAt('11:00');
  await app.see('2 h');
  await app.setOffline(true);
  await app.tap('Switch job');
  await app.expectAccessible();
  await app.tap('Kitchen');
  await app.see('Change of job at 11:00 is waiting', 'Kitchen', 'Started 09:00');
  await app.setOffline(false);
  await app.dontSee(/is waiting$/);

  await openAt('12:00');
  await app.see('3 h');
  await app.tap('Take a break');
  await app.see('Break started at 12:00', 'This break counts as your meal from 12:30');
  await openAt('12:10');
  await app.see('10 min');
  await app.tap('Scan QR to start');
  await app.see('20 min short of a meal break');
  await app.tap('Today');
  await app.tap('Back from break');
  await app.tap('Start anyway');
  await app.see('Shift started at 12:10', 'Start your meal break by 14:00', '+10 min paid break');
  await app.expectAccessible();
  expect((await employee.call('getToday')).shifts).toMatchObject(
    [barista, kitchen, kitchen].map((jobId) => ({ jobId, flags: [] })),
  );
});

it('shows the time that will be paid, and why it is not the time on the clock', async () => {
  const { manager, employee } = await openWorkplace(server);
  const days = weekOfHours({
    start: '09:00',
    end: '17:00',
    breakStart: '12:00',
    breakEnd: '12:30',
  });
  await manager.call('setSchedule', { body: { days } });
  server.clock.set(wednesday('09:00'));
  await employee.call('startShift', locationStart(server));
  server.clock.set(wednesday('17:01'));

  const app = await stage.as(employee);
  await app.see('7 h 31 min', '8 h 1 min on the clock', '−30 min unpaid scheduled break');
  await app.dontSee('Switch job');
  await app.dontSee('Take a break');
});

it('takes jobs and breaks at a kiosk, and jobs offline too', async () => {
  const cafe = await openCafe(server);
  const { manager, employee, kitchen } = cafe;
  await givePin(cafe, employee.memberId);
  server.clock.set(wednesday('09:00'));
  const app = await stage.as(manager, DESK);
  await app.open('/setup/displays');
  for (const label of ['Add a display', 'Get a pairing code', 'Kiosk']) await app.tap(label);
  await app.see('Kiosk PINs');
  for (const label of ['Use this device instead', 'Pair this device', 'No phone? Punch here'])
    await app.tap(label);

  async function pressAt(time, ...labels) {
    server.clock.set(wednesday(time));
    await app.tap('Ayşe');
    await app.page.keyboard.type(PIN);
    for (const label of labels) await app.tap(label);
  }

  await pressAt('09:00', 'Start shift', 'Kitchen');
  await app.see('Started at 09:00', 'Kitchen · Have a good shift.');
  await app.tap('Next person');
  await pressAt('12:00', 'Take a break');
  await app.see('Break started at 12:00');
  await app.tap('Next person');
  await pressAt('12:26', 'Start shift', 'Kitchen');
  await app.see('4 min short of a meal break');
  await app.expectAccessible();
  await app.tap('Stay on break');
  await app.tap('No phone? Punch here');
  await pressAt('12:27', 'Start shift', 'Kitchen', 'Start anyway');
  await app.see('Started at 12:27');
  await app.tap('Next person');
  expect((await employee.call('getToday')).shifts).toMatchObject([
    { jobId: kitchen },
    { jobId: kitchen },
  ]);

  await app.setOffline(true);
  await app.tap('Ayşe');
  await app.see('No PIN while offline');
  await app.tap('Switch job');
  await app.tap('Barista');
  await app.see(/^Change of job at .+ saved$/);
  await app.setOffline(false);
  await expect.poll(async () => (await employee.call('listRequests')).items).toHaveLength(2);
});

it("lets a manager set a shift's job and waive its missed meal", async () => {
  const { manager, employee, barista } = await openCafe(server);
  server.clock.set(wednesday('18:00'));
  const { memberId } = employee;
  const times = { startAt: wednesday('09:00'), endAt: wednesday('17:00') };
  const { id } = await manager.call('addShift', {
    body: { memberId, ...times, jobId: barista, reason: 'Dead phone' },
  });
  const gross = async () =>
    (await employee.call('getTimesheet', { query: { month: '2026-03' } })).gross;

  const app = await stage.as(manager);
  await app.open(`/shifts/${id}/correct`);
  await app.tap('Job: Barista');
  await app.tap('Kitchen');
  await app.type('Reason', 'She cooked');
  await app.tap('Save correction');
  await app.see('Job: Barista → Kitchen');
  expect(await gross()).toBe('216.00');

  await app.open('/reports');
  await app.tap('Ayşe');
  await app.tap('Missed meal');
  await app.see('No meal break in 8 h. One was due within 5 h.');
  await app.expectAccessible();
  await app.tap('Waive');
  await app.type('Reason', 'She chose to work through');
  await app.tap('Waive the meal');
  await app.see('Waived: “She chose to work through”');
  expect(await gross()).toBe('192.00');
  await app.tap('Pay it after all');
  await app.see('Missed meal');
  expect(await gross()).toBe('216.00');
});
