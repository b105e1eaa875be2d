import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '../../../client';
import { createKiosk } from './kiosk';

const disk = new Map<string, string>();
const call = vi.fn();
const device = {
  now: () => Date.now(),
  randomUuid: () => `punch at ${Date.now()}`,
  storage: {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    exclusively: (_, work) => work(),
  },
};
const switchOn = () => createKiosk(device, { call }, 'company');
const sent = () => call.mock.calls.map(([route, { body }]) => `${route} ${body.kind}`);

beforeEach(() => {
  vi.useFakeTimers();
  disk.clear();
  call.mockReset();
});
afterEach(() => vi.useRealTimers());

it('lets a person go after four silent seconds, and hands the same punch in after a restart', async () => {
  call.mockReturnValueOnce(new Promise(() => {}));
  const outcome = switchOn().punch('hasan', 'start', 'the pin');
  await vi.advanceTimersByTimeAsync(4000);
  expect(await outcome).toEqual({ is: 'saved' });
  expect([...disk.values()].join()).not.toContain('the pin');

  const restarted = switchOn();
  await restarted.handInSaved();
  const [withPin, saved] = call.mock.calls.map(([, { body }]) => body);
  expect(saved.id).toBe(withPin.id);
  expect(Date.parse(saved.sentAt) - Date.parse(saved.at)).toBe(4000);
  expect(restarted.waiting.get()).toBe(0);
});

it.each([
  ['pin_wrong', 422],
  ['rate_limited', 429],
])('makes no request of a punch refused with %s', async (code, status) => {
  const kiosk = switchOn();
  call.mockRejectedValueOnce(new ApiError(code, status));
  expect(await kiosk.punch('hasan', 'start', '0000')).toMatchObject({ is: 'refused' });
  await kiosk.handInSaved();
  expect(sent()).toEqual(['punchAtKiosk start']);
});

it.each([
  ['unreachable', 0],
  ['unauthenticated', 401],
  ['kiosk_off', 422],
  ['unavailable', 503],
])('keeps a saved punch through %s', async (code, status) => {
  const kiosk = switchOn();
  await kiosk.punch('hasan', 'start', null);
  call.mockRejectedValueOnce(new ApiError(code, status));
  await kiosk.handInSaved();
  expect(kiosk.waiting.get()).toBe(1);
  await kiosk.handInSaved();
  expect(kiosk.waiting.get()).toBe(0);
});

it("sends a person's saved start before their end", async () => {
  const kiosk = switchOn();
  await kiosk.punch('hasan', 'start', null);
  vi.advanceTimersByTime(1000);
  await kiosk.punch('hasan', 'end', '2580');
  expect(sent()).toEqual(['handInKioskPunch start', 'punchAtKiosk end']);
});
