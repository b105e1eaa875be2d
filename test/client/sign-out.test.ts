import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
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
