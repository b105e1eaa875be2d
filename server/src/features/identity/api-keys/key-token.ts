import type { Role } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { eq, isNotNull } from 'drizzle-orm';
import { apiKeys, matching, members, prepared, type Slots } from '#db';
import type { MemberKey, UserCaller } from '../../../callers';
import { hashToken, randomToken } from '../../../lib/secrets';
import type { Services } from '../../../services';

export const isLive = isNotNull(apiKeys.tokenHash);
export const isItsMaker = matching(members, { companyId: apiKeys.companyId, id: apiKeys.makerId });

/** The prefix lets a scanner for leaked secrets know one. */
export function newKeyToken(): string {
  return `esa_${randomToken()}`;
}

/** A session's token is shorter, whatever it begins with. */
export function isKeyToken(token: string): boolean {
  return /^esa_[\w-]{43}$/.test(token);
}

const readKey = prepared((db, { tokenHash }: Slots<'tokenHash'>) =>
  db
    .select({ key: apiKeys, userId: members.userId })
    .from(apiKeys)
    .innerJoin(members, isItsMaker)
    .where(eq(apiKeys.tokenHash, tokenHash)),
);

/** A key acts for its maker, with a role of its own. It is never cached, so that revoking it bites at once. */
export async function findKey(
  { db, clock }: Services,
  token: string,
): Promise<(UserCaller & MemberKey & { role: Role }) | undefined> {
  const tokenHash = hashToken(token);
  const [row] = await readKey(db, { tokenHash });
  if (!row?.userId) return undefined;

  const { companyId, id, makerId, role, lastUsedAt } = row.key;
  const now = clock();
  if (Math.abs(now - (lastUsedAt ?? 0)) >= MINUTE)
    await db.update(apiKeys).set({ lastUsedAt: now }).where(matching(apiKeys, { companyId, id }));
  return {
    apiKeyId: id,
    companyId,
    memberId: makerId,
    role,
    userId: row.userId,
    sessionHash: tokenHash,
    sessionExpiresAt: Infinity,
  };
}
