import { expect, it } from 'vitest';
import { openEmployer } from '../../support/employment';
import { inIstanbul } from '../../support/paid-workplace';
import { locationStart, punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const SALARY = { monthlySalary: '31000', monthlyHours: '225' };
const at = (time) => server.clock.set(inIstanbul(time));

it('expects nobody outside their employment, nor before they were added', async () => {
  const { employee, update, absences, rotaRow, report } = await openEmployer(server);
  await update({ hiredOn: '1994-09-01' });
  expect(await absences()).toBe(11);
  expect((await report('2026-01')).rows).toEqual([]);
  await update({ hiredOn: '2026-03-11' });
  expect(await absences()).toBe(4);
  expect((await report('2026-02')).rows).toEqual([]);

  await update({ hiredOn: '2026-03-18', leftOn: '2026-03-19' });
  expect(await absences()).toBe(0);
  expect(await rotaRow('2026-03-16')).toEqual({ worksShifts: true, blocks: '0011000' });
  expect(await rotaRow('2026-03-23')).toEqual({ worksShifts: false, blocks: '0000000' });
  const { days } = await employee.call('getToday');
  expect(days.filter(({ blocks }) => blocks.length).map(({ date }) => date)).toEqual([
    '2026-03-18',
    '2026-03-19',
  ]);
  expect((await report('2026-04')).rows).toEqual([]);
});

it("ends access after the last day, at the company's midnight, whether or not a job has run", async () => {
  const { manager, employee, hire, update } = await openEmployer(server);
  const can = await hire('Can');
  await update({ leftOn: '2026-03-20' });
  await update({ leftOn: '2026-03-21' }, can);
  at('03-20T23:59');
  await employee.call('getToday');
  at('03-21T00:00');
  expect(await employee.refusal('startShift', locationStart(server))).toBe('forbidden');
  expect(await employee.call('getMe')).toMatchObject({
    membership: null,
    removal: { lastDay: '2026-03-20' },
  });

  at('03-23T12:00');
  await server.runJobs();
  expect(await manager.call('getMember', { params: { id: can.memberId } })).toMatchObject({
    status: 'removed',
    leftOn: '2026-03-21',
  });
});

it('lets the night of a last day be worked to its end, with no more rights than that', async () => {
  const { manager, employee, update, currentQr } = await openEmployer(server);
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  await update({ role: 'manager', leftOn: '2026-03-17' });
  at('03-17T22:00');
  await employee.call('startShift', locationStart(server));
  at('03-18T02:00');
  expect(await employee.refusal('listMembers')).toBe('forbidden');
  await employee.call('takeBreak', punch(server, { insideZone: true }));
  at('03-18T02:30');
  await server.runJobs();
  await employee.call('startShift', locationStart(server));
  at('03-18T06:00');
  const end = await employee.call('endShift', punch(server, { qrPayload: await currentQr() }));
  expect(end).toMatchObject({ endMethod: 'qr' });
  expect(await employee.refusal('startShift', locationStart(server))).toBe('forbidden');
});

it('keeps a manager who is not leaving', async () => {
  const { manager, employee, update, refusal } = await openEmployer(server);
  expect(await refusal({ leftOn: '2026-06-30' }, manager)).toBe('sole_manager');
  await update({ role: 'manager', leftOn: '2026-06-30' });
  expect(await manager.refusal('handOver', { params: { id: employee.memberId } })).toBe(
    'sole_manager',
  );
  expect(await manager.refusal('leaveCompany')).toBe('sole_manager');
});

it('holds a shift outside employment in Review, until it or the dates are put right', async () => {
  const { manager, update, addShift, lock } = await openEmployer(server);
  const flagged = async () =>
    (await manager.call('getReview')).items.map(({ shift }) => shift.flags);
  await addShift('03-02T09:00', '03-02T17:00');
  await update({ hiredOn: '2026-03-05' });
  const { id } = await addShift('03-03T09:00', '03-03T17:00');
  await addShift('03-05T09:00', '03-05T17:00');
  expect(await flagged()).toEqual([['not_employed'], ['not_employed']]);
  expect(await manager.refusal('setLock', { body: { through: '2026-03-10' } })).toBe(
    'needs_review',
  );

  await manager.call('correctShift', { params: { id }, body: { reason: 'A trial day' } });
  expect(await flagged()).toHaveLength(1);
  await update({ hiredOn: '2026-03-02' });
  expect(await flagged()).toEqual([]);
  await lock('2026-03-10');
});

it('gives someone who returns a new spell, with no pay or absence between', async () => {
  const { update, refusal, setRate, report, absences } = await openEmployer(server, {
    hourlyRate: null,
  });
  await setRate(SALARY);
  at('03-04T18:00');
  expect(await update({ status: 'removed' })).toMatchObject({ leftOn: '2026-03-04' });
  expect(await refusal({ leftOn: null })).toBe('invalid_input');
  at('03-16T07:00');
  expect(await update({ status: 'active' })).toMatchObject({
    hiredOn: '2026-03-16',
    leftOn: null,
    earlierSpells: [{ hiredOn: null, leftOn: '2026-03-04' }],
  });
  at('03-17T08:00');
  expect([(await report('2026-03')).gross, await absences()]).toEqual(['20000.00', 4]);
  expect(await refusal({ hiredOn: '2019-05-01' })).toBe('invalid_input');
});

it('undoes a mistyped last day, but lets nobody back in whom a manager removed', async () => {
  const { employee, update } = await openEmployer(server);
  expect(await update({ leftOn: '2025-03-31' })).toMatchObject({ status: 'removed' });
  expect(await update({ leftOn: '2026-03-31' })).toMatchObject({
    status: 'active',
    hiredOn: null,
    earlierSpells: [],
  });
  await employee.call('getToday');

  expect(await update({ status: 'removed' })).toMatchObject({ leftOn: '2026-03-17' });
  expect(await update({ leftOn: '2026-03-20' })).toMatchObject({ status: 'removed' });
  at('03-30T09:00');
  expect(await update({ status: 'active', hiredOn: null })).toMatchObject({
    leftOn: null,
    earlierSpells: [],
  });
});

it('pays nothing for the time between two records that are merged', async () => {
  const { manager, hire, update, setRate, report } = await openEmployer(server);
  at('03-01T09:00');
  const { id: memberId } = await manager.call('addMember', { body: { displayName: 'Can' } });
  await setRate(SALARY, { memberId });
  at('03-17T09:00');
  await update({ leftOn: '2026-03-05' }, { memberId });
  const body = { memberId: (await hire('Can')).memberId };
  expect(await manager.call('linkMember', { params: { id: memberId }, body })).toMatchObject({
    status: 'active',
    hiredOn: '2026-03-17',
    earlierSpells: [{ leftOn: '2026-03-05' }],
  });
  expect((await report('2026-03')).gross).toBe('20000.00');
});
