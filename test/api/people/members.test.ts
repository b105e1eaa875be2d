import { expect, it } from 'vitest';
import { addCrowd } from '../../support/crowd';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { reportRows } from '../../support/staff';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const change = ({ memberId, id = memberId }, body) => ({ params: { id }, body });

it('lists everyone by name, with the rate in force today', async () => {
  const { manager, employee } = await openWorkplace(server);
  await manager.call('addMember', {
    body: {
      displayName: ' Çağrı ',
      email: ' CAGRI@Example.com',
      payrollId: '007',
      hourlyRate: '90.5',
    },
  });
  await manager.call('setRate', change(employee, { hourlyRate: '100' }));
  await manager.call('setRate', change(employee, { hourlyRate: '120', from: '2026-04-01' }));

  expect((await manager.call('listMembers')).items).toMatchObject([
    { displayName: 'Ayşe', hourlyRate: '100.00', email: employee.email, account: 'joined' },
    {
      displayName: 'Çağrı',
      hourlyRate: '90.50',
      email: 'cagri@example.com',
      payrollId: '007',
      account: 'none',
    },
    { displayName: 'Meral Yılmaz', hourlyRate: null, role: 'manager', status: 'active' },
  ]);
  expect((await reportRows(manager)).map(([name]) => name)).toEqual(['Ayşe', 'Çağrı']);
});

it('keeps addresses and payroll ids unique within a company', async () => {
  const { manager, employee } = await openWorkplace(server);
  const hasan = await manager.call('addMember', { body: { displayName: 'Hasan', payrollId: '7' } });
  const errorsOf = async (...call) => (await manager.problem(...call)).errors;

  expect(
    await errorsOf('addMember', { body: { displayName: 'A', email: employee.email } }),
  ).toMatchObject([{ field: 'email', reason: 'taken' }]);
  await manager.call('updateMember', change(hasan, { payrollId: '7', status: 'removed' }));
  expect(await errorsOf('updateMember', change(employee, { payrollId: '7' }))).toMatchObject([
    { field: 'payrollId', reason: 'taken_by_removed' },
  ]);
  await manager.call('updateMember', change(hasan, { payrollId: null }));
  expect((await manager.call('updateMember', change(employee, { payrollId: '7' }))).payrollId).toBe(
    '7',
  );
});

it('ends the open shift, changes the invite code and shuts someone out on removal', async () => {
  const { manager, employee } = await openWorkplace(server);
  const invite = await manager.call('getInvite');
  const shift = await employee.call('startShift', locationStart(server));
  server.clock.set('2026-03-17T08:00:00.000Z');
  await manager.call('updateMember', change(employee, { status: 'removed' }));

  expect(await employee.refusal('startShift', locationStart(server))).toBe('forbidden');
  expect(await employee.call('getMe')).toMatchObject({ membership: null, company: null });
  expect(await manager.call('getShift', change(shift))).toMatchObject({
    endAt: '2026-03-17T08:00:00.000Z',
    history: [{ action: 'started' }, { action: 'ended', actorName: 'Meral Yılmaz' }],
  });
  expect(await reportRows(manager)).toEqual([['Ayşe', 120, null]]);

  const renewed = await manager.call('getInvite');
  expect(renewed.code).not.toBe(invite.code);
  expect(await employee.problem('joinCompany', { body: renewed })).toMatchObject({
    code: 'invite_invalid',
    errors: [{ reason: 'member_removed' }],
  });
});

it('gives a report row only for the months in which someone worked shifts', async () => {
  const { manager, employee } = await openWorkplace(server);
  for (const [date, body] of [
    ['03-20', { status: 'removed' }],
    ['05-10', { status: 'active' }],
    ['05-10', { status: 'removed' }],
    ['05-10', { status: 'active' }],
    ['06-15', { role: 'manager', worksShifts: false }],
    ['08-02', { worksShifts: true }],
  ] as const) {
    server.clock.set(`2026-${date}T09:00:00Z`);
    await manager.call('updateMember', change(employee, body));
  }
  const months = ['03', '04', '05', '06', '07', '08'];
  const reports = await Promise.all(months.map((month) => reportRows(manager, `2026-${month}`)));
  expect(reports.map((rows) => rows.length)).toEqual([1, 0, 1, 1, 0, 1]);
});

it('restores someone as an employee, unless they have moved to another company', async () => {
  const [{ manager, employee }, rival] = [await openWorkplace(server), await openWorkplace(server)];
  await manager.call('updateMember', change(employee, { role: 'manager' }));
  await employee.call('leaveCompany');
  await employee.call('joinCompany', { body: await rival.manager.call('getInvite') });

  const restore = change(employee, { status: 'active' });
  expect(await manager.refusal('updateMember', restore)).toBe('in_another_company');
  await employee.call('leaveCompany');
  expect(await manager.call('updateMember', restore)).toMatchObject({ role: 'employee' });
  expect((await employee.call('getMe')).membership.id).toBe(employee.memberId);
});

it('lets the last manager go only after a hand-over, to someone with an account', async () => {
  const { manager, employee } = await openWorkplace(server);
  const stepDown = change(manager, { role: 'employee' });
  expect(await manager.refusal('updateMember', stepDown)).toBe('sole_manager');
  expect(await manager.refusal('leaveCompany')).toBe('sole_manager');
  expect(await manager.refusal('deleteAccount')).toBe('sole_manager');
  const hasan = await manager.call('addMember', { body: { displayName: 'Hasan' } });
  expect(await manager.refusal('updateMember', change(hasan, { role: 'manager' }))).toBe(
    'account_required',
  );

  await manager.call('updateMember', change(employee, { role: 'manager' }));
  await manager.call('updateMember', stepDown);
  expect(await manager.refusal('listMembers')).toBe('forbidden');
  expect((await employee.call('listMembers')).items).toHaveLength(3);
});

it('keeps one manager when all of them go at the same moment', async () => {
  const { manager, employee, hire } = await openWorkplace(server);
  const [third, fourth] = [await hire('Can'), await hire('Elif')];
  for (const person of [employee, third, fourth])
    await manager.call('updateMember', change(person, { role: 'manager' }));

  const replies = await Promise.all([
    manager.send('updateMember', change(manager, { role: 'employee' })),
    employee.send('updateMember', change(employee, { status: 'removed' })),
    third.send('leaveCompany'),
    fourth.send('deleteAccount'),
  ]);
  const refused = await Promise.all(replies.filter(({ ok }) => !ok).map((reply) => reply.json()));
  expect(refused).toMatchObject([{ code: 'sole_manager' }]);
});

it('leaves no shift open when a start races a removal', async () => {
  const { manager, hire } = await openWorkplace(server);
  const people = await Promise.all(['A', 'B', 'C', 'D', 'E', 'F'].map(hire));
  await Promise.all(
    people.flatMap((person) => [
      manager.call('updateMember', change(person, { status: 'removed' })),
      person.send('startShift', locationStart(server)),
    ]),
  );
  for (const { memberId } of people) {
    const { items } = await manager.call('listShifts', { query: { month: '2026-03', memberId } });
    expect(items.filter(({ state }) => state === 'open')).toEqual([]);
  }
});

it('lists Turkish and English names in one alphabet, in the team and in reports, locked or not', async () => {
  server.clock.set('2026-02-02T09:00Z');
  const { manager } = await openWorkplace(server);
  const names = ['Ayşe', 'Cem', 'Çağla', 'Ian', 'Işık', 'İpek', 'Oya', 'Ömer', 'Suna', 'Şule'];
  for (const displayName of names.slice(1).reverse())
    await manager.call('addMember', { body: { displayName } });
  const inReport = async () =>
    (await manager.call('getReport', { query: { month: '2026-02' } })).rows.map(
      (row) => row.employee,
    );
  const { items } = await manager.call('listMembers');
  expect(
    items.filter(({ role }) => role === 'employee').map(({ displayName }) => displayName),
  ).toEqual(names);
  expect(await inReport()).toEqual(names);
  server.clock.set('2026-03-02T09:00Z');
  await manager.call('setLock', { body: { through: '2026-02-28' } });
  expect(await inReport()).toEqual(names);
});

it('gives a large company in pages that add up to the whole list, and counts everyone', async () => {
  const { manager, company } = await openPaidWorkplace(server);
  await addCrowd(server.db, company.id, 2100, server.clock.now());
  const list = (query) => manager.call('listMembers', { query });
  const first = await list({ limit: 3, search: 'person 209' });
  const second = await list({ limit: 3, search: 'person 209', cursor: first.nextCursor });
  const { items: matching } = await list({ search: 'person 209' });
  expect([...first.items, ...second.items]).toEqual(matching.slice(0, 6));
  expect(second).toMatchObject({
    matching: matching.length,
    summary: { active: 2102, withoutRate: 2100 },
  });

  const start = await list({ limit: 50, show: 'without_rate' });
  expect(start.items.map(({ displayName }) => displayName)).toEqual(
    Array.from({ length: 50 }, (_, index) => `Person ${index}`),
  );
  const all = await list({ limit: 2101 });
  const rest = await list({ limit: 2101, cursor: all.nextCursor });
  expect(rest).toMatchObject({ items: [{ displayName: 'Person 2099' }], nextCursor: null });
});
