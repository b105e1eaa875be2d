import { expect, it } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';
import { alertsOfKind, LAST_WEEK, openWeeklyWorkplace } from '../../support/worked-week';

const server = await serverForFile();
const WEEK_BEFORE = ['02', '03', '04', '05', '06'];

it('starts with calendar months and no approvals, and dates a new cycle from the lock', async () => {
  const { manager, company, lock } = await openPaidWorkplace(server);
  expect(company).toMatchObject({ payCycles: [], approvals: 'off', asksConfirmation: false });
  await lock('2026-02-28');
  const payCycle = { frequency: 'fortnightly', startsOn: '2026-03-09' };
  const { payCycles } = await manager.call('setPayPeriods', { body: { payCycle } });
  expect(payCycles).toEqual([{ ...payCycle, from: '2026-03-01' }]);
});

it('answers what a clerk would ask', async () => {
  const { manager, work, addShift, addPerson, setRate } = await openWeeklyWorkplace(server);
  const steady = await addPerson('Banu');
  const joiner = await addPerson('Can', undefined, { hiredOn: '2026-03-12' });
  const leaver = await addPerson('Deniz');
  const chief = await addPerson('Ece', {
    monthlySalary: '31000',
    monthlyHours: '160',
    exempt: true,
  });
  for (const person of [undefined, steady, leaver, chief]) await work(WEEK_BEFORE, person);
  for (const person of [undefined, steady, chief]) await work(undefined, person);
  await work(['12', '13'], joiner);
  await work(['09'], leaver);
  await addShift('03-14T10:00', '03-14T13:00', chief);
  await manager.call('updateMember', {
    params: { id: leaver.memberId },
    body: { leftOn: '2026-03-09' },
  });
  await setRate({ hourlyRate: '110', from: '2026-03-11' });
  await manager.call('addAdjustment', {
    body: { memberId: manager.memberId, date: '2026-03-13', amount: '50', reason: 'Bonus' },
  });

  const one = (item) => ({ count: 1, items: [item] });
  expect(await manager.call('getClosing', { query: LAST_WEEK })).toMatchObject({
    gross: '17690.00',
    previous: { from: '2026-03-02', gross: '19000.00' },
    movers: [
      {
        employee: 'Deniz',
        before: '4000.00',
        after: '800.00',
        lines: [{ code: 'ordinary', before: { minutes: 2400 }, after: { minutes: 480 } }],
      },
      { employee: 'Can', before: '0.00', after: '1600.00' },
      { employee: 'Ayşe', before: '4000.00', after: '4240.00' },
      { employee: 'Meral Yılmaz', lines: [{ kind: 'adjustment', after: { amount: '50.00' } }] },
    ],
    joiners: one({ employee: 'Can', date: '2026-03-12' }),
    leavers: one({ employee: 'Deniz', date: '2026-03-09' }),
    wageChanges: one({
      employee: 'Ayşe',
      before: { hourlyRate: '100.00' },
      after: { hourlyRate: '110.00' },
    }),
    unpaidExtra: one({ employee: 'Ece', minutes: 180 }),
    ownChanges: one({ employee: 'Meral Yılmaz', pay: 1, hours: 0 }),
  });
});

it('lists every difference from the earlier lock, however the days are locked again', async () => {
  const { manager, work, addPerson, moveEnd, lock } = await openWeeklyWorkplace(server);
  const shifts = await work(['03', '04', '10']);
  await work(undefined, await addPerson('Banu'));
  const [hers] = await work(['11'], manager);
  await manager.call('setRate', { params: { id: manager.memberId }, body: { hourlyRate: '10' } });
  const preview = (through) => manager.call('previewRelock', { query: { through } });
  expect(await preview(LAST_WEEK.to)).toEqual({ wasLocked: false, items: [] });

  await lock(LAST_WEEK.to);
  await lock('2026-03-08');
  await lock('2026-03-03');
  expect(await preview(LAST_WEEK.to)).toEqual({ wasLocked: true, items: [] });
  await moveEnd(shifts[1], '03-04T16:00');
  await moveEnd(shifts[2], '03-10T18:00');
  await manager.call('voidShift', { params: { id: hers.id }, body: { reason: 'Not hers' } });

  const early = await preview('2026-03-05');
  expect(early.items).toMatchObject([
    { employee: 'Ayşe', before: '800.00', after: '700.00', days: [{ date: '2026-03-04' }] },
  ]);
  await lock('2026-03-05');
  const [{ id, differences }] = (await manager.call('listLockChanges')).items;
  expect(differences).toBe(1);
  expect((await manager.call('listLockDifferences', { params: { id } })).items).toEqual(
    early.items,
  );

  await work(['16']);
  expect((await preview('2026-03-16')).items).toMatchObject([
    {
      employee: 'Ayşe',
      days: [
        {
          date: '2026-03-10',
          lines: [
            { kind: 'overtime', before: { minutes: 0 }, after: { minutes: 60, amount: '150.00' } },
          ],
        },
      ],
    },
    { employee: 'Meral Yılmaz', after: '0.00' },
  ]);
  await lock('2026-03-16');
  await lock(null);
  expect(await preview('2026-03-16')).toEqual({ wasLocked: true, items: [] });
});

it('tells those who worked that their statement is ready, and again only if it changes', async () => {
  const { employee, hire, work, moveEnd, lock, setRate } = await openWeeklyWorkplace(server);
  const [can, idle] = [await hire('Can'), await hire('Ece')];
  await setRate({ hourlyRate: '90' }, can);
  const [monday] = await work();
  await work(undefined, can);
  const told = (person) => alertsOfKind(person, 'statement_ready');

  await lock(LAST_WEEK.to);
  expect(await told(employee)).toMatchObject([
    {
      body: 'Your statement from 9 March to 15 March is ready',
      path: '/month?from=2026-03-09&to=2026-03-15',
    },
  ]);
  await lock('2026-03-08');
  await moveEnd(monday, '03-09T16:00');
  await lock(LAST_WEEK.to);
  expect((await Promise.all([employee, can, idle].map(told))).map(({ length }) => length)).toEqual([
    2, 1, 0,
  ]);
});

it('waits for the rate of ordinary hours only in a company that works out whole pay', async () => {
  const { manager, work, addPerson, lock } = await openWeeklyWorkplace(server);
  const unrated = await addPerson('Can', null);
  await work(['02', '09'], unrated);
  await lock('2026-03-08');

  await lock(null);
  await work(['09'], await addPerson('Ece', { monthlySalary: '31000', monthlyHours: '160' }));
  expect(await manager.problem('setLock', { body: { through: LAST_WEEK.to } })).toMatchObject({
    errors: [{ reason: 'missing_rates' }],
  });
  expect(await manager.call('getUnsettled', { query: { to: LAST_WEEK.to } })).toMatchObject({
    needsEveryRate: true,
    hoursWithoutRate: { count: 1, people: [{ employee: 'Can', minutes: 960 }] },
  });
  await manager.call('updateMember', {
    params: { id: unrated.memberId },
    body: { onPayroll: false },
  });
  await lock(LAST_WEEK.to);
});
