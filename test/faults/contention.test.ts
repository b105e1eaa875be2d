import { expect, it } from 'vitest';
import { openSite } from './site';

it('stores true figures when one server locks a month that another is correcting', async () => {
  const { workplace, crew, startServer } = await openSite();
  const { manager } = workplace;
  const reason = 'From the paper sheet';
  const shifts = [];
  for (const { memberId } of crew) {
    await manager.call('setRate', { params: { id: memberId }, body: { hourlyRate: '60' } });
    const times = { startAt: '2026-03-03T06:00:00Z', endAt: '2026-03-03T07:00:00Z' };
    shifts.push(await manager.call('addShift', { body: { memberId, reason, ...times } }));
  }
  const [correcting, locking] = (await Promise.all([startServer(), startServer()])).map((server) =>
    server.as(manager),
  );

  // Each shift grows by a minute at a time, until the lock refuses it.
  const minutesOf = {};
  const corrections = shifts.map(async ({ id, memberId, startAt }) => {
    for (let minutes = 61; ; minutes++) {
      const endAt = new Date(Date.parse(startAt) + minutes * 60_000).toISOString();
      const reply = await correcting.send('correctShift', {
        params: { id },
        body: { endAt, reason },
      });
      const { code } = await reply.json();
      if (!reply.ok) return code;
      minutesOf[memberId] = minutes;
    }
  });
  await expect.poll(() => Object.keys(minutesOf)).toHaveLength(crew.length);
  await locking.call('setLock', { body: { through: '2026-03-31' } });

  expect(await Promise.all(corrections)).toEqual(crew.map(() => 'period_locked'));
  const { rows } = await manager.call('getReport', { query: { month: '2026-03' } });
  expect(Object.fromEntries(rows.map((row) => [row.memberId, row.workedMinutes]))).toEqual(
    minutesOf,
  );
});

it('refuses oversized, deeply nested and too frequent requests within its heap cap, and still takes punches', async () => {
  const site = await openSite();
  const server = await site.startServer({ REQUESTS_PER_MINUTE: '60' });
  const [large, deep, worker] = site.crew;
  async function statusesOf({ token }, body) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const statuses = new Set();
    for (let sent = 0; sent < 70; sent++) {
      // A server that refuses a body unread may close the connection under its sender.
      const reply = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body }).catch(
        () => null,
      );
      if (reply) statuses.add(reply.status);
      await reply?.body.cancel();
    }
    return [...statuses];
  }

  expect(await statusesOf(large, JSON.stringify({ displayName: 'x'.repeat(600_000) }))).toEqual([
    413, 429,
  ]);
  expect(await statusesOf(deep, `{"x":${'['.repeat(100_000)}${']'.repeat(100_000)}}`)).toEqual([
    400, 429,
  ]);
  expect((await server.as(worker).call('startShift', site.scan())).state).toBe('open');
});
