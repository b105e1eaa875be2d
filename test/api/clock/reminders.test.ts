import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { companies } from '../../../server/src/db';
import { locationStart, punch, workShift } from '../../support/punches';
import { phoneOf } from '../../support/pushes';
import { secondServer } from '../../support/second-server';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const WEDNESDAY = '2026-03-18';
const NOT_STARTED = 'Your shift started 10 minutes ago';
const STILL_ON_SHIFT = 'You are still clocked in';

const at = (time, date = WEDNESDAY) => `${date}T${time}+03:00`;

async function workplaceOn(days = weekOfHours()) {
  const workplace = await openWorkplace(server);
  await workplace.manager.call('setSchedule', { body: { days } });
  // The news of the schedule goes out before there is a phone to take it.
  await server.runJobs();
  const phone = await phoneOf(server, workplace.employee);
  return { ...workplace, phone, managersPhone: await phoneOf(server, workplace.manager) };
}

/** The titles that a phone has once the clock has shown each of these times. */
async function titlesAfter(phone, ...instants) {
  for (const instant of instants) {
    server.clock.set(instant);
    await phone.pushes();
  }
  return (await phone.pushes()).map(({ title }) => title);
}

function startAt(instant, person) {
  server.clock.set(instant);
  return person.call('startShift', locationStart(server));
}

it('reminds someone once that their shift has started, even if the clock steps back', async () => {
  const { phone } = await workplaceOn();
  expect(await titlesAfter(phone, at('09:09'))).toEqual([]);
  const times = ['09:10', '09:11', '09:05', '09:10', '09:20'].map((time) => at(time));
  expect(await titlesAfter(phone, ...times)).toEqual([NOT_STARTED]);
});

it('lets a push service keep each kind only for what is left of its lifetime', async () => {
  const { phone, manager } = await workplaceOn();
  const send = vi.spyOn(server.push, 'send');
  onTestFinished(() => send.mockRestore());
  await titlesAfter(phone, at('09:09'), at('09:10'));
  await manager.call('publishAnnouncement', { body: { title: 'Stocktaking', body: 'On Friday' } });
  await titlesAfter(phone, at('10:10'));
  const calls = send.mock.calls.filter(([{ value }]) => value === phone.token);
  expect(calls.map((call) => Math.round(call[4] / 60))).toEqual([10, 23 * 60]);
});

it('sends a reminder once from two processes', async () => {
  const { phone } = await workplaceOn();
  const second = await secondServer(server);
  server.clock.set(at('09:10'));
  await Promise.all([server.runJobs(), second.runJobs()]);
  expect(await titlesAfter(phone)).toEqual([NOT_STARTED]);
});

it("notices a company's first device within a minute", async () => {
  const { managersPhone: elsewhere } = await workplaceOn();
  const { manager, employee } = await openWorkplace(server);
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await titlesAfter(elsewhere, at('09:09:30'));
  const phone = await phoneOf(server, employee);
  expect(await titlesAfter(phone, at('09:10:30'))).toEqual([NOT_STARTED]);
});

it('gives a manager one digest of all who have not arrived', async () => {
  const { hire, managersPhone } = await workplaceOn();
  await hire('Can');
  await startAt(at('09:15'), await hire('Elif'));
  await titlesAfter(managersPhone, at('09:20'), at('09:30'));
  expect(await managersPhone.pushes()).toMatchObject([
    { title: '2 people have not arrived', body: 'Ayşe and Can', data: { path: '/live' } },
  ]);
});

it('names nobody in the digest before their grace is over', async () => {
  const { manager, hire, managersPhone } = await workplaceOn();
  await manager.call('setPayRules', { body: { rules: [], graceMinutes: 30 } });
  const inTime = await hire('Can');
  expect(await titlesAfter(managersPhone, at('09:20'), at('09:30'))).toEqual([]);
  await startAt(at('09:30:40'), inTime);
  expect(await titlesAfter(managersPhone, at('09:31'))).toEqual(['1 person has not arrived']);
});

it('takes someone on a break across their start time as arrived, and on time', async () => {
  const { manager, employee, phone, managersPhone } = await workplaceOn();
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  await startAt(at('08:00'), employee);
  server.clock.set(at('08:50'));
  await employee.call('takeBreak', punch(server, { insideZone: true }));
  expect(await titlesAfter(phone, at('09:10'), at('09:20'))).toEqual([]);
  expect(await titlesAfter(managersPhone)).toEqual([]);

  await startAt(at('09:25'), employee);
  expect((await manager.call('getPresence')).zones[0].members).toMatchObject([{ minutesLate: 0 }]);
  const query = { from: WEDNESDAY, to: WEDNESDAY };
  expect((await manager.call('getAttendance', { query })).items).toMatchObject([
    { lateArrivals: 0 },
  ]);
});

it('reminds only those who are still on shift after its end', async () => {
  const workplace = await workplaceOn();
  const punctual = await workplace.hire('Can');
  const punctualsPhone = await phoneOf(server, punctual);
  await startAt(at('08:55'), workplace.employee);
  await titlesAfter(workplace.phone, at('08:56'));
  await workShift(server, workplace, at('08:58'), at('17:02'), punctual);
  expect(await titlesAfter(workplace.phone, at('17:15'), at('17:25'))).toEqual([STILL_ON_SHIFT]);
  expect(await titlesAfter(punctualsPhone)).toEqual([]);
});

it('follows a night shift into the next day', async () => {
  const { employee, phone } = await workplaceOn(weekOfHours({ start: '22:00', end: '06:00' }));
  await startAt(at('22:00'), employee);
  expect(await titlesAfter(phone, at('22:10'), at('06:15', '2026-03-19'))).toEqual([
    STILL_ON_SHIFT,
  ]);
});

it('is silent about a reminder that an outage made stale', async () => {
  const { phone } = await workplaceOn();
  expect(await titlesAfter(phone, at('08:00'), at('10:00'))).toEqual([]);
});

it('recovers from a clock that was far ahead', async () => {
  const { phone } = await workplaceOn();
  expect(await titlesAfter(phone, at('12:00', '2026-04-30'), at('09:00'), at('09:10'))).toEqual([
    NOT_STARTED,
  ]);
});

it("holds up nobody else when one company's round fails, and tries that one again", async () => {
  const [broken, sound] = [await workplaceOn(), await workplaceOn()];
  const setTimeZone = (timeZone) =>
    server.db.update(companies).set({ timeZone }).where(eq(companies.id, broken.company.id));
  await setTimeZone('Europe/Nowhere');
  expect(await titlesAfter(sound.phone, at('09:10'))).toEqual([NOT_STARTED]);
  await setTimeZone('Europe/Istanbul');
  expect(await titlesAfter(broken.phone)).toEqual([]);
  expect(await titlesAfter(broken.phone, at('09:11'))).toEqual([NOT_STARTED]);
});

it('lets a person turn one reminder off and keep the others', async () => {
  const { manager, employee, phone, managersPhone } = await workplaceOn();
  await manager.call('setReminders', { body: { notArrivedDigest: false } });
  expect(await employee.call('setReminders', { body: { notStarted: false } })).toEqual({
    notStarted: false,
    stillOnShift: true,
    mealDue: true,
    notArrivedDigest: true,
  });
  expect(await titlesAfter(managersPhone, at('09:10'), at('09:20'))).toEqual([]);
  await startAt(at('10:00'), employee);
  expect(await titlesAfter(phone, at('17:15'))).toEqual([STILL_ON_SHIFT]);
});

it.each([
  ['leave', 'setAbsence', { body: { from: WEDNESDAY, to: WEDNESDAY, kind: 'leave' } }],
  ['a holiday', 'addHoliday', { body: { date: WEDNESDAY, name: 'Bayram' } }],
  ['a day off', 'changeDay', { body: { blocks: [] } }],
])('sends none on %s', async (_, route, input) => {
  const { manager, employee, phone, managersPhone } = await workplaceOn();
  await manager.call(route, { ...input, params: { id: employee.memberId, date: WEDNESDAY } });
  const before = await titlesAfter(phone);
  expect(await titlesAfter(managersPhone, at('09:10'), at('09:20'))).toEqual([]);
  await startAt(at('10:00'), employee);
  expect(await titlesAfter(phone, at('17:15'))).toEqual(before);
});

it('sends none once a half holiday has begun', async () => {
  const { manager, employee, phone } = await workplaceOn();
  await manager.call('addHoliday', { body: { date: WEDNESDAY, name: 'Arife', startsAt: '13:00' } });
  await titlesAfter(phone, at('09:10'));
  await startAt(at('09:12'), employee);
  expect(await titlesAfter(phone, at('13:15'), at('17:15'))).toEqual([NOT_STARTED]);
});
