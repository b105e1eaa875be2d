import { expect, it, onTestFinished, vi } from 'vitest';
import { getToday } from '../../../server/src/features/overview/today/get-today';
import { locationStart, punch, workShift } from '../../support/punches';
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

it('gives a crowd from several companies what each gets alone, in far fewer queries', async () => {
  server.clock.set('2026-04-06T09:00+03:00');
  const people = [];
  for (const [index, timeZone] of ['Europe/Istanbul', 'Europe/Istanbul', 'Asia/Tokyo'].entries()) {
    const workplace = await openWorkplace(server, { timeZone });
    const { manager, employee, hire } = workplace;
    const end = `1${4 + index}:00`;
    await manager.call('setSchedule', { body: { days: weekOfHours({ start: '09:00', end }) } });
    await manager.call('setRate', {
      params: { id: employee.memberId },
      body: { hourlyRate: '90' },
    });
    await manager.call('addHoliday', { body: { date: '2026-04-15', name: `Feast ${index}` } });
    await manager.call('publishAnnouncement', { body: { title: 'Hello', body: 'Welcome.' } });
    const day = `2026-04-0${6 + index}`;
    await workShift(server, workplace, `${day}T09:00+03:00`, `${day}T17:00+03:00`);
    people.push(employee, await hire('Can'));
  }
  const queries = vi.spyOn(server.db.$client, 'query');
  const alone = [];
  for (const person of people) alone.push(await person.call('getToday'));
  const queriesAlone = queries.mock.calls.splice(0).length;
  const crowd = [...people, ...people, ...people];

  const together = await Promise.all(crowd.map((person) => person.call('getToday')));
  expect(together).toEqual([...alone, ...alone, ...alone]);
  expect(queries.mock.calls.length).toBeLessThan(1.5 * queriesAlone);
  expect(alone[0].me).toEqual(await people[0].call('getMe'));
  expect(alone.map(({ unread }) => unread.announcements).slice(0, 2)).toEqual([1, 0]);
  expect(new Set(alone.map(({ month }) => month.pay)).size).toBe(4);
  queries.mockRestore();
});

it('judges the check-outs of weeks ago by the hours of their days, in one read for a crowd', async () => {
  server.clock.set('2026-04-16T08:00+03:00');
  const { manager, employee, hire, company } = await openWorkplace(server);
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  const people = [employee, await hire('Can'), await hire('Deniz')];
  const blocks = [{ start: '09:00', end: '12:00' }];
  await manager.call('changeDay', {
    params: { id: people[1].memberId, date: '2026-04-21' },
    body: { blocks },
  });
  for (const [index, person] of people.entries()) {
    server.clock.set(`2026-04-2${index}T09:00+03:00`);
    await person.call('startShift', locationStart(server));
    server.clock.set(`2026-04-2${index}T12:00+03:00`);
    await person.call('exitZone', punch(server));
  }
  server.clock.set('2026-06-03T08:00+03:00');
  const queries = vi.spyOn(server.db.$client, 'query');
  onTestFinished(() => queries.mockRestore());

  const todays = await Promise.all(
    people.map(({ memberId }) =>
      getToday(server.services, {
        caller: { memberId, companyId: company.id, role: 'employee', sessionExpiresAt: 0 },
      }),
    ),
  );
  expect(todays.map(({ looseEnds }) => looseEnds)).toMatchObject([
    [{ kind: 'exit_earlier', dueAt: '2026-04-20T14:00:00.000Z' }],
    [],
    [{ kind: 'exit_earlier', dueAt: '2026-04-22T14:00:00.000Z' }],
  ]);
  const readsOfDays = queries.mock.calls.filter(([{ sql }]) =>
    sql?.includes('schedule_exceptions'),
  );
  expect(readsOfDays).toHaveLength(1);
});
