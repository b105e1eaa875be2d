import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { punches, shifts } from '../../../server/src/db';
import { startShift } from '../../../server/src/features/clock/punches/phone-punches';
import { locationStart, punch } from '../../support/punches';
import { secondServer } from '../../support/second-server';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const countOf = (table, { id }) => server.db.$count(table, eq(table.companyId, id));
const errorsLogged = (lines = server.logLines) =>
  lines.filter((line) => line.includes('"level":50'));

it('gives copies that reach two processes at once one outcome, and saves it once', async () => {
  const { company, manager, employee, currentQr } = await openWorkplace(server);
  const other = await secondServer(server);
  const callers = [employee, new ApiCaller(other.url, employee.token)];
  const sendToBoth = (name, input) => Promise.all(callers.map((each) => each.call(name, input)));

  const starts = await sendToBoth('startShift', locationStart(server));
  expect(starts[1]).toEqual(starts[0]);
  server.clock.advance(60_000);
  const end = punch(server, { qrPayload: await currentQr(), insideZone: true });
  const ends = await sendToBoth('endShift', end);
  expect(ends[1]).toEqual(ends[0]);

  expect((await employee.call('getToday')).shifts).toMatchObject([{ endAt: server.clock.iso() }]);
  expect(await countOf(punches, company)).toBe(2);
  expect((await manager.call('getUnreadCounts')).alerts).toBe(0);
  expect(errorsLogged()).toEqual([]);
});

it('saves once the new punches that share a batch with a repeat, which would now be refused', async () => {
  const { company, manager, employee, hire } = await openWorkplace(server);
  const colleagues = [await hire('Can'), await hire('Deniz')];
  const { body } = locationStart(server);
  const first = await employee.call('startShift', { body });

  const { services, logLines } = await secondServer(server);
  const outcomes = await Promise.all(
    [employee, ...colleagues].map(({ memberId }, index) =>
      startShift(services, {
        caller: { companyId: company.id, memberId },
        body: index === 0 ? body : locationStart(server).body,
      }),
    ),
  );
  expect(outcomes[0]).toMatchObject({ id: first.id });
  expect([await countOf(shifts, company), await countOf(punches, company)]).toEqual([3, 3]);
  expect((await manager.call('getUnreadCounts')).alerts).toBe(0);
  expect(errorsLogged(logLines)).toEqual([]);
});

it('does a batch twice for the first of many repeats, and not for the rest', async () => {
  const { employee } = await openWorkplace(server);
  const start = locationStart(server);
  const first = await employee.call('startShift', start);
  const other = await secondServer(server);
  const connection = await other.db.$client.getConnection();
  const rollback = vi.spyOn(Object.getPrototypeOf(connection), 'rollback');
  onTestFinished(() => rollback.mockRestore());
  connection.release();

  const phone = new ApiCaller(other.url, employee.token);
  for (let sent = 0; sent < 5; sent++) expect(await phone.call('startShift', start)).toEqual(first);
  expect(rollback).toHaveBeenCalledTimes(1);
});

it('gives a repeat its first outcome, though its sender has since been removed', async () => {
  const { company, manager, employee } = await openWorkplace(server);
  const { body } = locationStart(server);
  const first = await employee.call('startShift', { body });
  await manager.call('updateMember', {
    params: { id: employee.memberId },
    body: { status: 'removed' },
  });
  const caller = { companyId: company.id, memberId: employee.memberId };
  const { services } = await secondServer(server);
  expect(await startShift(services, { caller, body })).toMatchObject({ id: first.id });
});
