import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { addShiftOn, newAddress, reportRows } from '../../support/staff';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace, signUp } from '../../support/workplace';

const server = await serverForFile();

async function listedPerson(email = newAddress()) {
  const workplace = await openWorkplace(server);
  const { id } = await workplace.manager.call('addMember', {
    body: { displayName: 'Hasan Usta', email, hourlyRate: '100' },
  });
  return { ...workplace, id, email, row: { params: { id } } };
}

describe('a mistyped address', () => {
  it('shows a stranger no rate, and tells the managers once', async () => {
    const { manager, id, email, row } = await listedPerson();
    const stranger = await signUp(server, 'Someone Else', email);
    await stranger.call('acceptOffer', row);
    expect(await stranger.call('acceptOffer', row)).toEqual({ memberId: null });
    expect(await stranger.refusal('listRates', row)).toBe('forbidden');
    expect((await manager.call('listAlerts')).items).toMatchObject([
      { kind: 'record_claimed', path: `/team/${id}` },
    ]);
    expect((await manager.call('getMember', row)).accountName).toBe('Someone Else');
  });

  it('is undone by detaching the account, which keeps the pay for the right one', async () => {
    const { manager, id, email, row } = await listedPerson();
    const colleague = await signUp(server, 'Hakan', email);
    await colleague.call('acceptOffer', row);
    const body = await manager.call('getInvite');
    expect(await colleague.call('joinCompany', { body })).toEqual({ memberId: id });
    expect((await manager.call('listAlerts')).items[0].kind).toBe('record_taken');
    expect((await colleague.call('listAlerts')).items).toEqual([]);
    await addShiftOn(manager, id, '2026-03-16');

    expect(await manager.call('detachAccount', row)).toMatchObject({
      account: 'none',
      email: null,
      status: 'active',
    });
    expect(await colleague.refusal('listRates', row)).toBe('forbidden');
    expect((await colleague.call('listOffers')).items).toEqual([]);
    await colleague.call('deleteAccount');
    expect(await reportRows(manager)).toContainEqual(['Hasan Usta', 240, '800.00']);
  });

  it('leaves no company without a manager', async () => {
    const { manager } = await openWorkplace(server);
    const params = { id: manager.memberId };
    expect(await manager.refusal('detachAccount', { params })).toBe('sole_manager');
  });
});

it.each(['İPEK', 'I\u0307PEK', 'i\u0307pek'])('reads %s in an address as ipek', async (name) => {
  const rest = newAddress();
  const { id } = await listedPerson(`${name}.${rest}`);
  const ipek = await signUp(server, 'İpek', `ipek.${rest}`);
  expect((await ipek.call('listOffers')).items).toMatchObject([{ id }]);
});

it.each([
  [
    'set',
    (manager, { memberId: id }) =>
      manager.call('updateMember', { params: { id }, body: { displayName: 'Ayşe K.' } }),
  ],
  ['imported', (manager) => manager.call('importMembers', { body: Buffer.from('Name\nAyşe K.') })],
])('keeps a name that a manager has %s, whatever the account is called', async (_, naming) => {
  const { manager, employee } = await openWorkplace(server);
  await employee.call('updateMe', { body: { displayName: 'Ayşe K.' } });
  expect(await reportRows(manager)).toEqual([['Ayşe K.', 0, '0.00']]);
  await naming(manager, employee);
  expect(await employee.call('updateMe', { body: { displayName: 'Boss' } })).toMatchObject({
    displayName: 'Boss',
    membership: { displayName: 'Ayşe K.', isNamedByManager: true },
  });
  expect(await reportRows(manager)).toEqual([['Ayşe K.', 0, '0.00']]);
});

describe('deleting a row', () => {
  it('leaves nothing outside the audit log of one that has only a rate and hours', async () => {
    const { company, manager, id, row } = await listedPerson();
    await manager.call('setMemberSchedule', { ...row, body: { days: weekOfHours() } });
    await manager.call('deleteMember', row);
    expect(await manager.refusal('getMember', row)).toBe('not_found');
    const tables = JSON.parse(await dumpDatabase(server.db, company.id));
    expect(JSON.stringify({ ...tables, audit_entries: [] })).not.toContain(id);
  });

  it('is refused for an account, a shift, or a row in a locked file', async () => {
    server.clock.set('2026-02-02T06:00:00Z');
    const { manager, employee, id: locked } = await listedPerson();
    server.clock.set(TUESDAY_MORNING);
    const worked = await manager.call('addMember', { body: { displayName: 'Can' } });
    await addShiftOn(manager, worked.id, '2026-03-16');
    const refusalFor = (id) => manager.refusal('deleteMember', { params: { id } });
    expect(await refusalFor(employee.memberId)).toBe('has_records');
    expect(await refusalFor(worked.id)).toBe('has_records');
    await manager.call('setLock', { body: { through: '2026-02-28' } });
    expect(await refusalFor(locked)).toBe('has_records');
  });
});
