import { expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { openEmployer } from '../../support/employment';
import { serverForFile } from '../../support/server-for-file';
import { reportRows } from '../../support/staff';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();

it('puts a working manager on the rota from a date, and takes them off it again', async () => {
  const { manager, update, refusal, absences, rotaRow, lock } = await openEmployer(server);
  expect((await rotaRow('2026-03-16', manager)).worksShifts).toBe(false);
  await update({ worksShifts: true }, manager);
  expect([(await rotaRow('2026-03-16', manager)).worksShifts, await absences(manager)]).toEqual([
    true,
    0,
  ]);
  await update({ worksShifts: true, from: '2026-03-09' }, manager);
  expect(await absences(manager)).toBe(6);
  await update({ worksShifts: false, from: '2026-03-12' }, manager);
  expect(await absences(manager)).toBe(3);
  const months = await Promise.all(
    ['02', '03', '04'].map((month) => reportRows(manager, `2026-${month}`)),
  );
  expect(months.map((rows) => rows.length)).toEqual([1, 2, 1]);

  await lock('2026-03-15');
  expect(await refusal({ worksShifts: true, from: '2026-03-15' }, manager)).toBe('period_locked');
});

it('moves nobody on or off the rota by a change of role, but for an accountant', async () => {
  const { update, refusal } = await openEmployer(server);
  expect(await update({ role: 'manager' })).toMatchObject({ worksShifts: true });
  expect(await update({ role: 'accountant' })).toMatchObject({ worksShifts: false });
  expect(await refusal({ worksShifts: true })).toBe('invalid_input');
  expect(await update({ role: 'employee' })).toMatchObject({ worksShifts: false });
  await update({ role: 'manager' });
  await update({ status: 'removed' });
  expect(await update({ status: 'active' })).toMatchObject({
    role: 'employee',
    worksShifts: false,
  });
});

it('takes a new accountant off the rota and the kiosk, whatever was planned for them', async () => {
  const workplace = await openEmployer(server);
  const { manager, employee, update } = workplace;
  const { memberId } = employee;
  const kiosk = await pairDisplay(server, workplace, { kiosk: true });
  await givePin(workplace, memberId);
  await manager.call('setMemberSchedule', {
    params: { id: memberId },
    body: { days: [{ weekday: 6, start: '10:00', end: '14:00' }] },
  });
  await update({ worksShifts: false, from: '2026-05-01' });

  expect(await update({ role: 'accountant' })).toMatchObject({ worksShiftsFrom: null });
  const { members } = await manager.call('getRota', { query: { from: '2026-03-23' } });
  expect(members.map(({ id }) => id)).toEqual([manager.memberId]);
  expect((await kiosk.call('listKioskPeople')).items).toEqual([]);
  expect(await kiosk.refusal('punchAtKiosk', kioskPunch(memberId, 'start'))).toBe('forbidden');
});

it('keeps someone off the rota when they join and are linked to their row', async () => {
  const { manager, hire } = await openEmployer(server);
  const { id } = await manager.call('addMember', {
    body: { displayName: 'Can', worksShifts: false },
  });
  const { memberId } = await hire('Can');
  expect(await manager.call('linkMember', { params: { id }, body: { memberId } })).toMatchObject({
    worksShifts: false,
  });
});

it('lets agency workers with no rate have hours, and hold up no lock', async () => {
  const { manager, addShift, lock, report } = await openEmployer(server);
  const memberIds = [];
  for (const displayName of ['Temp 1', 'Temp 2']) {
    const { id } = await manager.call('addMember', { body: { displayName } });
    await addShift('03-10T09:00', '03-10T19:00', { memberId: id });
    memberIds.push(id);
  }
  await addShift('03-10T09:00', '03-10T19:00');
  expect(await manager.refusal('setLock', { body: { through: '2026-03-15' } })).toBe(
    'needs_review',
  );

  await manager.call('updateMembers', { body: { memberIds, onPayroll: false } });
  expect((await manager.call('getReview')).items).toEqual([]);
  expect(await manager.call('getUnsettled', { query: { to: '2026-03-15' } })).toMatchObject({
    hoursWithoutRate: { count: 0 },
  });
  await lock('2026-03-15');
  const { rows, gross } = await report('2026-03');
  expect([rows.map(({ workedMinutes }) => workedMinutes), gross]).toEqual([
    [600, 600, 600],
    '1100.00',
  ]);
});

it('takes someone with a wage off the payroll only from a date', async () => {
  const { update, refusal, addShift, lock, report } = await openEmployer(server);
  const grossAfter = (body) => update(body).then(async () => (await report('2026-03')).gross);
  for (const day of ['03-03', '03-10']) await addShift(`${day}T09:00`, `${day}T17:00`);
  expect(await grossAfter({ onPayroll: false })).toBe('1600.00');
  expect(await grossAfter({ onPayroll: false, from: '2026-03-05' })).toBe('800.00');
  await lock('2026-03-04');
  expect(await refusal({ onPayroll: false, from: '2026-03-01' })).toBe('period_locked');
  expect(await grossAfter({ onPayroll: true, from: '2026-03-05' })).toBe('1600.00');
  expect(await update({})).toMatchObject({ onPayroll: true, onPayrollFrom: null });
});

it('changes several people at once, or none of them', async () => {
  const { company, manager, employee, hire, rotaRow } = await openEmployer(server);
  const [can, rival] = [await hire('Can'), await openWorkplace(server)];
  const { id: teamId } = await manager.call('createTeam', { body: { name: 'Depo' } });
  const memberIds = [employee.memberId, can.memberId];
  const days = [{ weekday: 6, start: '10:00', end: '14:00' }];
  const plus = ({ memberId }, body) => ({ body: { ...body, memberIds: [...memberIds, memberId] } });

  const before = await dumpDatabase(server.db, company.id);
  expect(await manager.refusal('updateMembers', plus(manager, { teamId, status: 'removed' }))).toBe(
    'sole_manager',
  );
  expect(await manager.refusal('updateMembers', plus(rival.employee, { teamId }))).toBe(
    'not_found',
  );
  expect(await manager.refusal('setMembersSchedule', plus(rival.employee, { days }))).toBe(
    'not_found',
  );
  const { items } = await manager.call('listMembers');
  const revisions = memberIds.map((id) => items.find((item) => item.id === id).revision);
  expect(
    await manager.refusal('updateMembers', {
      body: { memberIds, teamId, revisions: [revisions[0], revisions[1] + 1] },
    }),
  ).toBe('changed_meanwhile');
  expect(await dumpDatabase(server.db, company.id)).toBe(before);

  await manager.call('setMembersSchedule', { body: { memberIds, days } });
  for (const person of [employee, can])
    expect((await rotaRow('2026-03-23', person)).blocks).toBe('0000010');
  await manager.call('updateMembers', {
    body: { memberIds, revisions, teamId, status: 'removed' },
  });
  const gone = { teamId, status: 'removed', leftOn: '2026-03-17' };
  expect((await manager.call('listMembers')).items).toMatchObject([
    gone,
    gone,
    { status: 'active' },
  ]);
  expect(await can.refusal('getToday')).toBe('forbidden');
});
