import { describe, expect, it } from 'vitest';
import { csvRecordsOf, sheetsOf } from '../../support/exported-files';
import { addLeaveType, balanceOf, setEmployment, yearly } from '../../support/leave';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { phoneOf } from '../../support/pushes';
import { serverForFile } from '../../support/server-for-file';
import { NINE_TO_FIVE } from '../../support/working-hours';

const server = await serverForFile();

/** It is Tuesday 17 March, and Ayşe has 5 days of annual leave. Dates are `MM-DD`. */
async function open(options?) {
  server.clock.set(inIstanbul('03-17T08:00'));
  const workplace = await openPaidWorkplace(server, options);
  const { manager, employee } = workplace;
  const { memberId } = employee;
  await setEmployment(workplace, { hiredOn: '2024-05-01' });
  const typeId = await addLeaveType(workplace, { name: 'Annual', accrual: yearly(5) });
  const leave = (from, to = from, rest = {}) => ({
    body: { typeId, memberId, from: `2026-${from}`, to: `2026-${to}`, ...rest },
  });
  return {
    ...workplace,
    memberId,
    typeId,
    leave,
    ask: (...args) => employee.call('createLeave', leave(...args)),
    enter: (...args) => manager.call('createLeave', leave(...args)),
    balance: (on = '2026-12-31') => balanceOf(employee, typeId, { on }),
    gross: async () => (await workplace.report('2026-03')).gross,
  };
}

const about = ({ id }, body = {}) => ({ params: { id }, body });
const alertsOf = async (person) => (await person.call('listAlerts')).items.map(({ body }) => body);
const listed = async (person) =>
  (await person.call('listLeave', { query: { month: '2026-03' } })).items;

describe('a request', () => {
  it('counts for nothing until it is approved, and each side is told', async () => {
    const { manager, employee, ask, balance, gross } = await open();
    const request = await ask('03-20', '03-23', { note: 'A wedding' });
    expect([request.status, await balance(), await gross()]).toEqual(['open', 5, '0.00']);
    expect(await alertsOf(manager)).toContain('Ayşe needs time off from 20 March to 23 March');
    expect((await manager.call('getReview')).items).toMatchObject([
      { kind: 'leave', leave: { note: 'A wedding' } },
    ]);

    await manager.call('approveLeave', about(request, { note: 'Enjoy' }));
    expect([await balance(), await gross()]).toEqual([3, '1600.00']);
    expect((await alertsOf(employee))[0]).toBe('Your leave from 20 March to 23 March was approved');
    expect((await manager.call('getReviewCounts')).total).toBe(0);
    expect(await manager.refusal('declineLeave', about(request))).toBe('request_closed');

    expect((await employee.call('cancelLeave', about(request))).status).toBe('cancelled');
    expect([await balance(), await gross()]).toEqual([5, '0.00']);
    expect((await alertsOf(manager))[0]).toMatch('Ayşe cancelled their leave');
  });

  it('is not for its subject to cancel where it is an absence, such as a suspension', async () => {
    const workplace = await open();
    const { manager, employee } = workplace;
    const typeId = await addLeaveType(workplace, {
      kind: 'absence',
      pay: 'unpaid',
      accrual: undefined,
    });
    const suspension = await manager.call('createLeave', {
      body: { memberId: employee.memberId, typeId, from: '2026-03-23', to: '2026-03-24' },
    });
    expect(await employee.refusal('cancelLeave', about(suspension))).toBe('forbidden');
    expect((await manager.call('cancelLeave', about(suspension))).status).toBe('cancelled');
  });

  it('shares one list with corrections, and frees its days once it is closed', async () => {
    const { manager, employee, ask, leave, shiftInput } = await open();
    const first = await ask('03-20');
    expect(await employee.refusal('createLeave', leave('03-19', '03-20'))).toBe('leave_overlap');
    await employee.call('cancelLeave', about(first));
    await employee.call('createRequest', {
      body: { ...shiftInput('03-16T09:00', '03-16T17:00').body, kind: 'missing_shift' },
    });
    await manager.call('declineLeave', about(await ask('03-20'), { note: 'Stocktake' }));
    expect((await employee.call('listOwnRequests')).items).toMatchObject([
      {
        subject: 'leave',
        request: { status: 'declined', decisionNote: 'Stocktake', decidedBy: 'Meral Yılmaz' },
      },
      { subject: 'correction', request: { status: 'open' } },
      { subject: 'leave', request: { status: 'withdrawn' } },
    ]);
  });

  it('is previewed with what it counts and leaves, and shown with who else is off', async () => {
    const { manager, employee, hire, leave, ask, enter } = await open();
    await manager.call('addHoliday', { body: { date: '2026-03-20', name: 'Bayram' } });
    const preview = await employee.call('previewLeave', leave('03-19', '03-23'));
    expect(preview).toMatchObject({
      days: 2,
      minutes: 960,
      balance: { left: 3, excess: 0 },
      unwritten: null,
    });
    expect(preview.dates.map(({ days }) => days)).toEqual([1, 0, 0, 0, 1]);

    const colleague = await hire('Can');
    await enter('03-23', '03-24', { memberId: colleague.memberId });
    const { id } = await ask('03-19', '03-23');
    expect((await manager.call('getLeave', { params: { id } })).othersOff).toEqual({
      count: 1,
      names: ['Can'],
    });
    expect((await employee.call('getLeave', { params: { id } })).othersOff).toBeNull();
    expect((await listed(colleague)).map((item) => item.employee)).toEqual(['Can']);
  });

  it('is refused where other open or later leave needs the balance, even if both arrive at once', async () => {
    const { manager, employee, leave, ask, enter, balance } = await open();
    await enter('09-07', '09-08');
    await ask('08-03', '08-04');
    expect(await employee.refusal('createLeave', leave('04-06', '04-07'))).toBe('over_balance');
    const replies = await Promise.all(
      ['04-06', '04-07'].map((day) => employee.send('createLeave', leave(day))),
    );
    expect(replies.filter(({ ok }) => ok)).toHaveLength(1);

    expect((await manager.call('previewLeave', leave('05-04', '05-08'))).balance).toMatchObject({
      after: -1,
      left: -5,
      excess: 5,
    });
    await enter('05-04', '05-08');
    expect(await balance()).toBe(-2);
    const onceMadeUp = { body: { ...leave('01-04').body, from: '2028-01-04', to: '2028-01-06' } };
    expect((await employee.call('createLeave', onceMadeUp)).status).toBe('open');
  });

  it('holds up a lock, after which its days are closed', async () => {
    const { manager, employee, ask, leave, lock } = await open();
    const request = await ask('03-13', '03-16');
    expect(await manager.refusal('setLock', { body: { through: '2026-03-13' } })).toBe(
      'needs_review',
    );
    await lock('2026-03-12');
    await manager.call('approveLeave', about(request));
    expect(await employee.refusal('cancelLeave', about(request))).toBe('request_closed');
    await lock('2026-03-13');
    expect(await manager.refusal('cancelLeave', about(request))).toBe('period_locked');
    expect(await manager.refusal('createLeave', leave('03-12'))).toBe('period_locked');
  });
});

describe('sickness', () => {
  async function reportSick() {
    const workplace = await open();
    const { manager, memberId, ask } = workplace;
    const typeId = await addLeaveType(workplace, {
      name: 'Sick time',
      kind: 'sick',
      accrual: { kind: 'hourly', hours: 1, per: 30 },
    });
    await manager.call('setLeaveBalance', {
      params: { id: memberId, typeId },
      body: { on: '2026-03-17', balance: 600, reason: 'Opening' },
    });
    const phone = await phoneOf(server, manager);
    return {
      ...workplace,
      phone,
      sickId: typeId,
      report: await ask('03-17', '03-19', { typeId, note: 'Flu' }),
    };
  }

  it('is never refused, shows in Live before any decision, and is named in no push', async () => {
    const { manager, phone } = await reportSick();
    server.clock.set(inIstanbul('03-17T09:20'));
    expect((await manager.call('getPresence')).offShift).toMatchObject([{ state: 'sick' }]);
    const pushes = await phone.pushes();
    expect(pushes).toHaveLength(1);
    expect(JSON.stringify(pushes)).not.toMatch(/sick|flu/i);
  });

  it.each([
    ['unpaid', '1000.00', 0],
    ['paid', '2400.00', 120],
  ])('has its excess %s if whoever decides says so', async (pay, amount, left) => {
    const workplace = await reportSick();
    const { manager, employee, report, sickId, gross } = workplace;
    await manager.call(
      'approveLeave',
      about(report, { excessTypeId: await addLeaveType(workplace, { pay, accrual: null }) }),
    );
    expect(await gross()).toBe(amount);
    expect(await balanceOf(employee, sickId, { on: '2026-03-31' })).toBe(left);
    expect(new Set((await listed(manager)).map(({ status }) => status))).toEqual(
      new Set(['approved']),
    );
  });
});

it('counts days with no rota yet as the usual ones, until they get a block', async () => {
  const { manager, employee, memberId, leave, enter, addShift, balance, gross } = await open({
    days: null,
  });
  await manager.call('setPayRules', { body: { from: '2026-01-01', rules: [] } });
  for (const day of ['03', '05', '10', '12']) await addShift(`03-${day}T10:00`, `03-${day}T16:00`);
  const { days, unwritten } = await employee.call('previewLeave', leave('03-23', '03-29'));
  expect([days, unwritten.proposal]).toEqual([
    0,
    { dates: ['2026-03-24', '2026-03-26'], minutes: 360 },
  ]);

  await enter('03-23', '03-29', { assumed: unwritten.proposal });
  expect([await balance(), await gross()]).toEqual([3, '3600.00']);
  await manager.call('changeDay', {
    params: { id: memberId, date: '2026-03-24' },
    body: { blocks: [NINE_TO_FIVE] },
  });
  expect([await balance(), await gross()]).toEqual([3, '3800.00']);
});

it('marks days on the same records, and leaves no weekend of half days to count by itself', async () => {
  const { manager, employee, memberId, enter, balance } = await open();
  const mark = (day, kind) =>
    manager.call('setAbsence', {
      params: { id: memberId },
      body: { from: `2026-${day}`, to: `2026-${day}`, kind },
    });
  await enter('03-19', '03-24', { minutes: 240 });
  expect(await balance()).toBe(3);
  await mark('03-20', 'sick');
  expect((await alertsOf(employee))[0]).toBe('You have leave for 20 March');
  await mark('03-23', null);
  expect(
    (await listed(manager)).map(({ from, to, minutes }) => `${from} ${to} ${minutes}`),
  ).toEqual([
    '2026-03-19 2026-03-19 240',
    '2026-03-20 2026-03-20 null',
    '2026-03-24 2026-03-24 240',
  ]);
  expect(await balance()).toBe(4);
});

it('enters a works holiday around the leave that people have', async () => {
  const { manager, memberId, hire, leave, enter, balance } = await open();
  const can = await hire('Can');
  await enter('03-25', '03-25', { typeId: 'sick' });
  const input = leave('03-23', '03-27', { memberIds: [memberId, can.memberId] });
  expect(await manager.call('previewLeaveForMany', input)).toMatchObject({
    overdrawn: { names: ['Can'] },
    alreadyOff: { names: ['Ayşe'] },
  });
  await manager.call('createLeaveForMany', input);
  expect([await balance(), (await listed(manager)).length]).toEqual([1, 4]);
});

it('exports two days of ten for someone who is removed on the second', async () => {
  const { manager, memberId, enter } = await open();
  await enter('03-16', '03-27');
  await manager.call('updateMember', { params: { id: memberId }, body: { status: 'removed' } });
  const lines = csvRecordsOf(await manager.call('getPayrollCsv', { query: { month: '2026-03' } }));
  expect(lines.map((line) => `${line.date} ${line.pay_code} ${line.amount}`)).toEqual([
    '2026-03-16 leave_annual 800.00',
    '2026-03-17 leave_annual 800.00',
  ]);
});

it("keeps a salaried person's no-show in Review until it is marked or excused", async () => {
  const workplace = await open();
  const { manager, memberId, setRate, lock, gross } = workplace;
  const waiting = async () => (await manager.call('getReview')).items.map(({ date }) => date);
  expect(await waiting()).toEqual([]);
  await setRate({ monthlySalary: '31000', monthlyHours: '160', from: '2026-03-01' });
  await lock('2026-03-12');
  expect([await waiting(), await gross()]).toEqual([['2026-03-13', '2026-03-16'], '31000.00']);

  const typeId = await addLeaveType(workplace, { kind: 'absence', pay: 'unpaid', accrual: null });
  await manager.call('setAbsence', {
    params: { id: memberId },
    body: { from: '2026-03-13', to: '2026-03-13', kind: 'leave', typeId },
  });
  await manager.call('excuseNoShow', { body: { memberId, date: '2026-03-16' } });
  expect([await waiting(), await gross()]).toEqual([[], '30000.00']);
  const { items } = await manager.call('getAttendance', {
    query: { from: '2026-03-13', to: '2026-03-16' },
  });
  expect(items).toMatchObject([{ absences: 2, leaveDays: 0 }]);
});

it('puts a no-show in the workbook and the timesheet, locked or not, and in no CSV', async () => {
  const { manager, memberId, enter, lock } = await open();
  await enter('03-12');
  const query = { from: '2026-03-12', to: '2026-03-17', memberId };
  for (const through of [null, '2026-03-13']) {
    await lock(through);
    const { Days, Summary } = await sheetsOf(await manager.call('getWorkbook', { query }));
    expect([Days.map(({ Notes }) => Notes), Summary[0]['No-shows']]).toEqual([
      ['Annual', 'No-show', 'No-show'],
      2,
    ]);
    const page = Buffer.from((await manager.call('printTimesheet', { query })).bytes).toString();
    expect(page.match(/No-show/g)).toHaveLength(2);
    expect(csvRecordsOf(await manager.call('getPayrollCsv', { query }))).toHaveLength(1);
  }
});
