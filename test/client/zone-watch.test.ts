import { HOUR, MINUTE, SECOND } from '@attendance/domain/calendar';
import { expect, it, vi } from 'vitest';
import { metresFromDepo } from '../support/workplace';
import { aysesPhone, OFFICE_IS_METRES_AWAY, pass } from './ayses-phone';

const AT_HOME = metresFromDepo(-4000);

async function onShift() {
  const { phone, api } = await aysesPhone();
  await phone.client.punch.start();
  await pass();
  const sentTo = (route) => api.writes().flatMap(({ name, body }) => (name === route ? body : []));
  return { phone, sentTo };
}

it('confirms, queues and sends an exit that wakes a closed app', async () => {
  const { phone, sentTo } = await onShift();
  vi.setSystemTime('2026-03-17T14:42:00Z');
  phone.position = AT_HOME;
  void phone.launch({ inBackground: true });
  await Promise.all([phone.reportExit(), phone.reportExit()]);

  expect(sentTo('exitZone')).toMatchObject([
    { at: '2026-03-17T14:42:00.000Z', unconfirmed: false },
  ]);
  expect(phone.watchedZoneIds).toEqual([]);
  expect(phone.notifications).toEqual([]);
});

it('is done within 15 seconds with no fix and a dead network, and tells the employee', async () => {
  const { phone } = await onShift();
  vi.setSystemTime('2026-03-17T14:42:00Z');
  phone.position = null;
  phone.fetch = () => new Promise(() => {});
  void phone.launch({ inBackground: true });
  const done = vi.fn();
  void phone.reportExit().then(done);
  await pass(14 * SECOND);

  expect(done).toHaveBeenCalled();
  expect(phone.client.queue.get().waiting).toMatchObject([
    { kind: 'exit', unconfirmed: true, at: Date.parse('2026-03-17T14:42:00Z') },
  ]);
  expect(phone.notifications).toEqual([expect.stringMatching(/^You left Depo zone at 17:42/)]);
});

it.each([
  ['inside the zone', metresFromDepo(60)],
  ['so vague that it touches the zone', metresFromDepo(-400, 350)],
])('goes on, and arms again, when the fix is %s', async (_, position) => {
  const { phone, sentTo } = await onShift();
  const armings = () => phone.locationCalls.filter((call) => call === 'watch').length;
  phone.position = position;
  await phone.reportExit();
  expect(armings()).toBe(2);

  for (let echo = 0; echo < 20; echo++) await phone.reportExit();
  expect(armings()).toBeLessThanOrEqual(4);
  expect(sentTo('exitZone')).toEqual([]);
  expect(phone.watchedZoneIds).toEqual(['depo']);
});

it('follows a walk to another zone, also after a restart', async () => {
  const { phone, sentTo } = await onShift();
  phone.position = metresFromDepo(OFFICE_IS_METRES_AWAY);
  await phone.reportExit();
  await phone.launch();
  await pass();
  expect(phone.watchedZoneIds).toEqual(['office']);
  expect(sentTo('exitZone')).toEqual([]);
});

it('watches a start that still waits, and sends its exit behind it', async () => {
  const { phone, api } = await aysesPhone();
  phone.online.set(false);
  await phone.client.punch.start();
  await pass(HOUR);
  expect(phone.watchedZoneIds).toEqual(['depo']);

  phone.position = AT_HOME;
  await phone.reportExit();
  phone.online.set(true);
  await pass();
  expect(api.writes().map(({ name }) => name)).toEqual(['startShift', 'exitZone']);
});

it.each([
  ['no_permission', (phone) => (phone.access = 'blocked')],
  ['no_consent', (phone) => phone.client.setConsent(false)],
])('ends nothing when it is left with %s while it waits for the fix', async (state, takeAway) => {
  const { phone, sentTo } = await onShift();
  phone.position = null;
  void phone.reportExit();
  await pass(SECOND);
  await takeAway(phone);
  await pass(MINUTE);
  expect(sentTo('exitZone')).toEqual([]);
  expect(phone.client.watch.state.get()).toBe(state);
  expect(phone.watchedZoneIds).toEqual([]);
});

it('pings every five minutes with no position, and takes a missing fix for nothing', async () => {
  const { phone, sentTo } = await onShift();
  await pass(11 * MINUTE);
  phone.position = null;
  await pass(HOUR);
  expect(sentTo('pingPresence')).toEqual([{ insideZone: true }, { insideZone: true }]);
  expect(sentTo('exitZone')).toEqual([]);
});

it('flags an exit that it finds only on being opened, since the time is not known', async () => {
  const { phone, sentTo } = await onShift();
  vi.setSystemTime('2026-03-17T19:00:00Z');
  phone.position = AT_HOME;
  await phone.launch();
  await pass();
  expect(sentTo('exitZone')).toMatchObject([{ unconfirmed: true }]);
});

it('takes a new fix when the app was suspended while it waited for one', async () => {
  const { phone, sentTo } = await onShift();
  phone.position = null;
  void phone.reportExit();
  await pass(SECOND);
  vi.setSystemTime(Date.now() + 3 * HOUR);
  phone.position = metresFromDepo(20);
  await pass(MINUTE);
  expect(sentTo('exitZone')).toEqual([]);
});

/** A new process hears from the geofence. */
async function wake(phone, news: 'entered' | 'left') {
  void phone.launch({ inBackground: true });
  if (news === 'left') void phone.reportExit('geofence');
  else void phone.reportFenceNews(news);
  await pass(14 * SECOND);
}

it('neither arms again nor ends a shift on the echoes of new processes, until a fix or an entry', async () => {
  const { phone, sentTo } = await onShift();
  await wake(phone, 'entered');
  await pass(HOUR);
  expect(phone.timesFenced).toBe(1);

  // The system takes the phone to be outside, and says so whenever it is given the fence.
  for (let echo = 0; echo < 5; echo++) await wake(phone, 'left');
  expect(phone.timesFenced).toBe(3);
  phone.position = null;
  await pass(HOUR);
  await wake(phone, 'left');
  expect(sentTo('exitZone')).toEqual([]);
  expect(await phone.client.watch.lastFenceEvent()).toMatchObject({ kind: 'left' });

  await wake(phone, 'entered');
  await wake(phone, 'left');
  expect(sentTo('exitZone')).toMatchObject([{ unconfirmed: true }]);
  await phone.signIn('u_can', 'can');
  expect(await phone.client.watch.lastFenceEvent()).toBeNull();
});

it.each([
  { what: 'an exit', before: 'entered', lastFix: AT_HOME, exits: [false] },
  { what: 'an exit', before: 'entered', lastFix: metresFromDepo(20), exits: [true] },
  { what: 'a late echo', before: 'left', lastFix: AT_HOME, exits: [true] },
  { what: 'an echo', before: 'left', lastFix: metresFromDepo(20), exits: [] },
])(
  'with no fresh fix, takes $what and the last fix for exits unconfirmed: $exits',
  async ({ before, lastFix, exits }) => {
    const { phone, sentTo } = await onShift();
    phone.position = null;
    // An exit right after arming is the arming's own.
    await wake(phone, before);
    await pass(HOUR);
    phone.lastFix = lastFix;
    await wake(phone, 'left');
    expect(sentTo('exitZone').map(({ unconfirmed }) => unconfirmed)).toEqual(exits);
  },
);
