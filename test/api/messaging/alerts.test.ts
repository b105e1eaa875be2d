import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { locationStart, punch } from '../../support/punches';
import { phoneOf } from '../../support/pushes';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const bodiesOf = (items) => items.map(({ body }) => body);
const alertsOf = async (person, query?) => (await person.call('listAlerts', { query })).items;

async function leaveZone(person) {
  await person.call('startShift', locationStart(server));
  return person.call('exitZone', punch(server));
}

it('tells the managers and the employee of an exit, each in their own language', async () => {
  const { manager, employee } = await openWorkplace(server);
  await employee.call('updateMe', { body: { language: 'tr' } });
  const [managersPhone, ownPhone] = [
    await phoneOf(server, manager),
    await phoneOf(server, employee),
  ];
  await employee.call('startShift', locationStart(server));
  server.clock.set('2026-03-17T17:42+03:00');
  const shift = await employee.call('exitZone', punch(server));

  const [alert] = await alertsOf(manager);
  expect(alert).toMatchObject({ kind: 'auto_exit', shiftId: shift.id, unread: true });
  expect(await managersPhone.pushes()).toEqual([
    {
      to: managersPhone.token,
      title: 'Shift ended',
      body: 'Ayşe left Depo zone at 17:42',
      data: { shiftId: shift.id, path: alert.path },
    },
  ]);
  expect(await ownPhone.pushes()).toMatchObject([
    {
      title: 'Vardiya bitti',
      body: '17:42 itibarıyla Depo bölgesinden ayrıldınız',
      data: { path: '/today' },
    },
  ]);
  expect(bodiesOf(await alertsOf(employee, { language: 'en' }))).toEqual([
    'You left Depo zone at 17:42',
  ]);
});

it("shows an employee none of a colleague's alerts", async () => {
  const { employee, hire } = await openWorkplace(server);
  const phone = await phoneOf(server, employee);
  await leaveZone(await hire('Can'));
  expect(await alertsOf(employee)).toEqual([]);
  expect(await phone.pushes()).toEqual([]);
});

it('tells a manager once of their own exit', async () => {
  const { manager } = await openWorkplace(server);
  const phone = await phoneOf(server, manager);
  await leaveZone(manager);
  expect(bodiesOf(await alertsOf(manager))).toEqual(['You left Depo zone at 09:00']);
  expect(bodiesOf(await phone.pushes())).toEqual(['You left Depo zone at 09:00']);
});

it('lists the 16-hour close without waiting for its job', async () => {
  const { manager, employee } = await openWorkplace(server);
  await employee.call('startShift', locationStart(server));
  server.clock.advance(17 * HOUR);
  expect(await alertsOf(manager)).toMatchObject([
    { kind: 'timeout', body: 'Ayşe did not end the shift of 17 March', path: '/review' },
  ]);
});

it('gives the time and the reason of a refused punch', async () => {
  const { manager, employee, currentQr } = await openWorkplace(server);
  await employee.refusal('endShift', punch(server, { qrPayload: await currentQr() }));
  expect(bodiesOf(await alertsOf(manager))).toEqual([
    "Ayşe's check-out at 09:00 was refused: no shift was open",
  ]);
});

it('tells of a changed schedule only the person who works it', async () => {
  const { manager, employee } = await openWorkplace(server);
  await manager.call('setMemberSchedule', {
    params: { id: employee.memberId },
    body: { from: '2026-03-23', days: weekOfHours() },
  });
  expect(bodiesOf(await alertsOf(employee))).toEqual([
    'Your working hours have changed from 23 March on',
  ]);
  expect(await alertsOf(manager)).toEqual([]);
});

it('pages newest first, and counts what each person has not read', async () => {
  const { manager, employee, currentQr } = await openWorkplace(server);
  const qrPayload = await currentQr();
  await Promise.all(
    Array.from({ length: 52 }, () => employee.refusal('endShift', punch(server, { qrPayload }))),
  );

  const first = await manager.call('listAlerts');
  const second = await manager.call('listAlerts', { query: { cursor: first.nextCursor } });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([new Set(ids).size, second.nextCursor]).toEqual([52, null]);
  expect(ids).toEqual(ids.toSorted().toReversed());

  await manager.call('markAlertsRead', { params: { id: ids[2] } });
  await manager.call('markAlertsRead', { params: { id: ids[30] } });
  expect((await alertsOf(manager)).filter(({ unread }) => unread)).toHaveLength(2);
  expect(await manager.call('getUnreadCounts')).toMatchObject({ alerts: 2 });
  expect(await employee.call('getUnreadCounts')).toMatchObject({ alerts: 52 });
});

it("groups a manager's pushes when a crowd leaves, and still tells each leaver", async () => {
  const { manager, hire } = await openWorkplace(server);
  const phone = await phoneOf(server, manager);
  for (const name of ['Ali', 'Banu', 'Can', 'Deniz', 'Elif', 'Fatih', 'Gül']) {
    const person = await hire(name);
    const ownPhone = await phoneOf(server, person);
    await leaveZone(person);
    expect(await ownPhone.pushes()).toHaveLength(1);
  }
  expect(await phone.pushes()).toHaveLength(2);

  server.clock.advance(2 * MINUTE);
  expect(await phone.pushes()).toMatchObject([
    { body: 'Ali left Depo zone at 09:00' },
    { body: 'Banu left Depo zone at 09:00' },
    { title: '5 shifts ended', body: 'Can, Deniz, Elif, and 2 others left Depo zone' },
  ]);
  expect(await alertsOf(manager)).toHaveLength(7);
});

it('names the day of a shift that a manager added, and leads to it', async () => {
  const { manager, employee } = await openWorkplace(server);
  const times = { startAt: '2026-03-15T22:00:00+03:00', endAt: '2026-03-16T06:00:00+03:00' };
  const { id } = await manager.call('addShift', {
    body: { memberId: employee.memberId, ...times, reason: 'Dead phone' },
  });
  expect(await alertsOf(employee)).toMatchObject([
    { body: 'A manager changed your hours for 15 March', path: `/shifts/${id}` },
  ]);
});

it("writes an alert's time on the reader's kind of clock", async () => {
  const { manager, employee } = await openWorkplace(server);
  server.clock.set('2026-03-17T17:42+03:00');
  await leaveZone(employee);
  expect((await alertsOf(manager, { hourCycle: 'h12' }))[0].body).toMatch(/at 5:42\sPM/);
  expect((await alertsOf(manager))[0].body).toMatch(/at 17:42/);
});
