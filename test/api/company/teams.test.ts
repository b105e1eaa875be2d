import { routes } from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { sheetsOf, textOf } from '../../support/exported-files';
import { addLeaveType } from '../../support/leave';
import { march } from '../../support/mishaps';
import { serverForFile } from '../../support/server-for-file';
import { askForSunday, openFactory } from '../../support/teams';

const server = await serverForFile();
const month = '2026-03';
const paramsOf = ({ memberId }) => ({ params: { id: memberId } });

it('lists teams with their sizes and supervisors, and shows a supervisor only theirs', async () => {
  const { manager, supervisor } = await openFactory(server);
  const assembly = { name: 'Assembly', headcount: 2, supervisors: [{ displayName: 'Selim' }] };
  expect((await manager.call('listTeams')).items).toMatchObject([
    assembly,
    { name: 'Paint', headcount: 1, supervisors: [] },
  ]);
  expect((await supervisor.call('listTeams')).items).toMatchObject([assembly]);
  expect((await manager.problem('createTeam', { body: { name: ' PAİNT' } })).errors).toMatchObject([
    { field: 'name', reason: 'team_name_taken' },
  ]);
});

it("takes no other company's team, and changes nothing in trying", async () => {
  const [{ manager, employee }, { paint }] = await Promise.all([
    openFactory(server),
    openFactory(server),
  ]);
  const before = await manager.call('listMembers');
  for (const [name, body] of [
    ['updateMember', { teamId: paint.id }],
    ['updateMember', { role: 'supervisor', supervises: [paint.id] }],
    ['addMember', { displayName: 'Hasan', teamId: paint.id }],
    ['publishAnnouncement', { title: 'Hello', body: 'Hello', teamId: paint.id }],
  ])
    expect(await manager.refusal(name, { ...paramsOf(employee), body })).toBe('not_found');
  expect(await manager.call('listMembers')).toEqual(before);
});

it("ends a supervisor's reach as soon as someone moves, or the team is deleted", async () => {
  const { manager, supervisor, employee, painter, assembly, change } = await openFactory(server);
  const statusOf = async ({ memberId }) =>
    (await supervisor.send('getTimesheet', { query: { month, memberId } })).status;
  await change(employee, { teamId: null });
  await change(painter, { teamId: assembly.id });
  expect([await statusOf(employee), await statusOf(painter)]).toEqual([404, 200]);

  await manager.call('deleteTeam', { params: assembly });
  expect(await statusOf(painter)).toBe(404);
  expect(await manager.call('getMember', paramsOf(supervisor))).toMatchObject({
    teamId: null,
    supervises: [],
  });
  expect((await supervisor.call('getReport', { query: { month } })).rows).toEqual([]);
  expect((await supervisor.call('listMembers')).items).toEqual([]);
  expect((await supervisor.call('getRota', { query: { from: '2026-03-16' } })).members).toEqual([]);
});

describe('a change of role', () => {
  it('keeps a supervisor in the reports, and takes their teams away with the role', async () => {
    const { manager, supervisor, assembly, change } = await openFactory(server);
    const { rows } = await manager.call('getReport', { query: { month: '2026-04' } });
    expect(rows.map(({ employee }) => employee)).toEqual(['Ayşe', 'Can', 'Selim']);

    expect(await change(supervisor, { payrollId: '7' })).toMatchObject({
      supervises: [assembly.id],
    });
    await change(supervisor, { status: 'removed' });
    expect(await change(supervisor, { status: 'active' })).toMatchObject({
      role: 'employee',
      supervises: [],
    });
    await expect(change(supervisor, { supervises: [assembly.id] })).rejects.toThrow(
      'invalid_input',
    );
  });

  it('ends the open shift of a new accountant, who could not end it', async () => {
    const { manager, employee, start, change } = await openFactory(server);
    const { id } = await start(march(17, '08:00'));
    await change(employee, { role: 'accountant' });
    expect(await manager.call('getShift', { params: { id } })).toMatchObject({
      endAt: march(17, '09:00'),
    });
  });

  it('needs an account, and a handover that is refused leaves the manager one', async () => {
    const { manager, supervisor, change } = await openFactory(server);
    const { id } = await manager.call('addMember', { body: { displayName: 'Hasan' } });
    await expect(change({ memberId: id }, { role: 'accountant' })).rejects.toThrow(
      'account_required',
    );
    expect(await manager.refusal('handOver', { params: { id } })).toBe('account_required');

    await manager.call('handOver', paramsOf(supervisor));
    expect(await supervisor.call('getMember', paramsOf(supervisor))).toMatchObject({
      role: 'manager',
      supervises: [],
    });
    expect((await manager.call('getMe')).membership.role).toBe('employee');
  });
});

describe('teamId', async () => {
  const factory = await openFactory(server);
  const { manager, supervisor, employee, painter, assembly, paint, start, end } = factory;
  const rival = await openFactory(server);
  await manager.call('setPayRules', {
    body: { from: '2026-03-01', rules: [{ kind: 'weekly', afterMinutes: 1800, mult: '1.5' }] },
  });
  const typeId = await addLeaveType(factory);
  for (const person of [employee, painter]) {
    const { memberId } = person;
    await manager.call('createLeave', {
      body: { memberId, typeId, from: '2026-03-30', to: '2026-03-30' },
    });
    await start(march(2, '09:30'), person);
    await end(march(2, '17:00'), person);
    await start(march(16, '09:00'), person);
    await end(march(16, '17:00'), person);
    await start(march(17, '08:50'), person);
    await askForSunday(person);
    await person.call('addUnavailability', { body: { weekdays: [2] } });
    const block = { start: '10:00', end: '12:00' };
    await manager.call('saveRotaDraft', {
      body: {
        days: [
          {
            memberId,
            date: '2026-03-16',
            blocks: [{ ...block, breakStart: '10:15', breakEnd: '11:50' }],
          },
        ],
      },
    });
    await manager.call('createOpenShift', {
      body: {
        date: '2026-03-20',
        block: { ...block, note: `Help ${person.displayName}` },
        teamId: (person === painter ? paint : assembly).id,
      },
    });
  }
  await manager.call('setRate', { ...paramsOf(painter), body: { hourlyRate: '90' } });
  await manager.call('setLock', { body: { through: '2026-03-08' } });
  const query = { month, language: 'en' };
  const narrowable = Object.keys(routes).filter(
    (name) =>
      routes[name].query?.shape?.teamId &&
      !['listAnnouncements', 'getReviewCounts', 'getUnsettled'].includes(name),
  );

  it('narrows every list of people, and every file', () => {
    expect(narrowable).toEqual(
      expect.arrayContaining([
        'listMembers',
        'getPresence',
        'getWeeklyForecast',
        'getReview',
        'getRota',
        'getReport',
        'getAttendance',
        'getReportCsv',
        'getPayrollCsv',
        'getWorkbook',
        'printTimesheets',
      ]),
    );
  });

  it.each(narrowable)('narrows %s to one team', async (name) => {
    const week = { from: '2026-03-16', to: '2026-03-22' };
    const dayInOrder = { from: '2026-03-16', to: '2026-03-16' };
    const periods = { getRota: week, previewPublishing: week, listReadyTimesheets: dayInOrder };
    const inputFor = ({ id: teamId }) => ({ query: { ...(periods[name] ?? query), teamId } });
    const reply = await manager.call(name, inputFor(paint));
    const text =
      name === 'getWorkbook'
        ? JSON.stringify(await sheetsOf(reply))
        : reply.bytes
          ? textOf(reply)
          : JSON.stringify(reply);
    expect(text).toMatch(new RegExp(`${painter.memberId}|Can`));
    expect(text).not.toMatch(new RegExp(`${employee.memberId}|Ayşe`));
    expect(reply.name ?? '-paint.').toContain('-paint.');

    expect(await manager.refusal(name, inputFor(rival.paint))).toBe('not_found');
    const statuses = await Promise.all(
      [assembly, paint].map(async (team) => (await supervisor.send(name, inputFor(team))).status),
    );
    expect(statuses).toEqual(routes[name].download ? [403, 403] : [200, 404]);
  });

  it('narrows the counts of what is undecided', async () => {
    expect(
      await manager.call('getUnsettled', { query: { to: '2026-03-31', teamId: paint.id } }),
    ).toMatchObject({ openRequests: 1 });
    expect(await manager.call('getReviewCounts', { query: { teamId: paint.id } })).toMatchObject({
      requests: 1,
    });
  });
});
