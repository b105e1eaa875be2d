import { expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';
import { reportRows } from '../../support/staff';

const server = await serverForFile();

async function isStoredOn(date, company, text) {
  server.clock.set(`${date}T00:30:00+03:00`);
  await server.runJobs();
  return (await dumpDatabase(server.db, company.id)).includes(text);
}

it("erases a leaver's details on the day that it showed, and keeps their pay and their account", async () => {
  const { company, manager, employee, hire, addShift, lock } = await openPaidWorkplace(server);
  const update = ({ memberId: id }, body) => manager.call('updateMember', { params: { id }, body });
  await addShift('02-10T09:00', '02-10T19:00');
  await update(employee, { payrollId: 'P-4711', leftOn: '2026-02-20' });
  await lock('2026-02-28');
  await update(await hire('Can'), { status: 'removed' });
  await update(await hire('Deniz'), { leftOn: '2030-01-01' });

  expect(await manager.call('getRetention')).toEqual({ years: null, items: [] });
  const { items } = await manager.call('getRetention', { query: { years: '2' } });
  expect(items).toMatchObject([
    { displayName: 'Ayşe', leftOn: '2026-02-20', erasedOn: '2028-02-21' },
    { displayName: 'Can', erasedOn: '2028-03-18' },
  ]);
  await manager.call('setRetention', { body: { years: 2 } });
  expect(await manager.call('getRetention')).toEqual({ years: 2, items });

  expect(await isStoredOn('2028-02-20', company, 'Ayşe')).toBe(true);
  for (const personal of ['Ayşe', 'P-4711', employee.userId])
    expect(await isStoredOn('2028-02-21', company, personal)).toBe(false);
  expect(await isStoredOn('2028-02-21', company, '"Can"')).toBe(true);
  const signIn = ({ email }) => server.nobody.signIn(server.mailbox, email);
  expect(await reportRows(await signIn(manager), '2026-02')).toEqual([
    ['Former employee', 600, '300.00'],
  ]);
  expect(await (await signIn(employee)).call('getMe')).toMatchObject({ displayName: 'Ayşe' });
});

it('leaves a week in which to undo a slip, in the years or in a last day', async () => {
  const { company, manager } = await openPaidWorkplace(server);
  await manager.call('addMember', { body: { displayName: 'Hasan', leftOn: '2016-05-31' } });
  const zeki = await manager.call('addMember', {
    body: { displayName: 'Zeki', leftOn: '2026-03-01' },
  });
  expect(await isStoredOn('2026-04-01', company, 'Hasan')).toBe(true);
  await manager.call('setRetention', { body: { years: 5 } });
  expect(await isStoredOn('2026-04-07', company, 'Hasan')).toBe(true);
  await manager.call('updateMember', { params: { id: zeki.id }, body: { leftOn: '2016-03-01' } });
  expect(await isStoredOn('2026-04-08', company, 'Hasan')).toBe(false);
  expect(await isStoredOn('2026-04-13', company, 'Zeki')).toBe(true);
  await manager.call('setRetention', { body: { years: null } });
  expect(await isStoredOn('2026-05-01', company, 'Zeki')).toBe(true);
});
