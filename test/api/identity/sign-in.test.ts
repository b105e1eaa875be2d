import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@attendance/domain/calendar';
import { describe, expect, it, vi } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { dumpDatabase } from '../../support/database-dump';
import { secondServer } from '../../support/second-server';
import { serverForFile } from '../../support/server-for-file';
import { signUp } from '../../support/workplace';

const server = await serverForFile();
const { nobody, mailbox, clock } = server;

async function mailCode(email = `${randomUUID()}@example.com`) {
  await nobody.call('requestCode', { body: { email } });
  const code = mailbox.latestCodeFor(email);
  const wrong = code === '000000' ? '111111' : '000000';
  return {
    email,
    code,
    right: { body: { email, code, displayName: 'Ayşe' } },
    wrong: { body: { email, code: wrong } },
  };
}

async function guess(wrong, times) {
  const tries = Array.from({ length: times }, () => nobody.refusal('verifyCode', wrong));
  expect(new Set(await Promise.all(tries))).toEqual(new Set(['code_invalid']));
}

describe('a sign-in code', () => {
  it('signs up only with a name, and works once', async () => {
    const { email, code, right } = await mailCode();
    expect(mailbox.sent.at(-1).text).toContain(code);
    expect(await nobody.refusal('verifyCode', { body: { email, code } })).toBe('no_account');
    const statuses = await Promise.all(
      [1, 2, 3].map(async () => (await nobody.send('verifyCode', right)).status),
    );
    expect(statuses.sort((a, b) => a - b)).toEqual([200, 422, 422]);
  });

  it('lasts ten minutes', async () => {
    const { right } = await mailCode();
    clock.advance(10 * MINUTE);
    expect(await nobody.refusal('verifyCode', right)).toBe('code_invalid');
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const { right, wrong } = await mailCode();
    await Promise.all(Array.from({ length: tries }, () => nobody.problem('verifyCode', wrong)));
    expect((await nobody.send('verifyCode', right)).status).toBe(status);
  });

  it('is refused a sixth send in an hour only while the last one works', async () => {
    const email = `${randomUUID()}@example.com`;
    let last;
    for (let sent = 0; sent < 5; sent++) last = await mailCode(email);
    const sixth = await nobody.send('requestCode', { body: { email } });
    expect([sixth.status, sixth.headers.get('retry-after')]).toEqual([429, '600']);

    await guess(last.wrong, 5);
    await mailCode(email);
    expect(await nobody.refusal('requestCode', { body: { email } })).toBe('rate_limited');
    clock.advance(10 * MINUTE);
    vi.spyOn(mailbox, 'send').mockRejectedValueOnce(new Error('421 try later'));
    expect(await nobody.refusal('requestCode', { body: { email } })).toBe('unavailable');
    expect(await nobody.call('verifyCode', (await mailCode(email)).right)).toHaveProperty('token');
  });

  it('has twelve digits and no limit on tries for a day after twenty wrong ones', async () => {
    const { email, wrong } = await mailCode();
    await guess(wrong, 19);
    expect((await mailCode(email)).code).toHaveLength(6);
    await guess(wrong, 1);

    const long = await mailCode(email);
    expect(long.code).toHaveLength(12);
    await guess(wrong, 70);
    await guess({ body: { email, code: '000000000000' } }, 70);
    expect(await nobody.call('verifyCode', long.right)).toHaveProperty('token');
    expect(await nobody.refusal('verifyCode', long.right)).toBe('code_invalid');

    clock.advance(DAY);
    expect((await mailCode(email)).code).toHaveLength(6);
  });

  it('that cannot be mailed is a 503, and its address stays out of the log', async () => {
    const email = 'unlucky@example.com';
    vi.spyOn(mailbox, 'send').mockRejectedValueOnce(new Error(`550 no mailbox ${email}`));
    expect(await nobody.refusal('requestCode', { body: { email } })).toBe('unavailable');
    expect(server.logLines.join() + (await dumpDatabase(server.db))).not.toContain(email);
  });
});

it('takes an address in any letter case, but keeps ayse and ayşe apart', async () => {
  const idOf = async (person) => (await person.call('getMe')).id;
  const plain = await idOf(await signUp(server, 'A', 'ayse.isik@example.com'));
  expect(await idOf(await signUp(server, 'B', 'ayşe.isik@example.com'))).not.toBe(plain);

  const { code } = await mailCode('ayse.isik@example.com');
  expect(
    await nobody.call('verifyCode', { body: { email: ' AYSE.ISIK@Example.com ', code } }),
  ).toMatchObject({ userId: plain });
});

describe('a session', () => {
  it('is stored only as a hash, and lasts 90 days from its last use', async () => {
    const person = await signUp(server, 'Ayşe');
    expect(await dumpDatabase(server.db)).not.toContain(person.token);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      clock.advance(days * DAY);
      expect((await person.send('getMe')).status).toBe(status);
    }
  });

  it('is renewed in the background when it is in daily use', async () => {
    const [used, unused] = [await signUp(server, 'Ayşe'), await signUp(server, 'Can')];
    clock.advance(DAY);
    await used.call('getMe');
    await server.runJobs();
    clock.advance(89.5 * DAY);
    expect((await used.send('getMe')).status).toBe(200);
    expect((await unused.send('getMe')).status).toBe(401);
  });

  it('ends at once on sign-out, and within two seconds on another server', async () => {
    const other = await secondServer(server);
    const here = await signUp(server, 'Ayşe');
    const there = new ApiCaller(other.url, here.token);
    await Promise.all([here.call('getMe'), there.call('getMe')]);

    await here.call('signOut');
    expect(await here.refusal('getMe')).toBe('unauthenticated');
    clock.advance(2 * SECOND);
    expect(await there.refusal('getMe')).toBe('unauthenticated');
  });
});
