import { expect, it } from 'vitest';
import { locationStart, workShift } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();

it("gives the caller's own recent shifts, the zones and the month's pay", async () => {
  const workplace = await openWorkplace(server);
  const { manager, employee, zone } = workplace;
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('setRate', { params: { id: employee.memberId }, body: { hourlyRate: '100' } });
  await workShift(server, workplace, '2026-03-17T09:00+03:00', '2026-03-17T19:00+03:00');
  const yesterdays = await workShift(
    server,
    workplace,
    '2026-03-18T09:00+03:00',
    '2026-03-18T17:00+03:00',
  );
  server.clock.set('2026-03-19T09:00+03:00');
  const open = await employee.call('startShift', locationStart(server));
  await manager.call('startShift', locationStart(server));

  expect(await employee.call('getToday')).toMatchObject({
    shifts: [yesterdays, open],
    zones: [zone],
    month: { month: '2026-03', pay: '300.00' },
  });
  server.clock.set('2026-03-20T01:00+03:00');
  expect((await employee.call('getToday')).shifts).toMatchObject([{ endMethod: 'timeout' }]);
});

it('plans two weeks ahead, with nights, half holidays and leave', async () => {
  const { manager, employee } = await openWorkplace(server);
  const id = employee.memberId;
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('changeDay', {
    params: { id, date: '2026-03-17' },
    body: { blocks: [{ start: '22:00', end: '06:00' }] },
  });
  await manager.call('setAbsence', {
    params: { id },
    body: { from: '2026-03-18', to: '2026-03-18', kind: 'leave' },
  });
  await manager.call('addHoliday', {
    body: { date: '2026-03-19', name: 'Arife', startsAt: '13:00' },
  });
  await manager.call('addHoliday', { body: { date: '2026-03-20', name: 'Bayram' } });

  const { days } = await employee.call('getToday');
  expect([days[0].date, days.at(-1).date]).toEqual(['2026-03-16', '2026-03-31']);
  expect(days.slice(1, 6)).toMatchObject([
    { blocks: [{ startAt: '2026-03-17T19:00:00.000Z', endAt: '2026-03-18T03:00:00.000Z' }] },
    { absence: 'leave' },
    { holidayName: 'Arife', blocks: [{ endAt: '2026-03-19T10:00:00.000Z' }] },
    { holidayName: 'Bayram', blocks: [] },
    { holidayName: null, absence: null, blocks: [] },
  ]);
});
