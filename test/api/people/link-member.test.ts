import { expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { locationStart, punch } from '../../support/punches';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { addShiftOn, reportRows } from '../../support/staff';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();

/** Since February, "Ayşe Kaya" is on the staff list and "Ayşe" has joined under another address. */
async function onePersonTwice() {
  server.clock.set('2026-02-02T06:00:00Z');
  const workplace = await openWorkplace(server);
  const { id: listedId } = await workplace.manager.call('addMember', {
    body: { displayName: 'Ayşe Kaya', payrollId: 'P-1', hourlyRate: '100' },
  });
  server.clock.set(TUESDAY_MORNING);
  const link = { params: { id: listedId }, body: { memberId: workplace.employee.memberId } };
  return { ...workplace, listedId, link };
}

const lockFebruary = (manager) => manager.call('setLock', { body: { through: '2026-02-28' } });

it("gives someone who has been punching their row's name, payroll id, rate and hours", async () => {
  const { manager, employee, listedId, link } = await onePersonTwice();
  await manager.call('setMemberSchedule', {
    params: { id: listedId },
    body: { from: '2026-03-01', days: weekOfHours() },
  });
  await addShiftOn(manager, employee.memberId, '2026-03-16', '09:00', '19:00');

  expect(await manager.call('linkMember', link)).toMatchObject({
    payrollId: 'P-1',
    email: employee.email,
    account: 'joined',
  });
  expect(await reportRows(manager)).toEqual([['Ayşe Kaya', 600, '300.00']]);
  expect((await manager.call('listMembers')).items).toHaveLength(2);
  expect(await manager.refusal('linkMember', link)).toBe('not_found');
});

it('brings together the shifts of both with their history, an open one too', async () => {
  const { manager, employee, listedId, link, currentQr } = await onePersonTwice();
  await addShiftOn(manager, listedId, '2026-03-10');
  const mistake = await addShiftOn(manager, employee.memberId, '2026-03-10');
  await manager.call('voidShift', {
    params: { id: mistake.id },
    body: { reason: 'Entered twice' },
  });
  await employee.call('reportIssue', { body: { title: 'No rate', body: 'I see no pay.' } });
  const { id } = await employee.call('startShift', locationStart(server));

  await manager.call('linkMember', link);
  server.clock.set('2026-03-17T07:00:00Z');
  await employee.call('endShift', punch(server, { qrPayload: await currentQr() }));

  expect(await reportRows(manager)).toEqual([['Ayşe Kaya', 300, '1000.00']]);
  const { history } = await employee.call('getShift', { params: { id } });
  expect(history.map(({ action }) => action)).toEqual(['started', 'moved', 'ended']);
  expect((await employee.call('getShift', { params: { id: mistake.id } })).history).toHaveLength(2);
  expect((await employee.call('listIssues')).items).toMatchObject([{ title: 'No rate' }]);
});

it('keeps a manager a manager', async () => {
  const { manager, link } = await onePersonTwice();
  await manager.call('linkMember', { ...link, body: { memberId: manager.memberId } });
  expect((await manager.call('getMe')).membership).toMatchObject({
    id: link.params.id,
    role: 'manager',
  });
});

it('changes nothing when shifts would overlap', async () => {
  const { company, manager, employee, listedId, link } = await onePersonTwice();
  await addShiftOn(manager, listedId, '2026-03-10');
  await addShiftOn(manager, employee.memberId, '2026-03-10', '12:59', '17:00');
  const before = await dumpDatabase(server.db, company.id);
  expect(await manager.refusal('linkMember', link)).toBe('overlap');
  expect(await dumpDatabase(server.db, company.id)).toBe(before);
});

it('leaves a locked month as it was, until deleting the account erases both names', async () => {
  const { company, manager, employee, listedId, link } = await onePersonTwice();
  await addShiftOn(manager, listedId, '2026-02-10');
  await lockFebruary(manager);
  await manager.call('linkMember', link);
  expect(await reportRows(manager, '2026-02')).toEqual([
    ['Ayşe', 0, '0.00'],
    ['Ayşe Kaya', 240, '800.00'],
  ]);

  await employee.call('deleteAccount');
  expect(await dumpDatabase(server.db, company.id)).not.toContain('Ayşe');
});

it('refuses when both worked in locked days', async () => {
  const { manager, employee, listedId, link } = await onePersonTwice();
  await manager.call('setRate', { params: { id: employee.memberId }, body: { hourlyRate: '100' } });
  await addShiftOn(manager, listedId, '2026-02-10');
  await addShiftOn(manager, employee.memberId, '2026-02-11');
  await lockFebruary(manager);
  expect(await manager.refusal('linkMember', link)).toBe('period_locked');
});

it('merges two rows that have no account', async () => {
  const { manager, listedId, link } = await onePersonTwice();
  const twin = await manager.call('addMember', {
    body: { displayName: 'Kaya, Ayşe', email: 'kaya@example.com' },
  });
  await addShiftOn(manager, twin.id, '2026-03-10');
  await addShiftOn(manager, listedId, '2026-03-11');
  expect(await manager.call('linkMember', { ...link, body: { memberId: twin.id } })).toMatchObject({
    displayName: 'Ayşe Kaya',
    payrollId: 'P-1',
    email: 'kaya@example.com',
    account: 'none',
  });
  expect(await reportRows(manager)).toEqual([
    ['Ayşe', 0, '0.00'],
    ['Ayşe Kaya', 480, '1600.00'],
  ]);
});

it('merges a removed twin into the active row, which misses no month', async () => {
  const { manager, employee, listedId, link } = await onePersonTwice();
  await addShiftOn(manager, listedId, '2026-03-10');
  await manager.call('updateMember', { params: link.params, body: { status: 'removed' } });
  server.clock.set('2026-05-04T06:00:00Z');
  expect(await manager.call('linkMember', link)).toMatchObject({
    status: 'active',
    payrollId: 'P-1',
    email: employee.email,
  });
  expect(await reportRows(manager)).toEqual([['Ayşe', 240, '800.00']]);
  for (const month of ['2026-04', '2026-05'])
    expect(await reportRows(manager, month)).toEqual([['Ayşe', 0, '0.00']]);
});

it('links no row to itself, and no two accounts', async () => {
  const { manager, listedId, link } = await onePersonTwice();
  expect(await manager.refusal('linkMember', { ...link, body: { memberId: listedId } })).toBe(
    'not_linkable',
  );
  expect(await manager.refusal('linkMember', { ...link, params: { id: manager.memberId } })).toBe(
    'not_linkable',
  );
});
