import type { Logger } from 'pino';
import type { PushSender } from '../../ports/push-sender';

export async function createPushSender(
  _environment: NodeJS.ProcessEnv,
  log: Logger,
): Promise<PushSender> {
  log.warn('No push service is configured, so alerts are only listed in the app');
  return { send: async () => ({ status: 'failed', reason: 'not_configured' }) };
}
