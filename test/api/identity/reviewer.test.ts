import { DAY } from '@attendance/domain/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { readReviewer } from '../../../server/src/process/reviewer-settings';
import { serverForFile } from '../../support/server-for-file';
import { startTestServer } from '../../support/test-server';

const email = 'review@example.com';
const code = '730158264907315582046193';
const settings = {
  REVIEWER_EMAIL: ' Review@Example.com',
  REVIEWER_CODE: '7301 5826 4907 3155 8204 6193',
};
const ordinary = await serverForFile();

it('is off unless both settings are given, with a long code that is no pattern', async () => {
  expect(readReviewer({ REVIEWER_EMAIL: '', REVIEWER_CODE: '' })).toBeUndefined();
  expect(() => readReviewer({ REVIEWER_CODE: code })).toThrow('Set REVIEWER_EMAIL to');
  for (const weak of [undefined, code.slice(1), '0'.repeat(24), '1234567890'.repeat(3)])
    expect(() => readReviewer({ ...settings, REVIEWER_CODE: weak })).toThrow(
      'Set REVIEWER_CODE to 24 to 64 random digits.',
    );
  const body = { email, code, displayName: 'Review' };
  expect(await ordinary.nobody.refusal('verifyCode', { body })).toBe('code_invalid');
});

it('opens that one account again and again, with no mail', async () => {
  const server = await startTestServer({
    databaseUrl: ordinary.databaseUrl,
    services: { reviewer: readReviewer(settings) },
  });
  onTestFinished(() => server.close());
  const { nobody } = server;
  await nobody.call('requestCode', { body: { email } });
  expect(server.mailbox.sent).toEqual([]);
  const first = await nobody.call('verifyCode', { body: { email, code, displayName: 'Review' } });

  await nobody.call('requestCode', { body: { email: 'ayse@example.com' } });
  for (const body of [
    { email: 'ayse@example.com', code, displayName: 'Ayşe' },
    { email, code: code.slice(0, 12) },
    { email, code: `${code}0` },
    { email, code: server.mailbox.latestCodeFor('ayse@example.com') },
  ])
    expect(await nobody.refusal('verifyCode', { body })).toBe('code_invalid');

  server.clock.advance(30 * DAY);
  const again = await nobody.call('verifyCode', { body: { email, code } });
  expect(await new ApiCaller(server.url, again.token).call('getMe')).toMatchObject({
    id: first.userId,
    email,
  });
  expect(server.logLines.join()).not.toContain(code);
});
