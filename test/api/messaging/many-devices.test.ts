import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { inTransaction, pushDevices } from '../../../server/src/db';
import { remindCompanies } from '../../../server/src/features/clock/reminders/remind-companies';
import { remindersJobs } from '../../../server/src/features/clock/reminders/send-reminders';
import { addressPushesJob } from '../../../server/src/features/messaging/pushes/address-pushes';
import { deliverPushesJob } from '../../../server/src/features/messaging/pushes/deliver-pushes';
import { addCrowd } from '../../support/crowd';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { phoneOf } from '../../support/pushes';
import { rowsScannedBy } from '../../support/rows-scanned';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const OTHERS_DEVICES = 3000;
const SMALL_CROWD = 30;
const GLOVES = { body: { title: 'Gloves', body: 'Take a pair.' } };

const server = await serverForFile();
const { db, clock, services } = server;
const { company, manager, employee } = await openPaidWorkplace(server);
await addCrowd(db, company.id, SMALL_CROWD, clock.now());
const withoutDevices = await openWorkplace(server);
await addCrowd(db, withoutDevices.company.id, SMALL_CROWD, clock.now());
await db.delete(pushDevices);
const phone = await phoneOf(server, employee);
const [crew, other] = [await openWorkplace(server), await openWorkplace(server)];

// Statistics lag behind a table, and MariaDB begins a join with one that it takes for small.
const tables = ['members', 'push_devices', 'sessions', 'users'];
async function setRecounting(value: string) {
  for (const table of tables)
    await db.$client.query(`alter table ?? stats_auto_recalc = ${value}`, [table]);
}
await setRecounting('0');
afterAll(() => setRecounting('default'));
await db.$client.query('analyze table ??', [tables]);
// A whole batch: the more devices a query names, the sooner MySQL prefers to read a table.
const crewsTokens = await addCrowd(db, crew.company.id, 100, clock.now());
await addCrowd(db, other.company.id, OTHERS_DEVICES, clock.now());
await db.$client.query('flush table ??', [tables]);

describe.each([
  ['stale statistics', []],
  ['stale statistics of users alone', ['members', 'push_devices', 'sessions']],
  ['fresh statistics', tables],
])('with %s', (_, counted) => {
  beforeAll(async () => {
    for (const table of counted) await db.$client.query('analyze table ??', [table]);
  });

  it("addresses a push without reading other companies' devices", async () => {
    const before = (await phone.pushes()).length;
    await manager.call('publishAnnouncement', GLOVES);
    const scanned = await rowsScannedBy(server, () => addressPushesJob.run(services));
    expect(scanned).toBeLessThan(OTHERS_DEVICES / 2);
    expect((await phone.pushes()).slice(before)).toMatchObject([{ title: 'Gloves' }]);
  });

  it("delivers pushes without reading other companies' members, devices or sessions", async () => {
    await crew.manager.call('publishAnnouncement', GLOVES);
    await addressPushesJob.run(services);
    const before = server.push.sent.length;
    const job = deliverPushesJob('fcm', { announcement: async () => () => GLOVES.body });
    const scanned = await rowsScannedBy(server, () => job.run(services));
    expect(scanned).toBeLessThan(OTHERS_DEVICES / 2);
    const reached = server.push.sent.slice(before).map(({ to }) => to);
    expect(reached.sort()).toEqual(crewsTokens.toSorted());
  });

  it("queues a reminder without reading other companies' devices", async () => {
    const round = { ...company, doneThrough: clock.now() };
    clock.advance(12 * MINUTE);
    const scanned = await rowsScannedBy(server, () =>
      inTransaction(db, (tx) => remindCompanies(tx, [round], clock.now())),
    );
    expect(scanned).toBeLessThan(OTHERS_DEVICES / 2);
    expect((await phone.pushes()).at(-1).title).toBe('Your shift started 10 minutes ago');
  });

  it('finds that no reminder is due without reading members or devices', async () => {
    const takeTurn = () => Promise.all(remindersJobs.map((job) => job.run(services)));
    await takeTurn();
    clock.advance(3 * SECOND);
    const scanned = await rowsScannedBy(server, takeTurn);
    // Each job still reads a row for every company, and its round.
    expect(scanned).toBeLessThan(SMALL_CROWD);
  });
});
