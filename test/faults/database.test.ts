import { and, eq } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { employments, members, shiftHistory, shifts } from '../../server/src/db';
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

it('takes a punch that MySQL first rolled back to end a deadlock', async () => {
  const site = await openSite();
  const { db } = site.office;
  const [worker] = site.crew;
  const phone = (await site.startServer()).as(worker);
  const { id } = await phone.call('startShift', site.scan());

  let ending: Promise<unknown>;
  await db.transaction(async (tx) => {
    // MySQL rolls back whichever side has changed less.
    await tx.update(employments).set({ startAt: 1 });
    await tx.select().from(shifts).where(eq(shifts.id, id)).for('update');
    ending = phone.call('endShift', site.scan());
    const freeRow = () =>
      db
        .select()
        .from(members)
        .where(eq(members.id, worker.memberId))
        .for('update', { skipLocked: true });
    await expect.poll(async () => await freeRow()).toEqual([]);
    await lockMember(tx, site, worker);
  });

  expect(await ending).toMatchObject({ id, state: 'closed' });
  expect(await db.$count(shiftHistory)).toBe(2);
});
