import { expect, it } from 'vitest';
import { aysesPhone, pass } from './ayses-phone';

it("opens in the account's language on an English phone, and leaves the account alone", async () => {
  const { phone, api } = await aysesPhone({ language: 'tr' });
  expect(phone.client.language.get()).toBe('tr');
  expect(api.writes()).toEqual([]);
});

it('sends a choice made offline once, and does not undo a later one made elsewhere', async () => {
  const { phone, me } = await aysesPhone({ language: 'tr' });
  phone.online.set(false);
  await phone.client.language.choose('en');
  await phone.launch();
  phone.online.set(true);
  await pass();
  expect(me.language).toBe('en');

  me.language = 'tr';
  await phone.signIn(me.id, 'again');
  await pass();
  expect([me.language, phone.client.language.get()]).toEqual(['tr', 'en']);
});
