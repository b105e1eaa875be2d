import { SECOND } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { aysesPhone, pass } from './ayses-phone';

it('keeps the object of a reply that has not changed, and moves its time on', async () => {
  const { phone, today } = await aysesPhone();
  const { api } = phone.client;
  const before = api.cached('getToday').get();

  await pass(SECOND);
  await api.refresh('getToday');
  expect(api.cached('getToday').get().data).toBe(before.data);
  expect(api.cached('getToday').get().fetchedAt).toBe(before.fetchedAt + SECOND);

  today.month.pay = '300.00';
  await api.refresh('getToday');
  expect(api.cached('getToday').get().data.month.pay).toBe('300.00');
});

it.each([
  ['nothing', 1, async () => {}],
  ['a second', 2, () => pass(SECOND)],
  ['a write', 2, ({ api }) => api.call('updateMe', { body: { displayName: 'Ayşe K.' } })],
  [
    'a sign-in',
    2,
    ({ session }) => session.replace({ kind: 'user', token: 'can', userId: 'u_can' }),
  ],
])('with %s between two refreshes of a slow route, sends %i', async (_, requests, between) => {
  const { phone, api } = await aysesPhone();
  api.answers.getToday = () => new Response(new ReadableStream());
  api.received.length = 0;

  void phone.client.api.refreshTogether('getToday');
  await between(phone.client);
  void phone.client.api.refreshTogether('getToday');
  expect(api.received.filter(({ name }) => name === 'getToday')).toHaveLength(requests);
});
