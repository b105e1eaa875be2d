import { describe, expect, it } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart, workShift } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const march = (day, time) => `2026-03-${String(day).padStart(2, '0')}T${time}+03:00`;

/** Ayşe joins on Sunday 8 March, to work 09:00 to 17:00 on weekdays. */
async function openOffice(payRules) {
  server.clock.set(march(8, '12:00'));
  const workplace = await openWorkplace(server);
  const { manager, employee } = workplace;
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('setPayRules', { body: payRules });
  return {
    ...workplace,
    work: (day, start, end) => workShift(server, workplace, march(day, start), march(day, end)),
    mark: (from, to, kind) =>
      manager.call('setAbsence', { params: { id: employee.memberId }, body: { from, to, kind } }),
  };
}

it('counts a month, with no absence before joining, on a holiday or still to come', async () => {
  const { manager, employee, work, mark } = await openOffice({
    rules: [{ kind: 'beyond_schedule', mult: '1.5' }],
    graceMinutes: 5,
  });
  await work(9, '09:05', '16:55');
  await work(10, '09:06', '17:00');
  await work(11, '09:30', '15:00');
  await mark('2026-03-13', '2026-03-16', 'leave');
  await mark('2026-03-17', '2026-03-17', 'sick');
  await manager.call('addHoliday', { body: { date: '2026-03-18', name: 'Bayram' } });
  server.clock.set(march(19, '12:00'));

  expect(await manager.call('getAttendance', { query: { month: '2026-03' } })).toEqual({
    items: [
      {
        memberId: employee.memberId,
        lateArrivals: 2,
        earlyLeaves: 1,
        absences: 1,
        leaveDays: 2,
        sickDays: 1,
      },
    ],
  });
  expect(await manager.call('getAttendance', { query: { month: '2026-02' } })).toEqual({
    items: [],
  });
});

it('keeps the counts of locked days, whatever reaches back, until they are unlocked', async () => {
  const { manager, addShift, lock } = await openPaidWorkplace(server, { days: null });
  const setMondays = (start) =>
    manager.call('setSchedule', { body: { days: weekOfHours({ start, end: '17:00' }, [1]) } });
  async function lateAndAbsent(from, to) {
    const { items } = await manager.call('getAttendance', { query: { from, to } });
    return items.map(({ lateArrivals, absences }) => [lateArrivals, absences]);
  }
  await addShift('02-23T09:30', '02-23T17:00');
  await addShift('03-02T09:30', '03-02T17:00');
  await lock('2026-02-28');

  await setMondays('09:00');
  expect(await lateAndAbsent('2026-02-01', '2026-02-28')).toEqual([[0, 0]]);
  expect(await lateAndAbsent('2026-02-16', '2026-03-09')).toEqual([[1, 1]]);

  await lock('2026-02-15');
  expect(await lateAndAbsent('2026-02-01', '2026-02-28')).toEqual([[1, 1]]);
  await lock('2026-02-28');
  expect(await lateAndAbsent('2026-02-01', '2026-02-28')).toEqual([[1, 1]]);
  expect(await lateAndAbsent('2026-02-16', '2026-03-09')).toEqual([[2, 2]]);
  expect(await lateAndAbsent('2026-02-24', '2026-02-25')).toEqual([[0, 0]]);
});

describe('the weekly forecast', () => {
  const FORTY_HOURS = { kind: 'weekly', mult: '1.5', afterMinutes: 2400 };
  const forecastOf = async (manager) => (await manager.call('getWeeklyForecast')).items;

  it('warns while there is time to act, counting an open shift', async () => {
    const { manager, employee, work, mark } = await openOffice({ rules: [FORTY_HOURS] });
    await work(9, '09:00', '17:00');
    expect(await forecastOf(manager)).toEqual([]);

    await work(10, '09:00', '20:00');
    server.clock.set(march(11, '09:00'));
    await employee.call('startShift', locationStart(server));
    server.clock.set(march(11, '11:00:30'));
    expect(await forecastOf(manager)).toEqual([
      {
        memberId: employee.memberId,
        displayName: 'Ayşe',
        thresholdMinutes: 40 * 60,
        minutesSoFar: 21 * 60,
        minutesExpected: 43 * 60,
        passesOn: '2026-03-13',
      },
    ]);

    await mark('2026-03-13', '2026-03-13', 'leave');
    expect(await forecastOf(manager)).toEqual([]);
  });

  it('leaves out hours that a daily rule has taken', async () => {
    const { manager, work } = await openOffice({
      rules: [{ kind: 'daily', mult: '1.5', afterMinutes: 480 }, FORTY_HOURS],
    });
    await work(9, '09:00', '20:00');
    expect(await forecastOf(manager)).toEqual([]);
  });
});
