import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';
import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { SILENCE } from './loopback-push-service';
import { PUSH, senderUnderTest } from './sender-under-test';

const vapid = generateVAPIDKeys();
const browser = createECDH('prime256v1');
const browserKey = browser.generateKeys();
const authSecret = randomBytes(16);
const subscription = {
  endpoint: 'https://updates.push.services.mozilla.com/wpush/v2/abc',
  keys: { p256dh: browserKey.toString('base64url'), auth: authSecret.toString('base64url') },
};

const webPush = (answer, timeLimitMs?) =>
  senderUnderTest(
    {
      WEB_PUSH_PUBLIC_KEY: vapid.publicKey,
      WEB_PUSH_PRIVATE_KEY: vapid.privateKey,
      WEB_PUSH_CONTACT: 'mailto:it@atolye.example',
    },
    { platform: 'web', value: JSON.stringify(subscription) },
    answer,
    timeLimitMs,
  );

/** What a browser does with a push, by RFC 8291. */
function decrypt(message) {
  const [salt, serverKey] = [message.subarray(0, 16), message.subarray(21, 86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browserKey, serverKey]);
  const material = hkdfSync('sha256', browser.computeSecret(serverKey), authSecret, info, 32);
  const derive = (name, length) =>
    Buffer.from(hkdfSync('sha256', material, salt, `Content-Encoding: ${name}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  decipher.setAuthTag(message.subarray(-16));
  const padded = Buffer.concat([decipher.update(message.subarray(86, -16)), decipher.final()]);
  return JSON.parse(String(padded.subarray(0, padded.lastIndexOf(2))));
}

it('sends a message that only the browser can read', async () => {
  const { send, sender, requests } = await webPush(() => ({ status: 201 }));
  expect(sender.webPushKey).toBe(vapid.publicKey);
  expect(await send()).toEqual({ status: 'sent' });

  const [{ url, headers, body }] = requests;
  expect(url).toBe(subscription.endpoint);
  expect(headers).toMatchObject({ ttl: '600', urgency: 'high', 'content-encoding': 'aes128gcm' });
  const [, jwt, key] = /^vapid t=(.+), k=(.+)$/.exec(headers.authorization);
  expect(key).toBe(vapid.publicKey);
  expect(decodeJwt(jwt)).toMatchObject({
    aud: new URL(url).origin,
    sub: 'mailto:it@atolye.example',
  });
  expect(decrypt(body)).toEqual(PUSH);
});

it.each([
  ['an expired subscription', { status: 404 }, { status: 'dead_token' }],
  ['a cancelled subscription', { status: 410 }, { status: 'dead_token' }],
  ['expired or wrong credentials', { status: 403 }, { status: 'failed', reason: '403' }],
  [
    '429 with Retry-After',
    { status: 429, headers: { 'retry-after': '90' } },
    { status: 'retry', afterMs: 90_000 },
  ],
  ['502', { status: 502 }, { status: 'retry' }],
  ['a redirect', { status: 307, headers: { location: '/elsewhere' } }, { status: 'failed' }],
])('understands the answer for %s', async (_, reply, outcome) => {
  const { send, requests } = await webPush(() => reply);
  expect(await send()).toMatchObject(outcome);
  expect(requests).toHaveLength(1);
});

it('reads a Retry-After that is a date', async () => {
  const inAnHour = new Date(Date.now() + 3_600_000).toUTCString();
  const { send } = await webPush(() => ({ status: 503, headers: { 'retry-after': inAnHour } }));
  expect((await send()).afterMs / 3_600_000).toBeCloseTo(1, 1);
});

it('gives up on silence', async () => {
  const { send } = await webPush(() => SILENCE, 50);
  await expect(send()).rejects.toThrow(/timeout/);
});
