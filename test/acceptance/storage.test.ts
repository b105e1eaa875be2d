import { expect, it } from 'vitest';
import { untilOffShift } from '../support/until-off-shift';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('asks the browser to keep its storage only once a punch has to wait there', async () => {
  const { employee, currentQr } = await openWorkplace(stage.server);
  stage.server.clock.set('2026-03-17T09:00:30+03:00');
  const app = await stage.as(employee);
  await app.page.addInitScript(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => ++window.timesAsked > 0;
  });
  const timesAsked = () => app.page.evaluate(() => window.timesAsked);
  await app.standAt(metresFromDepo(40));
  await app.open('/today');
  await app.scan('Scan QR to start', await currentQr());
  await app.see('Shift started at 09:00');
  expect(await timesAsked()).toBe(0);

  await app.setOffline(true);
  await app.scan('Scan QR to end', await currentQr());
  await app.see(/^End at 09:0. is waiting$/);
  await expect.poll(timesAsked).toBe(1);
});

it('sends an end that was scanned offline from the service worker, once the page is closed', async () => {
  const { employee, currentQr } = await openWorkplace(stage.server);
  stage.server.clock.set('2026-03-17T09:00:30+03:00');
  const app = await stage.as(employee, { serviceWorkers: 'allow' });
  const context = app.page.context();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.standAt(metresFromDepo(40));
  await app.scan('Scan QR to start', await currentQr());
  await app.see('Shift started at 09:00');

  // Chromium's own sync goes by the machine's network, so its request is noted and answered here.
  await app.page.evaluate(() => {
    SyncManager.prototype.register = async (tag) => (window.syncTag = tag);
  });
  await app.setOffline(true);
  await app.scan('Scan QR to end', await currentQr());
  await app.see(/^End at 09:0. is waiting$/);
  const tag = await (await app.page.waitForFunction(() => window.syncTag)).jsonValue();
  const blank = await context.newPage();
  await app.page.close();
  await context.setOffline(false);
  expect((await employee.call('getToday')).shifts).toMatchObject([{ state: 'open' }]);

  const devTools = await context.newCDPSession(blank);
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.stopAllWorkers');
  await devTools.send('ServiceWorker.dispatchSyncEvent', {
    origin: stage.server.url,
    registrationId: '0',
    tag,
    lastChance: false,
  });
  expect(await untilOffShift(employee)).toMatchObject({ endMethod: 'qr' });
});
