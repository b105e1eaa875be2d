import { APP_VERSION_HEADER, routes, SERVER_TIME_HEADER } from '@attendance/contract';
import { DAY } from '@attendance/domain/calendar';
import { createServer } from '@attendance/server';
import { describe, expect, it } from 'vitest';
import { version } from '../../app/package.json';
import { rateLimits, punches, sessions, signInCodes } from '../../server/src/db';
import { httpSettings } from '../../server/src/process/settings';
import { locationStart } from '../support/punches';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';

const server = await serverForFile({ signsUpByMail: true });
const withSettings = (settings) => createServer(server.services, httpSettings.parse(settings)).http;

it.each([
  ['broken JSON', 'application/json', '{"email": "secret@example.com', 400],
  ['another media type', 'text/plain', 'secret@example.com', 400],
  [
    'deep nesting',
    'application/json',
    `{"email":"secret@example.com","x":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    400,
  ],
  ['too many bytes', 'application/json', JSON.stringify({ email: 'secret'.repeat(90_000) }), 413],
])('refuses %s with a problem that does not quote it', async (_, type, payload, status) => {
  const reply = await server.http.inject({
    method: 'POST',
    url: '/auth/request-code',
    headers: { 'content-type': type },
    payload,
  });
  expect(reply.statusCode).toBe(status);
  expect(reply.headers['content-type']).toMatch('application/problem+json');
  expect(reply.headers).toHaveProperty(SERVER_TIME_HEADER);
  expect(reply.body + server.logLines.join()).not.toContain('secret');
  expect(server.logLines.at(-1)).toContain(reply.headers['x-request-id']);
});

it('tells an app that is too old to update, and leaves scripts alone', async () => {
  // Later than the server's own app, which is let in all the same.
  const http = withSettings({ MIN_APP_VERSION: '99.0.0' });
  const statusFor = async (headers) => (await http.inject({ url: '/me', headers })).statusCode;
  expect(await statusFor({ [APP_VERSION_HEADER]: '1.0.10' })).toBe(426);
  expect(await statusFor({ [APP_VERSION_HEADER]: version })).toBe(401);
  expect(await statusFor({ [APP_VERSION_HEADER]: '10.0.0' })).toBe(401);
  expect(await statusFor({})).toBe(401);
});

it('slows one runaway caller and nobody else at that address', async () => {
  const { manager, employee } = await openWorkplace(server);
  const http = withSettings({ REQUESTS_PER_MINUTE: 2 });
  const replies = [];
  for (const { token } of [manager, manager, manager, employee]) {
    replies.push(await http.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }));
  }
  expect(replies.map((reply) => reply.statusCode)).toEqual([200, 200, 429, 200]);
  expect(replies[2].json().code).toBe('rate_limited');
  expect(Number(replies[2].headers['retry-after'])).toBeGreaterThan(0);
});

it('counts made-up tokens by their address, which holds up nobody who is signed in', async () => {
  const { employee } = await openWorkplace(server);
  const http = withSettings({ REQUESTS_PER_MINUTE: 2 });
  const statuses = [];
  for (const authorization of [
    ...['one', 'two', 'three'].map((token) => `Bearer ${token}`),
    ...['Bearer', 'bearer', 'BEARER'].map((scheme) => `${scheme} ${employee.token}`),
  ])
    statuses.push((await http.inject({ url: '/me', headers: { authorization } })).statusCode);
  expect(statuses).toEqual([401, 401, 429, 200, 200, 429]);
});

it('lets everyone sign in from an address that one client floods', async () => {
  const http = withSettings({ REQUESTS_PER_MINUTE: 100 });
  const post = async (payload) =>
    (await http.inject({ method: 'POST', url: '/auth/request-code', payload })).statusCode;
  for (let sent = 0; sent < 10_000; sent++) await post({});
  expect([await post({}), await post({ email: 'behind-a-proxy@example.com' })]).toEqual([429, 204]);
});

it.each([
  [undefined, '127.0.0.1'],
  ['127.0.0.2', '127.0.0.1'],
  ['127.0.0.1', '127.9.9.9'],
])(
  'with the trusted proxy %s takes a forwarded caller for %s',
  async (TRUSTED_PROXIES, address) => {
    const http = withSettings({ TRUSTED_PROXIES }).get('/address', ({ ip }) => ip);
    expect(
      (await http.inject({ url: '/address', headers: { 'x-forwarded-for': '127.9.9.9' } })).body,
    ).toBe(address);
  },
);

it('describes every route in OpenAPI', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(new Set(described)).toEqual(new Set([...Object.keys(routes), 'getTask']));
  expect(
    paths['/zones'].post.requestBody.content['application/json'].schema.properties.radiusM,
  ).toMatchObject({ minimum: 50, maximum: 2000 });
});

describe('the sweep', () => {
  it('deletes codes, counts and sessions as each expires, and keeps punches', async () => {
    const { employee } = await openWorkplace(server);
    await employee.refusal('startShift', locationStart(server, { lat: 40 }));
    await server.nobody.call('requestCode', { body: { email: 'unused@example.com' } });
    async function remainingAfter(days) {
      server.clock.advance(days * DAY);
      await server.runJobs();
      return Promise.all(
        [signInCodes, rateLimits, punches, sessions].map(
          async (table) => (await server.db.$count(table)) > 0,
        ),
      );
    }
    expect(await remainingAfter(0)).toEqual([true, true, true, true]);
    expect(await remainingAfter(29)).toEqual([false, false, true, true]);
    expect(await remainingAfter(62)).toEqual([false, false, true, false]);
  });
});
