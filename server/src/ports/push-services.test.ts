import { expect, it } from 'vitest';
import { pushServiceOf } from './push-services';

const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };
const serviceAt = (endpoint) =>
  pushServiceOf({ platform: 'web', value: JSON.stringify({ endpoint, keys }) });

it.each([
  ['https://fcm.googleapis.com/fcm/send/abc:123', 'web_google'],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', 'web_mozilla'],
  ['https://web.push.apple.com/abc', 'web_apple'],
  ['https://wns2-par02p.notify.windows.com/w/?token=abc%2b', 'web_microsoft'],
])('knows %s', (endpoint, service) => {
  expect(serviceAt(endpoint)).toBe(service);
});

it.each([
  'https://push.example/abc',
  'https://localhost/abc',
  'https://192.0.2.1/abc',
  'http://fcm.googleapis.com/abc',
  'https://fcm.googleapis.com:8443/abc',
  'https://fcm.googleapis.com.push.example/abc',
  'https://fcm.googleapis.com@push.example/abc',
  'https://push.example\\.push.apple.com/abc',
  'https://push.example/https://web.push.apple.com/',
  'https://notpush.apple.com/abc',
  'https://storage.googleapis.com/abc',
])('does not know %s', (endpoint) => {
  expect(serviceAt(endpoint)).toBeUndefined();
});

it.each([
  ['web', 'not json'],
  ['web', JSON.stringify({ endpoint: 'https://web.push.apple.com/abc' })],
  ['ios', 'abc/../def'],
  ['android', 'two words'],
])('refuses the malformed %s token %s', (platform, value) => {
  expect(pushServiceOf({ platform, value })).toBeUndefined();
});
