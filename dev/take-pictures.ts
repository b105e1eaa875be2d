import { writeFile } from 'node:fs/promises';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { signInByKeyboard } from '../test/acceptance/browser/sign-in-by-keyboard';
import { startTestServer } from '../test/support/test-server';
import { launchChromium } from './chromium';
import { ensureDemoCompany } from './demo/ensure-demo-company';
import { DEMO_EMPLOYEE, DEMO_MANAGER, DEPO, type DemoPerson } from './demo/staff';

const PHONE = { width: 375, height: 760 };
const DESK = { width: 1440, height: 860 };

const server = await startTestServer({
  appDirectory: `${import.meta.dirname}/../app/dist/browser`,
});
const browser = await launchChromium();

async function appOf({ email }: DemoPerson, device?: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({
    baseURL: `${server.url}/app/`,
    viewport: PHONE,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    permissions: ['geolocation'],
    geolocation: { latitude: DEPO.lat, longitude: DEPO.lng, accuracy: 10 },
    ...device,
  });
  await page.goto('sign-in');
  await signInByKeyboard(page, server.mailbox, email);
  return page;
}

const see = (page: Page, words: string) =>
  page.getByText(words).filter({ visible: true }).last().waitFor();

async function screen(page: Page, path: string, words: string): Promise<Buffer> {
  await page.goto(path, { waitUntil: 'networkidle' });
  await see(page, words);
  return page.screenshot();
}

async function sideBySide(...screens: Buffer[]): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 20px; background: #dfe5e2 }
      img { border-radius: 24px }
    </style>
    ${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`);
  return page.locator('body').screenshot();
}

async function save(name: string, picture: Promise<Buffer>): Promise<void> {
  await writeFile(`${import.meta.dirname}/../docs/images/${name}.png`, await picture);
}

async function startOffline(): Promise<Buffer> {
  const page = await appOf(DEMO_EMPLOYEE, { colorScheme: 'dark' });
  await screen(page, 'today', 'Start with location');
  await page.context().setOffline(true);
  await page.getByText('Start with location').click();
  await see(page, 'Shift started');
  await page.getByText('Shift started').waitFor({ state: 'hidden' });
  const picture = await page.screenshot();
  await Promise.all([page.waitForResponse('**/shifts/start'), page.context().setOffline(false)]);
  await page.close();
  return picture;
}

try {
  server.clock.stop();
  server.clock.set('2026-03-17T14:42:00+03:00');
  const afternoon = server.clock.now();
  await ensureDemoCompany(server.services, 'Europe/Istanbul');
  server.clock.set('2026-03-17T09:00:10+03:00');
  const offline = await startOffline();
  server.clock.set(afternoon);

  const employee = await appOf(DEMO_EMPLOYEE);
  const today = await screen(employee, 'today', 'Automatic check-out is on');
  const month = await screen(employee, 'month', 'Owed for');
  const consent = await screen(employee, 'location', 'No position is stored');
  const schedule = await screen(employee, 'my-schedule', '09:00');
  const messages = await screen(employee, 'messages', 'Stocktake');
  await save('employee-day', sideBySide(consent, today, offline));
  await save('employee-month', sideBySide(month, schedule, messages));

  const manager = await appOf(DEMO_MANAGER);
  const live = await screen(manager, 'live', DEMO_EMPLOYEE.name);
  const setup = await screen(manager, 'setup', '2 zones');
  const team = await screen(manager, 'team', DEMO_EMPLOYEE.name);
  const qr = await screen(manager, 'qr', 'Scan to start');
  const review = await screen(manager, 'review', 'to decide');
  const inbox = await screen(manager, 'inbox', 'The light');
  await save('overview', sideBySide(today, offline, month, live));
  await save('manager-setup', sideBySide(setup, team, qr));
  await save('manager-day', sideBySide(live, review, inbox));

  await manager.setViewportSize(DESK);
  await save('rota', screen(manager, 'rota?date=2026-03-23', DEMO_EMPLOYEE.name));
  await save(
    'timesheets',
    screen(manager, 'timesheets?from=2026-03-09&to=2026-03-15', DEMO_EMPLOYEE.name),
  );
} finally {
  await browser.close();
  await server.close();
}
