import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { signIn } from '../acceptance/driver';
import csvReport from '../acceptance/scenarios/10-csv-report';
import { openUnreliableLink } from '../faults/unreliable-link';
import { openPaidWorkplace } from '../support/paid-workplace';
import { serverForFile } from '../support/server-for-file';
import { untilOffShift } from '../support/until-off-shift';
import { metresFromDepo } from '../support/workplace';
import { ENGINES } from './engines';
import { openSession } from './session';
import { WebDriver } from './web-driver';

const appDirectory = mkdtempSync(join(tmpdir(), 'attendance-app-'));
afterAll(() => rmSync(appDirectory, { recursive: true }));
execFileSync('npx', ['vite', 'build', 'test/browsers/page', '--outDir', appDirectory], {
  env: { ...process.env, NODE_ENV: 'production' },
});
const server = await serverForFile({ appDirectory });

async function openBrowser(engine) {
  const session = await openSession(engine);
  onTestFinished(session.close);

  /** Each link is an origin of its own, and so a fresh install. */
  async function as({ email }) {
    const { hostname: host, port } = new URL(server.url);
    const link = await openUnreliableLink({ host, port: Number(port) });
    onTestFinished(link.close);
    const open = (path) => session.send('url', { url: `http://${host}:${link.port}/app${path}` });
    const app = Object.assign(new WebDriver(session), { link, open });
    await open('/');
    await signIn(app, server, email);
    await app.dontSee('Check your mail');
    return app;
  }
  return { server, session, as };
}

it.each(Object.keys(ENGINES))('gets from sign-in to the payroll file in %s', async (engine) => {
  const stage = await openBrowser(engine);
  const { employee, currentQr, addShift } = await openPaidWorkplace(server);
  await addShift('03-16T09:00', '03-16T18:30');
  server.clock.set('2026-03-17T09:04:20+03:00');

  await stage.session.send('window/rect', { width: 500, height: 900 });
  const app = await stage.as(employee);
  await app.standAt(metresFromDepo(40));
  await app.tap('Continue');
  await app.see('Start with location');
  await stage.session.run(() => navigator.serviceWorker.ready.then(() => true));
  // The browser itself still says `prompt`.
  await app.open('/today');
  await app.tap('Start with location');
  await app.see('On shift · Depo', /^Started 0?9:04/);
  // The screen says so before the server has the start.
  const latestShift = async () => (await employee.call('getToday')).shifts.at(-1);
  await expect.poll(latestShift).toMatchObject({ state: 'open' });

  const code = await currentQr();
  app.link.become('down');
  await app.scan('Scan QR to end', code);
  await app.see(/^End at .* is waiting$/);
  await app.open('/today');
  await app.see(/^End at .* is waiting$/, 'Offline. Scans are saved on this device.');
  server.clock.set('2026-03-17T09:05:40+03:00');
  app.link.become('up');
  await app.open('/today');
  expect(await untilOffShift(employee)).toMatchObject({ endMethod: 'qr' });

  await app.tap('Month');
  await app.see('March 2026', /₺225\.00/);

  await stage.session.send('window/rect', { width: 1280, height: 900 });
  let managers;
  await csvReport.run({ server, as: async (person) => (managers = await stage.as(person)) });
  await managers.tap('Rota');
  await managers.see('Copy last week', 'Ayşe', 'Can Demir');
});
