import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createPushSender } from '../../server/src/adapters/push';
import { createLog } from '../../server/src/process/log';
import { startLoopbackPushService } from './loopback-push-service';

export const PUSH = {
  title: 'Shift ended',
  body: 'Ayşe left Depo zone at 17:42',
  data: { shiftId: 's_91', path: '/inbox' },
};

export function temporaryFile(text) {
  const directory = mkdtempSync(join(tmpdir(), 'push-key-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'key'), text);
  return join(directory, 'key');
}

/** The real sender, set up from these settings and connected to a loopback service. */
export async function senderUnderTest(settings, token, answer, timeLimitMs = 30_000) {
  const { requests, route } = await startLoopbackPushService(answer, {
    http2: token.platform === 'ios',
  });
  const sender = await createPushSender(settings, createLog('silent'), { route, timeLimitMs });
  return {
    requests,
    sender,
    send: () => sender.send(token, PUSH.title, PUSH.body, PUSH.data, 600),
  };
}
