import { expect, it } from 'vitest';
import { openCafe, wednesday } from '../../support/cafe';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { locationStart, punch } from '../../support/punches';
import { phoneOf } from '../../support/pushes';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();
const at = (time) => server.clock.set(wednesday(time));
const mealDueAt = async ({ manager }) =>
  (await manager.call('getPresence')).zones[0].members[0].mealDueAt;

/** Starts and breaks in turn. */
async function punchAt({ employee }, ...times) {
  for (const [index, time] of times.entries()) {
    at(time);
    if (index % 2 === 0) await employee.call('startShift', locationStart(server));
    else await employee.call('takeBreak', punch(server, { insideZone: true }));
  }
}

const NO_BREAK_RULES = { meals: [], paidBreakMinutes: 0, deductScheduledBreaks: true };

it.each([
  [{}, false],
  [{ meals: [{ overMinutes: 300, byMinutes: 300 }] }, true],
  [{ paidBreakMinutes: 10 }, true],
  [{ minimumBreaks: [{ afterMinutes: 360, minutes: 30 }] }, true],
  [{ deductScheduledBreaks: false }, true],
])('with %j, takes breaks: %s', async (setting, isOn) => {
  const cafe = await openCafe(server, { ...NO_BREAK_RULES, ...setting });
  const kiosk = await pairDisplay(server, cafe, { kiosk: true });
  expect((await kiosk.call('listKioskPeople')).allowBreaks).toBe(isOn);
  await punchAt(cafe, '09:00');
  if (isOn) expect((await cafe.employee.call('takeBreak', punch(server))).endMethod).toBe('break');
  else expect(await cafe.employee.refusal('takeBreak', punch(server))).toBe('breaks_off');
});

it.each([
  ['from the start', '17:00', ['08:56:40'], '13:56'],
  ['through a rest', '17:00', ['09:00', '11:00', '11:29'], '14:00'],
  ['not after a meal', '17:00', ['09:00', '12:00:50', '12:30:05'], null],
  ['again on a long day', '20:00', ['09:00', '12:00', '12:45'], '19:45'],
  ['not on a short day', '14:00', ['09:00'], null],
  ['on a short day begun early', '14:00', ['08:58'], '13:58'],
])('has a meal come due %s', async (_, end, punches, due) => {
  const cafe = await openCafe(server);
  await cafe.manager.call('setSchedule', { body: { days: weekOfHours({ start: '09:00', end }) } });
  await punchAt(cafe, ...punches);
  expect(await mealDueAt(cafe)).toBe(due ? wednesday(due) : undefined);
});

it('has a meal come due for someone who stays on, but never for someone exempt', async () => {
  const cafe = await openCafe(server);
  const { manager, employee } = cafe;
  await manager.call('setSchedule', {
    body: { days: weekOfHours({ start: '09:00', end: '13:00' }) },
  });
  await punchAt(cafe, '09:00');
  at('13:05');
  expect(await mealDueAt(cafe)).toBe(wednesday('14:00'));
  await manager.call('setRate', {
    params: { id: employee.memberId },
    body: { hourlyRate: '50', exempt: true },
  });
  expect(await mealDueAt(cafe)).toBeUndefined();
});

it('reminds once, half an hour before the meal is due, on a holiday too', async () => {
  const cafe = await openCafe(server);
  await cafe.manager.call('addHoliday', { body: { date: '2026-03-18', name: 'Bayram' } });
  await server.runJobs();
  const phone = await phoneOf(server, cafe.employee);
  await punchAt(cafe, '09:00');
  for (const [time, count] of [
    ['13:29', 0],
    ['13:30', 1],
    ['13:45', 1],
  ]) {
    at(time);
    expect(await phone.pushes()).toHaveLength(count);
  }
  expect(await phone.pushes()).toMatchObject([
    { title: 'Your meal break is due within 30 minutes' },
  ]);
});

it('takes a break at a kiosk with no flag, and warns of an early return only when asked to', async () => {
  const cafe = await openCafe(server);
  const { memberId } = cafe.employee;
  await givePin(cafe, memberId);
  const kiosk = await pairDisplay(server, cafe, { kiosk: true });
  const start = (endsMealEarly) => kioskPunch(memberId, 'start', { endsMealEarly });
  const takeBreakAt = (time) => (
    at(time),
    kiosk.call('punchAtKiosk', kioskPunch(memberId, 'break'))
  );

  await punchAt(cafe, '09:00');
  await takeBreakAt('11:00');
  at('11:29:59');
  expect(await kiosk.refusal('punchAtKiosk', start(false))).toBe('meal_too_short');
  await kiosk.call('punchAtKiosk', start());

  await takeBreakAt('12:00:30');
  at('12:30');
  await kiosk.call('punchAtKiosk', start(false));
  await takeBreakAt('15:00');
  at('15:10');
  await kiosk.call('punchAtKiosk', start(false));

  const { shifts } = await cafe.employee.call('getToday');
  expect(shifts.map(({ endMethod }) => endMethod)).toEqual(['break', 'break', 'break', null]);
  expect(shifts.flatMap(({ flags }) => flags)).toEqual([]);
});
