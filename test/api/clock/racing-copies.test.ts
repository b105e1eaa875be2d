import { expect, it, onTestFinished, vi } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { punches } from '../../../server/src/db';
import { locationStart } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { startTestServer } from '../../support/test-server';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();

/** Another server saves the same punch after this one has looked for it, and before it takes its lock. */
async function sendOvertaken(employee, name, input) {
  const other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  onTestFinished(() => other.close());
  const pool = server.db.$client;
  const getConnection = pool.getConnection.bind(pool);
  const { promise: hasLooked, resolve: look } = deferred();
  let first;
  const spy = vi
    .spyOn(pool, 'getConnection')
    .mockImplementationOnce(async () => {
      const beside = await getConnection();
      return Object.assign(Object.create(beside), { release: () => look(beside.release()) });
    })
    .mockImplementationOnce(async () => {
      await hasLooked;
      first = await new ApiCaller(other.url, employee.token).call(name, input);
      return getConnection();
    });
  const second = await employee.call(name, input).finally(() => spy.mockRestore());
  return { first, second };
}

function deferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

it('gives a copy that is overtaken at the last moment the first outcome, and saves it once', async () => {
  const { manager, employee, currentQr } = await openWorkplace(server);
  const start = await sendOvertaken(employee, 'startShift', locationStart(server));
  expect(start.second).toEqual(start.first);

  server.clock.advance(60_000);
  const at = new Date(server.clock.now()).toISOString();
  const body = { id: crypto.randomUUID(), at, qrPayload: await currentQr(), insideZone: true };
  const end = await sendOvertaken(employee, 'endShift', { body });
  expect(end.second).toEqual(end.first);

  expect((await employee.call('getToday')).shifts).toMatchObject([{ endAt: at }]);
  expect(await server.db.$count(punches)).toBe(2);
  expect((await manager.call('getUnreadCounts')).alerts).toBe(0);
  expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
});
