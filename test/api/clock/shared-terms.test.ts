import { expect, it, onTestFinished, vi } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { getToday } from '../../../server/src/features/overview/today/get-today';
import { addLeaveType } from '../../support/leave';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart } from '../../support/punches';
import { secondServer } from '../../support/second-server';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';
import { metresFromDepo, openWorkplace } from '../../support/workplace';

const server = await serverForFile();

it("shows at once each change that another process made to the company's terms", async () => {
  const { manager, employee, zone, addShift } = await openPaidWorkplace(server);
  await addShift('03-16T09:00', '03-16T19:00');
  const other = await secondServer(server);
  const today = () => new ApiCaller(other.url, employee.token).call('getToday');
  expect((await today()).month.pay).toBe('300.00');

  const rules = [{ kind: 'beyond_schedule', mult: '2' }];
  await manager.call('setPayRules', { body: { from: '2026-03-01', rules } });
  expect((await today()).month.pay).toBe('400.00');
  await manager.call('removePayRules', { params: { from: '2026-03-01' } });
  expect((await today()).month.pay).toBe('300.00');

  await manager.call('addHoliday', { body: { date: '2026-03-16', name: 'Feast' } });
  expect((await today()).month.pay).toBe('2000.00');
  await manager.call('removeHoliday', { params: { date: '2026-03-16' } });
  expect((await today()).month.pay).toBe('300.00');

  const days = weekOfHours({ start: '09:00', end: '18:00' });
  await manager.call('setSchedule', { body: { from: '2026-03-01', days } });
  expect((await today()).month.pay).toBe('150.00');

  await manager.call('updateZone', { params: zone, body: { radiusM: 250 } });
  expect((await today()).zones).toMatchObject([{ radiusM: 250 }]);

  const sickTypeId = await addLeaveType({ manager }, { name: 'Sick', kind: 'sick' });
  expect(await today()).toMatchObject({ sickTypeId });
});

it('judges a start by the zone as another process has just left it', async () => {
  const { manager, employee, zone } = await openWorkplace(server);
  const other = await secondServer(server);
  const phone = new ApiCaller(other.url, employee.token);
  const nearby = () => locationStart(server, metresFromDepo(200));
  expect(await phone.refusal('startShift', nearby())).toBe('outside_zone');
  await manager.call('updateZone', { params: zone, body: { radiusM: 250 } });
  expect(await phone.call('startShift', nearby())).toMatchObject({ zoneId: zone.id });
});

it('reads the terms of only those in a crowd that it has not kept, and all else once', async () => {
  const [known, unknown] = [await openWorkplace(server), await openWorkplace(server)];
  await known.employee.call('getToday');
  const queries = vi.spyOn(server.db.$client, 'query');
  onTestFinished(() => queries.mockRestore());
  const readsOf = (table) =>
    queries.mock.calls.filter(([query]) => query.sql?.includes(`from \`${table}\``));

  await Promise.all(
    [known, unknown].map(({ company, employee }) =>
      getToday(server.services, {
        caller: {
          memberId: employee.memberId,
          companyId: company.id,
          role: 'employee',
          sessionExpiresAt: 0,
        },
      }),
    ),
  );
  expect(readsOf('pay_policies').map(([, values]) => values)).toEqual([[[unknown.company.id]]]);
  expect(readsOf('rates')).toHaveLength(1);
});

it('does not write out long patterns to learn their size', async () => {
  const { manager, employee } = await openWorkplace(server);
  const days = Array(366).fill([{ start: '09:00', end: '17:00' }]);
  await manager.call('createPattern', { body: { name: 'A year', days } });
  const stringify = vi.spyOn(JSON, 'stringify');
  onTestFinished(() => stringify.mockRestore());

  await employee.call('getToday');
  const longest = Math.max(...stringify.mock.results.map(({ value }) => value?.length ?? 0));
  expect(longest).toBeLessThan(JSON.stringify(days).length);
});
