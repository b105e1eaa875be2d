import { expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { grossCase, openPayCase } from '../../support/open-pay-case';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

async function withDeduction(date = '2026-02-27') {
  const workplace = await openPaidWorkplace(server);
  const body = { memberId: workplace.employee.memberId, date, amount: '-40.1', reason: 'Apron' };
  return { ...workplace, body, made: await workplace.manager.call('addAdjustment', { body }) };
}

it('tells before a lock of each pay period in which a deduction is more than was earned', async () => {
  const { manager, employee, addShift, lock } = await withDeduction();
  const negativeThrough = async (to) =>
    (await manager.call('getUnsettled', { query: { to } })).negativeGross;
  const february = { from: '2026-02-01', to: '2026-02-28', gross: '-40.10' };
  // What March earns does not make up for it.
  await addShift('03-02T09:00', '03-02T17:00');
  expect(await negativeThrough('2026-03-02')).toEqual({
    count: 1,
    items: [{ memberId: employee.memberId, employee: 'Ayşe', ...february }],
  });
  expect(await negativeThrough('2026-02-26')).toEqual({ count: 0, items: [] });

  await addShift('02-10T09:00', '02-10T09:24');
  expect((await negativeThrough('2026-02-27')).items).toMatchObject([
    { to: '2026-02-27', gross: '-0.10' },
  ]);
  await addShift('02-11T09:00', '02-11T09:01');
  expect((await negativeThrough('2026-02-28')).count).toBe(0);

  await manager.call('addAdjustment', {
    body: { memberId: employee.memberId, date: '2026-02-02', amount: '-5', reason: 'Key' },
  });
  expect((await negativeThrough('2026-02-28')).count).toBe(1);
  await lock('2026-02-28');
  expect((await negativeThrough('2026-03-02')).count).toBe(0);
});

it('shows an adjustment and its reason to that employee alone, until it is removed', async () => {
  const { manager, employee, hire, made, report } = await withDeduction();
  const query = { month: '2026-02' };
  expect(await employee.call('getTimesheet', { query })).toMatchObject({
    gross: '-40.10',
    payLines: [{ kind: 'adjustment', adjustmentId: made.id, amount: '-40.10', reason: 'Apron' }],
  });
  const lists = [manager, employee, await hire('Can')].map((caller) =>
    caller.call('listAdjustments', { query }),
  );
  expect(await Promise.all(lists)).toEqual([{ items: [made] }, { items: [made] }, { items: [] }]);

  await manager.call('removeAdjustment', { params: { id: made.id } });
  expect((await report('2026-02')).gross).toBe('0.00');
});

it('locks an adjustment with its day, even in a month before the company began', async () => {
  const { manager, body, made, lock, report } = await withDeduction('2025-12-31');
  await lock('2026-02-28');
  expect(await report('2025-12')).toMatchObject({ rows: [{ gross: '-40.10' }] });
  expect([
    await manager.refusal('addAdjustment', { body }),
    await manager.refusal('removeAdjustment', { params: { id: made.id } }),
  ]).toEqual(['period_locked', 'period_locked']);
});

it('refuses no amount, a part of a cent and a mistyped year', async () => {
  const { manager, body } = await withDeduction();
  for (const slip of [{ amount: '0.00' }, { amount: '1.005' }, { date: '2062-02-27' }])
    expect(await manager.refusal('addAdjustment', { body: { ...body, ...slip } })).toBe(
      'invalid_input',
    );
});

it('erases a locked reason with the account, and keeps the amount', async () => {
  const { company, employee, lock, report } = await withDeduction();
  await lock('2026-02-28');
  await employee.call('deleteAccount');
  expect(await dumpDatabase(server.db, company.id)).not.toContain('Apron');
  expect((await report('2026-02')).gross).toBe('-40.10');
});

it('lets a missed meal be waived, and paid again, until the day that pays for it is locked', async () => {
  const cafe = await openPayCase(server, grossCase('california-short-meal'));
  const { manager, employee, memberId } = cafe;
  const week = () =>
    employee.call('getTimesheet', { query: { from: '2026-07-06', to: '2026-07-12' } });
  const body = { memberId, date: '2026-07-06', reason: 'She chose to come back early' };
  const params = { id: memberId, date: body.date };
  const missedMeal = { meal: 1, byMinutes: 300, takenAfterMinutes: null, dutyMinutes: 480 };
  expect((await week()).days[0]).toMatchObject({ missedMeal, mealWaiver: null });
  const onTuesday = { body: { ...body, date: '2026-07-07' } };
  expect(await manager.refusal('waiveMeal', onTuesday)).toBe('no_missed_meal');

  await manager.call('setLock', { body: { through: '2026-07-08' } });
  await manager.call('waiveMeal', { body });
  const waived = await week();
  expect(waived.gross).toBe('150.00');
  expect(waived.days[0]).toMatchObject({ missedMeal, mealWaiver: { reason: body.reason } });
  await manager.call('removeMealWaiver', { params });
  expect((await week()).gross).toBe('170.00');

  await manager.call('waiveMeal', { body });
  await manager.call('setLock', { body: { through: '2026-07-12' } });
  expect([
    await manager.refusal('waiveMeal', { body }),
    await manager.refusal('removeMealWaiver', { params }),
  ]).toEqual(['period_locked', 'period_locked']);
});
