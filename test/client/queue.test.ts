import { DAY, HOUR, MINUTE, SECOND } from '@attendance/domain/calendar';
import { expect, it, vi } from 'vitest';
import { knownShifts } from '../../app/src/client';
import { metresFromDepo } from '../support/workplace';
import { aysesPhone, CODE, pass } from './ayses-phone';
import { problem } from './in-memory-api';

const namesOf = (calls) => calls.map(({ name }) => name);
const shiftsOn = ({ client }) => knownShifts(client.work.get(), client.now());

it('sends nothing that it could not save', async () => {
  const { phone, api } = await aysesPhone();
  vi.spyOn(phone.disk, 'set').mockImplementation(() => {
    throw new Error('The disk is full');
  });
  await expect(phone.client.punch.start()).rejects.toThrow('The disk is full');
  await pass(MINUTE);
  expect(api.writes()).toEqual([]);
  expect(shiftsOn(phone)).toEqual([]);
});

it('keeps a day of offline punches through a restart, and sends them in order', async () => {
  const { phone, api } = await aysesPhone();
  phone.online.set(false);
  await phone.client.punch.start();
  await pass(HOUR);
  await phone.client.punch.end(CODE);
  await phone.client.setConsent(false);
  await phone.launch();
  expect(shiftsOn(phone)).toMatchObject([{ zoneId: 'depo', endMethod: 'qr' }]);
  expect(phone.client.work.get().consent).toBe(false);

  await pass(HOUR);
  phone.online.set(true);
  await pass();
  const sentAt = '2026-03-17T08:00:00.000Z';
  expect(api.writes()).toMatchObject([
    { name: 'startShift', body: { at: '2026-03-17T06:00:00.000Z', sentAt } },
    { name: 'endShift', body: { at: '2026-03-17T07:00:00.000Z', sentAt, insideZone: true } },
    { name: 'updateMe', body: { locationConsent: false } },
  ]);
  expect(phone.client.queue.get().waiting).toEqual([]);
});

it.each(
  Object.entries({
    'a lost request': () => Promise.reject(new TypeError('Lost')),
    "a captive portal's page": async () => new Response('<h1>Guest Wi-Fi</h1>'),
    "a proxy's 403": async () => Response.json({ code: 'forbidden' }, { status: 403 }),
    'a reply that never comes': (_url, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  }),
)('takes %s for no verdict', async (_, fault) => {
  const { phone, api } = await aysesPhone();
  phone.fetch = fault;
  await phone.client.punch.start();
  await pass(10 * SECOND);
  expect(phone.client.queue.get()).toMatchObject({ waiting: [{ kind: 'start' }], refused: [] });
  expect(phone.client.sender.isHeldUp.get()).toBe(true);

  phone.fetch = api.fetch;
  await pass(MINUTE);
  expect(namesOf(api.writes())).toEqual(['startShift']);
});

it.each([
  { answer: () => problem('unavailable'), fewest: 14, most: 19 },
  { answer: () => problem('rate_limited', { 'retry-after': '240' }), fewest: 3, most: 3 },
  { answer: () => problem('update_required'), fewest: 1, most: 1 },
])(
  'tries $fewest to $most times in ten minutes, as the API bids',
  async ({ answer, fewest, most }) => {
    const { phone, api } = await aysesPhone();
    api.answers.startShift = answer;
    await phone.client.punch.start();
    await pass(10 * MINUTE);
    expect(api.writes().length).toBeGreaterThanOrEqual(fewest);
    expect(api.writes().length).toBeLessThanOrEqual(most);
    expect(new Set(api.writes().map(({ body }) => body.id)).size).toBe(1);
    expect(phone.client.queue.get().waiting).toHaveLength(1);
  },
);

it('backs off from replies that are cut short', async () => {
  const { phone, api } = await aysesPhone();
  api.answers.startShift = () =>
    api.writes().length < 50 ? new Response('{"id":') : problem('update_required');
  await phone.client.punch.start();
  await pass(10 * SECOND);
  expect(api.writes()).toHaveLength(3);
});

it('holds punches for the person who made them, while someone else signs in', async () => {
  const { phone, api } = await aysesPhone();
  vi.spyOn(api.answers, 'startShift').mockReturnValueOnce(problem('unauthenticated'));
  await phone.client.punch.start();
  await pass();
  expect(phone.client.session.get()).toBeNull();

  await phone.signIn('u_can', 'can');
  await pass(HOUR);
  expect(phone.client.queue.get().waiting).toEqual([]);

  await phone.signIn('u_ayse', 'ayse-again');
  await pass();
  expect(api.writes().map(({ token }) => token)).toEqual(['Bearer ayse', 'Bearer ayse-again']);
});

it('shows a refusal, without its fix, until it is dismissed, and goes on to the next punch', async () => {
  const { phone, api } = await aysesPhone();
  api.answers.startShift = () => problem('qr_invalid');
  api.answers.endShift = () => problem('not_on_shift');
  phone.online.set(false);
  await phone.client.punch.start(CODE);
  await phone.client.punch.end(CODE);
  phone.online.set(true);
  await pass(HOUR);
  await phone.launch();

  const { refused } = phone.client.queue.get();
  expect(refused).toMatchObject([{ reason: 'qr_invalid' }, { reason: 'not_on_shift' }]);
  expect(namesOf(api.writes())).toEqual(['startShift', 'endShift']);
  expect([...phone.disk.values()].join()).not.toContain(String(phone.position.lat));
  await phone.client.refusals.dismiss(refused[0]);
  expect(phone.client.queue.get().refused).toEqual([refused[1]]);
});

it('still shows an accepted start when the network goes right after its reply', async () => {
  const { phone, api } = await aysesPhone();
  api.answers.getToday = () => problem('unavailable');
  await phone.client.punch.start();
  await pass();
  await phone.launch();
  expect(phone.client.queue.get().waiting).toEqual([]);
  expect(shiftsOn(phone)).toMatchObject([{ endAt: null }]);
});

it('turns away, offline too, what the server is sure to refuse', async () => {
  const { phone } = await aysesPhone();
  const { punch, queue } = phone.client;
  phone.online.set(false);
  expect(await punch.start('c_2.0123456789abcdef')).toEqual({ obstacle: 'wrong_company' });
  expect(await punch.end('https://example.com')).toEqual({ obstacle: 'qr_invalid' });
  phone.position = metresFromDepo(0, 101);
  expect(await punch.start()).toEqual({ obstacle: 'vague_fix' });
  phone.position = metresFromDepo(300);
  expect(await punch.start()).toEqual({ obstacle: 'outside_zone' });
  expect(queue.get()).toMatchObject({ waiting: [], refused: [{ reason: 'outside_zone' }] });
});

it.each([
  [30 * SECOND, 0],
  [10 * MINUTE, 1],
])('after a start %i ms later, offers %i try from outside for correction', async (later, left) => {
  const { phone } = await aysesPhone();
  phone.position = metresFromDepo(300);
  await phone.client.punch.start();
  await pass(later);
  phone.position = metresFromDepo(20);
  await phone.client.punch.start();
  expect(phone.client.queue.get().refused).toHaveLength(left);
});

it('starts in a zone that was added since the day was cached', async () => {
  const { phone, today } = await aysesPhone();
  phone.position = metresFromDepo(5000);
  today.zones.push({ id: 'site', name: 'Şantiye', radiusM: 100, ...phone.position });
  expect(await phone.client.punch.start()).toMatchObject({ saved: { zoneId: 'site' } });
});

it('cannot verify a session past its expiry until the API renews it', async () => {
  const { phone, me } = await aysesPhone();
  phone.online.set(false);
  await pass(91 * DAY);
  expect(await phone.client.punch.start()).toEqual({ obstacle: 'sign_in_unverified' });

  me.sessionExpiresAt = '2026-12-01T00:00:00Z';
  phone.online.set(true);
  expect(await phone.client.punch.start()).toHaveProperty('saved');
});

it("erases a deleted account's queue and its reminders, which a sign-out keeps", async () => {
  const { phone } = await aysesPhone();
  phone.online.set(false);
  await phone.client.punch.start();
  await pass();
  await phone.client.session.replace(null);
  await pass();
  expect(phone.scheduled.size).toBe(2);
  await phone.client.queue.erase('u_ayse');
  await pass();
  expect([...phone.disk.keys(), ...phone.scheduled.keys()]).toEqual([]);
});

it('reminds of an end scanned offline that evening, and sends it with the app closed', async () => {
  const { phone, api } = await aysesPhone();
  const reminders = () =>
    [...phone.scheduled.values()].map(({ at, body }) => [new Date(at).toISOString(), body]);
  await phone.client.punch.start();
  await pass();
  expect([phone.isWakeRequested, reminders()]).toEqual([false, []]);

  vi.setSystemTime(Date.parse('2026-03-17T17:00:00+03:00'));
  phone.online.set(false);
  await phone.client.punch.end(CODE);
  await pass();
  expect(phone.isWakeRequested).toBe(true);
  expect(reminders()).toEqual([
    ['2026-03-17T16:00:00.000Z', expect.stringContaining('before 05:00')],
    ['2026-03-17T19:00:00.000Z', expect.stringContaining('before 05:00')],
  ]);

  // A wake that gets nothing through leaves the first, which has been shown by now.
  vi.setSystemTime(Date.now() + 3 * HOUR);
  void phone.launch({ inBackground: true });
  await phone.runBackgroundTask();
  expect(reminders()).toHaveLength(2);

  phone.online.get = () => true;
  void phone.launch({ inBackground: true });
  await phone.runBackgroundTask();
  expect(api.writes().at(-1)).toMatchObject({
    name: 'endShift',
    body: { at: '2026-03-17T14:00:00.000Z' },
  });
  expect([phone.isWakeRequested, reminders()]).toEqual([false, []]);
});

it('withdraws the reminders of a punch that is accepted after its owner has signed out', async () => {
  const { phone, api } = await aysesPhone();
  phone.fetch = (...request) =>
    api.fetch(...request).then((reply) => new Promise((end) => setTimeout(end, SECOND, reply)));
  await phone.client.punch.start();
  await pass();
  await phone.client.session.replace(null);
  expect(phone.scheduled.size).toBe(2);
  await pass(SECOND);
  expect(phone.scheduled.size).toBe(0);
});

it('sends from a background task once a wait that the server asked for is over, though no timer ran', async () => {
  const { phone, api } = await aysesPhone();
  phone.fetch = async () => problem('unavailable', { 'retry-after': '5' });
  await phone.client.punch.start();
  await pass();
  phone.fetch = api.fetch;
  vi.setSystemTime(Date.now() + 15 * MINUTE);
  await phone.runBackgroundTask();
  expect(namesOf(api.writes())).toEqual(['startShift']);
});

it('keeps an entry that only a later version can send', async () => {
  const { phone } = await aysesPhone();
  const waiting = [{ id: 'later', at: Date.now(), happenedAt: Date.now(), kind: 'unheard_of' }];
  await phone.client.queue.change('u_ayse', () => ({ waiting }));
  await phone.client.sender.flush();
  expect(phone.client.queue.get().waiting).toMatchObject(waiting);
});
