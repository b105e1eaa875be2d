import { expect, it } from 'vitest';
import { givePin, PIN } from '../support/door';
import { locationStart, punch } from '../support/punches';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;
const at = (moment) => server.clock.set(`2026-03-${moment.replace(' ', 'T')}:05+03:00`);

async function startedAt(moment) {
  const workplace = await openWorkplace(server);
  const days = [
    { weekday: 2, start: '18:00', end: '22:00' },
    { weekday: 3, start: '09:00', end: '17:00' },
  ];
  await workplace.manager.call('setSchedule', { body: { days } });
  at(moment);
  await workplace.employee.call('startShift', locationStart(server));
  const requests = async () => (await workplace.employee.call('listRequests', { query: {} })).items;
  return { ...workplace, requests };
}

it("starts today's shift offline over a forgotten one, and asks when that ended", async () => {
  const { manager, employee, currentQr, requests } = await startedAt('17 18:00');
  await manager.call('updateCompany', { body: { qrMode: 'static' } });
  at('18 08:55');
  const app = await stage.as(employee, { serviceWorkers: 'allow' });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  await app.standAt(metresFromDepo(40));
  await app.see('Arriving or leaving?', 'Scan QR to start', 'Scan QR to end');
  await app.tap('Scan');
  await app.see("I'm leaving work");
  await app.setOffline(true);
  await app.scan("I'm arriving at work", await currentQr());
  await app.see('On shift · Depo', 'Your shift of 17 Mar, 18:00 was never ended.');
  await app.expectAccessible();

  await app.type('I left at', '10:00');
  await app.tap('Send to manager');
  await app.see(/^Give a time after that shift began/);
  await app.type('I left at', '22.30');
  await app.tap('Send to manager');
  await app.dontSee('When did your shift end?');
  await app.setOffline(false);
  await app.see('End at 22:30', 'Waiting');
  expect(await requests()).toMatchObject([{ endAt: '2026-03-17T19:30:00.000Z' }]);

  await app.settle();
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.see('You are still on shift');
});

it('asks a manager for the day after a false exit, when the person scans on leaving', async () => {
  const { employee, currentQr, requests } = await startedAt('18 09:00');
  at('18 09:12');
  await employee.call('exitZone', punch(server));
  at('18 17:01');
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(0, 400));
  await app.see('Checked out automatically at 09:12');
  await app.tap('Start with location');
  await app.see('Not inside a work zone', /^You may be inside/);
  await app.tap('Dismiss');
  await app.tap('Scan');
  await app.scan("I'm leaving work", await currentQr());
  await app.see(/^Left at 17:01/, 'End at 17:01', 'Waiting');
  await app.dontSee('Scan QR to end');
  expect(await requests()).toMatchObject([{ kind: 'gap' }]);
});

it('asks about each break that no start followed, until it is answered', async () => {
  const { manager, employee, requests } = await startedAt('18 09:00');
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  at('18 12:00');
  await employee.call('takeBreak', punch(server, { insideZone: true }));
  at('19 09:00');
  await employee.call('startShift', locationStart(server));
  at('19 13:00');
  await employee.call('takeBreak', punch(server, { insideZone: true }));
  at('23 08:00');
  const app = await stage.as(employee);
  await app.see('Not back from your break of 18 Mar, 12:00', /of 19 Mar, 13:00$/);
  await app.page.getByText('I did leave').last().click();
  await app.dontSee(/of 19 Mar, 13:00$/);
  await app.tap('I worked after it');
  await app.type('Start', '12:45');
  await app.type('End', '17:00');
  await app.tap('Forgot to scan');
  await app.tap('Send request');
  await app.see('12:45–17:00', 'Waiting');
  await app.dontSee(/^Not back from your break/);
  expect(await requests()).toMatchObject([{ startAt: '2026-03-18T09:45:00.000Z' }]);
});

it.each([["I'm still here"], ['Start with location', 'I never left']])(
  'asks for the gap after %s',
  async (...taps) => {
    const { employee, requests } = await startedAt('18 09:00');
    at('18 09:12');
    await employee.call('exitZone', punch(server));
    at('18 14:00');
    const app = await stage.as(employee);
    await app.standAt(metresFromDepo(40));
    for (const label of taps) await app.tap(label);
    await app.see('On shift · Depo', 'End at 14:00', 'Waiting');
    await app.dontSee('I did leave');
    expect(await requests()).toMatchObject([{ kind: 'gap' }]);
  },
);

it('asks the same at a kiosk', async () => {
  const workplace = await startedAt('17 18:00');
  const { manager, employee, zone, hire, requests } = workplace;
  await givePin(workplace, employee.memberId);
  await givePin(workplace, (await hire('Ayşe')).memberId, '1111');
  at('18 08:55');
  const { id } = await manager.call('addDisplay', {
    body: { name: 'Door', zoneId: zone.id, kiosk: true },
  });
  const app = await stage.freshInstall();
  await app.open('/pair');
  await app.type('Pairing code', (await manager.call('issuePairingCode', { params: { id } })).code);
  await app.tap('Pair this device');

  await app.tap('No phone? Punch here');
  await app.see(/^#2 on the PIN slip/);
  await app.tap(/#1 on the PIN slip/);
  await app.page.keyboard.type(PIN);
  await app.tap('End shift');
  await app.see('Arriving or leaving?');
  await app.tap("I'm arriving at work");
  await app.see('Started at 08:55', 'When did your shift end?');
  await app.expectAccessible();
  await app.tap('Send to manager');
  await app.see('Next person');
  expect(await requests()).toMatchObject([
    { kind: 'correction', endAt: '2026-03-17T19:00:00.000Z' },
  ]);
});
