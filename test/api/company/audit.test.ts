import { expect, it } from 'vitest';
import { auditEntries } from '../../../server/src/db';
import { makeKey } from '../../support/api-keys';
import { dumpDatabase } from '../../support/database-dump';
import { march } from '../../support/mishaps';
import { phoneOf } from '../../support/pushes';
import { serverForFile } from '../../support/server-for-file';
import { askForSunday, openFactory } from '../../support/teams';
import { weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';
import { csvRecordsOf } from '../../support/exported-files';

const server = await serverForFile();
const logOf = async (reader, query = {}) =>
  (await reader.call('listAuditEntries', { query })).items;
const wordsOf = ({ sentence, details }) =>
  [
    sentence,
    ...details.map(({ label, was, value }) => `${label}: ${was ? `${was} → ` : ''}${value}`),
  ].join(' | ');
const of = ({ memberId: id }, body?) => ({ params: { id }, body });
const sunday = ({ memberId }, reason = 'Stocktake') => ({
  body: { memberId, startAt: march(15, '10:00'), endAt: march(15, '18:00'), reason },
});

it('tells each change of a wage against the one that held on its date', async () => {
  const { manager, employee } = await openWorkplace(server);
  const { memberId } = employee;
  await manager.call('setRate', of(employee, { hourlyRate: '100' }));
  await manager.call('setRate', of(employee, { hourlyRate: '120.5', from: '2026-04-01' }));
  await manager.call('setRate', of(employee, { hourlyRate: '120.50', from: '2026-04-01' }));
  await manager.call(
    'setRate',
    of(employee, { hourlyRate: '120.5', from: '2026-05-01', replaces: '2026-04-01' }),
  );
  await manager.call('removeRate', { params: { id: memberId, from: '2026-05-01' } });

  const entries = await logOf(manager, { memberId, topic: 'pay' });
  expect(entries.map(wordsOf)).toEqual([
    'Meral Yılmaz removed Ayşe’s wage as of 1 May 2026 | Hourly rate: ₺120.50 → ₺100.00',
    'Meral Yılmaz set Ayşe’s wage as of 1 May 2026 | From: 1 Apr 2026 → 1 May 2026 | Hourly rate: ₺120.50',
    'Meral Yılmaz set Ayşe’s wage as of 1 Apr 2026 | Hourly rate: ₺100.00 → ₺120.50',
    'Meral Yılmaz set Ayşe’s wage | Hourly rate: ₺100.00',
  ]);
  expect(entries[2]).toMatchObject({
    actorName: 'Meral Yılmaz',
    action: 'wage.set',
    memberId,
    before: { from: '2026-04-01', hourlyRate: '100.00' },
    after: { from: '2026-04-01', hourlyRate: '120.50' },
  });
});

it('tells of hours, shifts, the lock and files, and of nothing that was refused', async () => {
  const { manager, employee, accountant, supervisor, paint } = await openFactory(server);
  await manager.call('setSchedule', {
    body: { from: '2026-04-01', days: weekOfHours().filter(({ weekday }) => weekday !== 5) },
  });
  await supervisor.call(
    'setAbsence',
    of(employee, { from: '2026-03-18', to: '2026-03-20', kind: 'sick' }),
  );
  const { id } = await supervisor.call('addShift', sunday(employee));
  await manager.call('correctShift', {
    params: { id },
    body: { endAt: march(15, '14:00'), reason: 'Left at two' },
  });
  await manager.call('setLock', { body: { through: '2026-02-28' } });
  expect(
    await manager.refusal('setRate', of(employee, { hourlyRate: '400', from: '2026-02-01' })),
  ).toBe('period_locked');
  expect(await manager.refusal('updateMember', of(manager, { role: 'employee' }))).toBe(
    'sole_manager',
  );
  await accountant.call('getPayrollCsv', { query: { month: '2026-02', teamId: paint.id } });
  await employee.call('printTimesheet', { query: { month: '2026-02' } });
  await manager.call('setLock', { body: { through: '2026-01-31' } });

  expect((await logOf(accountant)).slice(0, 7).map(wordsOf).reverse()).toEqual([
    'Meral Yılmaz set the company’s working hours as of 1 Apr 2026 | Hours: Mon–Fri 09:00–17:00, Sat–Sun off → Mon–Thu 09:00–17:00, Fri–Sun off',
    'Selim changed Ayşe’s leave for 18 Mar 2026 – 20 Mar 2026 | Type of leave: Sick',
    'Selim added Ayşe’s shift | Start: 15 Mar 2026 10:00 | End: 15 Mar 2026 18:00 | Reason: Stocktake',
    'Meral Yılmaz changed Ayşe’s shift | Start: 15 Mar 2026 10:00 | End: 15 Mar 2026 18:00 → 15 Mar 2026 14:00 | Reason: Left at two',
    'Meral Yılmaz locked days | Last locked day: none → 28 Feb 2026',
    'Nur downloaded the payroll CSV for 1 Feb 2026 – 28 Feb 2026 | Team: Paint',
    'Meral Yılmaz unlocked days | Last locked day: 28 Feb 2026 → 31 Jan 2026',
  ]);
});

it('gives each person of an import or a bulk change an entry, unless they did not change', async () => {
  const { manager } = await openWorkplace(server);
  const send = (rate) =>
    manager.call('importMembers', {
      body: Buffer.from(`Name,Payroll id,Hourly rate\nHasan,1,90\nElif,2,${rate}\n`),
    });
  await send(80);
  await send(85);
  const memberIds = (await manager.call('listMembers')).items
    .filter(({ payrollId }) => payrollId)
    .map(({ id }) => id);
  const team = await manager.call('createTeam', { body: { name: 'Paint' } });
  await manager.call('updateMembers', { body: { memberIds, teamId: team.id } });
  await manager.call('deleteTeam', { params: { id: team.id } });

  const [elif, hasan] = await Promise.all(
    memberIds.map((memberId) => logOf(manager, { memberId })),
  );
  expect(elif.map(wordsOf).reverse()).toEqual([
    'Meral Yılmaz imported Elif’s record | Role: Employee | Payroll id: 2',
    'Meral Yılmaz added Elif’s wage | Hourly rate: ₺80.00',
    expect.stringMatching(/^Meral Yılmaz changed Elif’s wage.* ₺80.00 → ₺85.00$/),
    'Meral Yılmaz changed Elif’s record | Team: none → Paint',
    'Meral Yılmaz changed Elif’s record | Team: Paint → none',
  ]);
  expect(hasan).toHaveLength(4);
});

it('shows an employee and a supervisor only the entries about themselves', async () => {
  const { manager, employee, supervisor } = await openFactory(server);
  await manager.call('setRate', of(employee, { hourlyRate: '7391' }));
  await manager.call('setRate', of(supervisor, { hourlyRate: '40' }));
  await supervisor.call('addShift', sunday(employee));

  for (const reader of [employee, supervisor])
    for (const query of [{}, { actorId: manager.memberId }, { topic: 'pay' }])
      expect(new Set((await logOf(reader, query)).map(({ memberId }) => memberId))).toEqual(
        new Set([reader.memberId]),
      );
  expect(await logOf(supervisor, { actorId: supervisor.memberId, topic: 'hours' })).toEqual([]);
});

it('reads by the company’s days, and pages without a gap', async () => {
  const { manager } = await openWorkplace(server);
  for (const time of [
    march(18, '23:59'),
    march(19, '00:00'),
    march(19, '23:59'),
    march(20, '00:00'),
  ]) {
    server.clock.set(time);
    await manager.call('createTeam', { body: { name: time } });
  }
  const ofTheDay = await logOf(manager, { from: '2026-03-19', to: '2026-03-19' });
  expect(ofTheDay.map(({ after }) => after.name)).toEqual([march(19, '23:59'), march(19, '00:00')]);
  expect(await logOf(manager, { month: '2026-02' })).toEqual([]);

  const paged = [];
  let cursor;
  do {
    const page = await manager.call('listAuditEntries', { query: { limit: 1, cursor } });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual(await logOf(manager));
});

it('writes a CSV in which no name is a formula', async () => {
  const { manager } = await openWorkplace(server);
  const key = await makeKey(server, manager, 'manager', '@SUM(A1)');
  await key.call('addMember', { body: { displayName: '=1+1', payrollId: 'x;=2+2' } });
  await manager.call('updateMe', { body: { displayName: '+Meral' } });

  const rows = csvRecordsOf(await manager.call('getAuditCsv', { query: { topic: 'people' } }));
  expect(rows).toHaveLength(3);
  expect(rows[0]).toMatchObject({
    actor: "'@SUM(A1)",
    action: 'member.added',
    person: "'=1+1",
    description: "'+Meral’s API key “@SUM(A1)” added =1+1’s record",
    details: "Role: Employee | Payroll id: x;'=2+2",
  });
});

it('follows a person through a link, and keeps nothing personal once their account is deleted', async () => {
  const { manager, hire } = await openWorkplace(server);
  const person = await hire('Quirina Vale');
  const { id } = await manager.call('addMember', {
    body: {
      displayName: 'Q. Quirina',
      email: 'quirina@example.com',
      payrollId: 'QUIRINA-1',
      hourlyRate: '90',
    },
  });
  await manager.call('updateMember', of(person, { displayName: 'Quirina Dale' }));
  await manager.call('addAdjustment', {
    body: {
      memberId: person.memberId,
      date: '2026-03-10',
      amount: '-50',
      reason: 'Advance to Quirina',
    },
  });
  await manager.call('declineRequest', {
    params: { id: (await askForSunday(person)).id },
    body: { note: 'No, Quirina' },
  });
  await manager.call('addShift', sunday({ memberId: id }, 'Quirina forgot'));
  await manager.call('linkMember', { params: { id }, body: { memberId: person.memberId } });

  const theirs = await logOf(person);
  expect(new Set(theirs.map(({ memberId }) => memberId))).toEqual(new Set([id]));
  expect(theirs.map(wordsOf).join()).toMatch(
    /Quirina forgot.*No, Quirina.*-₺50.00.*Vale → Quirina Dale.*QUIRINA-1/,
  );

  await person.call('deleteAccount');
  expect(await dumpDatabase(server.db)).not.toMatch(/quirina/i);
  const left = await logOf(manager, { memberId: id });
  expect(left.map((entry) => entry.id)).toEqual(
    expect.arrayContaining(theirs.map((entry) => entry.id)),
  );
  expect(left.map(wordsOf)).toContain(
    'Meral Yılmaz added Former employee’s wage | Hourly rate: ₺90.00',
  );
});

it('does not word a supervisor’s request for leave as their decision', async () => {
  const { manager, supervisor, change } = await openFactory(server);
  await supervisor.call('createLeave', {
    body: { typeId: 'leave', from: '2026-03-23', to: '2026-03-23' },
  });
  await change(supervisor, { onPayroll: false });
  expect((await logOf(manager)).slice(0, 2).map(wordsOf)).toEqual([
    'Meral Yılmaz changed Selim’s record | On the payroll: yes → from the start, no',
    expect.stringContaining('Selim requested their own leave for 23 Mar 2026'),
  ]);
});

it('adds someone once, though their last day has passed', async () => {
  const { manager } = await openWorkplace(server);
  const { id } = await manager.call('addMember', {
    body: { displayName: 'Can', leftOn: '2026-02-02' },
  });
  const entries = await logOf(manager, { memberId: id });
  expect(entries.map(({ action }) => action)).toEqual(['member.changed', 'member.added']);
});

it('keeps the entries of a member who was added by mistake, without their details', async () => {
  const { manager } = await openWorkplace(server);
  const { id } = await manager.call('addMember', {
    body: { displayName: 'Xanthe', payrollId: 'XANTHE-1', hourlyRate: '90' },
  });
  await manager.call('deleteMember', { params: { id } });
  expect(await dumpDatabase(server.db)).not.toMatch(/xanthe/i);
  expect((await logOf(manager)).filter(({ memberId }) => memberId === id)).toHaveLength(3);
});

it('tells the other managers, and only them, of a manager’s change to their own pay or hours', async () => {
  const {
    manager,
    employee,
    supervisor,
    accountant,
    painter: foreman,
    change,
  } = await openFactory(server);
  const newsFor = async (reader) =>
    (await reader.call('listAlerts')).items
      .filter(({ kind }) => kind.startsWith('own_'))
      .map(({ body }) => body)
      .reverse();
  await manager.call('setRate', of(manager, { hourlyRate: '300' }));
  await change(foreman, { role: 'manager' });
  const phone = await phoneOf(server, manager);

  await foreman.call('setRate', of(employee, { hourlyRate: '110' }));
  await foreman.call('updateMember', of(foreman, { displayName: 'Can Usta', teamId: null }));
  await foreman.call('setRate', of(foreman, { hourlyRate: '400' }));
  expect(await phone.pushes()).toMatchObject([
    {
      body: 'Can Usta changed their own pay',
      data: { path: `/audit?memberId=${foreman.memberId}` },
    },
  ]);

  await foreman.call('addShift', sunday(foreman));
  await foreman.call('approveRequest', {
    params: { id: (await askForSunday(foreman, '08')).id },
    body: {},
  });
  await foreman.call('updateMember', of(foreman, { hiredOn: '2026-01-01' }));
  const key = await makeKey(server, foreman, 'manager');
  await key.call('addAdjustment', {
    body: { memberId: foreman.memberId, date: '2026-03-16', amount: '900', reason: 'Bonus' },
  });

  expect(await newsFor(manager)).toEqual(
    ['pay', 'hours', 'hours', 'pay', 'pay'].map((what) => `Can Usta changed their own ${what}`),
  );
  for (const other of [foreman, supervisor, accountant, employee])
    expect(await newsFor(other)).toEqual([]);
});

it('names the server for what a last day and the retention period bring about', async () => {
  const { manager, employee } = await openWorkplace(server);
  await manager.call('updateMember', of(employee, { leftOn: '2026-03-25' }));
  server.clock.set(march(27, '09:00'));
  await server.runJobs();
  await manager.call('updateMember', of(employee, { leftOn: '2024-03-25' }));
  await manager.call('setRetention', { body: { years: 1 } });
  server.clock.set('2026-05-15T09:00:00Z');
  await server.runJobs();

  expect((await logOf(manager)).slice(0, 4).map(wordsOf).reverse()).toEqual([
    'The server changed Former employee’s record | Status: Active → Removed',
    'Meral Yılmaz changed Former employee’s record | Last day: 25 Mar 2026 → 25 Mar 2024',
    'Meral Yılmaz changed the company’s settings | Years that leavers’ details are kept: none → 1',
    'The server erased the personal details in Former employee’s record',
  ]);
});

it('still reads an entry whose fields have since changed shape', async () => {
  const { company, manager } = await openWorkplace(server);
  await server.db.insert(auditEntries).values({
    companyId: company.id,
    id: 'Z',
    at: server.clock.now(),
    subject: 'day',
    verb: 'set',
    values: { before: null, after: { blocks: 7, colour: 'red' } },
  });
  expect(wordsOf((await logOf(manager))[0])).toContain('Hours for the day: 7 | colour: "red"');
});
