import { SECOND } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { locationStart } from '../support/punches';
import { weekOfHours } from '../support/working-hours';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { BrowserDriver } from './browser/browser-driver';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;
const shiftsOf = async (person) => (await person.call('getToday')).shifts;

it('opens cold with no network, scans, and sends the punch on reconnecting', async () => {
  const { manager, employee, currentQr } = await openWorkplace(server);
  await manager.call('updateCompany', { body: { qrMode: 'static' } });
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  const app = await stage.as(employee, { serviceWorkers: 'allow' });
  await app.standAt(metresFromDepo(40));
  await app.see('Expected 09:00');
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);

  await app.setOffline(true);
  await app.open('/today');
  await app.scan('Scan QR to start', await currentQr());
  await app.see(/^Shift started at 09:0.\. Saved on this device/);
  await app.open('/today');
  await app.see(
    'Offline. Scans are saved on this device.',
    'On shift · Depo',
    /^Start at 09:0. is waiting$/,
    /Connect before 21:0.\.$/,
  );
  await app.expectAccessible();
  expect(await shiftsOf(employee)).toEqual([]);

  await app.setOffline(false);
  await app.dontSee(/is waiting$/);
  await expect.poll(() => shiftsOf(employee)).toMatchObject([{ state: 'open', startMethod: 'qr' }]);
});

it('opens and punches in two requests, with the company, the badge and the pay all fresh', async () => {
  const { manager, employee, currentQr } = await openWorkplace(server);
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('setRate', { params: { id: employee.memberId }, body: { hourlyRate: '100' } });
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(40));
  await app.see('Expected 09:00');
  const quiet = () => app.page.waitForTimeout(2500);
  await quiet();
  const requests = [];
  app.page.on('request', (request) => {
    if (request.headers().authorization)
      requests.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });

  await manager.call('updateCompany', { body: { allowBreaks: true } });
  await manager.call('publishAnnouncement', { body: { title: 'Hello', body: 'Welcome.' } });
  server.clock.set('2026-03-17T09:00:20+03:00');
  await app.open('/today');
  await app.scan('Scan QR to start', await currentQr());
  await app.see('On shift · Depo', 'Take a break');
  const { announcements, alerts } = await employee.call('getUnreadCounts');
  await app.page.getByLabel(`Messages, ${announcements + alerts} new`).waitFor();
  await quiet();
  expect(requests.splice(0)).toEqual(['GET /today', 'POST /shifts/start']);

  server.clock.set('2026-03-17T17:42:20+03:00');
  await app.open('/today');
  await app.scan('Scan QR to end', await currentQr());
  await app.see('Ended 17:42', '₺105.00');
  await quiet();
  expect(requests).toEqual(['GET /today', 'POST /shifts/end']);

  await app.tap('Month');
  await app.dontSee('Ended 17:42');
  await employee.call('startShift', locationStart(server));
  await app.tap('Today');
  await app.see('On shift · Depo');
});

it('counts overtime, takes a break, comes back, and ends from the Scan tab', async () => {
  const { manager, employee, currentQr } = await openWorkplace(server);
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('setRate', { params: { id: employee.memberId }, body: { hourlyRate: '100' } });
  await employee.call('startShift', locationStart(server));
  server.clock.set('2026-03-17T17:42:20+03:00');

  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(40));
  await app.see('+42 min', 'overtime', '8 h 42 min', 'Automatic check-out is on');
  await app.tap('Take a break');
  await app.see('Break started at 17:42', 'On a break');
  server.clock.advance(10 * SECOND);
  await app.tap('Back from break');
  await app.see('Shift started at 17:42');

  await app.scan('Scan', 'https://example.com/menu');
  await app.see('Scan to end', /^That isn't a workplace code/);
  await app.expectAccessible();
  await app.tap('Today');
  server.clock.advance(10 * SECOND);
  await app.scan('Scan', await currentQr());
  await app.see('Shift ended at 17:42', 'Ended 17:42', '₺105.00');
  expect(await shiftsOf(employee)).toMatchObject([
    { endMethod: 'break', flags: [] },
    { endMethod: 'qr', flags: [] },
  ]);
});

it('stops watching when permission is taken away, or consent is withdrawn in another tab', async () => {
  const { employee } = await openWorkplace(server);
  await employee.call('startShift', locationStart(server));
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(40));
  await app.see('Automatic check-out is on');
  await app.denyLocation();
  await app.see('Automatic check-out is off', /^Location permission is needed/);
  await app.standAt(metresFromDepo(40));
  await app.see('Automatic check-out is on');

  const otherTab = new BrowserDriver(await app.page.context().newPage(), app.holdUpCode);
  await otherTab.open('/location');
  await otherTab.see('No position is stored');
  await otherTab.expectAccessible();
  await otherTab.tap('Withdraw consent');
  await app.see('Automatic check-out is off', /^Location consent is off/, 'On shift · Depo');
  await expect.poll(() => employee.call('getMe')).toMatchObject({ locationConsent: false });
});
