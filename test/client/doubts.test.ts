import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { knownDoubt, knownLooseEnds } from '../../app/src/client';
import { metresFromDepo } from '../support/workplace';
import { aysesPhone, CODE, pass } from './ayses-phone';
import { problem } from './in-memory-api';

async function onShift() {
  const { phone, api, today } = await aysesPhone();
  await phone.client.punch.start();
  await pass();
  const read = (question) => question(phone.client.work.get(), Date.now());
  return { phone, api, today, read };
}

it('checks nobody out of a zone that has just grown', async () => {
  const { phone, api, today } = await onShift();
  today.zones[0].radiusM = 1000;
  phone.position = metresFromDepo(-445);
  await phone.reportExit();
  expect(api.writes().map(({ name }) => name)).not.toContain('exitZone');
  expect(phone.watchedZoneIds).toEqual(['depo']);
});

it('keeps an exit when reading the zones finds the session over', async () => {
  const { phone, api, today } = await onShift();
  api.answers.getToday = () => problem('unauthenticated');
  phone.position = metresFromDepo(-445);
  await phone.reportExit();
  api.answers.getToday = () => today;
  await phone.signIn('u_ayse', 'again');
  await pass();
  expect(api.writes().map(({ name }) => name)).toContain('exitZone');
});

it('flags no end as outside a zone that has just grown', async () => {
  const { phone, today } = await onShift();
  today.zones[0].radiusM = 1000;
  phone.position = metresFromDepo(-445);
  expect(await phone.client.punch.end(CODE)).toMatchObject({ saved: { insideZone: true } });
});

it('ends the day from a break with no network, and shows no refusal for it', async () => {
  const { phone, api, read } = await onShift();
  phone.online.set(false);
  await pass(HOUR);
  await phone.client.punch.takeBreak();
  await pass(30 * MINUTE);
  expect(read(knownDoubt)).toMatchObject({ kind: 'on_break' });
  await phone.client.punch.end(CODE);
  expect([read(knownDoubt), read(knownLooseEnds)]).toEqual([null, []]);

  api.answers.endShift = () => problem('sent_for_approval');
  phone.online.set(true);
  await pass(MINUTE);
  expect(api.writes().at(-1)).toMatchObject({ name: 'endShift', body: { answered: true } });
  expect(phone.client.queue.get()).toMatchObject({ waiting: [], refused: [] });
});

it.each([
  [metresFromDepo(0, 400), 'vague_fix'],
  [metresFromDepo(-300), 'outside_zone'],
  [metresFromDepo(-4000, 400), 'outside_zone'],
])('tells a vague fix from being outside', async (position, reason) => {
  const { phone } = await aysesPhone();
  phone.position = position;
  expect(await phone.client.punch.start()).toEqual({ obstacle: reason });
  expect(phone.client.queue.get().refused).toMatchObject([{ reason }]);
});
