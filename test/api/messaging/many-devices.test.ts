import { MINUTE } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { inTransaction, pushDevices } from '../../../server/src/db';
import { remindCompanies } from '../../../server/src/features/clock/reminders/remind-companies';
import { addressPushesJob } from '../../../server/src/features/messaging/pushes/address-pushes';
import { addCrowd } from '../../support/crowd';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { phoneOf } from '../../support/pushes';
import { rowsScannedBy } from '../../support/rows-scanned';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const OTHERS_DEVICES = 2000;

const server = await serverForFile();
const { db, clock } = server;
const { company, manager, employee } = await openPaidWorkplace(server);
await addCrowd(db, company.id, 30, clock.now());
await db.delete(pushDevices);
const phone = await phoneOf(server, employee);
const other = await openWorkplace(server);

// Statistics lag behind a table, and MariaDB begins a join with one that it takes for small.
const tables = ['push_devices', 'sessions', 'users'];
for (const table of tables) await db.$client.query('alter table ?? stats_auto_recalc = 0', [table]);
await db.$client.query('analyze table ??', [tables]);
await addCrowd(db, other.company.id, OTHERS_DEVICES, clock.now());
await db.$client.query('flush table ??', [tables]);

it("addresses a push without reading other companies' devices", async () => {
  await manager.call('publishAnnouncement', { body: { title: 'Gloves', body: 'Take a pair.' } });
  const scanned = await rowsScannedBy(server, () => addressPushesJob.run(server.services));
  expect(scanned).toBeLessThan(OTHERS_DEVICES / 2);
  expect(await phone.pushes()).toMatchObject([{ title: 'Gloves' }]);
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
