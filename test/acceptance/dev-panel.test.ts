import { toMinuteOfDay } from '@attendance/domain/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/local-database';
import { startServerProcess } from '../../dev/server-process';
import { BrowserDriver } from './browser/browser-driver';
import { launchThriftyChromium } from './browser/thrifty-chromium';

async function openDevelopmentApp() {
  const database = await createThrowAwayDatabase();
  onTestFinished(() => database.drop());
  const settings = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    MAP_STYLE_URL: 'data:application/json,{"version":8,"sources":{},"layers":[]}',
  };
  const server = await startServerProcess(settings, ['--import', 'tsx', 'dev/main.ts']);
  onTestFinished(() => server.stop());
  const browser = await launchThriftyChromium();
  onTestFinished(() => browser.close());

  const page = await browser.newPage({ baseURL: server.url, locale: 'en-GB' });
  const app = new BrowserDriver(page);
  await app.open('/');
  return app;
}

it('plays a shift and a sign-up from the panel of `npm run dev`', async () => {
  const app = await openDevelopmentApp();
  const panel = app.page.locator('#panel');
  const press = (name) => panel.getByRole('button', { name }).click();
  const pressAndReload = (name) => Promise.all([app.page.waitForEvent('load'), press(name)]);
  const minuteIn = async (words) => toMinuteOfDay((await app.read(words)).slice(-5));

  await Promise.all([app.page.waitForResponse('/push/device'), pressAndReload('Meral Yılmaz')]);
  await app.see('Galata Mobilya', 'My day');

  await pressAndReload('Ayşe Işık');
  await press('No permission');
  await app.see('Location permission is needed');
  await press('Inside the zone');
  await app.tap('Scan QR to start');
  await app.page.getByText('Scan the current code').click();
  await app.see(/^Shift started at ..:..$/, 'On shift · Depo');
  const startedAt = await minuteIn(/^Started ..:..$/);

  await pressAndReload('4 h');
  await app.see('Automatic check-out is on');
  await press('Outside the zone');
  const leftAt = await minuteIn(/^Ayşe Işık left Depo zone at/);
  expect((Math.floor((leftAt - startedAt) / 60) + 24) % 24).toBe(4);
  await app.see(/^Checked out automatically/);

  await pressAndReload('Californian café');
  await app.see('Mary Ann Lee Park', 'Check 3 days');

  await pressAndReload('Someone new');
  await app.type('E-mail', 'deniz@example.com');
  await app.tap('Send code');
  const mail = await panel.locator('p', { hasText: 'deniz@example.com' }).innerText();
  await app.type('Code', /\d{6}/.exec(mail)[0]);
  await app.tap('Continue');
  await app.type('Your name', 'Deniz');
  await app.tap('Create account');
  await expect
    .poll(() => panel.getByRole('button', { pressed: true }).first().innerText())
    .toMatch(/^Deniz/);
}, 360_000);
