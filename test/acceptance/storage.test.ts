import { expect, it } from 'vitest';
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
