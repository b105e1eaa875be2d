import { HOUR } from '@attendance/domain/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/local-database';
import { freePort, startServerProcess } from '../../dev/server-process';
import { alerts } from '../../server/src/db';
import { openSite } from './site';
import { openUnreliableLink } from './unreliable-link';

it('migrates an empty database once when two servers start at the same moment', async () => {
  const database = await createThrowAwayDatabase();
  onTestFinished(() => database.drop());
  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ DATABASE_URL: database.url })),
  );
  for (const server of servers) {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect(server.output().match(/Push is not configured/g)).toHaveLength(1);
    expect(await server.stop('SIGTERM')).toBe(0);
  }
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
});
