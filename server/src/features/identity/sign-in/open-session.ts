import type { Reply } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/domain/calendar';
import { sessions, type Queryable } from '#db';
import { hashToken, randomToken } from '../../../lib/secrets';
import { SESSION_LIFETIME } from './renew-sessions';

export async function openSession(
  db: Queryable,
  userId: string,
  now: Instant,
): Promise<Reply<'verifyCode'>> {
  const token = randomToken();
  const expiresAt = now + SESSION_LIFETIME;
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return { token, userId, expiresAt: toIso(expiresAt) };
}
