import { expect, it } from 'vitest';
import { aysesPhone, CODE, pass } from './ayses-phone';
import { problem } from './in-memory-api';

// Phones hold queues in this format across updates of the app. Never edit it: add the next version.
const KEY = 'queue:v1:u_ayse';
const id = (n) => `00000000-0000-4000-8000-00000000000${n}`;
const stamp = (n) => ({ id: id(n), at: 1773727200000, happenedAt: 1773727200000 });
const fix = { lat: 41.0082, lng: 28.9784, accuracy: 12, mocked: false };
const VERSION_1 = {
  waiting: [
    { ...stamp(1), kind: 'start', qrPayload: CODE, fix, zoneId: 'depo' },
    { ...stamp(2), kind: 'break', insideZone: true },
    { ...stamp(3), kind: 'exit', unconfirmed: true },
    { ...stamp(4), kind: 'end', qrPayload: CODE, insideZone: false },
    { ...stamp(5), kind: 'consent', granted: false },
    { ...stamp(6), kind: 'gap', punchId: id(1) },
    { ...stamp(7), kind: 'correction', punchId: id(9), punch: 'end' },
  ],
  refused: [{ ...stamp(8), kind: 'start', reason: 'qr_invalid' }],
};

it('sends every kind of entry that version 1 stored', async () => {
  const { phone, api } = await aysesPhone();
  api.answers.createRequest = () => problem('period_locked');
  phone.disk.set(KEY, JSON.stringify(VERSION_1));
  await phone.launch();
  await pass();

  const times = { at: '2026-03-17T06:00:00.000Z', sentAt: '2026-03-17T06:00:00.000Z' };
  expect(api.writes().map(({ name, body }) => [name, body])).toEqual([
    ['startShift', { id: id(1), ...times, method: 'qr', qrPayload: CODE, ...fix }],
    ['takeBreak', { id: id(2), ...times, insideZone: true }],
    ['exitZone', { id: id(3), ...times, unconfirmed: true }],
    ['endShift', { id: id(4), ...times, qrPayload: CODE, insideZone: false, withMonth: true }],
    ['updateMe', { locationConsent: false }],
    ['createRequest', { kind: 'gap', punchId: id(1) }],
    ['createRequest', { id: id(7), ...times, kind: 'refused_punch', punchId: id(9), punch: 'end' }],
  ]);
  expect(JSON.parse(phone.disk.get(KEY)).refused).toMatchObject([
    ...VERSION_1.refused,
    { ...stamp(6), kind: 'gap', reason: 'period_locked' },
    { ...stamp(7), kind: 'correction', reason: 'period_locked' },
  ]);
});

it('writes version 1, with the company', async () => {
  const { phone } = await aysesPhone();
  phone.online.set(false);
  phone.position = fix;
  await phone.client.punch.start(CODE);
  expect(JSON.parse(phone.disk.get(KEY))).toEqual({
    waiting: [
      {
        ...VERSION_1.waiting[0],
        id: expect.any(String),
        company: { id: 'c_1', name: 'Atölye', utcOffsetMinutes: 180 },
      },
    ],
    refused: [],
  });
});
