import { mkdtemp, readdir, readFile, rm, writeFile, mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, inject, it, onTestFinished } from 'vitest';
import { version } from '../../app/package.json';
import { httpSettings } from '../../server/src/process/settings';
import { openUnreliableLink } from '../faults/unreliable-link';
import { givePin } from '../support/door';
import { openPaidWorkplace } from '../support/paid-workplace';
import { startTestServer } from '../support/test-server';
import { openWorkplace } from '../support/workplace';
import { openKiosk } from './browser/open-kiosk';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const built: string = inject('appDirectory');

it("keeps an employee's first page under 350 kB, signed out or in", async () => {
  const { employee } = await openPaidWorkplace(stage.server);
  async function bytesToShow(app, words) {
    // Offline, the other tabs are not drawn behind the first.
    await app.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: false }),
    );
    await app.page.route(
      (url) => !url.pathname.startsWith('/app/'),
      (route) => route.abort(),
    );
    const paths = new Set(['index.html']);
    app.page.on('request', (request) => paths.add(/assets\/.*|$/.exec(request.url())[0]));
    await app.open('/');
    await app.see(words);
    await app.page.evaluate(() => document.fonts.ready.then(() => true));
    paths.delete('');
    const files = await Promise.all([...paths].map((path) => readFile(join(built, path))));
    return files.reduce((sum, file) => sum + gzipSync(file, { level: 9 }).length, 0);
  }

  expect(await bytesToShow(await stage.freshInstall(), 'Send code')).toBeLessThan(350_000);
  const app = await stage.as(employee);
  await app.see('Scan QR to start');
  // A reply is shown before it is stored, which is done under a lock.
  const locks = () => app.page.evaluate(() => navigator.locks.query());
  await expect.poll(async () => JSON.stringify(await locks())).not.toContain('cache:');
  expect(await bytesToShow(app, 'Scan QR to start')).toBeLessThan(350_000);
});

/** The same build as version 99, under new names, as a release's files would have. */
async function buildNextRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'attendance-app-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const renamed = (text) => text.replaceAll('assets/', 'next/');
  for (const entry of await readdir(built, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || /\.(gz|br)$/.test(entry.name)) continue;
    const source = join(entry.parentPath, entry.name);
    const target = join(directory, renamed(relative(built, source).replaceAll('\\', '/')));
    let text = await readFile(source, 'latin1');
    if (/\.(js|css|html)$/.test(entry.name))
      text = renamed(text)
        .replaceAll(`\`${version}\``, '`99.0.0`')
        .replaceAll('"revision":"', '"revision":"next');
    await mkdir(dirname(target), { recursive: true });
    await writeFile(target, text, 'latin1');
  }
  return directory;
}

it('updates an open display that the server finds too old, and then sends its waiting punch', async () => {
  const workplace = await openWorkplace(stage.server);
  await givePin(workplace, workplace.employee.memberId);
  const portOf = ({ url }) => Number(new URL(url).port);
  const target = { host: '127.0.0.1', port: portOf(stage.server) };
  const link = await openUnreliableLink(target);
  onTestFinished(link.close);
  const app = await stage.freshInstall({
    baseURL: `http://127.0.0.1:${link.port}`,
    serviceWorkers: 'allow',
  });
  await openKiosk(app, workplace);
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.tap('No phone? Punch here');
  await app.tap('Ayşe');
  await app.setOffline(true);
  await app.see(/No PIN/i);
  await app.tap('Start shift');
  await app.see('Next person');

  const next = await startTestServer({
    ...stage.server,
    appDirectory: await buildNextRelease(),
    settings: { ...httpSettings.parse({}), MIN_APP_VERSION: '99.0.0' },
  });
  onTestFinished(next.close);
  target.port = portOf(next);
  link.cut();
  const reloaded = app.page.waitForEvent('load', { timeout: 90_000 });
  await app.setOffline(false);
  await reloaded;

  await app.see('No phone? Punch here');
  await expect
    .poll(async () => (await workplace.employee.call('listRequests')).items)
    .toHaveLength(1);
  await app.dontSee(/saved here, not sent yet|needs an update/);
});
