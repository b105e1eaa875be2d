import { HOUR } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { metresFromDepo } from '../support/workplace';
import { aysesPhone, CODE, pass } from './ayses-phone';

/** All that could tempt the app to use location. */
async function provoke(phone) {
  await phone.reportExit();
  phone.foreground.set(false);
  phone.foreground.set(true);
  await pass(HOUR);
  await phone.launch();
  await phone.reportExit();
  await pass(HOUR);
}

/** `access` only asks what is permitted. */
const readingsBy = (phone) => phone.locationCalls.splice(0).filter((call) => call !== 'access');

it('makes no location call of any kind without consent', async () => {
  const { phone, api } = await aysesPhone({ locationConsent: false });
  for (const verb of ['start', 'takeBreak', 'start', 'end']) {
    await provoke(phone);
    await phone.client.punch[verb](CODE);
  }
  expect(await phone.client.punch.start()).toEqual({ obstacle: 'location_required' });
  await provoke(phone);
  expect(api.writes()).toHaveLength(4);
  expect(phone.locationCalls).toEqual([]);
});

it('reads no position off shift, other than one for a start', async () => {
  const { phone } = await aysesPhone();
  phone.online.set(false);
  await provoke(phone);
  await phone.client.punch.end(CODE);
  expect(readingsBy(phone)).toEqual([]);

  phone.position = metresFromDepo(300);
  await phone.client.punch.start();
  await provoke(phone);
  expect(readingsBy(phone)).toEqual(['freshFix']);
});

it('watches nothing for a shift with no zone', async () => {
  const { phone } = await aysesPhone();
  phone.online.set(false);
  phone.position = metresFromDepo(300);
  await phone.client.punch.start(CODE);
  await provoke(phone);
  expect(readingsBy(phone)).toEqual(['freshFix']);
  expect(phone.client.watch.state.get()).toBe('no_zone');
});

it.each([
  ['an end', ({ punch }) => punch.end(CODE)],
  ['a break', ({ punch }) => punch.takeBreak()],
  ['a withdrawal of consent', (client) => client.setConsent(false)],
  ['signing out', ({ session }) => session.replace(null)],
  ['16 hours', () => pass(16 * HOUR)],
])('stops at once, with no network, after %s', async (_, stop) => {
  const { phone } = await aysesPhone();
  await phone.client.punch.start();
  await pass();
  expect(phone.watchedZoneIds).toEqual(['depo']);

  phone.online.set(false);
  await stop(phone.client);
  await pass();
  expect(phone.watchedZoneIds).toEqual([]);
  readingsBy(phone);
  await provoke(phone);
  expect(readingsBy(phone)).toEqual([]);
});
