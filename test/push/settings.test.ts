import { expect, it } from 'vitest';
import { createPushSender } from '../../server/src/adapters/push';
import { createLog } from '../../server/src/process/log';
import { temporaryFile } from './sender-under-test';

it('names the services that are not set up, once', async () => {
  const lines = [];
  const log = createLog('info', { write: (line) => void lines.push(JSON.parse(line).msg) });
  const sender = await createPushSender({ APNS_KEY_ID: '' }, log);
  const outcome = await sender.send({ platform: 'ios', value: 'a1' }, 'Title', 'Body', {}, 60);
  expect(outcome).toEqual({ status: 'not_configured' });
  expect(lines).toEqual([expect.stringContaining('not configured for FCM, APNs, Web Push')]);
});

it('refuses to start with a service that is half set up', async () => {
  const start = (settings) => createPushSender(settings, createLog('silent'));
  await expect(start({ APNS_KEY_ID: 'KEY1234567' })).rejects.toThrow(
    /^Set APNS_KEY_FILE to .+; APNS_TEAM_ID to .+; APNS_BUNDLE_ID to /,
  );
  await expect(start({ FCM_SERVICE_ACCOUNT_FILE: temporaryFile('{}') })).rejects.toThrow(
    "Set FCM_SERVICE_ACCOUNT_FILE to the path of a Firebase service account's JSON key.",
  );
});
