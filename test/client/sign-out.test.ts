import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { expect, it, vi } from 'vitest';
import { aysesPhone, pass } from './ayses-phone';
import { problem } from './in-memory-api';

const FAILURES = {
  'a lost request': () => {
    throw new TypeError('The request was lost');
  },
  "the server's error": () => problem('internal'),
};

it.each(Object.entries(FAILURES))(
  'sends an offline sign-out again after %s, until the session has ended',
  async (_, fail) => {
    const { phone, api } = await aysesPhone();
    phone.online.set(false);
    await phone.client.signOut();
    api.answers.signOut = fail;
    phone.online.set(true);
    await pass(10 * MINUTE);
    expect(api.received.splice(0).length).toBeLessThan(30);

    api.answers.signOut = () => undefined;
    await pass(HOUR);
    expect(api.writes()).toMatchObject([{ name: 'signOut', token: 'Bearer ayse' }]);
  },
);

it('leaves no retry waiting once the connection has brought a sign-out through', async () => {
  const { phone, api } = await aysesPhone();
  api.answers.signOut = () => problem('internal');
  await phone.client.signOut();
  await pass(10 * MINUTE);

  api.answers.signOut = () => undefined;
  phone.online.set(false);
  phone.online.set(true);
  await pass();
  expect(vi.getTimerCount()).toBe(0);
});
