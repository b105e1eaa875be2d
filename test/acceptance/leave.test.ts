import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { addLeaveType, balanceOf, setEmployment, yearly } from '../support/leave';
import { inIstanbul, openPaidWorkplace } from '../support/paid-workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

/** It is Tuesday 17 March. */
async function open(options?) {
  server.clock.set(inIstanbul('03-17T08:00'));
  const workplace = await openPaidWorkplace(server, options);
  await setEmployment(workplace, { hiredOn: '2024-05-01' });
  return { ...workplace, memberId: workplace.employee.memberId };
}

it('takes a request from Today to Review and back', async () => {
  const workplace = await open();
  const { manager, employee, hire } = workplace;
  const typeId = await addLeaveType(workplace, { name: 'Annual leave', accrual: yearly(5) });
  await addLeaveType(workplace, { name: 'Unpaid leave', pay: 'unpaid', accrual: null });
  await manager.call('addHoliday', { body: { date: '2026-03-20', name: 'Bayram' } });
  const { memberId } = await hire('Can Demir');
  await manager.call('createLeave', {
    body: { memberId, typeId, from: '2026-03-23', to: '2026-03-27' },
  });

  const app = await stage.as(employee);
  await app.see('My leave');
  await app.tap('My leave');
  await app.tap('Ask for leave');
  await app.tap('Thursday 19 March');
  await app.tap('Monday 30 March');
  await app.see('That is 2 days more than you have left');
  await app.tap('Thursday 19 March');
  await app.tap('Tuesday 24 March');
  await app.see('3 days: the Saturday, the Sunday and the holiday are free', '2 days will be left');
  await app.expectAccessible();
  await app.tap('Send request');
  await app.see('Waiting');

  const desk = await stage.as(manager, DESK);
  await desk.open('/leave');
  await desk.see('Can Demir', 'Ayşe');
  await desk.expectAccessible();
  await desk.open('/review');
  await desk.see('2 days will be left', 'Also off: Can Demir', /^Leaves 3 shifts uncovered/);
  await desk.expectAccessible();
  await desk.tap('Approve');
  await desk.see('Approved');

  await app.open('/my-leave');
  await app.tap('left today');
  await app.see('+5 days', '−3 days');
  await app.expectAccessible();
  await app.open('/requests');
  await app.tap('Cancel leave');
  await app.see('Cancel this leave?');
  await app.tap('Cancel leave');
  await app.see('Cancelled');
  expect(await balanceOf(employee, typeId, { on: '2026-12-31' })).toBe(5);
});

it('imports a balance, gives own yearly days, and takes half a day, some hours and a no-show off it', async () => {
  const workplace = await open();
  const { manager, employee, memberId } = workplace;
  const typeId = await addLeaveType(workplace, { name: 'Annual leave' });

  const desk = await stage.as(manager, DESK);
  await desk.open('/team/import');
  await desk.giveFile('Choose a file', 'staff.csv', Buffer.from('Name;Annual leave left\nCan;7,5'));
  await desk.tap('Every column is read');
  await desk.tap('Use these columns');
  await desk.dontSee('Use these columns');
  await desk.see('Annual leave: 7.5 days');
  await desk.tap('Import 1 person');
  await desk.see('1 added, 0 changed');

  await desk.open(`/timesheet/${memberId}?date=2026-03-16`);
  await desk.tap('Annual leave');
  await desk.dontSee('Mark as');
  await desk.open(`/team/${memberId}`);
  for (const label of ['Leave', 'left today', 'Own days a year']) await desk.tap(label);
  await desk.see('Leave it empty for the usual 20 days.');
  await desk.type('Own days a year', '12,5');
  await desk.tap('Save');
  await desk.see('11.5 days');

  const app = await stage.as(employee);
  for (const label of ['My leave', 'Ask for leave', 'Friday 20 March', 'Some hours'])
    await app.tap(label);
  await app.type('Hours a day', '2:30');
  await app.see('Fri 20 Mar · 2 h 30 min', '11 days will be left');
  for (const label of ['Half', 'Sunday 15 March']) await app.tap(label);
  await app.see('No working time falls on these days');
  await app.tap('Friday 13 March');
  await app.see('Fri 13 Mar · 4 h', '0.5 days');
  await app.tap('Send request');
  await app.see('Waiting');

  await desk.open('/review');
  await desk.see(/^Leaves part of 1 shift uncovered/);
  await desk.tap('Approve');
  await desk.see('Approved');
  expect(await balanceOf(employee, typeId)).toBe(11);
});

it('reports sickness on a day with no rota, and leaves the excess to whoever decides', async () => {
  const workplace = await open({ days: null });
  const { manager, employee, memberId, report } = workplace;
  const typeId = await addLeaveType(workplace, {
    name: 'Sick time',
    kind: 'sick',
    accrual: { kind: 'hourly', hours: 1, per: 30 },
  });
  await addLeaveType(workplace, { name: 'Unpaid leave', pay: 'unpaid', accrual: null });
  await manager.call('setLeaveBalance', {
    params: { id: memberId, typeId },
    body: { on: '2026-03-17', balance: 240, reason: 'Opening' },
  });

  const app = await stage.as(employee);
  await app.tap("I'm sick today");
  await app.type('Hours in a working day', '6:30');
  await app.see('Your manager decides how the 2 h 30 min beyond your balance is paid');
  await app.tap('Tell my manager');
  await app.see('Sick leave');

  const phone = await stage.as(manager);
  await phone.open('/review');
  await phone.see('Overdraws the balance by 2 h 30 min');
  await phone.tap('An overdraft');
  await phone.tap('Unpaid leave');
  await phone.tap('Approve');
  await phone.see('Approved');
  expect((await report('2026-03')).gross).toBe('400.00');
});

it("takes a manager from a preset's types to a works holiday, a no-show and a leaver's pay", async () => {
  const workplace = await open();
  const { manager, memberId, hire, setRate, lock, report } = workplace;
  await hire('Can Demir');
  await manager.call('setPayRules', { body: { ...PRESETS.turkiye, from: '2026-03-01' } });
  await setRate({ monthlySalary: '30000', monthlyHours: '225', from: '2026-03-01' });
  await lock('2026-03-13');

  const app = await stage.as(manager);
  await app.tap('Setup');
  await app.tap('4 proposed');
  await app.see('Add these 4 types');
  await app.tap('Add these 4 types');
  await app.dontSee('Proposed for your pay rules');
  await app.tap('Annual leave');
  await app.type('Most days to carry over (optional)', '10,5');
  await app.expectAccessible();
  await app.tap('Save');

  await app.tap('Balances');
  await app.tap('Ayşe');
  await app.tap('left today');
  await app.tap('Set the balance');
  await app.type('Balance in days', '9,5');
  await app.tap('Save');
  await app.see('+9.5 days');

  await app.open('/leave/enter');
  await app.tap('Everyone listed');
  await app.tap('Continue with 3 people');
  await app.tap('Monday 23 March');
  await app.tap('Tuesday 24 March');
  await app.see('Overdraws the balance of Can Demir, Meral Yılmaz');
  await app.tap('Enter leave');
  await app.see('3 off');

  await app.open('/review');
  await app.see('No-show');
  await app.tap('Absence');
  await app.see('Corrected');

  await setEmployment(workplace, { leftOn: '2026-03-27' });
  await app.open(`/team/${memberId}`);
  await app.see('7.5 days', '₺7,500.00');
  await app.tap('Pay it as an adjustment');
  await app.tap('Add the adjustment');
  await app.see('Paid out');
  expect((await report('2026-03')).rows[0].gross).toBe('33500.00');
});
