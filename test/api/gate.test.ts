import { isLong, routes, toHttpRequest } from '@attendance/contract';
import { DAY, MINUTE } from '@attendance/domain/calendar';
import { isNull, sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { matching, pushes, shifts, taskParts, tasks } from '../../server/src/db';
import { remindersJobs } from '../../server/src/features/clock/reminders/send-reminders';
import { gateOwnerOf } from '../../server/src/http/choose-lane';
import { gateOf } from '../../server/src/pacing/gate';
import { addCrowd, addPhones } from '../support/crowd';
import { fillGate } from '../support/full-gate';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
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
  const unpaced = Object.entries(routes).filter(([, all]) => all.light && isLong(all));
  expect(unpaced.map(([name]) => name)).toEqual(['sendTestPush']);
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

it('reminds many companies with the queries of a few, each about its own people', async () => {
  const { db, clock, services } = server;
  async function remind(count, day) {
    clock.set(inIstanbul(`${day}T09:00`));
    const workplaces = [];
    while (workplaces.length < count) workplaces.push(await openPaidWorkplace(server));
    const employees = workplaces.map(({ employee }) => employee);
    await addPhones(
      db,
      employees.map(({ userId }) => userId),
      clock.now(),
    );
    await employees[0].call('startShift', locationStart(server));
    clock.advance(11 * MINUTE);

    const connection = await db.$client.getConnection();
    const queries = vi.spyOn(Object.getPrototypeOf(connection), 'query');
    connection.release();
    await remindersJobs[0].run(services);
    const asked = queries.mock.calls.length;
    queries.mockRestore();

    const queued = await db
      .select()
      .from(pushes)
      .where(matching(pushes, { topic: 'notStarted' }));
    const reminded = new Map(queued.map(({ companyId, memberId }) => [companyId, memberId]));
    expect(workplaces.map(({ company }) => reminded.get(company.id))).toEqual(
      employees.map(({ memberId }, index) => (index > 0 ? memberId : undefined)),
    );
    await db.delete(pushes);
    return asked;
  }
  const few = await remind(2, '03-18');
  expect(few).toBeGreaterThan(5);
  expect(await remind(6, '03-19')).toBeLessThanOrEqual(few);
});

it('neither runs nor answers for someone whose standing has changed since they asked', async () => {
  const { manager, employee, report } = await openPaidWorkplace(server);
  const change = (body) =>
    manager.call('updateMember', { params: { id: employee.memberId }, body });
  await change({ role: 'manager' });
  const stored = await begin(employee, 'getReport', FEBRUARY);
  const imported = await begin(employee, 'importMembers', { body: Buffer.from('Name\nCan Öz') });
  expect([(await outcomeOf(stored)).status, (await outcomeOf(imported)).status]).toEqual([
    200, 200,
  ]);

  const open = fillGate(server);
  const lock = await begin(employee, 'setLock', { body: { through: '2026-02-28' } });
  // A supervisor may read reports too, but not the whole company's, and not its money.
  await change({ role: 'supervisor' });
  expect([(await stored()).status, (await imported()).status]).toEqual([403, 403]);
  open();
  await until(async () => (await server.db.$count(tasks, isNull(tasks.ending))) === 0);
  expect((await lock()).status).toBe(403);
  expect((await report('2026-02')).lockedThrough).toBeNull();
});

it('undoes a lock whose client left, though an overdue shift was closed on its way', async () => {
  const { manager, employee, company, report } = await openPaidWorkplace(server);
  await employee.call('startShift', locationStart(server));
  server.clock.advance(3 * DAY);
  const holder = await server.db.$client.getConnection();
  onTestFinished(() => holder.destroy());
  // The lock claims its id first, so it waits here, after the shift has been closed.
  await holder.query('lock tables writes write');

  const input = { body: { through: '2026-02-28' }, writeId: crypto.randomUUID() };
  const { path, ...request } = toHttpRequest(routes.setLock, input, manager.token);
  const leaving = new AbortController();
  const locking = fetch(server.url + path, { ...request, signal: leaving.signal });
  const isOpen = matching(shifts, { companyId: company.id, isOpen: 1 });
  await until(async () => (await server.db.$count(shifts, isOpen)) === 0);
  const logged = server.logLines.length;
  const isLogged = (words) => server.logLines.slice(logged).join().includes(words);
  leaving.abort();
  await expect(locking).rejects.toThrow(/abort/);
  await until(() => isLogged('The client left'));
  await holder.query('unlock tables');
  await until(() => isLogged('Work was stopped'));
  expect((await report('2026-02')).lockedThrough).toBeNull();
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
  const logged = server.logLines.length;
  await server.db.update(tasks).set({ askedAt: 0 });
  await until(() => server.logLines.slice(logged).join().includes('Work was stopped'));
  open();
  expect([(await outcomeOf(report)).status, (await outcomeOf(lock)).status]).toEqual([503, 200]);

  await server.db.update(tasks).set({ ending: null, beatAt: 0 });
  expect(await (await lock()).json()).toMatchObject({ status: 503, detail: /lost/ });
});
