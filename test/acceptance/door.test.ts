import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { sessions } from '../../server/src/db';
import { openWorkplace } from '../support/workplace';
import { readQr } from './browser/read-qr';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

const expectCode = (app, payload) => expect.poll(() => readQr(app)).toBe(payload);

async function everythingStored() {
  const answer = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const values = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await answer(indexedDB.open(name));
    for (const store of database.objectStoreNames)
      values.push(await answer(database.transaction(store).objectStore(store).getAll()));
  }
  return JSON.stringify(values);
}

it("redraws a dynamic code on the server's minute, and hides one that it cannot renew", async () => {
  const { manager, currentQr } = await openWorkplace(server);
  const app = await stage.as(manager, { colorScheme: 'dark' });
  await app.page.clock.install();
  await app.open('/qr');
  await expectCode(app, await currentQr());
  await app.expectAccessible();

  server.clock.advance(MINUTE);
  await app.page.clock.fastForward(MINUTE);
  await expectCode(app, await currentQr());

  await app.setOffline(true);
  await app.page.clock.fastForward(1.1 * MINUTE);
  await app.see(/^Can't reach the server/);
  expect(await app.page.getByRole('img', { name: 'QR code' }).count()).toBe(0);
});

it('switches to a static code, replaces it, and prints it as a poster', async () => {
  const { manager, currentQr } = await openWorkplace(server, { name: 'Kaya & <Oğulları>' });
  const app = await stage.as(manager);
  await app.open('/setup/qr');
  await app.tap('Static');
  await app.tap('Use a static code');
  await app.see('Print a poster');
  await app.tap('QR works without location');
  await app.see('A photo of this code works from anywhere');
  await app.expectAccessible();

  const first = await currentQr();
  await app.tap('Replace the code');
  await app.page.route('/qr/current', (route) => route.abort(), { times: 1 });
  await app.tap('Replace');
  await app.see('Code replaced. Print a new poster.');
  expect(await currentQr()).not.toBe(first);

  const poster = await app.print('Print a poster');
  expect(await poster.locator('h1').textContent()).toBe('Kaya & <Oğulları>');
  await app.tap('Show QR');
  await expectCode(app, await currentQr());
});

it("turns a manager's own browser into a display that keeps nothing of them, until it is revoked", async () => {
  const { manager, employee } = await openWorkplace(server);
  const app = await stage.as(manager);
  await app.open(`/team/${employee.memberId}`);
  await app.tap('Kiosk PIN');
  await app.type('New PIN', '2580');
  await app.tap('Save PIN');
  await app.see('PIN saved');
  expect(await app.page.evaluate(everythingStored)).toContain(manager.email);
  const signedIn = await server.db.$count(sessions);

  await app.open('/setup/displays');
  await app.see('No displays yet');
  await app.expectAccessible();
  await app.tap('Add a display');
  await app.tap('Get a pairing code');
  await app.tap('Kiosk');
  await app.see('Kiosk PINs');
  await app.expectAccessible();
  await app.tap('Use this device instead');
  await app.see('Pairing signs you out here');
  await app.expectAccessible();
  await app.tap('Pair this device');
  await app.see('No phone? Punch here');
  await app.expectAccessible();
  expect(await app.page.evaluate(everythingStored)).not.toMatch(/@example\.com|hourlyRate/);
  expect(await server.db.$count(sessions)).toBe(signedIn - 1);

  await app.tap('No phone? Punch here');
  await app.tap('Ayşe');
  await app.page.keyboard.type('1111');
  await app.expectAccessible();
  await app.tap('Start shift');
  await app.see('Wrong PIN. Try again.');
  await app.page.keyboard.type('2580');
  await app.tap('Start shift');
  await app.see('Started at 09:00');
  await app.tap('Next person');
  await app.tap('Close');

  await app.setOffline(true);
  await app.page.clock.setFixedTime(Date.now() + 13 * HOUR);
  await app.see('The codes have run out');

  const phone = await stage.as(manager);
  server.clock.advance(13 * HOUR);
  await phone.open('/setup/displays');
  await phone.tap('Front door');
  await phone.see('Offline', 'Last heard from 17 Mar, 09:00');
  await phone.tap('Revoke display');
  await phone.see('Revoke Front door?');
  await phone.tap('Revoke display');
  await phone.see('No displays yet');
  await app.setOffline(false);
  await app.see('Send code');
  await expect.poll(() => app.page.evaluate(everythingStored)).not.toContain('Ayşe');
  await app.page.reload();
  await app.see('This door display was disconnected');
});

it('asks before new PINs are left unprinted', async () => {
  const { manager } = await openWorkplace(server);
  const app = await stage.as(manager);
  await app.open('/setup/pins');
  await app.tap('Make PINs');
  await app.see('2 new PINs, shown only this once');
  await app.tap('Back');
  await app.see('Leave without printing?');
  await app.tap('Cancel');

  const lastPin = await app.read(/^\d{4}$/);
  const slips = await app.print('Print slips');
  expect(await slips.locator('p').last().textContent()).toBe(lastPin);
  await app.tap('Back');
  await app.page.waitForURL('/app/setup/displays');
});
