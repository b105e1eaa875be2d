import { expect, it } from 'vitest';
import { locationStart, punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const tuesday = (time) => new Date(`2026-03-17T${time}+03:00`).toISOString();
const statesIn = ({ offShift }) =>
  Object.fromEntries(offShift.map(({ displayName, state }) => [displayName, state]));

async function openOnSunday(days = weekOfHours()) {
  server.clock.set('2026-03-15T12:00+03:00');
  const workplace = await openWorkplace(server);
  await workplace.manager.call('setSchedule', { body: { days } });
  return workplace;
}

it('shows a new company its empty zones, and that it has no schedule', async () => {
  const { manager, zone } = await openWorkplace(server);
  expect(await manager.call('getPresence')).toEqual({
    zones: [{ id: zone.id, name: 'Depo', members: [] }],
    offShift: [],
    hasSchedule: false,
  });
});

it('lists who is in a zone, with their lateness and latest ping', async () => {
  const { manager, employee } = await openOnSunday();
  server.clock.set(tuesday('09:24:59'));
  const shift = await employee.call('startShift', locationStart(server));
  server.clock.set(tuesday('10:00'));
  await employee.call('pingPresence', { body: { insideZone: false } });

  expect((await manager.call('getPresence')).zones[0].members).toEqual([
    {
      id: employee.memberId,
      shiftRevision: 1,
      displayName: 'Ayşe',
      since: tuesday('09:24:59'),
      shiftId: shift.id,
      method: 'location',
      minutesLate: 24,
      ping: { insideZone: false, at: tuesday('10:00') },
    },
  ]);
});

it('keeps listing people whose zone was deleted, or who have none', async () => {
  const { manager, employee, zone, currentQr } = await openWorkplace(server);
  await employee.call('startShift', locationStart(server));
  await manager.call('archiveZone', { params: zone });
  await manager.call('updateCompany', { body: { allowQrWithoutLocation: true } });
  await manager.call('startShift', punch(server, { method: 'qr', qrPayload: await currentQr() }));

  expect((await manager.call('getPresence')).zones).toMatchObject([
    { id: zone.id, members: [{ id: employee.memberId }] },
    { id: null, name: 'No zone', members: [{ id: manager.memberId }] },
  ]);

  server.clock.set('2026-03-18T01:00+03:00');
  expect((await manager.call('getPresence')).zones).toEqual([]);
});

it('tells a break, a missing person and leave apart, and expects nobody on a holiday', async () => {
  const { manager, employee, hire } = await openOnSunday();
  await hire('Can');
  const elif = await hire('Elif');
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  await manager.call('setAbsence', {
    params: { id: elif.memberId },
    body: { month: '2026-03', kind: 'leave' },
  });
  server.clock.set(tuesday('09:00'));
  await employee.call('startShift', locationStart(server));
  server.clock.set(tuesday('12:00'));
  await employee.call('takeBreak', punch(server, { insideZone: true }));
  expect(statesIn(await manager.call('getPresence'))).toEqual({
    Ayşe: 'on_break',
    Can: 'not_arrived',
    Elif: 'leave',
  });

  server.clock.set(tuesday('12:40'));
  await employee.call('startShift', locationStart(server));
  expect((await manager.call('getPresence')).zones[0].members).toMatchObject([{ minutesLate: 0 }]);

  await manager.call('addHoliday', { body: { date: '2026-03-17', name: 'Bayram' } });
  expect(statesIn(await manager.call('getPresence'))).toEqual({ Elif: 'leave' });
});

it("judges a night's lateness by its first shift, though that ended yesterday", async () => {
  const { manager, employee } = await openOnSunday(weekOfHours({ start: '20:00', end: '08:00' }));
  server.clock.set('2026-03-16T20:05+03:00');
  await employee.call('startShift', locationStart(server));
  server.clock.set('2026-03-16T23:00+03:00');
  await employee.call('exitZone', punch(server));
  expect(statesIn(await manager.call('getPresence'))).toEqual({ Ayşe: 'clocked_out' });

  server.clock.set(tuesday('00:30'));
  await employee.call('startShift', locationStart(server));
  server.clock.set(tuesday('07:30'));
  expect((await manager.call('getPresence')).zones[0].members).toMatchObject([{ minutesLate: 5 }]);
});

it("gives each person's day, and those due later, when asked for timelines", async () => {
  const { manager, employee, hire } = await openOnSunday();
  await hire('Can');
  server.clock.set(tuesday('08:30'));
  await employee.call('startShift', locationStart(server));

  const blocks = [{ startAt: tuesday('09:00'), endAt: tuesday('17:00') }];
  expect(await manager.call('getPresence', { query: { timelines: true } })).toMatchObject({
    zones: [
      { members: [{ timeline: { blocks, shifts: [{ startAt: tuesday('08:30'), endAt: null }] } }] },
    ],
    dueLater: [{ displayName: 'Can', dueAt: tuesday('09:00'), timeline: { blocks, shifts: [] } }],
  });
});
