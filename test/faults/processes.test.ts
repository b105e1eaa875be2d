import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { devNull } from 'node:os';
import { HOUR } from '@attendance/domain/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/local-database';
import { freePort, startServerProcess } from '../../dev/server-process';
import { alerts, openDatabase } from '../../server/src/db';
import { openSite } from './site';
import { openUnreliableLink } from './unreliable-link';

async function openEmptyDatabase() {
  const { url, drop } = await createThrowAwayDatabase();
  const pool = openDatabase(url).$client;
  onTestFinished(() => pool.end().then(drop));
  return { DATABASE_URL: url, pool };
}

it('migrates an empty database once when two servers start at the same moment', async () => {
  const { DATABASE_URL } = await openEmptyDatabase();
  const servers = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL })));
  for (const server of servers) {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect(server.output().match(/Push is not configured/g)).toHaveLength(1);
    expect(await server.stop('SIGTERM')).toBe(0);
  }
});

it.each([
  ['SIGTERM', 0],
  ['SIGKILL', null],
])('starts again after %s in mid-migration', async (signal, exitCode) => {
  const { DATABASE_URL, pool } = await openEmptyDatabase();
  const mail = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(await freePort()),
    SMTP_FROM: 'codes@example.com',
  };
  const env = { ENV_FILE: devNull, DATABASE_URL, APP_SECRET: 'x'.repeat(32), PORT: '0', ...mail };
  const starting = spawn(process.execPath, ['server/dist/main.js'], { env, stdio: 'ignore' });
  onTestFinished(() => void starting.kill('SIGKILL'));
  const exit = once(starting, 'exit');

  const countTables = async () => (await pool.query('show tables'))[0].length;
  await expect.poll(countTables, { interval: 1 }).toBeGreaterThan(1);
  starting.kill(signal);
  await exit;

  const restarted = await startServerProcess(env);
  expect([starting.exitCode, await restarted.stop('SIGTERM')]).toEqual([exitCode, 0]);
});

it('loses and doubles no punch when one server is killed and another is drained', async () => {
  const site = await openSite();
  const servers = await Promise.all([1, 2, 3].map(() => site.startServer()));
  const punching = site.keepPunching(servers);
  await punching.goesOn();
  await servers[0].stop('SIGKILL');
  await punching.goesOn();
  expect(await servers[1].stop('SIGTERM')).toBe(0);
  await punching.goesOn();
  await punching.expectEachPunchOnce();
});

it('raises one alert for each overdue shift, however many servers notice it', async () => {
  const { office, crew, scan, startServer, workplace } = await openSite({ openedMsAgo: 17 * HOUR });
  await Promise.all(crew.map((person) => person.call('startShift', scan())));

  const servers = await Promise.all([startServer(), startServer()]);
  await Promise.all(servers.map((server) => server.as(workplace.manager).call('getPresence')));
  await Promise.all(servers.map((server) => server.stop('SIGTERM')));
  expect(await office.db.$count(alerts)).toBe(crew.length);
});

it('takes punches while the mail server hangs, and finishes that request before it stops', async () => {
  const site = await openSite();
  const mailServer = await openUnreliableLink();
  onTestFinished(() => mailServer.close());
  const metricsPort = await freePort();
  const server = await site.startServer({
    SMTP_PORT: String(mailServer.port),
    METRICS_PORT: String(metricsPort),
  });

  const signingIn = server.nobody.send('requestCode', { body: { email: 'ayse@example.com' } });
  await expect.poll(mailServer.connections).toBe(1);
  expect((await server.as(site.crew[0]).call('startShift', site.scan())).state).toBe('open');

  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toMatch(/^clock_ahead_of_database_seconds /m);
  expect(metrics).toContain('_count{method="POST",route="/shifts/start",status="200"} 1');

  const stopping = server.stop('SIGTERM');
  const isListening = () => fetch(`${server.url}/health`).then(Boolean, () => false);
  await expect.poll(isListening).toBe(false);
  // As npm does, when the signal went to its whole process group.
  server.child.kill('SIGTERM');
  expect((await signingIn).status).toBe(503);
  expect(await stopping).toBe(0);
  expect(server.output()).not.toMatch(new RegExp(`ayse@|${site.crew[0].token}`));
});

it('stops although a browser has connected and sent nothing', async () => {
  const { DATABASE_URL } = await openEmptyDatabase();
  const metricsPort = await freePort();
  const server = await startServerProcess({ DATABASE_URL, METRICS_PORT: String(metricsPort) });
  for (const port of [Number(new URL(server.url).port), metricsPort]) {
    const silent = connect(port, '127.0.0.1').on('error', () => {});
    onTestFinished(() => void silent.destroy());
    await once(silent, 'connect');
  }
  await fetch(`${server.url}/health`);
  expect(await server.stop('SIGTERM')).toBe(0);
});

it('says in one sentence what to do when it cannot start', async () => {
  const DATABASE_URL = `mysql://nobody@127.0.0.1:${await freePort()}/attendance`;
  await expect(startServerProcess({ DATABASE_URL, APP_SECRET: 'short' })).rejects.toThrow(
    /^Set APP_SECRET to a random text of 32 characters or more\.\n$/,
  );
  await expect(
    startServerProcess({ DATABASE_URL: DATABASE_URL.replace('attendance', '') }),
  ).rejects.toThrow(/^Set DATABASE_URL to .*\/database\.\n$/);
  await expect(startServerProcess({ DATABASE_URL })).rejects.toThrow(
    /^MySQL does not answer: .*\n$/,
  );
  await expect(
    startServerProcess({ DATABASE_URL: DATABASE_URL.replace('nobody', 'nobody:100%') }),
  ).rejects.toThrow(/^Percent-encode the password in DATABASE_URL.*\n$/);
});

it("never takes another program's table for its own, however often it is started", async () => {
  const { DATABASE_URL, pool } = await openEmptyDatabase();
  await pool.query('create table companies (id int primary key)');
  for (const _ of ['first', 'second'])
    await expect(startServerProcess({ DATABASE_URL })).rejects.toThrow(
      /^The database has a table that is in the way: .*\n$/,
    );
});

it('names the metrics port when a port is taken', async () => {
  const { DATABASE_URL } = await openEmptyDatabase();
  const holder = await openUnreliableLink();
  onTestFinished(() => holder.close());
  await expect(
    startServerProcess({ DATABASE_URL, METRICS_PORT: String(holder.port) }),
  ).rejects.toThrow(/^A port is taken: .*METRICS_PORT/m);
});
