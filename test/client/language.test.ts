import { expect, it } from 'vitest';
import { aysesPhone, pass } from './ayses-phone';
import { problem } from './in-memory-api';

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

it('sends a choice again after the server has failed', async () => {
  const { phone, api, me } = await aysesPhone({ language: 'tr' });
  const { updateMe } = api.answers;
  api.answers.updateMe = () => problem('internal');
  await phone.client.language.choose('en');
  await pass();
  expect(me.language).toBe('tr');

  api.answers.updateMe = updateMe;
  await pass(60_000);
  expect(me.language).toBe('en');
});
