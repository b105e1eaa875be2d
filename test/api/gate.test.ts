import { routes, toHttpRequest } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { matching, pushes, taskParts, tasks } from '../../server/src/db';
import { remindersJobs } from '../../server/src/features/clock/reminders/send-reminders';
import { gateOwnerOf } from '../../server/src/http/choose-lane';
import { gateOf } from '../../server/src/pacing/gate';
import { addCrowd, addPhones } from '../support/crowd';
import { fillGate } from '../support/full-gate';
import { openPaidWorkplace } from '../support/paid-workplace';
import { locationStart } from '../support/punches';
import { serverForFile } from '../support/server-for-file';
import { startTestServer } from '../support/test-server';

const server = await serverForFile();
const second = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
afterAll(() => second.close());
const FEBRUARY = { query: { month: '2026-02' } };
const until = (check) => vi.waitUntil(check, 20_000);

/** Returns how to ask after it, which goes to the other process. */
async function begin({ token }, name, input) {
  const { path, headers, ...request } = toHttpRequest(routes[name], input, token);
  const prefer = 'respond-async, wait=0';
  const reply = await fetch(server.url + path, { ...request, headers: { ...headers, prefer } });
  expect(reply.status).toBe(202);
  return (asker = token) =>
    fetch(second.url + reply.headers.get('location'), {
      headers: { authorization: `Bearer ${asker}` },
    });
}

const outcomeOf = (ask) => until(() => ask().then((reply) => reply.status !== 202 && reply));

it('takes in a route that declares nothing, if its caller reaches other people', () => {
  const route = { method: 'GET', path: '/new', access: 'rota.read' };
  const caller = { companyId: 'company', role: 'supervisor', scope: 'teams' };
  expect(gateOwnerOf(route, caller)).toBe('company');
  expect(gateOwnerOf(route, { companyId: 'company', displayId: 'door' })).toBe('company');
  expect(gateOwnerOf(route, { ...caller, scope: 'own' })).toBeUndefined();
  expect(
    Object.values(routes).filter((all) => all.light && (all.slow ?? all.download ?? all.upload)),
  ).toEqual([]);
});

it('holds work behind work of its own size only, and never a punch', async () => {
  const [small, large] = [await openPaidWorkplace(server), await openPaidWorkplace(server)];
  await addCrowd(server.db, large.company.id, 300, server.clock.now());
  const openLong = fillGate(server, ['long']);
  const { waiting } = gateOf(server.services).long;

  const report = large.report('2026-03');
  await until(() => gateOf(server.services).long.waiting > waiting);
  await small.report('2026-03');
  expect((await large.manager.call('listMembers')).items).toHaveLength(302);

  fillGate(server, ['small', 'lists']);
  await large.employee.call('startShift', locationStart(server));
  await large.employee.call('getToday');
  await large.employee.call('getTimesheet', FEBRUARY);
  openLong();
  expect((await report).rows.length).toBeGreaterThan(300);
});

it('reminds a small company while a large one is still waiting', async () => {
  const [large, small] = [await openPaidWorkplace(server), await openPaidWorkplace(server)];
  await addCrowd(server.db, large.company.id, 300, server.clock.now());
  await addPhones(server.db, [small.employee.userId], server.clock.now());
  server.clock.advance(11 * MINUTE);
  const isReminded = async ({ company }) =>
    (await server.db.$count(
      pushes,
      matching(pushes, { companyId: company.id, topic: 'notStarted' }),
    )) > 0;

  const open = fillGate(server, ['lists', 'long']);
  const turns = Promise.all(remindersJobs.map((job) => job.run(server.services)));
  await until(() => isReminded(small));
  expect(await isReminded(large)).toBe(false);
  open();
  await turns;
  expect(await isReminded(large)).toBe(true);
  await server.db.delete(pushes);
});

it('answers a lock, a refusal, an import and a file later, through any process', async () => {
  const { manager, employee, addShift } = await openPaidWorkplace(server);
  await addShift('02-10T09:00', '02-10T19:00');
  const file = await manager.send('getPayrollCsv', FEBRUARY);
  const open = fillGate(server);
  const asks = [
    await begin(manager, 'setLock', { body: { through: '2026-02-28' } }),
    await begin(manager, 'setLock', { body: { through: '2026-12-31' } }),
    await begin(manager, 'importMembers', { body: Buffer.from('Name\nCan Öz') }),
    await begin(manager, 'getPayrollCsv', FEBRUARY),
  ];
  expect(await (await asks[0]()).json()).toEqual({ state: 'waiting', records: 0 });

  open();
  const [locked, refused, imported, later] = await Promise.all(asks.map(outcomeOf));
  expect(await locked.json()).toEqual({ through: '2026-02-28' });
  expect([refused.status, (await refused.json()).code]).toEqual([400, 'invalid_input']);
  expect(await imported.json()).toMatchObject({ added: 1 });
  expect(await later.text()).toBe(await file.text());
  expect(later.headers.get('content-disposition')).toBe(file.headers.get('content-disposition'));

  expect((await asks[3](employee.token)).status).toBe(404);
  await manager.call('signOut');
  server.clock.advance(MINUTE);
  await until(async () => (await asks[3]()).status === 401);

  await server.db.update(tasks).set({ beatAt: sql`${tasks.beatAt} - ${31 * MINUTE}` });
  await server.runJobs();
  expect([await server.db.$count(tasks), await server.db.$count(taskParts)]).toEqual([0, 0]);
});

it('stops a report that nobody asks after, finishes such a lock, and owns up to lost work', async () => {
  const { manager } = await openPaidWorkplace(server);
  const open = fillGate(server);
  const report = await begin(manager, 'getReport', FEBRUARY);
  const lock = await begin(manager, 'setLock', { body: { through: '2026-02-28' } });
  await server.db.update(tasks).set({ askedAt: 0 });
  await until(() => server.logLines.some((line) => line.includes('Work was stopped')));
  open();
  expect([(await outcomeOf(report)).status, (await outcomeOf(lock)).status]).toEqual([503, 200]);

  await server.db.update(tasks).set({ ending: null, beatAt: 0 });
  expect(await (await lock()).json()).toMatchObject({ status: 503, detail: /lost/ });
});
