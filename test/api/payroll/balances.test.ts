import { expect, it } from 'vitest';
import { addCrowd } from '../../support/crowd';
import { csvRecordsOf } from '../../support/exported-files';
import { addLeaveType, balanceOf, setEmployment, yearly } from '../../support/leave';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';
import { NINE_TO_FIVE, weekOfHours } from '../../support/working-hours';

const server = await serverForFile();

/** Ayşe got 20 days in January 2025 and 2026, of which 5 carry over, and took a week in February. */
async function open() {
  server.clock.set(inIstanbul('03-17T08:00'));
  const workplace = await openPaidWorkplace(server);
  const { manager, employee } = workplace;
  const { memberId } = employee;
  await setEmployment(workplace, { hiredOn: '2024-05-01' });
  const typeId = await addLeaveType(workplace, {
    name: 'Annual',
    accrual: yearly(20, { from: '2025-01-01', carryOverDays: 5 }),
  });
  await manager.call('createLeave', {
    body: { memberId, typeId, from: '2026-02-11', to: '2026-02-17' },
  });
  return {
    ...workplace,
    memberId,
    typeId,
    params: { id: memberId, typeId },
    balance: (on?) => balanceOf(manager, typeId, { memberId, on }),
  };
}

it('gives a page of the report, or those whom a search finds, with the same balances', async () => {
  const { manager, company } = await open();
  const [memberId] = await addCrowd(server.db, company.id, 4, server.clock.now());
  await setEmployment({ manager, employee: { memberId } }, { hiredOn: '2026-04-01' });
  const report = (query) => manager.call('getBalanceReport', { query });
  const whole = await report({});
  const { length } = whole.rows;
  expect(whole.rows[0]).toMatchObject({ employee: 'Ayşe', balances: [20] });
  expect(whole.matching).toBeUndefined();
  expect(await report({ limit: length })).toEqual(whole);
  expect(await report({ limit: 2 })).toEqual({
    ...whole,
    rows: whole.rows.slice(0, 2),
    matching: length,
  });
  expect(await report({ limit: 1, search: 'PERSON 3' })).toEqual({
    ...whole,
    rows: [whole.rows.at(-1)],
  });
  expect((await report({ search: 'Person 0' })).rows).toEqual([]);
});

it('explains a balance, and takes a setting back', async () => {
  const { manager, employee, params, balance } = await open();
  const setting = (on) => ({ params, body: { on, balance: 7.25, reason: 'Recount' } });
  await manager.call('setLeaveBalance', setting('2026-03-01'));
  expect(
    await employee.call('getBalanceStatement', {
      params,
      query: { from: '2026-01-01', to: '2026-12-31' },
    }),
  ).toMatchObject({
    opening: 20,
    entries: [
      { cause: 'lapsed', change: -15 },
      { cause: 'earned', change: 20 },
      { cause: 'taken', from: '2026-02-11', to: '2026-02-17', change: -5 },
      { cause: 'set', balance: 7.25, reason: 'Recount' },
    ],
  });
  expect(await manager.refusal('setLeaveBalance', setting('2024-12-31'))).toBe('invalid_input');
  await manager.call('unsetLeaveBalance', { params: { ...params, on: '2026-03-01' } });
  expect(await balance()).toBe(20);
});

it('follows a change of its terms that reaches behind the lock', async () => {
  const workplace = await open();
  const { manager, typeId, params, balance, lock } = workplace;
  await lock('2026-02-28');
  expect(await balance()).toBe(20);
  await setEmployment(workplace, { hiredOn: '2025-12-01' });
  expect(await balance()).toBe(17);
  await lock('2026-03-01');
  await manager.call('updateLeaveType', { params: { id: typeId }, body: { accrual: yearly(30) } });
  expect(await balance()).toBe(25);
  await lock('2026-03-02');
  await manager.call('setYearlyDays', { params, body: { days: 12, from: '2026-01-01' } });
  expect(await balance()).toBe(7);
  await lock('2026-03-03');
  await manager.call('setLeaveBalance', {
    params,
    body: { on: '2026-02-16', balance: 10, reason: 'Recount' },
  });
  expect(await balance()).toBe(8);
});

it('counts the locked leave of a record that is merged away, and a day that both had off once', async () => {
  const { manager, memberId, typeId, params, balance, addShift, setRate, lock } = await open();
  await addShift('02-09T09:00', '02-09T17:00');
  server.clock.set(inIstanbul('02-02T08:00'));
  const { id } = await manager.call('addMember', { body: { displayName: 'Ayse' } });
  await setRate({ hourlyRate: '100' }, { memberId: id });
  server.clock.set(inIstanbul('03-17T08:00'));
  await manager.call('createLeave', {
    body: { memberId: id, typeId, from: '2026-02-17', to: '2026-02-19' },
  });
  await lock('2026-02-28');
  await manager.call('linkMember', { params: { id }, body: { memberId } });

  expect(await balance()).toBe(18);
  await lock('2026-03-15');
  expect(await balance()).toBe(18);
  const query = { month: '2026-02' };
  expect(
    (await manager.call('getBalanceStatement', { params, query })).entries.at(-1).balance,
  ).toBe(18);
});

it("proposes a part-timer's share", async () => {
  const { manager, params } = await open();
  await manager.call('setMemberSchedule', {
    params,
    body: { days: weekOfHours(NINE_TO_FIVE, [1, 2, 3]) },
  });
  expect(await manager.call('getYearlyDays', { params })).toMatchObject({
    typeDays: 20,
    daysAWeek: 3,
    share: 12,
    years: { current: '2026-01-01', next: '2027-01-01' },
  });
});

it("pays out a leaver's balance once, and gives it back with the adjustment", async () => {
  const workplace = await open();
  const { manager, memberId, params, balance, report } = workplace;
  await setEmployment(workplace, { leftOn: '2026-06-10' });
  expect((await manager.call('listFinalBalances', { params })).items).toMatchObject([
    {
      wholeYear: { balance: 20, worth: '16000.00' },
      partOfYear: { balance: 10, worth: '8000.00' },
      isPaid: false,
    },
  ]);
  const payout = { params, body: { amount: '8000', reason: 'Unused leave' } };
  await manager.call('payOutBalance', payout);
  expect([(await report('2026-06')).gross, await balance('2027-02-01')]).toEqual(['8000.00', 0]);
  expect(await manager.refusal('payOutBalance', payout)).toBe('already_paid_out');

  const { items } = await manager.call('listAdjustments', {
    query: { month: '2026-06', memberId },
  });
  await manager.call('removeAdjustment', { params: items[0] });
  expect(await balance('2027-02-01')).toBe(20);
});

it("reports everyone's balances on a date, and who has no hire date", async () => {
  const { manager } = await open();
  const query = { on: '2026-02-12' };
  expect((await manager.call('getBalanceReport', { query })).rows).toMatchObject([
    { employee: 'Ayşe', balances: [23], needsHireDate: false },
    { employee: 'Meral Yılmaz', balances: [0], needsHireDate: true },
  ]);
  expect(csvRecordsOf(await manager.call('getBalanceCsv', { query }))[0]).toMatchObject({
    leave_type: 'Annual',
    balance: '23',
    unit: 'days',
  });
});

it('keeps a code and a unit, and sets the standard type aside for one that is earned', async () => {
  const { manager, typeId, params } = await open();
  const change = (body) => ({ params: { id: typeId }, body });
  await manager.call('updateLeaveType', change({ name: 'Holiday' }));
  expect((await manager.call('listLeaveTypes')).items).toMatchObject([
    { name: 'Holiday', code: 'leave_annual' },
    { id: 'leave', archived: true },
    { id: 'sick', archived: false },
  ]);
  expect(await manager.refusal('createLeaveType', { body: { name: 'HOLIDAY', pay: 'paid' } })).toBe(
    'leave_type_name_taken',
  );
  await manager.call('setLeaveBalance', {
    params,
    body: { on: '2026-03-01', balance: 14, reason: 'Opening' },
  });
  expect(
    await manager.refusal('updateLeaveType', change({ accrual: { kind: 'time_account' } })),
  ).toBe('balance_unit_in_use');
});

it('imports opening balances with a staff list, once', async () => {
  const { manager, balance } = await open();
  const list = (days) => ({
    body: Buffer.from(`Ad Soyad;Kalan İzin (gün);Annual\nAyşe;${days};14\nHasan;-2;14`),
  });
  expect((await manager.problem('previewImport', list('çok'))).errors).toMatchObject([
    { row: 2, reason: 'not_a_balance' },
  ]);
  expect(await manager.call('previewImport', list('12,5'))).toMatchObject({
    added: 1,
    updated: 1,
    ignoredColumns: ['Annual'],
  });
  expect((await manager.call('listImportColumns', list('1'))).items[1].holds).toBe('balance');
  const choosing = (columns) => ({ ...list('1'), query: { columns } });
  expect(
    (await manager.call('previewImport', choosing('2:ignored,3:balance'))).rows[0].balances,
  ).toMatchObject([{ balance: 14 }]);
  expect((await manager.problem('previewImport', choosing('3:balance'))).errors).toMatchObject([
    { row: 1, field: 'Annual', reason: 'column_twice' },
  ]);
  await manager.call('importMembers', list('12,5'));
  expect((await manager.call('getBalanceReport')).rows.map(({ balances }) => balances[0])).toEqual([
    12.5, -2, 0,
  ]);
  expect(await manager.call('importMembers', list('30'))).toMatchObject({ unchanged: 2 });
  expect(await balance()).toBe(12.5);
});
