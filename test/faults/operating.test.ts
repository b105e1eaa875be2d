import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { Registry } from 'prom-client';
import { expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { startServerProcess } from '../../dev/server-process';
import { watchClock } from '../../server/src/process/watch-clock';
import { kioskPunch } from '../support/door';
import { startTestServer } from '../support/test-server';
import { RELEASED_FORMATS, restoreDatabase } from '../upgrade/released-formats';

const runCommand = (name, options) =>
  promisify(execFile)(process.execPath, [resolve('server/dist/main.js'), name], options);

it('keeps the PINs of the first release through two changes of APP_SECRET', async () => {
  const [format] = RELEASED_FORMATS;
  const { url: DATABASE_URL, drop } = await restoreDatabase(format);
  onTestFinished(drop);
  const [, { member_id: memberId }] = format.rows.find(([table]) => table === 'kiosk_pins');
  const { token } = JSON.parse(format.devices[1].credential);
  const [second, third, fourth] = ['b', 'c', 'd'].map((letter) => letter.repeat(32));
  const start = async (settings) => {
    const server = await startServerProcess({ DATABASE_URL, ...settings });
    onTestFinished(() => server.stop().then());
    return server;
  };

  const PREVIOUS_APP_SECRET = 'a secret that only the tests ever use';
  await start({ APP_SECRET: second, PREVIOUS_APP_SECRET });
  // Without the old secret it serves, and calls no PIN wrong.
  const lacking = await start({ APP_SECRET: third });
  expect(lacking.output()).toMatch(/APP_SECRET has changed.*PREVIOUS_APP_SECRET.*forget-pins/);
  expect(
    await new ApiCaller(lacking.url, token).refusal('punchAtKiosk', kioskPunch(memberId, 'start')),
  ).toBe('unavailable');
  await start({ APP_SECRET: third, PREVIOUS_APP_SECRET: second });
  const kiosk = new ApiCaller((await start({ APP_SECRET: third })).url, token);
  const wrong = kioskPunch(memberId, 'start', { pin: '0000' });
  expect(await kiosk.refusal('punchAtKiosk', wrong)).toBe('pin_wrong');
  await kiosk.call('punchAtKiosk', kioskPunch(memberId, 'start'));

  // Once typed, it needs no earlier secret.
  const unaware = await startTestServer({ databaseUrl: DATABASE_URL, services: { secret: third } });
  await new ApiCaller(unaware.url, token)
    .call('punchAtKiosk', kioskPunch(memberId, 'end'))
    .finally(() => unaware.close());

  const { stdout } = await runCommand('forget-pins', { env: { DATABASE_URL, ENV_FILE: devNull } });
  expect(stdout).toBe('Kiosk PINs removed: 1.\n');
  expect((await start({ APP_SECRET: fourth })).output()).not.toContain('APP_SECRET');
});

it('reads .env, under the environment', async () => {
  const server = await startTestServer();
  const cwd = await mkdtemp(join(tmpdir(), 'attendance-env-'));
  onTestFinished(() => server.close().then(() => rm(cwd, { recursive: true })));
  await writeFile(join(cwd, '.env'), `DATABASE_URL='${server.databaseUrl}'\n`);

  expect((await runCommand('restore-company', { cwd, env: {} })).stdout).toMatch(/^No company/);
  await expect(runCommand('restore-company', { cwd, env: { DATABASE_URL: 'x' } })).rejects.toThrow(
    'Set DATABASE_URL',
  );
});

it("logs and measures how far its clock is from the database's", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const metrics = new Registry();
  const job = watchClock(metrics);

  await job.run({ ...server.services, clock: () => Date.now() - 3_600_000 });
  const [{ values }] = await metrics.getMetricsAsJSON();
  expect(values[0].value / 3600).toBeCloseTo(-1, 1);
  expect(server.logLines.at(-1)).toMatch(/"level":40.*"aheadMs":-3\d{6}\b.*NTP/);
});
