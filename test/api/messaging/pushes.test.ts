import { DAY, MINUTE, SECOND } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { inTransaction, members, pushes } from '../../../server/src/db';
import { reminderRenderers } from '../../../server/src/features/clock/reminders';
import { addressPushesJob } from '../../../server/src/features/messaging/pushes/address-pushes';
import { deliverPushesJob } from '../../../server/src/features/messaging/pushes/deliver-pushes';
import { queuePushes } from '../../../server/src/features/messaging/pushes/queue-pushes';
import { addCrowd } from '../../support/crowd';
import { dumpDatabase } from '../../support/database-dump';
import { locationStart } from '../../support/punches';
import { phoneOf } from '../../support/pushes';
import { secondServer } from '../../support/second-server';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const ISSUE = { body: { title: 'Heater', body: 'It is cold' } };

afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.delete(pushes);
});

/** A workplace whose manager has a push waiting, with a spy on the sender. */
async function withWaitingPush() {
  const workplace = await openWorkplace(server);
  const phone = await phoneOf(server, workplace.manager);
  await workplace.employee.call('reportIssue', ISSUE);
  return { ...workplace, phone, send: vi.spyOn(server.push, 'send') };
}

describe('a push that is waiting for another attempt is dropped when', () => {
  const changeManager =
    (changes) =>
    ({ manager }) =>
      server.db.update(members).set(changes).where(eq(members.id, manager.memberId));

  it.each([
    ['its recipient signs out', ({ manager }) => manager.call('signOut')],
    ['its recipient is demoted', changeManager({ role: 'employee' })],
    ['its recipient is removed', changeManager({ status: 'removed' })],
    ['a day has passed', () => server.clock.advance(DAY)],
    [
      'someone else signs in on the phone',
      ({ employee, phone: { token } }) =>
        employee.call('registerPushDevice', { body: { platform: 'android', token } }),
    ],
  ])('%s', async (_, happen) => {
    const scene = await withWaitingPush();
    scene.send.mockResolvedValueOnce({ status: 'retry', reason: '503' });
    await server.runJobs();
    await happen(scene);
    server.clock.advance(MINUTE);
    expect(await scene.phone.pushes()).toEqual([]);
    expect(scene.send).toHaveBeenCalledOnce();
    expect(await server.db.$count(pushes)).toBe(0);
  });
});

it('backs off between attempts, obeys a longer wait, and logs no token or name', async () => {
  const { phone, send } = await withWaitingPush();
  send
    .mockRejectedValueOnce(Object.assign(new Error(phone.token), { code: 'ECONNRESET' }))
    .mockResolvedValueOnce({ status: 'retry', reason: '503' })
    .mockResolvedValueOnce({ status: 'retry', reason: '429', afterMs: 5 * MINUTE });

  const attemptsAfter = [];
  for (const seconds of [0, 9, 3, 19, 5, 299, 1]) {
    server.clock.advance(seconds * SECOND);
    await server.runJobs();
    attemptsAfter.push(send.mock.calls.length);
  }
  expect(attemptsAfter).toEqual([1, 1, 2, 2, 3, 3, 4]);
  expect(await phone.pushes()).toHaveLength(1);
  expect(server.logLines.join()).toContain('ECONNRESET');
  expect(server.logLines.join()).not.toMatch(new RegExp(`${phone.token}|Ayşe`));
});

it('keeps no name or text in the outbox', async () => {
  await withWaitingPush();
  const waiting = await server.db.select().from(pushes);
  expect(waiting).toHaveLength(1);
  expect(JSON.stringify(waiting)).not.toMatch(/Ayşe|Heater|cold/);
});

it.each([
  ['the service calls it dead', ({ send }) => send.mockResolvedValueOnce({ status: 'dead_token' })],
  ['the phone gets a new one', ({ manager }) => phoneOf(server, manager)],
  ['its owner signs out', ({ manager }) => manager.call('signOut')],
  ['its sign-in lapses', () => server.clock.advance(91 * DAY)],
])('erases a token when %s', async (_, happen) => {
  const scene = await withWaitingPush();
  expect(await dumpDatabase(server.db)).toContain(scene.phone.token);
  await happen(scene);
  await server.runJobs();
  expect(await dumpDatabase(server.db)).not.toContain(scene.phone.token);
});

it('refuses a token that no push service would take', async () => {
  const { manager } = await openWorkplace(server);
  const problem = await manager.problem('registerPushDevice', {
    body: { platform: 'web', token: '{}' },
  });
  expect(problem).toMatchObject({ code: 'invalid_input', errors: [{ field: 'token' }] });
});

it('sends each push once from two processes', async () => {
  const { employee, phone } = await withWaitingPush();
  const second = await secondServer(server);
  for (let round = 0; round < 10; round++) {
    await employee.call('reportIssue', ISSUE);
    await Promise.all([server.runJobs(), second.runJobs()]);
  }
  const issueIds = (await phone.pushes()).map(({ data }) => data.issueId);
  expect([issueIds.length, new Set(issueIds).size]).toEqual([11, 11]);
});

it('goes on with punches and other services while one service hangs', async () => {
  const { manager, employee, send } = await withWaitingPush();
  const iPhone = await phoneOf(server, employee, 'ios');
  let answer;
  send.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  (await secondServer(server)).startJobs();
  await expect.poll(() => answer, { timeout: 20_000 }).toBeDefined();

  await employee.call('startShift', locationStart(server));
  await manager.call('publishAnnouncement', ISSUE);
  await expect.poll(() => server.push.sent.at(-1)?.to, { timeout: 20_000 }).toBe(iPhone.token);
  answer({ status: 'sent' });
});

it('addresses and clears pushes without waiting for one that is still being queued', async () => {
  const { db, clock, services } = server;
  const [{ company }, other] = [await openWorkplace(server), await openWorkplace(server)];
  const memberIds = await addCrowd(db, company.id, 50, clock.now());
  const reminderOf = (companyId) => (memberId) =>
    ({
      companyId,
      memberId,
      topic: 'notStarted',
      audience: 'member',
      subjectIds: [memberId],
    }) as const;
  // They are nearly all of the outbox, which MySQL would then rather read whole.
  await inTransaction(db, (tx) =>
    queuePushes(tx, memberIds.map(reminderOf(company.id)), clock.now()),
  );
  await db.$client.query('analyze table pushes');
  const before = server.push.sent.length;

  await inTransaction(db, async (tx) => {
    await queuePushes(tx, [reminderOf(other.company.id)(other.employee.memberId)], clock.now());
    await addressPushesJob.run(services);
    await deliverPushesJob('fcm', reminderRenderers).run(services);
  });
  expect(
    server.push.sent
      .slice(before)
      .map(({ to }) => to)
      .sort(),
  ).toEqual(memberIds.toSorted());
  expect(await db.select().from(pushes)).toMatchObject([{ companyId: other.company.id }]);
});

it("lets a company's push pass another's announcement, which reaches each device once", async () => {
  const crowded = await openWorkplace(server);
  const tokens = await addCrowd(server.db, crowded.company.id, 1200, server.clock.now());
  const small = await openWorkplace(server);
  const phone = await phoneOf(server, small.manager);
  await crowded.manager.call('publishAnnouncement', ISSUE);
  const before = server.push.sent.length;

  // The other push is queued when the whole crowd is already in the outbox.
  await addressPushesJob.run(server.services);
  await small.employee.call('reportIssue', ISSUE);
  await phone.pushes();

  const reached = server.push.sent.slice(before).map(({ to }) => to);
  expect(reached.indexOf(phone.token)).toBeLessThan(100);
  expect(reached.sort()).toEqual([...tokens, phone.token].sort());
});
