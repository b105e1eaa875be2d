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

it('drops a stored reply that the contract no longer accepts, and keeps the others', async () => {
  const { phone } = await aysesPhone();
  phone.disk.set(
    'cache:/today',
    JSON.stringify({ data: { shifts: 'of another shape' }, fetchedAt: 0 }),
  );
  phone.online.set(false);
  await phone.launch();
  expect(phone.client.work.get()).toMatchObject({ me: { id: 'u_ayse' }, today: null });
});
