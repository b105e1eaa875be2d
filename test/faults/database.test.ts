import { and, eq } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { inTransaction, members } from '../../server/src/db';
import { openSite } from './site';
import { openUnreliableLink } from './unreliable-link';

it('answers 503 while the database is cut off, down or silent, and recovers unaided', async () => {
  const site = await openSite();
  const url = new URL(site.office.databaseUrl);
  const link = await openUnreliableLink({ host: url.hostname, port: Number(url.port || 3306) });
  onTestFinished(() => link.close());
  url.host = `127.0.0.1:${link.port}`;
  const server = await site.startServer({ DATABASE_URL: url.href });
  const health = async () => (await fetch(`${server.url}/health`)).status;

  const punching = site.keepPunching([server]);
  for (let cuts = 0; cuts < 5; cuts++) {
    await punching.goesOn();
    link.cut();
  }
  for (const state of ['down', 'silent']) {
    await punching.goesOn();
    link.become(state);
    expect(await health()).toBe(503);
    link.become('up');
  }
  await punching.goesOn();
  await punching.expectEachPunchOnce();
  expect(punching.statuses).toContain(503);
  expect(await health()).toBe(200);
});

function lockMember(tx, { workplace }, { memberId }) {
  return tx
    .select()
    .from(members)
    .where(and(eq(members.companyId, workplace.company.id), eq(members.id, memberId)))
    .for('update');
}

it('lets a lock held too long delay only its own member, whose punch can be sent again', async () => {
  const site = await openSite();
  const server = await site.startServer();
  const [held, free] = site.crew.map(server.as);
  const scan = site.scan();

  await site.office.db.transaction(async (tx) => {
    await lockMember(tx, site, site.crew[0]);
    const statuses = [];
    const note = ({ status }) => statuses.push(status);
    // Of each kind, more than the server has connections.
    const waiting = Array.from({ length: 20 }, () => [
      held.send('startShift', scan).then(note),
      held.send('pingPresence', { body: { insideZone: true } }).then(note),
    ]).flat();
    for (const route of ['startShift', 'endShift']) note(await free.send(route, site.scan()));
    await Promise.all(waiting);
    expect(statuses).toEqual([200, 200, ...waiting.map(() => 503)]);
  });
  expect((await held.call('startShift', scan)).startAt).toBe(scan.body.at);
});

it('runs a transaction again after a real deadlock', async () => {
  const site = await openSite();
  let holding = 0;
  const lockBoth = (first, second) =>
    inTransaction(site.office.db, async (tx) => {
      await lockMember(tx, site, first);
      holding++;
      await expect.poll(() => holding).toBeGreaterThan(1);
      await lockMember(tx, site, second);
    });

  await Promise.all([lockBoth(site.crew[0], site.crew[1]), lockBoth(site.crew[1], site.crew[0])]);
  expect(holding).toBe(3);
});
