import { randomUUID } from 'node:crypto';
import { MAX_API_KEYS } from '@attendance/contract';
import { expect, it } from 'vitest';
import { makeKey } from '../../support/api-keys';
import { dumpDatabase } from '../../support/database-dump';
import { serverForFile } from '../../support/server-for-file';
import { openFactory } from '../../support/teams';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const statusFor = async (key) => (await key.send('listZones')).status;

async function openWithDeputy() {
  const workplace = await openWorkplace(server);
  const deputy = await workplace.hire('Zeynep Aksoy');
  const params = { id: deputy.memberId };
  const change = (body) => workplace.manager.call('updateMember', { params, body });
  await change({ role: 'manager' });
  return {
    ...workplace,
    deputy,
    params,
    change,
    key: await makeKey(server, deputy, 'manager', 'Zeynep’s laptop'),
  };
}

it('shows a key once, keeps only its hash, lists its last use, and stops it on revoking', async () => {
  const { manager } = await openWorkplace(server);
  const key = await makeKey(server, manager, 'accountant');
  const listed = async () => (await manager.call('listApiKeys')).items;
  const shown = {
    id: key.id,
    name: 'Payroll script',
    role: 'accountant',
    makerName: 'Meral Yılmaz',
    createdAt: expect.any(String),
  };
  expect(await listed()).toEqual([{ ...shown, lastUsedAt: null }]);

  expect(await statusFor(key)).toBe(200);
  expect(await listed()).toEqual([{ ...shown, lastUsedAt: expect.stringMatching(/^2026-03-17/) }]);
  expect((await dumpDatabase(server.db)) + server.logLines.join()).not.toContain(key.secret);

  await manager.call('revokeApiKey', { params: { id: key.id } });
  expect([await statusFor(key), await listed()]).toEqual([401, []]);
});

it('makes one key of a request sent three times at once, and gives its token to one', async () => {
  const { manager } = await openWorkplace(server);
  const body = { id: randomUUID(), name: 'Payroll', role: 'manager' };
  const replies = await Promise.all([1, 2, 3].map(() => manager.call('createApiKey', { body })));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(replies.filter(({ token }) => token)).toHaveLength(1);
});

it.each(
  Object.entries({
    'is demoted': ({ change }) => change({ role: 'accountant' }),
    'is removed': ({ change }) => change({ status: 'removed' }),
    'is removed with others': ({ manager, deputy }) =>
      manager.call('updateMembers', { body: { memberIds: [deputy.memberId], status: 'removed' } }),
    'has a last day that is past': ({ change }) => change({ leftOn: '2026-03-10' }),
    leaves: ({ deputy }) => deputy.call('leaveCompany'),
    'hands over': ({ deputy, employee }) =>
      deputy.call('handOver', { params: { id: employee.memberId } }),
  }),
)('ends a key for good when its maker %s', async (_, stopManaging) => {
  const workplace = await openWithDeputy();
  const { manager, change, key } = workplace;
  const colleagues = await makeKey(server, manager, 'accountant');
  await stopManaging(workplace);
  expect(await statusFor(key)).toBe(401);

  await change({ status: 'active', role: 'manager', leftOn: null });
  expect([await statusFor(key), await statusFor(colleagues)]).toEqual([401, 200]);
  const { items } = await manager.call('listAuditEntries', { query: { topic: 'settings' } });
  expect(items[0]).toMatchObject({ action: 'api_key.removed', recordId: key.id });
});

it('erases the name of a key with its maker’s account, and keeps what it did', async () => {
  const { manager, deputy, key, company } = await openWithDeputy();
  await key.call('createTeam', { body: { name: 'Paint' } });
  await deputy.call('deleteAccount');

  expect(await statusFor(key)).toBe(401);
  expect(await dumpDatabase(server.db, company.id)).not.toContain('Zeynep');
  expect((await manager.call('listAuditEntries')).items).toContainEqual(
    expect.objectContaining({ action: 'team.added', actorName: 'Former key' }),
  );
});

it('keeps a key through its maker’s linking, and shuts it out of a deleted company', async () => {
  const { manager, deputy, key } = await openWithDeputy();
  const { id } = await manager.call('addMember', { body: { displayName: 'Z. Aksoy' } });
  await manager.call('linkMember', { params: { id }, body: { memberId: deputy.memberId } });
  expect(await statusFor(key)).toBe(200);

  await manager.call('deleteCompany');
  await deputy.call('createCompany', { body: { name: 'Next', timeZone: 'UTC', currency: 'EUR' } });
  expect(await statusFor(key)).toBe(401);
});

it('lets a manager’s key keep employees up to date, and touch nobody’s role', async () => {
  const { manager, employee, supervisor, accountant, paint } = await openFactory(server);
  const key = await makeKey(server, manager, 'manager');
  const of = ({ memberId: id }, body?) => ({ params: { id }, body });
  const listed = await manager.call('addMember', { body: { displayName: 'Hasan' } });

  for (const [name, input] of [
    ['updateMember', of(employee, { role: 'manager' })],
    ['updateMember', of(manager, { role: 'employee' })],
    ['updateMember', of(supervisor, { supervises: [paint.id] })],
    ['updateMember', of(accountant, { status: 'removed' })],
    ['updateMember', of(accountant, { leftOn: '2026-03-20' })],
    ['updateMembers', { body: { memberIds: [supervisor.memberId], status: 'removed' } }],
    ['detachAccount', of(accountant)],
    ['linkMember', { params: { id: listed.id }, body: { memberId: accountant.memberId } }],
  ])
    expect(await key.refusal(name, input), JSON.stringify(input)).toBe('forbidden');

  await key.call('updateMember', of(supervisor, { role: 'supervisor', payrollId: '7' }));
  expect(await key.call('updateMember', of(employee, { status: 'removed' }))).toMatchObject({
    status: 'removed',
  });
});

it('gives a key none of its maker’s own records or write ids', async () => {
  const { manager } = await openWorkplace(server);
  const [reader, writer] = [
    await makeKey(server, manager, 'accountant'),
    await makeKey(server, manager, 'manager'),
  ];
  await manager.call('reportIssue', { body: { title: 'Door', body: 'It sticks' } });
  expect((await reader.call('listIssues')).items).toEqual([]);
  expect(await reader.refusal('getTimesheet', { query: { month: '2026-03' } })).toBe(
    'invalid_input',
  );

  const id = randomUUID();
  await manager.call('createTeam', { body: { id, name: 'Paint' } });
  expect(await writer.call('createTeam', { body: { id, name: 'Kitchen' } })).toMatchObject({
    name: 'Kitchen',
  });
});

it('limits the keys that are in use', async () => {
  const { manager } = await openWorkplace(server);
  const keys = [];
  while (keys.length < MAX_API_KEYS) keys.push(await makeKey(server, manager, 'accountant'));
  const body = { name: 'One more', role: 'accountant' };
  expect(await manager.refusal('createApiKey', { body })).toBe('too_many_api_keys');
  await manager.call('revokeApiKey', { params: { id: keys[0].id } });
  await manager.call('createApiKey', { body });
});
