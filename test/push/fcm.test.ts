import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';
import { SILENCE } from './loopback-push-service';
import { PUSH, senderUnderTest, temporaryFile } from './sender-under-test';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const account = {
  project_id: 'atolye',
  client_email: 'push@atolye.example',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

const ACCEPTED = { status: 200, body: { name: 'projects/atolye/messages/1' } };
const refusal = (code, status, ...details) => ({
  status: code,
  body: { error: { code, status, message: 'No', details } },
});

function fcm(answer, timeLimitMs?) {
  let issued = 0;
  return senderUnderTest(
    { FCM_SERVICE_ACCOUNT_FILE: temporaryFile(JSON.stringify(account)) },
    { platform: 'android', value: 'phone:1' },
    (request) =>
      request.url.endsWith('/token')
        ? { status: 200, body: { access_token: `access-${++issued}`, expires_in: 3599 } }
        : answer(request),
    timeLimitMs,
  );
}

it('signs in once with the given key, and sends the message', async () => {
  const { send, requests } = await fcm(() => ACCEPTED);
  expect(await Promise.all([send(), send()])).toEqual([{ status: 'sent' }, { status: 'sent' }]);

  const sendUrl = 'https://fcm.googleapis.com/v1/projects/atolye/messages:send';
  const urls = requests.map(({ url }) => url);
  expect(urls).toEqual(['https://oauth2.googleapis.com/token', sendUrl, sendUrl]);
  const assertion = new URLSearchParams(String(requests[0].body)).get('assertion');
  expect((await jwtVerify(assertion, publicKey)).payload).toMatchObject({
    iss: account.client_email,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
  expect(requests[1].headers.authorization).toBe('Bearer access-1');
  expect(JSON.parse(requests[1].body).message).toEqual({
    token: 'phone:1',
    notification: { title: PUSH.title, body: PUSH.body },
    data: PUSH.data,
    android: { priority: 'HIGH', ttl: '600s', notification: { channel_id: 'alerts' } },
  });
});

const invalid = (field) =>
  refusal(
    400,
    'INVALID_ARGUMENT',
    { errorCode: 'INVALID_ARGUMENT' },
    { fieldViolations: [{ field }] },
  );
const overQuota = refusal(429, 'RESOURCE_EXHAUSTED', { errorCode: 'QUOTA_EXCEEDED' });

it.each([
  [
    'an uninstalled app',
    refusal(404, 'NOT_FOUND', { errorCode: 'UNREGISTERED' }),
    { status: 'dead_token' },
  ],
  ['a malformed token', invalid('message.token'), { status: 'dead_token' }],
  ['a malformed message', invalid('message.data'), { status: 'failed' }],
  ['an unknown project', refusal(404, 'NOT_FOUND'), { status: 'failed', reason: '404 NOT_FOUND' }],
  ['a revoked account', refusal(401, 'UNAUTHENTICATED'), { status: 'failed' }],
  ['429', overQuota, { status: 'retry', afterMs: 60_000 }],
  [
    '429 with Retry-After',
    { ...overQuota, headers: { 'retry-after': '120' } },
    { status: 'retry', afterMs: 120_000 },
  ],
  ['503', refusal(503, 'UNAVAILABLE'), { status: 'retry', reason: '503 UNAVAILABLE' }],
])('understands the answer for %s', async (_, reply, outcome) => {
  const { send } = await fcm(() => reply);
  expect(await send()).toMatchObject(outcome);
});

it('replaces an expired access token once, and sends again', async () => {
  const { send } = await fcm(({ headers }) =>
    headers.authorization === 'Bearer access-2' ? ACCEPTED : refusal(401, 'UNAUTHENTICATED'),
  );
  expect(await Promise.all([send(), send()])).toEqual([{ status: 'sent' }, { status: 'sent' }]);
});

it('gives up on silence', async () => {
  const { send } = await fcm(() => SILENCE, 200);
  await expect(send()).rejects.toThrow(/timeout/);
});
