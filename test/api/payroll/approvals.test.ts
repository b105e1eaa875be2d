import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { inIstanbul } from '../../support/paid-workplace';
import { locationStart, punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { askForSunday } from '../../support/teams';
import { alertsOfKind, LAST_WEEK, openWeeklyWorkplace } from '../../support/worked-week';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();
const only = (date) => ({ from: date, to: date });
const toCheck = ({ notes }) =>
  notes
    .filter(({ needsLook }) => needsLook)
    .map(({ date, checks }) => `${date.slice(8)} ${checks}`);

it('marks what needs a look, and agrees with the report and with attendance', async () => {
  const { manager, employee, work, addShift, rowOf } = await openWeeklyWorkplace(server);
  await work(['09']);
  await addShift('03-10T09:00', '03-10T18:30');
  await addShift('03-11T09:00', '03-11T18:31');
  await addShift('03-12T12:00', '03-12T20:00');
  await askForSunday(employee);

  const row = await rowOf();
  expect(row.worked).toEqual([480, 570, 571, 480, 0, 0, 0]);
  expect(toCheck(row)).toEqual(['11 off_rota', '12 off_rota', '13 no_show', '15 request']);
  const query = LAST_WEEK;
  const [{ gross, workedMinutes, overtimeMinutes }] = (await manager.call('getReport', { query }))
    .rows;
  expect(row).toMatchObject({ gross, workedMinutes, overtimeMinutes });
  expect((await manager.call('getAttendance', { query })).items[0].absences).toBe(1);
});

it('finds nothing amiss in nights that are split at midnight, but sees a missed one', async () => {
  const { manager, addShift, rowOf } = await openWeeklyWorkplace(server);
  const days = weekOfHours({ start: '22:00', end: '06:00' }, [1, 2, 3]);
  await manager.call('setSchedule', { body: { days, from: '2026-03-09' } });
  await addShift('03-09T22:00', '03-10T02:00');
  await addShift('03-10T02:30', '03-10T06:00');
  await addShift('03-10T21:55', '03-11T06:05');
  expect(toCheck(await rowOf())).toEqual(['11 no_show']);
});

it('settles a missed meal by a waiver, or by approving its day', async () => {
  const { manager, employee, work, approve, rowOf } = await openWeeklyWorkplace(server);
  await manager.call('setPayRules', { body: { ...PRESETS.california, from: '2026-03-09' } });
  await work();
  const { memberId } = employee;
  await manager.call('waiveMeal', { body: { memberId, date: '2026-03-11', reason: 'Her choice' } });
  await approve([employee], { from: '2026-03-09', to: '2026-03-10' });
  expect(toCheck(await rowOf())).toEqual(['12 missed_meal', '13 missed_meal']);
});

it('leaves whoever has a day in Review, or hours that the approver has not seen', async () => {
  const { employee, work, addPerson, approve, moveEnd, rowOf } = await openWeeklyWorkplace(server);
  const [can, ece] = [await addPerson('Can'), await addPerson('Ece')];
  await work();
  await work(undefined, ece);
  const [monday] = await work(undefined, can);
  const seen = await Promise.all([employee, can, ece].map((person) => rowOf(person)));
  await askForSunday(employee);
  await moveEnd(monday, '03-09T17:01');

  expect((await approve(seen)).left).toEqual([
    { memberId: employee.memberId, because: 'in_review' },
    { memberId: can.memberId, because: 'changed' },
  ]);
  expect([await rowOf(), await rowOf(can), await rowOf(ece)].map((row) => row.approval)).toEqual([
    'waiting',
    'waiting',
    'signed',
  ]);
});

it.each([
  ['a correction', ({ moveEnd }, friday) => moveEnd(friday, '03-13T17:05')],
  [
    'moving a shift',
    ({ manager }, { id }) =>
      manager.call('correctShift', {
        params: { id },
        body: {
          startAt: inIstanbul('03-13T09:30'),
          endAt: inIstanbul('03-13T17:30'),
          reason: 'Later',
        },
      }),
  ],
  [
    'a void',
    ({ manager }, { id }) =>
      manager.call('voidShift', { params: { id }, body: { reason: 'Twice' } }),
  ],
  [
    'the rota',
    ({ manager, employee }) =>
      manager.call('changeDay', {
        params: { id: employee.memberId, date: '2026-03-13' },
        body: { blocks: [{ start: '09:00', end: '16:00' }] },
      }),
  ],
  [
    'a backdated rule',
    ({ manager }) =>
      manager.call('setPayRules', { body: { ...PRESETS.germany, from: '2026-03-13' } }),
  ],
  [
    'a backdated holiday',
    ({ manager }) => manager.call('addHoliday', { body: { date: '2026-03-13', name: 'Fair' } }),
  ],
])('takes the approval off the one day that %s changes', async (_, change) => {
  const workplace = await openWeeklyWorkplace(server);
  const { employee, work, approve, rowOf } = workplace;
  const friday = (await work()).at(-1);
  await approve([employee]);
  await change(workplace, friday);

  const { approval, days } = await employee.call('getSignOffs', { query: LAST_WEEK });
  expect(approval).toBe('changed');
  expect(days.slice(3, 5).map((day) => day.approval)).toMatchObject([
    { state: 'signed' },
    { state: 'changed', last: { by: 'Meral Yılmaz', workedMinutes: 480 } },
  ]);
  expect(toCheck(await rowOf())).toEqual([expect.stringMatching(/^13 changed/)]);
  await approve([employee], only('2026-03-13'));
  expect((await rowOf()).approval).toBe('signed');
});

it('takes the approval off a no-show that gets leave, or a punch that waited on the phone', async () => {
  const { manager, employee, work, approve, rowOf } = await openWeeklyWorkplace(server);
  server.clock.set(inIstanbul('03-14T00:30'));
  await work(['09', '10', '11']);
  await approve([employee]);
  const { memberId } = employee;
  await manager.call('createLeave', { body: { ...only('2026-03-12'), memberId, typeId: 'sick' } });
  await employee.call('startShift', locationStart(server, { at: inIstanbul('03-13T16:00') }));
  await employee.call('exitZone', punch(server, { at: inIstanbul('03-13T17:00') }));
  expect(toCheck(await rowOf())).toEqual(['12 changed', expect.stringMatching(/^13 .*changed/)]);
});

it('keeps an approval through a raise, but not through work added to a blank day', async () => {
  const { employee, work, approve, rowOf, setRate } = await openWeeklyWorkplace(server);
  await work();
  await approve([employee]);
  await setRate({ hourlyRate: '120', from: '2026-03-10' });
  expect((await rowOf()).approval).toBe('signed');
  await work(['14']);
  expect(toCheck(await rowOf())).toEqual(['14 changed,off_rota']);
});

it('approves no day before it is over', async () => {
  const { employee, work, approve, rowOf } = await openWeeklyWorkplace(server);
  const thisWeek = { from: '2026-03-16', to: '2026-03-22' };
  await work(['16']);
  await approve([employee], thisWeek);
  expect(await rowOf(employee, thisWeek)).toMatchObject({ approval: 'signed', notes: [] });
  server.clock.set(inIstanbul('03-17T18:00'));
  await work(['17']);
  expect(await rowOf(employee, thisWeek)).toMatchObject({ approval: 'waiting', notes: [] });
});

it('makes the lock wait for approval only where that is required', async () => {
  const { manager, employee, work, approve, lock, rowOf } = await openWeeklyWorkplace(server);
  await work(['06', '09', '10']);
  await lock('2026-03-08');
  await manager.call('setPayPeriods', { body: { approvals: 'required' } });
  const inTheWay = () =>
    manager
      .problem('setLock', { body: { through: LAST_WEEK.to } })
      .then(({ errors }) => errors.map(({ reason }) => reason));
  expect(await inTheWay()).toEqual(['unapproved']);

  await approve([employee]);
  const body = { ...only('2026-03-10'), memberId: employee.memberId };
  await manager.call('withdrawApproval', { body });
  expect(await inTheWay()).toEqual(['unapproved']);
  expect(
    (await manager.call('getUnsettled', { query: { to: LAST_WEEK.to } })).signOffs,
  ).toMatchObject({ unapproved: 1, firstUnapproved: LAST_WEEK });

  await approve([employee], only('2026-03-10'));
  await lock(LAST_WEEK.to);
  expect((await rowOf()).approval).toBe('locked');
  expect(await manager.refusal('withdrawApproval', { body })).toBe('period_locked');
  await lock('2026-03-08');
  expect((await rowOf()).approval).toBe('signed');
});

it('asks once for a confirmation, which holds only for the hours that were seen', async () => {
  const { employee, work, moveEnd, rowOf } = await openWeeklyWorkplace(server, {
    asksConfirmation: true,
  });
  const [monday] = await work();
  await server.runJobs();
  await server.runJobs();
  expect(await alertsOfKind(employee, 'confirm_hours')).toMatchObject([
    { path: '/month?from=2026-03-09&to=2026-03-15' },
  ]);

  const { digest } = await employee.call('getSignOffs', { query: LAST_WEEK });
  const body = { ...LAST_WEEK, digest };
  await employee.call('confirmTimesheet', { body });
  expect(await rowOf()).toMatchObject({ confirmation: 'signed', approval: 'waiting' });
  await moveEnd(monday, '03-09T16:00');
  expect((await rowOf()).confirmation).toBe('changed');
  expect(await employee.refusal('confirmTimesheet', { body })).toBe('hours_changed');
});

it('gives stored approvals the same digest in every release', async () => {
  const { work, rowOf } = await openWeeklyWorkplace(server);
  await work(['09', '14']);
  expect((await rowOf()).digest).toMatchInlineSnapshot(`367124954`);
});
