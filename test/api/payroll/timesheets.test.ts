import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart, workShift } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const MARCH = { query: { month: '2026-03' } };

it('explains each day with its shifts, their zone and the arithmetic', async () => {
  const workplace = await openPaidWorkplace(server);
  const { manager, employee, zone } = workplace;
  await manager.call('setPayRules', { body: { ...PRESETS.standard, graceMinutes: 10 } });
  await workShift(server, workplace, inIstanbul('03-18T08:55'), inIstanbul('03-18T18:30'));
  await manager.call('archiveZone', { params: zone });

  const { days, ...timesheet } = await employee.call('getTimesheet', MARCH);
  expect(timesheet).toMatchObject({
    employee: 'Ayşe',
    currency: 'TRY',
    hasSchedule: true,
    pay: '225.00',
  });
  expect(days).toHaveLength(31);
  expect(days[17]).toMatchObject({
    date: '2026-03-18',
    scheduledMinutes: 480,
    workedMinutes: 570,
    ordinaryMinutes: 480,
    hourlyRate: '100.00',
    shifts: [{ zoneName: 'Depo', endMethod: 'qr' }],
    adjustments: [
      { kind: 'grace', edge: 'start', punched: '08:55', counted: '09:00', minutes: -5 },
    ],
    lines: [{ rule: { kind: 'beyond_schedule', mult: '1.5' }, minutes: 90, amount: '225.00' }],
  });
});

it('closes a forgotten shift before counting, and marks it once though it has two days', async () => {
  const { manager, employee, report } = await openPaidWorkplace(server);
  await employee.call('startShift', locationStart(server));
  server.clock.set(inIstanbul('03-18T09:00'));

  expect((await report('2026-03')).rows).toMatchObject([
    { workedMinutes: 960, overtimeMinutes: 420, shiftsToReview: 1 },
  ]);
  const query = { from: '2026-03-18', to: '2026-03-18' };
  expect(await manager.call('getReport', { query })).toMatchObject({
    workedMinutes: 60,
    shiftsToReview: 1,
  });
});

it("lists by name the month's employees and anyone else with shifts in it", async () => {
  const { manager, hire, addShift, report } = await openPaidWorkplace(server);
  await hire('Zeynep');
  await hire('Çağla');
  await addShift('03-10T09:00', '03-10T17:00', manager);
  const names = async (month) => (await report(month)).rows.map((row) => row.employee);

  expect(await names('2026-01')).toEqual([]);
  expect(await names('2026-02')).toEqual(['Ayşe']);
  expect(await names('2026-03')).toEqual(['Ayşe', 'Çağla', 'Meral Yılmaz', 'Zeynep']);
});

it('sums people and days, and never shows a missing rate as nothing owed', async () => {
  const { hire, addShift, setRate, report } = await openPaidWorkplace(server, { days: null });
  const can = await hire('Can');
  await addShift('03-02T09:00', '03-02T10:00');
  await addShift('03-03T09:00', '03-03T10:00');
  await addShift('03-03T09:00', '03-03T09:20', can);

  const lacking = await report('2026-03');
  expect(lacking).toMatchObject({
    hasSchedule: false,
    pay: null,
    rows: [{ pay: '400.00' }, { pay: null }],
  });
  await setRate({ hourlyRate: '0.01' }, can);
  const { pay, days } = await report('2026-03');
  expect([pay, days[1].pay, days[2].pay, days[2].workedMinutes]).toEqual([
    '400.01',
    '200.00',
    '200.01',
    80,
  ]);
});

it('gives each person their own figures over a year, which is read a few people at a time', async () => {
  const { manager, addShift } = await openPaidWorkplace(server);
  const rows = [{ employee: 'Ayşe', pay: '0.00' }];
  for (let number = 1; number <= 16; number++) {
    const body = { displayName: `Packer ${number}`, hourlyRate: String(number) };
    const { id: memberId } = await manager.call('addMember', { body });
    await addShift('03-07T09:00', '03-07T10:00', { memberId });
    rows.push({ employee: body.displayName, pay: `${2 * number}.00` });
  }
  const query = { from: '2026-01-01', to: '2026-12-31' };
  expect(await manager.call('getReport', { query })).toMatchObject({ pay: '272.00', rows });
});

it("keeps one employee's timesheet from another", async () => {
  const { employee, hire } = await openPaidWorkplace(server);
  const query = { month: '2026-03', memberId: employee.memberId };
  expect(await (await hire('Can')).refusal('getTimesheet', { query })).toBe('forbidden');
});
