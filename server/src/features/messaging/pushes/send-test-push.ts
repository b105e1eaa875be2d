import type { Language } from '@attendance/contract';
import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { inTransaction, pushDevices, users } from '#db';
import type { UseCase } from '../../../feature';
import { countOrRefuse } from '../../identity/rate-limits';
import { attemptPush } from './attempt-push';

const LIFETIME = 5 * MINUTE;

const WORDS: Record<Language, { title: string; body: string }> = {
  en: { title: 'Test notification', body: 'Notifications reach this device.' },
  tr: { title: 'Deneme bildirimi', body: 'Bildirimler bu cihaza ulaşıyor.' },
};

/** It goes past the outbox, since the service's answer is what the caller wants to know. */
export const sendTestPush: UseCase<'sendTestPush'> = async (
  { db, clock, push },
  { caller: { userId, sessionHash } },
) => {
  const [device] = await db
    .select({
      token: { platform: pushDevices.platform, value: pushDevices.token },
      language: users.language,
    })
    .from(pushDevices)
    .innerJoin(users, eq(users.id, pushDevices.userId))
    .where(eq(pushDevices.sessionHash, sessionHash));
  if (!device) return { outcome: 'no_device', reason: null };

  const limit = { key: `test-pushes:${userId}`, times: 20, withinMs: HOUR };
  await inTransaction(db, (tx) => countOrRefuse(tx, limit, clock()));
  const message = { ...WORDS[device.language], data: { path: '/settings/check' } };
  const outcome = await attemptPush(push, device.token, message, LIFETIME);
  return { outcome: outcome.status, reason: 'reason' in outcome ? outcome.reason : null };
};
