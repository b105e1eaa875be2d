import { expect, it } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const SALARY = { monthlySalary: '31000', monthlyHours: '225' };

/** Ayşe was added on 2 February, and it is 17 March. */
async function openOffice() {
  const workplace = await openPaidWorkplace(server, { hourlyRate: null });
  const { manager, employee, setRate, report } = workplace;
  await setRate(SALARY);
  const input = (body) => ({ params: { id: employee.memberId }, body });
  return {
    ...workplace,
    input,
    update: (body) => manager.call('updateMember', input(body)),
    grossOf: (...months) =>
      Promise.all(months.map(async (month) => (await report(`2026-${month}`)).gross)),
  };
}

it('takes an hourly rate or a salary with its hours, and corrects either to the other', async () => {
  const { manager, input, setRate } = await openOffice();
  const { id: jobId } = await manager.call('createJob', { body: { name: 'Till' } });
  const slips = [{ hourlyRate: '100' }, { monthlyHours: null }, { monthlyHours: '0' }, { jobId }];
  for (const slip of slips)
    expect(await manager.refusal('setRate', input({ ...SALARY, ...slip }))).toBe('invalid_input');

  const listed = async () => (await manager.call('listRates', input())).items;
  const [first] = await listed();
  expect(first).toMatchObject({ hourlyRate: null, monthlySalary: '31000.00', monthlyHours: '225' });
  await setRate({ from: first.from, hourlyRate: '90', exempt: true });
  expect(await listed()).toMatchObject([
    { hourlyRate: '90.00', monthlySalary: null, exempt: true },
  ]);
});

it('pays nothing before the month of being added or of a first shift, whatever the hire date', async () => {
  const { update, addShift, grossOf, report } = await openOffice();
  expect(await update({ hiredOn: '2019-05-01' })).toMatchObject({
    hiredOn: '2019-05-01',
    leftOn: null,
  });
  expect((await report('2026-01')).rows).toEqual([]);
  await addShift('01-20T09:00', '01-20T17:00');
  expect(await grossOf('01', '02')).toEqual(['31000.00', '31000.00']);
  expect((await report('2025-12')).rows).toEqual([]);
});

it('pays someone who never punches from a recent hire date, and locks those months', async () => {
  const { update, lock, grossOf, report } = await openOffice();
  await update({ hiredOn: '2025-12-22' });
  for (const through of [null, '2025-12-25', '2026-02-28', null]) {
    await lock(through);
    expect((await report('2025-12')).gross).toBe('10000.00');
    expect(await grossOf('01')).toEqual(['31000.00']);
  }
});

it('keeps a half-locked month whole when its record is linked to an account that punched since', async () => {
  const { manager, employee, setRate, addShift, lock, report } = await openPaidWorkplace(server, {
    hourlyRate: null,
  });
  const rules = { from: '2026-01-01', rules: [], partMonth: 'thirtieths' };
  await manager.call('setPayRules', { body: rules });
  const { id } = await manager.call('addMember', { body: { displayName: 'Ayşe Kaya' } });
  await setRate(SALARY, { memberId: id });
  await lock('2026-03-10');
  await addShift('03-12T09:00', '03-12T17:00');
  await manager.call('linkMember', { params: { id }, body: { memberId: employee.memberId } });
  expect((await report('2026-03')).gross).toBe('31000.00');
});

it('warns of no missing rate for hours that a salary pays for', async () => {
  const { manager, addShift } = await openOffice();
  await addShift('03-02T09:00', '03-02T19:00');
  const query = { from: '2026-03-01', to: '2026-03-31' };
  expect(await manager.call('getUnsettled', { query })).toMatchObject({
    hoursWithoutRate: { count: 0 },
    overtimeWithoutRate: { count: 0 },
  });
});

it('keeps the salary of a deleted account, up to a last day that a manager can still correct', async () => {
  const { employee, update, lock, grossOf } = await openOffice();
  await lock('2026-03-10');
  await employee.call('deleteAccount');
  expect(await grossOf('02', '03', '04')).toEqual(['31000.00', '17000.00', '0.00']);
  await update({ leftOn: '2026-03-31' });
  expect(await grossOf('03', '04')).toEqual(['31000.00', '0.00']);
});

it('brings no deleted account back with a later last day', async () => {
  const { employee, update } = await openOffice();
  await update({ leftOn: '2026-03-10' });
  await employee.call('deleteAccount');
  expect(await update({ leftOn: '2026-03-31' })).toMatchObject({ status: 'removed' });
});

it('ends a salary on the day of leaving, or else of removal', async () => {
  const { manager, input, update, grossOf } = await openOffice();
  await update({ status: 'removed' });
  expect(await grossOf('03', '04')).toEqual(['17000.00', '0.00']);
  await update({ status: 'active' });
  expect(await grossOf('03', '04')).toEqual(['31000.00', '31000.00']);
  await update({ leftOn: '2026-03-10' });
  expect(await grossOf('03', '04')).toEqual(['10000.00', '0.00']);
  expect(await manager.refusal('updateMember', input({ hiredOn: '2026-03-11' }))).toBe(
    'invalid_input',
  );
});

it('gives a salaried manager, and someone added with their dates, a row', async () => {
  const { manager, setRate, report, lock } = await openOffice();
  const body = { displayName: 'Zeki', hiredOn: '2026-03-03', leftOn: '2026-03-04' };
  await setRate(SALARY, { memberId: (await manager.call('addMember', { body })).id });
  await setRate(SALARY, manager);
  await lock('2026-03-10');
  const { rows } = await report('2026-03');
  expect(rows.map(({ gross }) => gross)).toEqual(['31000.00', '31000.00', '2000.00']);
});

it('refuses only those dates of employment that would change a locked day', async () => {
  const { manager, input, update, lock, grossOf } = await openOffice();
  await update({ hiredOn: '2026-02-15' });
  await lock('2026-02-28');
  for (const body of [
    { hiredOn: '2026-02-14' },
    { hiredOn: '2026-02-16' },
    { hiredOn: null },
    { leftOn: '2026-02-27' },
  ])
    expect(await manager.refusal('updateMember', input(body))).toBe('period_locked');
  await update({ leftOn: '2026-02-28' });
  expect(await grossOf('02', '03')).toEqual(['15500.00', '0.00']);
});

it('takes the true dates of someone paid by the hour after a lock, if they hold their work', async () => {
  const { manager, employee, addShift, lock } = await openPaidWorkplace(server);
  const params = { id: employee.memberId };
  await addShift('02-10T09:00', '02-10T17:00');
  await lock('2026-02-28');
  await manager.call('updateMember', {
    params,
    body: { hiredOn: '2019-05-01', leftOn: '2026-02-10' },
  });
  expect(await manager.refusal('updateMember', { params, body: { leftOn: '2026-02-09' } })).toBe(
    'period_locked',
  );
});
