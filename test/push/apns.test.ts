import { generateKeyPairSync } from 'node:crypto';
import { MINUTE } from '@attendance/domain/calendar';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished, vi } from 'vitest';
import { HANG_UP, SILENCE } from './loopback-push-service';
import { PUSH, senderUnderTest, temporaryFile } from './sender-under-test';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const refusal = (status, reason) => ({ status, body: { reason } });
const providerTokensIn = (requests) =>
  new Set(requests.map(({ headers }) => headers.authorization));

const apns = (answer, { timeLimitMs, ...settings } = {}) =>
  senderUnderTest(
    {
      APNS_KEY_FILE: temporaryFile(privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APNS_KEY_ID: 'KEY1234567',
      APNS_TEAM_ID: 'TEAM123456',
      APNS_BUNDLE_ID: 'com.example.attendance',
      ...settings,
    },
    { platform: 'ios', value: 'a1b2c3' },
    answer,
    timeLimitMs,
  );

it('sends an alert under a signed provider token', async () => {
  const { send, requests } = await apns(() => ({ status: 200 }));
  expect(await send()).toEqual({ status: 'sent' });

  const [{ url, headers, body }] = requests;
  expect(url).toBe('https://api.push.apple.com/3/device/a1b2c3');
  expect(headers).toMatchObject({
    'apns-topic': 'com.example.attendance',
    'apns-push-type': 'alert',
  });
  expect(headers['apns-expiration'] - Date.now() / 1000).toSatisfy(
    (left) => left > 500 && left <= 600,
  );
  expect(await jwtVerify(headers.authorization.replace('bearer ', ''), publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: expect.any(Number) },
  });
  expect(JSON.parse(body)).toEqual({
    aps: { alert: { title: PUSH.title, body: PUSH.body }, sound: 'default' },
    body: PUSH.data,
  });
});

it('uses the sandbox when told to', async () => {
  const { send, requests } = await apns(() => ({ status: 200 }), { APNS_ENVIRONMENT: 'sandbox' });
  await send();
  expect(requests[0].url).toBe('https://api.sandbox.push.apple.com/3/device/a1b2c3');
});

it.each([
  ['an uninstalled app', refusal(410, 'Unregistered'), { status: 'dead_token' }],
  [
    'the wrong environment',
    refusal(400, 'BadDeviceToken'),
    { status: 'failed', reason: '400 BadDeviceToken' },
  ],
  ['a revoked key', refusal(403, 'InvalidProviderToken'), { status: 'failed' }],
  [
    '429 with Retry-After',
    { ...refusal(429, 'TooManyRequests'), headers: { 'retry-after': '30' } },
    { status: 'retry', afterMs: 30_000 },
  ],
  ['500', refusal(500, 'InternalServerError'), { status: 'retry', afterMs: 15 * MINUTE }],
])('understands the answer for %s', async (_, reply, outcome) => {
  const { send } = await apns(() => reply);
  expect(await send()).toMatchObject(outcome);
});

it('keeps a provider token for over 20 minutes and under an hour', async () => {
  const { send, requests } = await apns(() => ({ status: 200 }));
  onTestFinished(() => void vi.useRealTimers());
  await send();
  vi.setSystemTime(Date.now() + 21 * MINUTE);
  await send();
  expect(providerTokensIn(requests).size).toBe(1);
  vi.setSystemTime(Date.now() + 38 * MINUTE);
  await send();
  expect(providerTokensIn(requests).size).toBe(2);
});

it('signs a new provider token when Apple calls the last one expired', async () => {
  const replies = [refusal(403, 'ExpiredProviderToken'), { status: 200 }];
  const { send, requests } = await apns(() => replies.shift());
  expect(await send()).toMatchObject({ status: 'retry' });
  expect(await send()).toEqual({ status: 'sent' });
  expect(providerTokensIn(requests).size).toBe(2);
});

it('gives up on silence', async () => {
  const { send } = await apns(() => SILENCE, { timeLimitMs: 50 });
  await expect(send()).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
});

it('connects again after the connection is cut', async () => {
  const replies = [HANG_UP, { status: 200 }];
  const { send } = await apns(() => replies.shift());
  await expect(send()).rejects.toThrow();
  expect(await send()).toEqual({ status: 'sent' });
});
